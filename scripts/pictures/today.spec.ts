/** Takes the manual's pictures of Today, the editor, Charts and Reminders. */
import { expect, startWith, test } from '../../e2e/support/app';
import { photoFiles } from '../../e2e/support/pictures';
import { openTab, setNotifications } from '../../e2e/support/reminders';
import { generateHistory } from '../../test/support/history';
import { event, MEAL, MEDICATION, photo, reminder, WALK } from '../../test/support/records';
import { drawnDog } from './drawn-dog';

const now = new Date('2027-02-10T15:00:00-05:00');

test.use({ deviceScaleFactor: 2 });

test('Today, the editor, Charts and Reminders', async ({ page }) => {
  const history = generateHistory({ seed: 3, days: 31, end: +now });
  const dogId = history.dogs[0].id;
  history.dogs[0].photoUri = 'dog.jpg';
  const walk = event(WALK, '2027-02-09T16:05-05:00', { dogId, note: 'Met the beagle next door' });
  const snapshot = photo(walk.id);
  const daily = (title: string, categoryId: string, dailyTimes: string[], endDate?: string) =>
    reminder({ dogId, type: 'daily', title, categoryId, dailyTimes, endDate });
  const reminders = [
    reminder({ dogId, afterMin: 180 }),
    daily('Meals', MEAL, ['07:00', '17:30']),
    daily('Ear drops', MEDICATION, ['14:45'], '2027-02-14'),
  ];
  const take = async (name: string, shows: string) => {
    await expect(page.getByText(shows).first()).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    // Until the photos have faded in, and the tap that led here no longer shows as pressed.
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  };

  await setNotifications(page, 'granted');
  const events = [...history.events, walk];
  await startWith(page, { ...history, events, photos: [snapshot], reminders }, { now });
  await photoFiles(page, [
    ['dog.jpg', await drawnDog(page, 0)],
    [snapshot.localUri, await drawnDog(page, 1)],
  ]);
  await page.reload();
  await take('today', 'Logged today');
  await openTab(page, 'Charts');
  await take('charts', 'Events each day');
  await openTab(page, 'Reminders');
  await take('reminders', 'Due since');
  await page.goto(`/event?id=${walk.id}`);
  await take('editor', 'Photos (up to 4)');
});
