/** Builds the web app into dist/. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';

run(`npx expo export --platform web ${process.argv.slice(2).join(' ')}`);

// Left alone, a browser finds SQLite's worker only after the app has run, and its WebAssembly only
// after the worker has. Naming them in the page fetches all three at once.
const files = readdirSync('dist', { recursive: true }).map((file) => file.replaceAll('\\', '/'));
const hints = [/\/worker-\w+\.js$/, /\.wasm$/].map(
  (pattern) => `<link rel="prefetch" href="/${files.find((file) => pattern.test(file))}">`,
);
const page = readFileSync('dist/index.html', 'utf8');
writeFileSync('dist/index.html', page.replace('</head>', `${hints.join('')}</head>`));
