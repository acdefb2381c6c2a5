/** Drives the built app as an owner would. */
import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

export { expect };

/** A Wednesday afternoon. Tests start here unless they say otherwise, and time runs on from it. */
export const NOW = new Date('2027-01-06T15:00:00-05:00');

/** Every test fails on an uncaught error, or on a request to another origin. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`A request to ${request.url()}`);
    });
    await run(page);
    expect(faults).toEqual([]);
  },
});

export const tile = (page: Page, name: string) => page.getByTestId(`tile-${name}`);
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export async function openEmpty(page: Page, now: Date | string = NOW) {
  await page.clock.install({ time: now });
  await page.goto('/');
}

/** A fresh install, through onboarding. */
export async function startFresh(
  page: Page,
  { name = 'Biscuit', now = NOW as Date | string } = {},
) {
  await openEmpty(page, now);
  await page.getByTestId('onboarding-name').fill(name);
  await page.getByTestId('onboarding-done').click();
  await expect(tile(page, 'Potty')).toBeVisible();
}

export async function chooseFiles(page: Page, opener: Locator, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** Restores an export, given as an object, text or bytes, from onboarding or Settings. */
export function restore(page: Page, file: object | string | Buffer) {
  const buffer = Buffer.from(
    typeof file === 'string' || Buffer.isBuffer(file) ? file : JSON.stringify(file),
  );
  return chooseFiles(page, page.getByTestId('restore-data'), {
    name: 'export.json',
    mimeType: 'application/json',
    buffer,
  });
}

/** A fresh install that starts from an export. Ends on Today, or at `path`. */
export async function startWith(
  page: Page,
  file: object,
  { now = NOW as Date | string, path = '/' } = {},
) {
  await openEmpty(page, now);
  await restore(page, file);
  await expect(page.getByTestId('toast')).toContainText('Restored', { timeout: 60_000 });
  await page.goto(path);
  if (path === '/') await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Goes to Settings, exports, and gives the file's content. */
export async function exported(page: Page) {
  await page.goto('/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-data').click(),
  ]);
  return JSON.parse(readFileSync(await download.path(), 'utf8'));
}

export async function openMenu(page: Page, item: string) {
  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), item).click();
}

export async function buyPremium(page: Page) {
  await button(page, 'Buy').click();
  await expect(page.getByTestId('paywall')).toBeHidden();
}

/** Sets the browser's text size for this page and those that it loads later. 2 is 200%. */
export async function setTextScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
