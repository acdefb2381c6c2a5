/** Generates the ios/ and android/ projects, and leaves package.json as it was. */
import { readFileSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';

// Expo would add React Native to `dependencies`, and everyone who installs the command would get it.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

run(`npx expo prebuild --no-install ${process.argv.slice(2).join(' ')}`);
