/** Takes the manual's pictures of Today and Reminders. */
import { expect, NOW, startWith, test } from '../../e2e/support/app';
import { generateHistory } from '../../test/support/history';
import { MEAL, reminder } from '../../test/support/records';

test('Today and Reminders', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'granted' }),
  );
  const history = generateHistory({ seed: 3, days: 31, end: +NOW });
  const dogId = history.dogs[0].id;
  const meals = {
    title: 'Meals',
    categoryId: MEAL,
    type: 'daily',
    dailyTimes: ['07:00', '12:15', '17:30'],
  };
  await startWith(page, {
    ...history,
    reminders: [reminder({ dogId }), reminder({ dogId, ...meals })],
  });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: 'docs/images/today.png' });
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await expect(page.getByTestId('reminder-row')).toHaveCount(2);
  await page.screenshot({ path: 'docs/images/reminders.png' });
});
