import { DEFAULT_CATEGORIES } from '../src/lib/rules/category-set';
import { event, exportFile, MEAL, MOCHI, POTTY, TWO_DOGS } from '../test/support/records';
import { button, expect, startWith, test, tile } from './support/app';
import {
  boxesOf,
  cell,
  expectDays,
  filter,
  marks,
  overlaps,
  period,
  span,
  swipe,
} from './support/calendar';

const path = '/calendar';
const dots = (page, day: string) => cell(page, day).getByTestId('calendar-dot');
const oneOfEach = (categories, day: string) =>
  categories.map(({ id }) => event(id, `${day}T09:00-05:00`)).reverse();

test('a day shows a dot for each category in fixed order, and a mark for an accident', async ({
  page,
}) => {
  const events = [
    ...oneOfEach(DEFAULT_CATEGORIES, '2027-01-04'),
    event(MEAL, '2027-01-05T08:00-05:00'),
    event(MEAL, '2027-01-05T18:00-05:00'),
    event(POTTY, '2027-01-05T18:20-05:00', { outcome: 'accident' }),
  ];
  await startWith(page, exportFile({ events }), { path });
  await expect(dots(page, '2027-01-04')).toHaveCount(8);
  expect(overlaps(await boxesOf(dots(page, '2027-01-04')))).toEqual([]);
  const colours = await dots(page, '2027-01-04').evaluateAll((all) =>
    all.map((dot) => getComputedStyle(dot).backgroundColor),
  );
  const rgb = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  expect(colours).toEqual(DEFAULT_CATEGORIES.map(({ color }) => `rgb(${rgb(color).join(', ')})`));

  await expect(cell(page, '2027-01-05')).toHaveAccessibleName(
    'Tuesday, January 5, 2027. 3 events, 1 accident: Potty and Meal',
  );
  await expect(dots(page, '2027-01-05')).toHaveCount(2);
  await expect(page.getByTestId('calendar-accident')).toHaveCount(1);
  await expect(cell(page, '2027-01-05').getByTestId('calendar-accident')).toBeVisible();
});

test('past eight categories a day shows seven dots and a plus, and names them all', async ({
  page,
}) => {
  const bath = {
    ...DEFAULT_CATEGORIES[2],
    id: MOCHI,
    name: 'Bath',
    sortOrder: 8,
    isDefault: false,
  };
  const categories = [...DEFAULT_CATEGORIES, bath];
  await startWith(page, exportFile({ categories, events: oneOfEach(categories, '2027-01-04') }), {
    path,
  });
  await expect(dots(page, '2027-01-04')).toHaveCount(7);
  await expect(cell(page, '2027-01-04').locator('svg')).toBeVisible();
  await expect(cell(page, '2027-01-04')).toHaveAccessibleName(/Play and Bath$/);
});

test('months page by arrow and swipe over the edge of a year, and Today comes back', async ({
  page,
}) => {
  const events = [event(MEAL, '2026-11-30T23:59-05:00'), event(MEAL, '2026-12-31T23:59-05:00')];
  await startWith(page, exportFile({ events }), { path });
  await button(page, 'Previous month').click();
  await expect(period(page)).toHaveText('December 2026');
  await expect(dots(page, '2026-11-30')).toHaveCount(1);
  await expect(dots(page, '2026-12-31')).toHaveCount(1);
  await expect(dots(page, '2027-01-01')).toHaveCount(0);
  await swipe(page, 140);
  await expect(cell(page, '2026-11-01')).toBeVisible();
  await page.reload();
  await expect(period(page)).toHaveText('November 2026');
  await button(page, 'Go to today').click();
  await expect(cell(page, '2027-01-06')).toHaveAccessibleName(/^Today/);
});

test('a tapped day opens in the middle of three, and today as the last', async ({ page }) => {
  await startWith(page, exportFile(), { path });
  await expect(page.getByText('No events this month.')).toBeVisible();
  await cell(page, '2027-01-01').click();
  await expectDays(page, ['2026-12-31', '2027-01-01', '2027-01-02']);
  await span(page, 'Month').click();
  await cell(page, '2027-01-06').click();
  await expectDays(page, ['2027-01-04', '2027-01-05', '2027-01-06']);
});

test('the filter narrows grid and timeline, and is remembered', async ({ page }) => {
  await startWith(page, exportFile({ events: oneOfEach(DEFAULT_CATEGORIES, '2027-01-04') }), {
    path,
  });
  await filter(page, 'Potty').click();
  await filter(page, 'Meal').click();
  await expect(dots(page, '2027-01-04')).toHaveCount(2);
  await page.goto('/calendar?day=2027-01-04');
  await expect(filter(page, 'Meal')).toBeChecked();
  await expect(marks(page)).toHaveCount(2);
  await filter(page, 'All').click();
  await expect(marks(page)).toHaveCount(8);
});

test('it shows the active dog only, and what was logged while it was hidden', async ({ page }) => {
  const events = [event(MEAL, '2027-01-05T08:00-05:00', { dogId: MOCHI })];
  await startWith(page, exportFile({ dogs: TWO_DOGS, events }), { path });
  await expect(cell(page, '2027-01-05')).toHaveAccessibleName(/No events/);
  await page.getByRole('tab', { name: 'Today' }).click();
  await tile(page, 'Walk').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(cell(page, '2027-01-06')).toHaveAccessibleName(/1 event: Walk/);
  await button(page, 'Biscuit, switch dog').click();
  await page.getByRole('dialog').getByText('Mochi').click();
  await expect(cell(page, '2027-01-05')).toHaveAccessibleName(/1 event: Meal/);
  await expect(cell(page, '2027-01-06')).toHaveAccessibleName(/No events/);
});

test('on a small phone each day is still a full target', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await startWith(page, exportFile(), { path });
  await expect(cell(page, '2027-01-06')).toBeVisible();
  const boxes = await boxesOf(page.getByTestId(/^calendar-day-/));
  expect(boxes.filter(({ width, height }) => width < 44 || height < 44)).toEqual([]);
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });
  test('weeks start on Monday, and the clock has 24 hours', async ({ page }) => {
    await startWith(page, exportFile({ events: [event(MEAL, '2027-01-04T17:30-05:00')] }), {
      path,
    });
    await expect(page.getByTestId('calendar-weekdays')).toHaveText('MonTueWedThuFriSatSun');
    await expect(page.getByTestId(/^calendar-day-/).first()).toHaveAccessibleName(
      /^Monday, December 28/,
    );
    await cell(page, '2027-01-04').click();
    await expect(marks(page)).toHaveAccessibleName('Meal, 17:30');
  });
});
