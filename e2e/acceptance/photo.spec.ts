import { button, chooseFiles, expect, startFresh, test, tile } from '../support/app';
import { cell, column, marks } from '../support/calendar';
import { photoFiles, solidPicture } from '../support/pictures';

test('8. Photo', async ({ page }) => {
  const expectThumbnail = async (scope) => {
    const image = scope.locator('img');
    await expect(image).toBeVisible();
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBe(1600);
  };
  await startFresh(page);
  await tile(page, 'Walk').click();
  await button(page.getByTestId('feed-row'), /^Walk/).click();
  await chooseFiles(page, button(page, 'Library'), solidPicture(2000, 1500));
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Save').click();
  await expectThumbnail(page.getByTestId('feed-row'));
  expect(await photoFiles(page)).toHaveLength(1);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await cell(page, '2027-01-06').click();
  const mark = marks(column(page, '2027-01-06'));
  await expect(mark).toHaveAccessibleName(/^Walk, 3:0\d PM, 1 photo$/);
  await expectThumbnail(mark);

  await mark.click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(column(page, '2027-01-06')).toBeVisible();
  await expect(mark).toHaveCount(0);
  await expect.poll(() => photoFiles(page)).toEqual([]);
});
