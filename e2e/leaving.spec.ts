import type { Page } from '@playwright/test';

import { event, exportFile, MEAL } from '../test/support/records';
import { button, expect, startWith, test, tile } from './support/app';

const file = exportFile({ events: [event(MEAL, '2027-01-06T09:00-05:00')] });
const note = (page: Page) => page.getByLabel('Note');
const dialog = (page: Page) => page.getByTestId('dialog');

/** Presses the browser's Back. `page.goBack` would wait for a step that the app may cancel. */
async function pressBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test.beforeEach(async ({ page }) => {
  await startWith(page, file);
  await page.getByTestId('feed-row').click();
  await note(page).click();
});

test('the browser’s Back asks before it discards typed text', async ({ page }) => {
  await note(page).fill('Left half');
  await pressBack(page);
  await button(page, 'Keep editing').click();
  await expect(note(page)).toHaveValue('Left half');
  await expect(page).toHaveURL(/\/event\?id=/);

  await pressBack(page);
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('feed-row')).toHaveText('Meal9:00 AM');
  await expect(dialog(page)).toBeHidden();
});

test('Save after a cancelled Back returns to Today without a question', async ({ page }) => {
  await note(page).fill('Left half');
  await pressBack(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('feed-row')).toContainText('Left half');
  await expect(dialog(page)).toBeHidden();
});

test('Back leaves an untouched form at once, and takes its open question along', async ({
  page,
}) => {
  await button(page, 'Delete').click();
  await expect(dialog(page)).toBeVisible();
  await pressBack(page);
  await expect(tile(page, 'Meal')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
});

test('a reload asks too, in the browser’s own words', async ({ page }) => {
  await note(page).fill('Left half');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(note(page)).toHaveValue('Left half');
});
