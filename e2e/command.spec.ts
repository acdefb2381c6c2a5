/** The command, packed from the built dist/ and installed outside the checkout with no network. */
import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

let folder: string;
let manifest, command, server, address;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'puppy-command-'));
  execSync(`npm pack --ignore-scripts --offline --pack-destination "${folder}"`, { stdio: 'pipe' });
  const [tarball] = fs.readdirSync(folder);
  execSync(`npm install --offline --prefix . ./${tarball}`, { cwd: folder, stdio: 'pipe' });
  const installed = path.join(folder, 'node_modules/puppy-schedule-tracker');
  manifest = JSON.parse(fs.readFileSync(path.join(installed, 'package.json'), 'utf8'));

  command = path.join(installed, manifest.bin['puppy-schedule-tracker']);
  server = spawn(process.execPath, [command, '--port', '0'], {
    cwd: os.tmpdir(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(line))![0];
});

test.afterAll(() => {
  server?.kill();
  fs.rmSync(folder, { recursive: true });
});

function refusal(...options: string[]) {
  const { status, stderr } = spawnSync(process.execPath, [command, ...options], {
    encoding: 'utf8',
    timeout: 30_000,
  });
  expect(status).toBe(1);
  return stderr;
}

test('it brings a static server, inside the package, and nothing else', () => {
  expect(Object.keys(manifest.dependencies)).toEqual(['sirv']);
  expect(manifest.bundleDependencies).toEqual(['sirv']);
});

test('it serves every built file', async ({ request }) => {
  const files = fs
    .readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .filter((file) => fs.statSync(path.join('dist', file)).isFile());
  expect(files).toContainEqual(expect.stringMatching(/node_modules.*\.wasm$/));
  for (const file of files) {
    const response = await request.get(`${address}/${file.replaceAll('\\', '/')}`);
    expect((await response.body()).equals(fs.readFileSync(path.join('dist', file))), file).toBe(
      true,
    );
  }
});

test('a deep route gets the page, and a missing file doesn’t', async ({ request }) => {
  const page = await request.get(`${address}/calendar?day=2027-01-06`);
  expect(await page.text()).toBe(fs.readFileSync('dist/index.html', 'utf8'));
  expect(page.headers()['cache-control']).toBe('no-cache');
  expect((await request.get(`${address}/_expo/static/js/web/gone.js`)).status()).toBe(404);
});

test('a bad port is refused with the reason', () => {
  for (const port of ['abc', '65536', '80.5', ''])
    expect(refusal('--port', port)).toContain(`a number from 0 to 65535, not "${port}"`);
  expect(refusal('--port')).toContain('Usage: puppy-schedule-tracker');
  expect(refusal('--prot', '4173')).toContain('Usage: puppy-schedule-tracker');
  const { port } = new URL(address);
  expect(refusal('--port', port)).toContain(`Port ${port} is in use`);
});
