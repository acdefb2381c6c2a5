import { generateHistory } from '../test/support/history';
import { event, exportFile, MEAL, POTTY, reminder, WALK } from '../test/support/records';
import { button, expect, NOW, openMenu, startWith, test } from './support/app';
import {
  boxesOf,
  column,
  expectDays,
  filter,
  marks,
  overlaps,
  period,
  scrollTop,
  swipe,
  tapHour,
} from './support/calendar';

const TO_TODAY = ['2027-01-04', '2027-01-05', '2027-01-06'];
const open = (page, day: string, events: object[] = [], options = {}) =>
  startWith(page, exportFile({ events }), { path: `/calendar?day=${day}`, ...options });
const labels = (locator) => locator.evaluateAll((all) => all.map((each) => each.ariaLabel));

test('events sit at their time on one axis, and the view opens on them', async ({ page }) => {
  await open(page, '2026-12-31', [
    event(MEAL, '2026-12-30T21:00-05:00'),
    event(WALK, '2026-12-31T21:00-05:00'),
    event(POTTY, '2026-12-31T23:59-05:00', { outcome: 'accident' }),
    event(POTTY, '2027-01-01T00:00-05:00'),
  ]);
  await expectDays(page, ['2026-12-30', '2026-12-31', '2027-01-01']);
  expect(await labels(marks(column(page, '2026-12-31')))).toEqual([
    'Walk, 9:00 PM',
    'Potty, 11:59 PM, Accident',
  ]);
  await expect(marks(column(page, '2027-01-01'))).toHaveAccessibleName('Potty, 12:00 AM');
  await expect(button(page, 'Walk, 9:00 PM')).toBeInViewport({ ratio: 1 });
  const [meal, walk] = await boxesOf(marks(page));
  const [line] = await boxesOf(page.getByText('9 PM', { exact: true }));
  expect(walk.y).toBe(meal.y);
  expect(walk.y + walk.height / 2).toBeCloseTo(line.y + line.height / 2, 0);
  await expect(page.getByTestId('timeline-night')).toHaveCount(2);
  await expect(page.getByTestId('timeline-now')).toHaveCount(0);
});

test('a malformed day opens today', async ({ page }) => {
  await open(page, '2027-02-30');
  await expectDays(page, TO_TODAY);
  await expect(column(page, '2027-01-06').getByTestId('timeline-now')).toBeInViewport();
  await expect(page.getByTestId('timeline').getByText('No events')).toHaveCount(3);
});

for (const width of [390, 320]) {
  test(`40 events within an hour are each a full target, ${width} wide`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    const events = Array.from({ length: 40 }, (_, index) =>
      event(index % 3 ? POTTY : MEAL, `2027-01-05T09:${Math.max(20, index + 10)}-05:00`, {
        note: `Number ${index}`,
      }),
    );
    await open(page, '2027-01-05', events);
    await expect(marks(column(page, '2027-01-05'))).toHaveCount(40);
    const boxes = await boxesOf(marks(page));
    expect(overlaps(boxes)).toEqual([]);
    expect(boxes.filter((box) => box.width < 44 || box.height < 44)).toEqual([]);
    await button(page, /Number 39$/).click();
    await expect(page.getByLabel('Note')).toHaveValue('Number 39');
  });
}

test('an edit returns to the same place, updated', async ({ page }) => {
  await startWith(page, generateHistory({ days: 12, end: +NOW }), {
    path: '/calendar?day=2027-01-02',
  });
  const last = marks(column(page, '2027-01-02')).last();
  await last.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const before = await scrollTop(page);
  await last.click();
  await page.getByRole('radio', { name: 'Walk' }).click();
  await button(page, 'Save').click();
  await expect(last).toHaveAccessibleName(/^Walk, 10:/);
  await expect(period(page)).toHaveText('Jan 1 – 3');
  expect(await scrollTop(page)).toBe(before);
});

test('an empty past slot adds an event there, and a future one does nothing', async ({ page }) => {
  await open(page, '2027-01-06');
  await filter(page, 'Meal').click();
  await tapHour(page, '2027-01-06', '5 PM');
  await tapHour(page, '2027-01-05', '9 AM');
  await button(page, 'Save').click();
  await expect(marks(column(page, '2027-01-05'))).toHaveAccessibleName('Meal, 9:00 AM');
  await expect(marks(page)).toHaveCount(1);
});

test('swipes and arrows move through time, and scrolling does not', async ({ page }) => {
  await open(page, '2027-01-06');
  await expectDays(page, TO_TODAY);
  await swipe(page, 140);
  await expectDays(page, ['2027-01-01', '2027-01-02', '2027-01-03']);
  await button(page, 'Previous 3 days').click();
  await expectDays(page, ['2026-12-29', '2026-12-30', '2026-12-31']);
  await swipe(page, -140);
  await expect(period(page)).toHaveText('Jan 1 – 3');
  // With a mouse, and without leaving the column that it began in.
  await page.mouse.move(170, 420);
  await page.mouse.down();
  await page.mouse.move(260, 420, { steps: 5 });
  await page.mouse.up();
  await expect(period(page)).toHaveText('Dec 29 – 31, 2026');
  await button(page, 'Go to today').click();
  await expectDays(page, TO_TODAY);
  const before = await scrollTop(page);
  await swipe(page, 30, 150);
  await expect.poll(() => scrollTop(page)).toBeLessThan(before);
  await expectDays(page, TO_TODAY);
});

test('a 23-hour day marks the hour that it skips', async ({ page }) => {
  const events = [
    event(MEAL, '2027-03-13T08:00-05:00'),
    event(MEAL, '2027-03-14T08:00-04:00'),
    event(POTTY, '2027-03-14T23:30-04:00'),
  ];
  await open(page, '2027-03-14', events, { now: '2027-03-20T12:00-04:00' });
  await expect(page.getByText('23-hour day')).toBeVisible();
  await expect(column(page, '2027-03-14')).toContainText('Clocks skip this hour');
  expect(await labels(marks(column(page, '2027-03-14')))).toEqual([
    'Meal, 8:00 AM',
    'Potty, 11:30 PM',
  ]);
  const [before, after] = await boxesOf(marks(page));
  expect(after.y).toBe(before.y);
  await tapHour(page, '2027-03-14', '5 AM');
  await button(page, 'Save').click();
  await expect(button(column(page, '2027-03-14'), 'Potty, 5:00 AM')).toBeVisible();
});

test('a 25-hour day shows both passes of its repeated hour', async ({ page }) => {
  await open(page, '2026-11-01', [
    event(POTTY, '2026-11-01T01:30-04:00'),
    event(POTTY, '2026-11-01T01:30-05:00'),
    event(MEAL, '2026-11-01T23:30-05:00'),
  ]);
  await expect(page.getByText('25-hour day')).toBeVisible();
  await expect(marks(column(page, '2026-11-01'))).toHaveCount(3);
  expect(overlaps(await boxesOf(marks(page)))).toEqual([]);
});

test('an event from another zone keeps its own day and time, marked', async ({ page }) => {
  await open(page, '2027-01-04', [event(MEAL, '2027-01-04T02:00+05:30')]);
  const mark = marks(column(page, '2027-01-04'));
  await expect(mark).toHaveAccessibleName('Meal, 2:00 AM UTC+5:30');
  await expect(mark).toContainText('2:00*');
  await expect(page.getByText('* UTC+5:30')).toBeVisible();
});

test('today’s coming reminders are hollow marks, gone once their time has come', async ({
  page,
}) => {
  const reminders = [
    reminder({ title: 'Dinner', categoryId: MEAL, type: 'daily', dailyTimes: ['07:00', '17:30'] }),
    reminder({ afterMin: 120 }),
    reminder({ title: 'Off', type: 'daily', dailyTimes: ['18:00'], enabled: false }),
  ];
  const events = [event(POTTY, '2027-01-06T14:10-05:00')];
  await startWith(page, exportFile({ reminders, events }), { path: '/calendar?day=2027-01-06' });
  const coming = page.getByTestId('timeline-reminder');
  await expect(column(page, '2027-01-06').getByTestId('timeline-reminder')).toHaveCount(2);
  expect(await labels(coming)).toEqual([
    'Reminder: Potty break, 4:10 PM',
    'Reminder: Dinner, 5:30 PM',
  ]);
  await expect(marks(page)).toHaveCount(1);
  await page.clock.fastForward('01:15:00');
  await expect(coming).toHaveCount(1);
  await coming.click();
  await expect(page.getByRole('textbox').first()).toHaveValue('Dinner');
});

test('a day opened from Year in Review replaces what the calendar showed', async ({ page }) => {
  const events = ['19:00', '20:00'].map((time) => event(MEAL, `2027-01-02T${time}-05:00`));
  await startWith(page, exportFile({ events }), { path: '/calendar?span=14&day=2026-06-01' });
  await openMenu(page, 'Year in Review');
  await page.getByTestId('year-busiest').click();
  await expectDays(page, ['2027-01-01', '2027-01-02', '2027-01-03']);
  await expect(marks(page).first()).toBeInViewport({ ratio: 1 });
});
