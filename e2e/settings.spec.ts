import {
  BISCUIT,
  dog,
  event,
  exportFile,
  MEAL,
  photo,
  POTTY,
  TWO_DOGS,
} from '../test/support/records';
import {
  button,
  buyPremium,
  expect,
  exported,
  openMenu,
  startFresh,
  startWith,
  test,
  tile,
} from './support/app';
import { photoFiles, solidPicture } from './support/pictures';

test('dragging a category reorders the tiles', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Edit tiles').click();
  // The grid takes drags only once it has measured its rows and placed them itself.
  await page.getByTestId('drag-Water').waitFor();
  await page.waitForTimeout(2000);
  await page.getByTestId('drag-Water').hover();
  const [from, to] = [
    await page.getByTestId('drag-Water').boundingBox(),
    await page.getByTestId('drag-Potty').boundingBox(),
  ];
  await page.mouse.down();
  await page.waitForTimeout(500);
  for (let y = from.y; y > to.y; y -= 5)
    await page.mouse.move(from.x + 20, y).then(() => page.waitForTimeout(20));
  await expect
    .poll(async () => (await page.getByTestId('drag-Potty').boundingBox()).y)
    .toBeGreaterThan(to.y + 40);
  await page.mouse.up();
  await button(page, 'Back').click();
  await expect(page.getByTestId(/^tile-/)).toContainText(['Water', 'Potty', 'Meal', 'Medication']);
});

test('the theme is kept, and overrides the system’s', async ({ page }) => {
  await startWith(page, exportFile(), { path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(13, 22, 26)');
});

test('a copied link logs, and a stale one says why not', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startWith(page, exportFile(), { path: '/shortcuts' });
  await page.getByRole('radio', { name: 'Walk' }).click();
  await button(page, 'Copy link').click();
  await expect(page.getByTestId('toast')).toHaveText('Link copied.');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto(link.replace(BISCUIT, 'gone'));
  await expect(page.getByTestId('toast')).toContainText('that dog isn’t in the app');
  await page.goto(link);
  await expect(page.getByTestId('feed-row')).toHaveText([/Walk/]);
  await page.goBack();
  expect((await exported(page)).events).toHaveLength(1);
});

test('an address that leads nowhere leads to Today', async ({ page }) => {
  await startWith(page, exportFile(), { path: '/nowhere' });
  await expect(tile(page, 'Meal')).toBeVisible();
});

test('offline, everything works but buying', async ({ page, context }) => {
  await startWith(page, exportFile({ dogs: TWO_DOGS }));
  await openMenu(page, 'Dogs');
  await context.setOffline(true);
  await button(page, 'Add a dog').click();
  await button(page, 'Buy').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await tile(page, 'Potty').click();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await expect(page.getByTestId('chart-success')).toHaveText('–');
});

test('a chart’s points sit level with their axis labels', async ({ page }) => {
  const events = [
    event(POTTY, '2027-01-03T08:00-05:00', { outcome: 'accident' }),
    event(POTTY, '2027-01-05T08:00-05:00', { outcome: 'success' }),
  ];
  await startWith(page, exportFile({ events }), { path: '/charts' });
  const chart = page.getByRole('img', { name: /^Success rate/ });
  await expect(chart.locator('circle')).toHaveCount(2);
  const middle = async (locator) =>
    locator.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);
  for (const [index, [rate, day]] of [
    ['0%', 'Sun'],
    ['100%', 'Tue'],
  ].entries()) {
    const [x, y] = await middle(chart.locator('circle').nth(index));
    expect(Math.abs(y - (await middle(chart.getByText(rate, { exact: true })))[1])).toBeLessThan(2);
    expect(Math.abs(x - (await middle(chart.getByText(day)))[0])).toBeLessThan(2);
  }
});

/** Whether any file of the page's private file system, where SQLite lives, holds `text`. */
const isOnDisk = (page, text) =>
  page.evaluate(async (wanted) => {
    async function holds(folder) {
      for await (const entry of folder.values()) {
        if (
          await (entry.kind === 'file'
            ? (await (await entry.getFile()).text()).includes(wanted)
            : holds(entry))
        )
          return true;
      }
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test('Delete all data leaves no trace, and Premium can be restored', async ({ page }) => {
  const meal = event(MEAL, '2027-01-06T09:00-05:00');
  const picture = photo(meal.id);
  await startWith(
    page,
    exportFile({ dogs: [dog({ name: 'Zanzibar' })], events: [meal], photos: [picture] }),
    { path: '/paywall' },
  );
  await buyPremium(page);
  await photoFiles(page, [[picture.localUri, solidPicture().buffer]]);
  expect(await isOnDisk(page, 'Zanzibar')).toBe(true);

  await openMenu(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('nothing was deleted');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
  await page.getByTestId('onboarding-name').fill('Otis');
  expect(await isOnDisk(page, 'Zanzibar')).toBe(false);
  expect(await photoFiles(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['receipt']);

  await page.getByTestId('onboarding-done').click();
  await expect(tile(page, 'Meal')).toContainText('Never');
  await openMenu(page, 'Settings');
  await expect(button(page, /^Get Premium/)).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(button(page, /^Premium is on/)).toBeVisible();
});
