import { generateHistory } from '../test/support/history';
import { event, exportFile, MEAL, POTTY, reminder } from '../test/support/records';
import { button, expect, NOW, setTextScale, startWith, test } from './support/app';
import {
  boxesOf,
  column,
  expectDays,
  filter,
  marks,
  overlaps,
  period,
  span,
  tapHour,
} from './support/calendar';

const history = generateHistory({ seed: 3, days: 30, end: +NOW });
const countSince = (day: string) =>
  history.events.filter(({ occurredAt }) => occurredAt >= `${day}T05:00`).length;
const patterns = (page) => page.getByTestId('calendar-pattern');

for (const [count, first] of [
  [7, '2026-12-31'],
  [14, '2026-12-24'],
]) {
  test(`${count} days show every event and all 24 hours on one screen, free`, async ({ page }) => {
    await startWith(page, history, { path: '/calendar' });
    await span(page, `${count} days`).click();
    await expect(page.getByTestId(/^timeline-day-/)).toHaveCount(count);
    await expect(marks(page)).toHaveCount(countSince(first));
    expect(overlaps(await boxesOf(marks(page)))).toEqual([]);
    await expect(column(page, first)).toBeInViewport({ ratio: 1 });
    const [day] = await boxesOf(column(page, first));
    const [plus] = await boxesOf(button(page, 'Log an event'));
    expect(day.bottom).toBeLessThan(plus.top);
  });
}

test('a tap in two weeks opens three days at that day and time', async ({ page }) => {
  await startWith(page, history, { path: '/calendar?span=14' });
  await button(page, 'Previous 14 days').click();
  await expect(period(page)).toHaveText('Dec 10 – 23, 2026');
  await expect(column(page, '2026-12-15')).toBeVisible();
  await tapHour(page, '2026-12-15', '9 PM');
  await expectDays(page, ['2026-12-14', '2026-12-15', '2026-12-16']);
  await expect(page.getByText('9 PM', { exact: true })).toBeInViewport();
});

test('patterns give their basis, and follow the filter and the days shown', async ({ page }) => {
  await startWith(page, history, { path: '/calendar?day=2027-01-06' });
  await expect(patterns(page).nth(0)).toContainText(/\d+ of \d+ accidents were between 5 and 7 PM/);
  await expect(patterns(page).nth(1)).toContainText(
    /about \d+ minutes after a meal\d+ of \d+ meals/,
  );
  await expect(page.getByTestId('timeline-accident-hours')).toHaveCount(1);
  await filter(page, 'Water').click();
  await expect(patterns(page)).toHaveText([/^Water is usually around.*\d+ of \d+ logs/]);
  await expect(page.getByTestId('timeline-accident-hours')).toHaveCount(0);
  await page.goto('/calendar?day=2026-12-09');
  await expect(page.getByText('Nov 27 – Dec 10, 2026')).toBeVisible();
  await expect(page.getByText('No clear pattern')).toBeVisible();
});

test('the list shows the same days, adds to one, and is remembered', async ({ page }) => {
  const events = [
    event(MEAL, '2027-01-05T07:00-05:00'),
    event(POTTY, '2027-01-05T07:20-05:00', { outcome: 'accident' }),
  ];
  const reminders = [reminder({ title: 'Out', type: 'daily', dailyTimes: ['16:00', '18:00'] })];
  await startWith(page, exportFile({ events, reminders }), { path: '/calendar?day=2027-01-06' });
  await button(page, 'Show as a list').click();
  await page.reload();
  await expectDays(page, ['2027-01-06', '2027-01-05', '2027-01-04']);
  await expect(column(page, '2027-01-06')).toContainText('Out at 4:00 PM and 6:00 PM');
  await expect(column(page, '2027-01-05')).toContainText('Yesterday2 events, 1 accident');
  await expect(marks(page).first()).toHaveAccessibleName('Potty, 7:20 AM, Accident');
  await button(page, 'Add an event on Jan 4').click();
  await button(page, 'Save').click();
  await expect(marks(column(page, '2027-01-04'))).toHaveAccessibleName('Potty, 12:00 PM');
});

test('very large text opens the list, and the timeline is a tap away', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  await startWith(page, history, { path: '/calendar?span=7' });
  await expect(page.getByTestId('timeline-list')).toBeVisible();
  await expect(marks(page)).toHaveCount(countSince('2026-12-31'));
  await button(page, 'Show as a timeline').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
});
