import { button, expect, openMenu, startFresh, test, tile } from '../support/app';

test('11. Year in Review', async ({ page }) => {
  await startFresh(page, { now: '2027-01-04T09:00-05:00' });
  for (const [day, names] of [
    ['04', ['Meal']],
    ['05', ['Meal', 'Potty']],
    ['06', ['Meal']],
  ] as const) {
    await page.clock.setSystemTime(`2027-01-${day}T10:00-05:00`);
    for (const name of names) {
      await tile(page, name).click();
      await expect(tile(page, name)).toContainText('last: 0m ago');
      if (name === 'Potty') await button(page.getByTestId('toast'), /Success/).click();
    }
    await expect(page.getByTestId('feed-row')).toHaveCount(names.length);
    await page.reload();
    await expect(tile(page, 'Meal')).toBeVisible();
  }

  await openMenu(page, 'Year in Review');
  await expect(page.getByTestId('year-total')).toHaveText('4');
  await expect(page.getByTestId('year-streak')).toHaveText('3 days');
  await expect(page.getByTestId('year-top')).toHaveText('Meal3Potty1');
  await expect(page.getByTestId('year-busiest')).toHaveText('Jan 5');
  await expect(page.getByTestId('year-photos')).toHaveText('0');
  await expect(page.getByTestId('year-success')).toHaveText('100%');
});
