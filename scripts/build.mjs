/** Builds the web app into dist/, and arranges its page for a quick launch. */
import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';
import { splitScript } from './split-script.mjs';

function inParts(_tag, address) {
  const parts = splitScript(readFileSync(`dist${address}`, 'utf8'));
  rmSync(`dist${address}`);
  const tags = parts.map((part) => {
    const name = address.replace(/\w{32}/, hash('md5', part));
    writeFileSync(`dist${name}`, part);
    return `<script src="${name}" defer></script>`;
  });
  return tags.join('');
}

/** Left alone, a browser finds SQLite's worker only after the app has run, and its WebAssembly later still. */
function sqliteHints() {
  const files = readdirSync('dist', { recursive: true }).map((file) => file.replaceAll('\\', '/'));
  return [/\/worker-\w+\.js$/, /\.wasm$/]
    .map((pattern) => `<link rel="prefetch" href="/${files.find((file) => pattern.test(file))}">`)
    .join('');
}

run('npx expo export --platform web');

const page = readFileSync('dist/index.html', 'utf8')
  .replace(/<script src="([^"]+)" defer><\/script>/, inParts)
  .replace('</head>', `${sqliteHints()}</head>`);
writeFileSync('dist/index.html', page);
