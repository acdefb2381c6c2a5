/** Finds things in the calendar. */
import type { Locator, Page } from '@playwright/test';

import { expect } from './app';

export const cell = (page: Page, day: string) => page.getByTestId(`calendar-day-${day}`);
export const column = (page: Page, day: string) => page.getByTestId(`timeline-day-${day}`);
export const marks = (scope: Page | Locator) => scope.getByTestId('timeline-event');
export const period = (page: Page) => page.getByTestId('calendar-period');
export const span = (page: Page, name: string) => page.getByRole('radio', { name });
export const filter = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const scrollTop = (page: Page) =>
  page.getByTestId('timeline').evaluate((element) => element.scrollTop);

export async function expectDays(page: Page, days: string[]) {
  const shown = () =>
    page
      .getByTestId(/^timeline-day-/)
      .evaluateAll((all) => all.map((each) => each.dataset.testid!.slice(-10)));
  await expect.poll(shown).toEqual(days);
}

export const boxesOf = (locator: Locator) =>
  locator.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));

/** The pairs of boxes that cover each other by more than rounding does. */
export function overlaps(boxes: DOMRect[]) {
  return boxes.flatMap((one, index) =>
    boxes
      .slice(0, index)
      .filter(
        (other) =>
          Math.min(one.right, other.right) - Math.max(one.left, other.left) > 0.1 &&
          Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 0.1,
      )
      .map((other) => [one, other]),
  );
}

/** Taps a day's column on the line of an hour, such as "9 AM". */
export async function tapHour(page: Page, day: string, hour: string) {
  const label = page.getByTestId('timeline').getByText(hour, { exact: true }).first();
  await label.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const [line] = await boxesOf(label);
  const [box] = await boxesOf(column(page, day));
  await page.touchscreen.tap(box.x + box.width / 2, line.y + line.height / 2);
}

/** Drags a finger across the page by `across` and `down` points. */
export async function swipe(page: Page, across: number, down = 0) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: string, part?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: part === undefined ? [] : [{ x: 200 + across * part, y: 420 + down * part }],
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 6; step++) await touch('touchMove', step / 6);
  await touch('touchEnd');
}
