import { chromium } from '@playwright/test';

import { launchOptions } from '../scripts/chromium.mjs';
import { generateHistory } from '../test/support/history';
import { dog, event, exportFile, MEAL } from '../test/support/records';
import {
  button,
  expect,
  exported,
  NOW,
  openEmpty,
  restore,
  startFresh,
  startWith,
  test,
  tile,
} from './support/app';

test('a generated year restores, survives a reload and exports the same records', async ({
  page,
}) => {
  const history = generateHistory({ seed: 7, days: 365, photos: 12, end: +NOW });
  await openEmpty(page);
  await restore(page, history);
  await expect(page.getByTestId('toast')).toContainText('12 photo records had no file');
  await page.reload();
  const today = history.events.filter(({ occurredAt }) => occurredAt >= '2027-01-06T05');
  await expect(page.getByTestId('feed-row')).toHaveCount(today.length);
  const file = await exported(page);
  for (const list of ['dogs', 'categories', 'photos']) expect(file[list]).toEqual(history[list]);
  expect(JSON.stringify(file.events.map(({ promptedAt, ...rest }) => rest))).toBe(
    JSON.stringify(history.events),
  );
});

test('a long restore and a long export show how far they have come', async ({ page }) => {
  const shown = new Set<string>();
  await page.exposeFunction('saw', (text: string) => shown.add(text));
  await page.addInitScript(`new MutationObserver(() => {
    const bar = document.querySelector('[role=progressbar]');
    if (bar) saw(bar.textContent);
  }).observe(document, { subtree: true, childList: true, characterData: true })`);
  await startWith(page, generateHistory({ seed: 7, events: 20_000, end: +NOW }));
  await exported(page);
  for (const job of ['Restoring', 'Exporting'])
    expect([...shown]).toContainEqual(expect.stringMatching(`^${job} [1-9]\\d%$`));
});

test('a bad file is named, changes nothing, and the next file still restores', async ({ page }) => {
  await openEmpty(page);
  await restore(
    page,
    exportFile({ events: [event(MEAL, '2027-01-06T09:00-05:00', { tzOffsetMin: 'EST' })] }),
  );
  await expect(page.getByTestId('restore-error')).toContainText(
    'In events, record 1, field tzOffsetMin',
  );
  const text = JSON.stringify(exportFile({ dogs: [dog({ name: 'Zoë' })] }));
  await restore(page, Buffer.from(text, 'latin1'));
  await expect(page.getByTestId('restore-error')).toContainText('UTF-8');
  await restore(page, `\uFEFF${text}`);
  await expect(button(page, 'Zoë, switch dog')).toBeVisible();
});

test('a second tab says why it waits, and carries on when the first closes', async ({
  page,
  context,
}) => {
  await startFresh(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await tile(page, 'Meal').click();
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
  await page.close();
  await expect(second.getByTestId('feed-row')).toHaveCount(1);
});

test('a reload in the middle of a long query opens the data again', async ({ page }) => {
  // The app has no query that is slow enough, so one is sent down its own connection.
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      const source =
        'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT count(*) FROM n, dogs';
      window.keepBusy = () =>
        send.call(this, { type: 'exec', id: -1, data: { nativeDatabaseId: 0, source } });
      send.call(this, message);
    };
  });
  await startWith(page, exportFile({ events: [event(MEAL, '2027-01-06T09:00-05:00')] }));
  await page.evaluate('keepBusy()');
  await tile(page, 'Water').click();
  await page.reload();
  await expect(page.getByTestId('feed-row')).toHaveText([/Meal/]);
});

test('a reload in the middle of a restore leaves all of it or none', async ({ page }) => {
  await startWith(page, exportFile(), { path: '/settings' });
  await restore(page, generateHistory({ events: 60_000, end: +NOW }));
  await expect(page.getByText(/Restoring [1-9]/)).toBeVisible({ timeout: 60_000 });
  const { dogs, events } = await exported(page);
  expect([
    [1, 0],
    [2, 60_000],
  ]).toContainEqual([dogs.length, events.length]);
});

/** A browser with its profile on disk. The usual one keeps storage in memory. */
async function openProfile({ baseURL, viewport }, testInfo) {
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...launchOptions,
    baseURL,
    viewport,
  });
  return { context, page: context.pages()[0] };
}

test('a browser killed straight after a confirmed log keeps it, 20 times', async ({
  baseURL,
  viewport,
}, testInfo) => {
  test.setTimeout(600_000);
  for (let logged = 0; logged <= 20; logged++) {
    const { context, page } = await openProfile({ baseURL, viewport }, testInfo);
    await (logged ? openEmpty(page, new Date(+NOW + logged * 60_000)) : startFresh(page));
    await expect(tile(page, 'Meal')).toBeVisible();
    await expect(page.getByTestId('feed-row')).toHaveCount(logged);
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = context.waitForEvent('close');
    await tile(page, 'Meal').click();
    await page.getByTestId('toast-undo').waitFor();
    // Playwright starts the browser as a process group of its own.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
});

test('on a full disk a write says so, and works again once there is room', async ({
  baseURL,
  viewport,
}, testInfo) => {
  const { context, page } = await openProfile({ baseURL, viewport }, testInfo);
  await startWith(page, exportFile(), { path: '/settings' });
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  const history = generateHistory({ events: 10_000, end: +NOW });
  await restore(page, history);
  await expect(page.getByTestId('restore-error')).toContainText('Check your free storage');
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Back').click();
  await tile(page, 'Meal').click();
  await expect(page.getByTestId('feed-row')).toHaveCount(1);
  expect(await exported(page)).toMatchObject({
    dogs: [{ name: 'Biscuit' }],
    events: [{ categoryId: MEAL }],
  });
  await context.close();
});
