import type { Page } from '@playwright/test';

import { button, expect, exported, startFresh, startWith, test, tile } from './support/app';
import { column, marks } from './support/calendar';
import { openTab, reminderRows, setNotifications } from './support/reminders';

// Playwright's own zone can't change while a page lives, so this file sets it through the browser.
test.use({ timezoneId: '' });

const feed = (page: Page) => page.getByTestId('feed-row');
const toast = (page: Page) => page.getByTestId('toast');

async function zoneSetter(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (timezoneId: string) => session.send('Emulation.setTimezoneOverride', { timezoneId });
}

/** Opens the app afresh on a day of March 2027. New York's clocks go forward on the 14th. */
async function openAt(page: Page, time: string) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(`2027-03-${time}`);
  await page.goto('/');
  await expect(page.getByTestId('up-next')).toBeVisible();
}

/** Waits for the browser's step back too, which would abort a load that starts during it. */
async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/(reminders)?$/);
}

async function log(page: Page, name: string, outcome?: string) {
  await tile(page, name).click();
  await expect(tile(page, name)).toContainText('last: 0m ago');
  if (outcome) await button(feed(page).first(), outcome).click();
  if (outcome) await expect(button(feed(page).first(), new RegExp(`, ${outcome}$`))).toBeVisible();
}

test('a new owner’s first week', async ({ page, browser }) => {
  test.slow();
  const moveTo = await zoneSetter(page);
  await moveTo('America/New_York');
  await setNotifications(page, 'granted');

  await test.step('Tuesday: the puppy comes home, and gets a potty reminder', async () => {
    await startFresh(page, { now: '2027-03-09T21:00-05:00' });
    await page.getByTestId('up-next').click();
    await page.getByTestId('template-potty').click();
    await save(page);
    await expect(reminderRows(page)).toContainText('Waiting for first log');
    await openTab(page, 'Today');
    await log(page, 'Potty', 'Accident');
    await expect(page.getByTestId('up-next')).toContainText('Next: tomorrow 6:00 AM');
  });

  await test.step('Wednesday: a night trip in the dark, and a forgotten breakfast', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openAt(page, '10T02:40-05:00');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(13, 22, 26)');
    await expect(tile(page, 'Potty')).toContainText(/last: 5h \d+m ago9:0\d PM/);
    await log(page, 'Potty', 'Success');

    await page.emulateMedia({ colorScheme: 'light' });
    await openAt(page, '10T08:30-05:00');
    await expect(tile(page, 'Potty')).toContainText(/Due for 2h 3\dm/);
    await tile(page, 'Meal').click({ delay: 800 });
    await button(page, '−1 h').click();
    await button(page, '−30 min').click();
    await save(page);
    await expect(tile(page, 'Meal')).toContainText(/last: 1h 3\dm ago7:0\d AM/);
  });

  await test.step('Thursday: the vet prescribes a course until Sunday', async () => {
    await openAt(page, '11T17:00-05:00');
    await openTab(page, 'Reminders');
    await page.getByTestId('template-medication').click();
    await page.getByLabel('Title').fill('Antibiotic');
    await button(page, 'More options').click();
    await page.getByRole('switch', { name: 'End on a date' }).click();
    await button(page, /^Last day/).click();
    const day = page.getByLabel('Day', { exact: true });
    await expect(day).toBeInViewport({ ratio: 0.99 });
    await day.selectOption('14');
    await save(page);
    await expect(reminderRows(page).last()).toContainText('until Mar 14Next: tomorrow 8:00 AM');
  });

  await test.step('Friday: the dose is logged from its reminder, and nearly twice', async () => {
    await openAt(page, '12T08:02-05:00');
    await page.getByTestId('up-next').click();
    await button(page, 'Log now: Antibiotic').click();
    await expect(toast(page)).toContainText('Medication logged for Biscuit');
    await openTab(page, 'Today');
    await expect(feed(page)).toHaveText([/^Medication8:0\d AM/]);

    await openAt(page, '12T08:25-05:00');
    await tile(page, 'Medication').click();
    await expect(toast(page)).toContainText(/Also logged at 8:0\d AM/);
    await page.getByTestId('toast-undo').click();
    await expect(feed(page)).toHaveCount(1);
  });

  await test.step('The weekend, in California as the clocks change: doses stay at 8', async () => {
    await moveTo('America/Los_Angeles');
    await openAt(page, '13T22:30-08:00');
    await expect(tile(page, 'Medication')).toContainText(/Due for 14h 3\dm/);
    await button(page, 'Skip Medication').click();
    await log(page, 'Potty', 'Success');
    await openAt(page, '14T08:05-07:00');
    await expect(tile(page, 'Medication')).toContainText(/Due for \dm/);
    await expect(tile(page, 'Potty')).toContainText(/last: 8h 3\dm ago/);
    await log(page, 'Medication');
    await log(page, 'Potty', 'Success');
  });

  await test.step('Monday, at home: the course has ended, and Saturday is still Saturday', async () => {
    await moveTo('America/New_York');
    await openAt(page, '15T09:00-04:00');
    await openTab(page, 'Reminders');
    await expect(reminderRows(page).last()).toContainText('Ended');
    await page.goto('/calendar?day=2027-03-14');
    await expect(marks(column(page, '2027-03-13'))).toHaveAccessibleName(/^Potty, 10:3\d PM/);
  });

  await test.step('Monday night: a new phone takes over', async () => {
    const file = await exported(page);
    expect(file.events).toHaveLength(7);
    const phone = await browser.newPage({ timezoneId: 'America/New_York' });
    await startWith(phone, file, { now: '2027-03-15T20:00-04:00', path: '/charts' });
    await expect(phone.getByTestId('chart-success')).toHaveText('75%');
    await openTab(phone, 'Reminders');
    await expect(reminderRows(phone)).toContainText(['Due since', 'Ended']);
    expect((await exported(phone)).events).toEqual(file.events);
    await phone.close();
  });
});
