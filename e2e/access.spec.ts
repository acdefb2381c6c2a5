import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { exportFile } from '../test/support/records';
import {
  button,
  expect,
  openEmpty,
  setTextScale,
  startFresh,
  startWith,
  test,
  tile,
} from './support/app';
import { boxesOf } from './support/calendar';
import { clipped } from './support/clipping';
import { LONGEST_NAMES, TOURS, USUAL_NAMES, visit } from './support/screens';

const LOOKS = [
  { colorScheme: 'light', width: 390, scale: 1, names: USUAL_NAMES },
  { colorScheme: 'dark', width: 320, scale: 1, names: LONGEST_NAMES },
  { colorScheme: 'light', width: 320, scale: 2, names: LONGEST_NAMES },
] as const;

async function seriousViolations(page: Page) {
  // The app has no frames, and the legacy mode spares a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { colorScheme, width, scale, names } of LOOKS) {
  test.describe(`${colorScheme}, ${width} wide, ${scale * 100}% text`, () => {
    test.use({ colorScheme, viewport: { width, height: 700 } });
    for (const [title, { start, screens }] of Object.entries(TOURS)) {
      test(`${title}: axe finds nothing serious, and nothing is clipped`, async ({ page }) => {
        test.slow();
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await setTextScale(page, scale);
        await start(page, names);
        for (const screen of screens) {
          await test.step(screen.name, async () => {
            await visit(page, screen);
            await expect.poll(() => clipped(page), screen.name).toEqual([]);
            expect.soft(await seriousViolations(page), screen.name).toEqual([]);
          });
        }
      });
    }
  });
}

test('both checks find faults that are planted', async ({ page }) => {
  await startWith(page, exportFile(), { path: '/settings' });
  const words = (text: string) => page.getByText(text, { exact: true });
  await expect(words('Danger zone')).toBeVisible();
  expect(await clipped(page)).toEqual([]);
  for (const [part, css] of [
    [words('Theme'), 'translate: -100px'],
    [words('Light'), 'translate: 30px'],
    [words('Notifications'), 'width: 50px'],
    [words('Shortcuts'), 'height: 8px; overflow: hidden'],
    [words('Your data'), 'color: #CCC'],
    [button(page, 'Back'), 'translate: -30px'],
    [button(page, 'Back').locator('svg'), 'width: 8px'],
  ] as const) {
    await part.evaluate((element, added) => (element.style.cssText += added), css);
  }
  expect(await clipped(page)).toEqual([
    '“Theme” is off the side',
    '“Light” is too wide for its box',
    '“Notifications” is broken inside “Notifications”',
    '“Shortcuts” is too tall for its box',
    'The control “Back” is off the side',
    'The icon by “” is squeezed',
  ]);
  expect(await seriousViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Your data/),
  ]);
});

test('tiles reflow from 3 columns to 2 with large text, and on a small phone', async ({ page }) => {
  const columns = async () =>
    new Set((await boxesOf(page.getByTestId(/^tile-/))).map(({ left }) => Math.round(left))).size;
  await startFresh(page);
  for (const [width, scale, count] of [
    [390, 2, 2],
    [390, 1, 3],
    [320, 1, 2],
    [320, 2, 2],
  ]) {
    await page.setViewportSize({ width, height: 844 });
    await setTextScale(page, scale);
    await page.reload();
    await expect.poll(columns, `${width} wide at ${scale * 100}%`).toBe(count);
  }
});

test('a toast arrives in a live region that was there before it', async ({ page }) => {
  await startFresh(page);
  await expect(page.getByRole('status')).toBeEmpty();
  const region = (await page.getByRole('status').elementHandle())!;
  await tile(page, 'Meal').click();
  await expect.poll(() => region.textContent()).toContain('Meal logged for Biscuit');
});

test('a switch is a full target, and the space bar turns it', async ({ page }) => {
  await startWith(page, exportFile(), { path: '/category' });
  const hidden = page.getByRole('switch', { name: 'Hidden' });
  await hidden.press('Space');
  await expect(hidden).toBeChecked();
  const { width, height } = (await hidden.boundingBox())!;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test.describe('with the keyboard’s room gone', () => {
  async function expectInView(page: Page, label: string, action: string) {
    const field = page.getByRole('textbox', { name: label, exact: true });
    await page.setViewportSize({ width: 320, height: 568 });
    await field.click();
    await page.setViewportSize({ width: 320, height: 308 });
    // The browser's ratio falls a hair short of 1 at a fractional scroll position.
    await expect(field, label).toBeInViewport({ ratio: 0.99 });
    await expect(button(page, action)).toBeInViewport({ ratio: 1 });
  }

  test('onboarding keeps the name and its button in view', async ({ page }) => {
    await openEmpty(page);
    await expectInView(page, 'Name', 'Start logging');
  });

  test('every other form keeps the focused field and Save in view', async ({ page }) => {
    await startFresh(page);
    for (const [path, label, action = 'Save'] of [
      ['/event', 'Note'],
      ['/dog', 'Name'],
      ['/category', 'Name'],
      ['/reminder', 'Title'],
      ['/reminder', 'Minutes'],
      ['/delete-all', 'Type DELETE to confirm', 'Delete everything'],
    ]) {
      await page.goto(path);
      await expectInView(page, label, action);
    }
    await page.goto('/reminder?template=medication');
    await button(page, 'More options').click();
    await page.getByRole('switch', { name: 'Repeat every few days' }).click();
    await expectInView(page, 'Days between', 'Save');
  });
});
