#!/usr/bin/env node
/** Serves the built web app on loopback. */
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

const HOST = '127.0.0.1';
const USAGE = `Usage: puppy-schedule-tracker [--port N]

Serves the app at http://${HOST}:N (default 4173). The browser keeps your data under
that address, so use the same port each time.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string', default: '4173' }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${USAGE}`);
  }
}

const { port, help } = readOptions();
if (help) {
  console.log(USAGE);
  process.exit(0);
}
if (!/^\d+$/.test(port) || Number(port) > 65535)
  fail(`--port takes a number from 0 to 65535, not "${port}".`);

const dist = fileURLToPath(new URL('../dist', import.meta.url));
if (!existsSync(`${dist}/index.html`)) fail('The app isn’t built yet. Run: npm run build');

// A file with a hash in its name never changes. The page itself is checked on every visit.
const setHeaders = (response, path) =>
  response.setHeader(
    'Cache-Control',
    /[\da-f]{32}/.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
  );

const server = createServer(sirv(dist, { single: true, etag: true, setHeaders }));
server.on('error', (error) =>
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Choose another with --port.`
      : error.message,
  ),
);
server.listen(Number(port), HOST, () =>
  console.log(`Puppy Schedule Tracker is at http://${HOST}:${server.address().port}`),
);
