/** The browser's notifications, as a browser test meets them. */
import type { Page } from '@playwright/test';

/**
 * Sets the site's notification permission in the browser itself, and records each notification
 * that the page shows. Gives a way to read their titles.
 */
export async function setNotifications(page: Page, setting: 'granted' | 'denied' | 'prompt') {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting,
    browserContextId: targetInfo.browserContextId,
  });
  await page.addInitScript(`if (!window.notified) {
    window.notified = [];
    window.Notification = class extends Notification {
      constructor(...values) {
        super(...values);
        notified.push(this);
      }
    };
  }`);
  return () => page.evaluate<string[]>('notified.map(({ title }) => title)');
}

export const banner = (page: Page) => page.getByTestId('reminder-banner');
export const reminderRows = (page: Page) => page.getByTestId('reminder-row');
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Lets the refill that follows a launch or a write run, then moves the clock on. */
export async function pass(page: Page, minutes: number) {
  await page.waitForTimeout(1000);
  await page.clock.fastForward(minutes * 60_000);
}
