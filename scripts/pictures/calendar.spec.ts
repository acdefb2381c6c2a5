/** Takes the pictures of docs/calendar.md from a generated history. */
import { expect, startWith, test } from '../../e2e/support/app';
import { cell, span } from '../../e2e/support/calendar';
import { generateHistory } from '../../test/support/history';
import { MEAL, reminder } from '../../test/support/records';

const NOW = new Date('2027-01-27T16:50:00-05:00');

test.use({ deviceScaleFactor: 2 });

test('calendar', async ({ page }) => {
  const history = generateHistory({ seed: 3, days: 40, end: +NOW });
  const dinner = reminder({
    dogId: history.dogs[0].id,
    categoryId: MEAL,
    title: 'Dinner',
    type: 'daily',
    dailyTimes: ['17:30'],
  });
  const take = async (name: string) => {
    await expect(page.getByTestId('calendar-pattern').first()).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    // Until the tap that led here no longer shows as pressed.
    await page.waitForTimeout(300);
    await page.screenshot({ path: `docs/images/calendar-${name}.png` });
  };

  await startWith(page, { ...history, reminders: [dinner] }, { now: NOW, path: '/calendar' });
  await take('month');
  await cell(page, '2027-01-27').tap();
  await take('days');
  await page.emulateMedia({ colorScheme: 'dark' });
  await span(page, '14 days').tap();
  await take('weeks');
});
