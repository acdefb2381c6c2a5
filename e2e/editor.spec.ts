import { event, exportFile, MEAL } from '../test/support/records';
import {
  button,
  chooseFiles,
  expect,
  exported,
  openEmpty,
  startFresh,
  startWith,
  test,
  tile,
} from './support/app';
import { photoFiles, solidPicture } from './support/pictures';

test('an event forgotten 15 minutes ago takes three touches, and a double Save saves once', async ({
  page,
}) => {
  await startFresh(page);
  await tile(page, 'Walk').click({ delay: 800 });
  await button(page, '−15 min').click();
  await button(page, 'Save').dblclick();
  await expect(page).toHaveURL('/');
  await expect(tile(page, 'Walk')).toContainText('last: 15m ago');
  expect((await exported(page)).events).toHaveLength(1);
});

test('a photo is resized, survives a reload, opens full size and goes with Undo', async ({
  page,
}) => {
  await startFresh(page);
  for (const kept of [true, false]) {
    await button(page, 'Log an event').click();
    await chooseFiles(page, button(page, 'Library'), solidPicture(2400, 1800));
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await button(page, 'Save').click();
    if (kept) await expect(page.getByTestId('feed-row')).toHaveCount(1);
    else
      await page
        .getByTestId('feed-row')
        .nth(1)
        .waitFor()
        .then(() => page.getByTestId('toast-undo').click());
  }
  await expect.poll(() => photoFiles(page)).toHaveLength(1);
  await page.reload();
  await button(page, 'View photo 1').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  expect((await exported(page)).photos).toMatchObject([{ width: 1600, height: 1200 }]);
});

test('a file that is no picture gets a message and leaves the form as it was', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Log an event').click();
  await page.getByLabel('Note').fill('Kept');
  await chooseFiles(page, button(page, 'Library'), {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from('words'),
  });
  await expect(page.getByTestId('toast')).toContainText('Couldn’t read that picture');
  await expect(page.getByLabel('Note')).toHaveValue('Kept');
});

test('typed text is not lost without a question, and markup stays text', async ({ page }) => {
  await startWith(page, exportFile({ events: [event(MEAL, '2027-01-06T09:00-05:00')] }));
  await page.getByTestId('feed-row').click();
  await page.getByLabel('Note').fill('<b>hi</b>');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('feed-row')).toContainText('<b>hi</b>');
});

test('with the keyboard’s room gone, the note and Save are both in view', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Log an event').click();
  await page.getByLabel('Note').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('an error above the fold is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openEmpty(page);
  await page.getByTestId('restore-data').scrollIntoViewIfNeeded();
  await page.getByTestId('onboarding-done').click();
  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('onboarding keeps a birth date and a photo', async ({ page }) => {
  await openEmpty(page);
  await page.getByTestId('onboarding-name').fill('Biscuit');
  await button(page, 'Add birth date').click();
  await page.getByLabel('Month').selectOption('Oct');
  await chooseFiles(page, button(page, 'Library'), solidPicture());
  await expect(button(page, 'Remove')).toBeVisible();
  await page.getByTestId('onboarding-done').click();
  await expect(page.getByText('12 weeks old')).toBeVisible();
  expect((await exported(page)).dogs).toMatchObject([
    { birthDate: '2026-10-11', photoUri: (await photoFiles(page))[0] },
  ]);
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB' });
  test('times follow the 24 hour clock', async ({ page }) => {
    await startWith(page, exportFile({ events: [event(MEAL, '2027-01-06T13:05-05:00')] }));
    await expect(tile(page, 'Meal')).toContainText('13:05');
  });
});
