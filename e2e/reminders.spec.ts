import type { Page } from '@playwright/test';

import { DEFAULT_CATEGORIES } from '../src/lib/rules/category-set';
import { dog, exportFile, MEDICATION, reminder } from '../test/support/records';
import { button, expect, startWith, test, tile } from './support/app';
import { banner, openTab, pass, reminderRows, setNotifications } from './support/reminders';

const daily = (dailyTimes: string[], fields = {}) =>
  reminder({ categoryId: MEDICATION, title: 'Pill', type: 'daily', dailyTimes, ...fields });
const withReminders = (...reminders) => exportFile({ reminders });
const feed = (page: Page) => page.getByTestId('feed-row');

test('a reminder made in the form survives a reload, snoozes and logs from the banner', async ({
  page,
}) => {
  const notified = await setNotifications(page, 'granted');
  await startWith(page, exportFile(), { path: '/reminders', now: '2027-01-06T15:10-05:00' });
  await expect(page.getByText('reminders fire only while this page is open')).toBeVisible();
  await page.getByTestId('template-medication').click();
  await button(page, 'Time 1: 8:00 AM').click();
  await page.getByLabel('Hour').selectOption('4');
  await page.getByLabel('AM or PM').selectOption('PM');
  await expect(page.getByTestId('preview-time')).toHaveCount(5);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/reminders');
  await expect(reminderRows(page)).toContainText('Next: 4:00 PM');

  await page.reload();
  await expect(reminderRows(page)).toContainText('Next: 4:00 PM');
  await pass(page, 50);
  await button(banner(page), 'Snooze 10 min').click();
  await expect(reminderRows(page)).toContainText(/Due since 4:00 PMSnoozed until 4:1\d PM/);
  await expect(banner(page)).toBeHidden();
  await pass(page, 10);
  await button(banner(page), 'Log now').dblclick();
  await expect(page.getByTestId('toast')).toContainText('Medication logged for Biscuit');
  await expect(tile(page, 'Medication')).toBeVisible();
  await expect(feed(page)).toHaveCount(1);
  expect(await notified()).toEqual(['Biscuit: Medication', 'Biscuit: Medication']);
});

test('a click on the browser’s notification opens Today', async ({ page }) => {
  await setNotifications(page, 'granted');
  await startWith(page, withReminders(daily(['15:30'])), { path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await pass(page, 30);
  await expect(banner(page)).toBeVisible();
  await page.evaluate(`notified[0].dispatchEvent(new Event('click'))`);
  await expect(tile(page, 'Medication')).toContainText('Due');
  await expect(banner(page)).toBeHidden();
  await expect(feed(page)).toHaveCount(0);
});

test('before permission is given the banner still fires, and a long sleep fires it once', async ({
  page,
}) => {
  const notified = await setNotifications(page, 'prompt');
  await startWith(page, withReminders(reminder({ type: 'interval', intervalMin: 15 })));
  await pass(page, 180);
  await expect(banner(page)).toContainText('Biscuit: Potty break');
  await button(banner(page), 'Dismiss').click();
  await expect(banner(page)).toBeHidden();
  await expect(tile(page, 'Potty')).toContainText('Due');
  expect(await notified()).toEqual([]);
  await openTab(page, 'Reminders');
  await expect(button(page, 'Allow notifications')).toBeVisible();
});

test('reminders that fire together take turns in the banner, which counts the others', async ({
  page,
}) => {
  await setNotifications(page, 'prompt');
  const reminders = DEFAULT_CATEGORIES.slice(0, 3).map(({ id }) =>
    daily(['15:30'], { categoryId: id }),
  );
  await startWith(page, withReminders(...reminders));
  await pass(page, 31);
  for (const others of ['2 other reminders waiting', '1 other reminder waiting']) {
    await expect(banner(page)).toContainText(others);
    await button(banner(page), 'Dismiss').click();
  }
  await expect(banner(page)).toHaveText(/Biscuit(?!.*waiting)/);
});

test('with everything due, all 8 tiles fit above the tab bar and stay put when answered', async ({
  page,
}) => {
  const reminders = DEFAULT_CATEGORIES.map(({ id }) =>
    daily(['08:00'], { categoryId: id, title: 'A long title that would wrap onto a second line' }),
  );
  await startWith(page, exportFile({ dogs: [dog({ birthDate: '2026-10-01' })], reminders }));
  await expect(tile(page, 'Play')).toContainText('Due for 7h');
  const last = (await tile(page, 'Play').boundingBox())!;
  expect(last.y + last.height).toBeLessThan((await button(page, 'Log an event').boundingBox())!.y);

  await button(page, 'Skip Meal').click();
  await expect(tile(page, 'Meal')).not.toContainText('Due');
  await tile(page, 'Water').click();
  await expect(feed(page)).toHaveCount(1);
  expect(await tile(page, 'Play').boundingBox()).toEqual(last);
});
