import { exportFile, reminder } from '../../test/support/records';
import { button, expect, startWith, test, tile } from '../support/app';
import { banner, openTab, pass, reminderRows, setNotifications } from '../support/reminders';

test('6. After-event reminder', async ({ page }) => {
  const notified = await setNotifications(page, 'granted');
  await startWith(page, exportFile({ reminders: [reminder({ afterMin: 5 })] }));
  await tile(page, 'Potty').click();
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
  await page.clock.fastForward('05:00');
  await expect(banner(page)).toContainText('Biscuit: Potty break');
  expect(await notified()).toEqual(['Biscuit: Potty break']);

  await tile(page, 'Potty').click();
  await expect(banner(page)).toBeHidden();
  await pass(page, 3);
  await tile(page, 'Potty').click();
  await expect(page.getByTestId('feed-row')).toHaveCount(3);
  await pass(page, 3);
  await expect(tile(page, 'Potty')).toContainText('last: 3m ago');
  expect(await notified()).toHaveLength(1);
  await pass(page, 2);
  await expect(banner(page)).toBeVisible();
  expect(await notified()).toHaveLength(2);
});

test('7. Permission denied', async ({ page }) => {
  await setNotifications(page, 'denied');
  await startWith(page, exportFile({ reminders: [reminder()] }));
  await openTab(page, 'Reminders');
  await expect(page.getByTestId('notification-banner')).toContainText('Notifications are blocked');
  await expect(reminderRows(page)).toContainText('Off – notifications blocked');
  await button(page, 'Browser settings').click();
  await expect(page.getByText('set Notifications to Allow')).toBeVisible();

  await setNotifications(page, 'granted');
  await expect(page.getByTestId('notification-banner')).toBeHidden();
  await expect(reminderRows(page)).not.toContainText('blocked');
});
