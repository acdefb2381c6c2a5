/** Drives Year in Review in the built app. */
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { button, buyPremium, expect } from './app';

/** Buys Premium through the Paywall that Share opens on the free tier. */
export async function unlockSharing(page: Page) {
  await button(page, 'Share').click();
  await buyPremium(page);
}

/** Presses a button of the preview, and gives the file that it downloads. */
export async function downloadImage(page: Page, label = 'Download image') {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    button(page, label).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** From the review to its image, and back. */
export async function sharedImage(page: Page) {
  await button(page, 'Share').click();
  const image = await downloadImage(page);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return image;
}
