/** Finds the browser for tests, the benchmark and pictures: `CHROMIUM`, else one on the PATH. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

/** Without a path, Playwright uses its own download. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-gpu', '--disable-background-networking', '--disable-component-update'],
};
