import {
  BISCUIT,
  event,
  exportFile,
  MEAL,
  MOCHI,
  POTTY,
  TWO_DOGS,
} from '../../test/support/records';
import {
  button,
  expect,
  exported,
  openMenu,
  startFresh,
  startWith,
  test,
  tile,
} from '../support/app';

const tiles = (page) => page.getByTestId(/^tile-/);

test('1. First launch', async ({ page }) => {
  await startFresh(page);
  await expect(tiles(page)).toHaveText(Array(8).fill(/Never/));
  await expect(page.getByText('No events yet today – tap a tile to log one.')).toBeVisible();
  const [last, bar] = [
    await tile(page, 'Play').boundingBox(),
    await page.getByRole('tablist').boundingBox(),
  ];
  expect(last.y + last.height).toBeLessThan(bar.y);
});

test('2. Quick log', async ({ page }) => {
  await startFresh(page);
  await tile(page, 'Potty').tap();
  await expect(tile(page, 'Potty')).toContainText('last: 0m ago');
  await expect(page.getByRole('status').getByTestId('toast')).toContainText(
    'Potty logged for Biscuit',
  );
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
});

test('3. Undo', async ({ page }) => {
  await startFresh(page);
  await tile(page, 'Potty').tap();
  await page.getByTestId('toast-undo').tap();
  await expect(tile(page, 'Potty')).toContainText('Never');
  await expect(page.getByTestId('feed-row')).toHaveCount(0);
  expect((await exported(page)).events).toEqual([]);
});

test('4. Future time', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Log an event').click();
  await page.getByLabel('Note').fill('Kept');
  await button(page, /^Time:/).click();
  await page.getByLabel('Hour').selectOption('4');
  await button(page, 'Save').click();
  await expect(page.getByText("Time can't be in the future.")).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('Kept');
  expect((await exported(page)).events).toEqual([]);
});

test('5. Multiple dogs', async ({ page }) => {
  await startWith(
    page,
    exportFile({ dogs: TWO_DOGS, events: [event(POTTY, '2027-01-06T09:00-05:00')] }),
  );
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
  await button(page, 'Biscuit, switch dog').click();
  await page.getByRole('radio', { name: 'Mochi' }).click();
  await expect(tiles(page)).toHaveText(Array(8).fill(/Never/));
  await expect(page.getByTestId('feed-row')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Mochi, switch dog')).toBeVisible();
});

test('9. Charts', async ({ page }) => {
  const events = ['success', 'success', 'success', 'accident'].map((outcome, hour) =>
    event(POTTY, `2027-01-06T0${hour}:00-05:00`, { outcome }),
  );
  await startWith(page, exportFile({ events }));
  await page.getByRole('tab', { name: 'Charts' }).click();
  await expect(page.getByTestId('chart-success')).toHaveText('75%');
  await expect(page.getByText('3 of 4 rated')).toBeVisible();
});

test('10. Free limit', async ({ page }) => {
  await startWith(page, exportFile({ dogs: TWO_DOGS }));
  await openMenu(page, 'Dogs');
  await button(page, 'Add a dog').click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test('12. Shortcut', async ({ page }) => {
  const file = exportFile({ dogs: TWO_DOGS, settings: { activeDogId: MOCHI } });
  await startWith(page, file, { path: `/log?dog=${BISCUIT}&category=${MEAL}` });
  await expect(page.getByTestId('toast')).toContainText('Meal logged for Biscuit');
  await expect(tile(page, 'Meal')).toContainText('last: 0m ago');
  await page.reload();
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
  expect((await exported(page)).events).toMatchObject([{ dogId: BISCUIT, categoryId: MEAL }]);
});
