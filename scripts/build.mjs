/** Builds the web app into dist/, and arranges its page for a quick launch. */
import { hash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';
import { splitScript } from './split-script.mjs';

function inParts(_tag, address) {
  const { headStart, parts } = splitScript(readFileSync(`dist${address}`, 'utf8'));
  rmSync(`dist${address}`);
  const tags = parts.map((part) => {
    const name = address.replace(/\w{32}/, hash('md5', part));
    writeFileSync(`dist${name}`, part);
    return `<script src="${name}" defer></script>`;
  });
  // In the page it runs at once: as a file it would share the download with the parts.
  if (/<\/script|<!--/i.test(headStart)) throw new Error('The head start would end its own tag.');
  return `${tags.join('')}<script>${headStart}</script>`;
}

run('npx expo export --platform web');

const page = readFileSync('dist/index.html', 'utf8');
writeFileSync('dist/index.html', page.replace(/<script src="([^"]+)" defer><\/script>/, inParts));
