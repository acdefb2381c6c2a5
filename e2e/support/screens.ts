/** Every screen, sheet and dialog of the app, and the way to each. Add a new one here. */
import type { Page } from '@playwright/test';

import { UNDO_MS } from '../../src/lib/rules/logging';
import { generateHistory } from '../../test/support/history';
import { dog, event, MEAL, MEDICATION, photo, POTTY, reminder } from '../../test/support/records';
import { button, expect, NOW, openEmpty, startFresh, startWith, tile } from './app';
import { photoFiles, solidPicture } from './pictures';
import { banner, setNotifications } from './reminders';
import { unlockSharing } from './year';

type Screen = {
  name: string;
  /** The address to load. Without one, it carries on from the screen before. */
  path?: string;
  /** The taps that lead on from there. */
  reach?: (page: Page) => Promise<unknown>;
  /** Words that show once all of it is drawn. */
  shows: string | RegExp;
};

/** Screens that share their data, and so one install. */
type Tour = { start: (page: Page, names: Names) => Promise<unknown>; screens: Screen[] };

export const USUAL_NAMES = { dogs: ['Biscuit', 'Mochi'], walk: 'Walk', play: 'Play', pill: 'Pill' };
type Names = typeof USUAL_NAMES;

/** Each as long as its field allows, with and without places to break. */
export const LONGEST_NAMES: Names = {
  dogs: ['Wolfeschlegelsteinhausenbergerdorffwuffi', 'Sir Reginald Fluffington of Barkshire II'],
  walk: 'Nachmittagsspaziergangsrunden!',
  play: 'Tug and fetch in the back yard',
  pill: 'Amoxicillin with clavulanic acid, half a tablet with food ok',
};

const history = generateHistory({ seed: 3, days: 70, dogs: 2, photos: 6, end: +NOW });
const dogId = history.dogs[0].id;
const noted = event(POTTY, '2027-01-06T14:50-05:00', { dogId, note: 'Asked at the door' });
const photos = [...history.photos, photo(noted.id), photo(noted.id)];
const course = { categoryId: MEDICATION, dailyTimes: ['08:00', '15:30'], endDate: '2027-01-12' };
const daily = reminder({ dogId, type: 'daily', ...course });
const after = reminder({ dogId, triggerCategoryId: MEAL, activeFrom: '06:00', activeTo: '22:00' });
const interval = reminder({ dogId: history.dogs[1].id, type: 'interval', intervalMin: 720 });

async function startFull(page: Page, names: Names) {
  await setNotifications(page, 'prompt');
  const renamed = { Walk: names.walk, Play: names.play };
  await startWith(page, {
    ...history,
    dogs: [
      ...history.dogs.map((each, index) => ({ ...each, name: names.dogs[index] })),
      dog({ name: 'Otis', archived: true, sortOrder: 2 }),
    ],
    categories: history.categories.map((it) => ({ ...it, name: renamed[it.name] ?? it.name })),
    events: [...history.events, noted],
    photos,
    reminders: [{ ...daily, title: names.pill }, after, interval],
  });
  const { buffer } = solidPicture(40, 30, [212, 149, 79]);
  await photoFiles(
    page,
    photos.map(({ localUri }) => [localUri, buffer]),
  );
}

const tap =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names) await button(page, name).first().click();
  };

/** Logs with a toast that stays, however long the checks take. */
async function logAndHold(page: Page) {
  await page.evaluate((held) => {
    const set = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => (ms === held ? 0 : set(run, ms, ...rest));
  }, UNDO_MS);
  await tile(page, 'Potty').click();
}

/** A day that passes before the launch's refill fires nothing, so it may take another. */
const fireReminder = (page: Page) =>
  expect(async () => {
    await page.clock.fastForward('24:00:00');
    await expect(banner(page)).toBeVisible({ timeout: 1000 });
  }).toPass();

const sharePreview = (page: Page) => unlockSharing(page).then(() => tap('Share')(page));
const showList = tap('Show as a list');

/** Large text opens days as a list, so these turn to the timeline only where it isn't showing. */
async function showTimeline(page: Page) {
  await expect(button(page, /^Show as a/)).toBeVisible();
  if (await button(page, 'Show as a timeline').isVisible()) await tap('Show as a timeline')(page);
}

const PATTERNS = /accidents were between/;

export const TOURS: Record<string, Tour> = {
  'a new install': {
    start: (page) => openEmpty(page),
    screens: [
      { name: 'onboarding', shows: 'Who are we looking after?' },
      {
        name: 'onboarding with an error',
        reach: tap('Add birth date', 'Start logging'),
        shows: 'Enter a name.',
      },
    ],
  },
  'the empty app': {
    start: (page, names) => startFresh(page, { name: names.dogs[0] }),
    screens: [
      { name: 'Today', shows: 'No events yet today' },
      { name: 'an unknown address', path: '/nowhere', shows: 'No events yet today' },
      { name: 'month', path: '/calendar', shows: 'No clear pattern' },
      { name: '3 days', path: '/calendar?span=3', reach: showTimeline, shows: 'No clear pattern' },
      { name: 'charts', path: '/charts', shows: 'Log events for a few days' },
      { name: 'reminders', path: '/reminders', shows: 'No reminders yet' },
      { name: 'year', path: '/year', shows: 'No events this year' },
      { name: 'new event', path: '/event', shows: 'Photos (up to 4)' },
      { name: 'a deleted event', path: '/event?id=gone', shows: 'Edit event' },
      { name: 'new dog', path: '/dog', shows: 'Add a dog' },
      { name: 'new category', path: '/category', shows: 'Add a category' },
    ],
  },
  logging: {
    start: startFull,
    screens: [
      { name: 'Today', path: '/', shows: 'Asked at the door' },
      { name: 'photo viewer', reach: tap('View photo 1'), shows: 'Close' },
      { name: 'dog sheet', reach: tap('Close', /switch dog$/), shows: 'Switch dog' },
      { name: 'menu', path: '/', reach: tap('Menu'), shows: 'Year in Review' },
      { name: 'toast', path: '/', reach: logAndHold, shows: 'Potty logged for' },
      { name: 'editor', path: `/event?id=${noted.id}`, shows: 'Photos (up to 4)' },
      { name: 'editor unfolded', reach: tap('−5 min', /^Date:/, /^Time:/), shows: '2:45 PM' },
      { name: 'discard dialog', reach: tap('Close'), shows: 'Discard your changes?' },
      { name: 'delete dialog', reach: tap('Keep editing', 'Delete'), shows: 'Delete this event?' },
    ],
  },
  'looking back': {
    start: startFull,
    screens: [
      { name: 'month', path: '/calendar', shows: PATTERNS },
      { name: '3 days', path: '/calendar?span=3', reach: showTimeline, shows: PATTERNS },
      { name: '14 days', path: '/calendar?span=14', shows: PATTERNS },
      { name: 'list', path: '/calendar?span=3', reach: showList, shows: 'Yesterday' },
      { name: 'charts', path: '/charts', shows: 'Events each day' },
      { name: 'year so far', path: '/year', shows: 'Day by day' },
      { name: 'year', path: '/year?year=2026&dog=all', shows: 'In pictures' },
      { name: 'share preview', reach: sharePreview, shows: 'Download image' },
      {
        name: 'charts of 90 days',
        path: '/charts',
        reach: (page) => page.getByRole('radio', { name: '90 days' }).click(),
        shows: /events in 90 days/,
      },
    ],
  },
  reminders: {
    start: startFull,
    screens: [
      { name: 'list', path: '/reminders', shows: 'Allow notifications' },
      { name: 'daily form', path: `/reminder?id=${daily.id}`, shows: 'Last day' },
      { name: 'after-event form', path: `/reminder?id=${after.id}`, shows: 'Count from' },
      { name: 'interval form', path: `/reminder?id=${interval.id}`, shows: 'On a steady beat' },
      { name: 'banner', path: '/', reach: fireReminder, shows: 'Snooze 10 min' },
    ],
  },
  settings: {
    start: startFull,
    screens: [
      { name: 'dogs', path: '/dogs', shows: 'Archived' },
      { name: 'dog form', path: `/dog?id=${dogId}`, reach: tap(/^Born/), shows: 'Remove birth' },
      { name: 'categories', path: '/categories', shows: 'Training' },
      { name: 'categories by buttons', reach: tap('Reorder with buttons'), shows: 'by dragging' },
      { name: 'category form', path: `/category?id=${POTTY}`, shows: 'hidden but not deleted' },
      { name: 'settings', path: '/settings', shows: 'Danger zone' },
      { name: 'shortcuts', path: '/shortcuts', shows: 'How to use it' },
      { name: 'paywall', path: '/paywall?gate=dogs', shows: 'Room for every dog' },
      { name: 'delete all', path: '/delete-all', reach: tap('Delete everything'), shows: 'isn’t' },
    ],
  },
};

/** Opens a screen, and waits until it has stopped loading and moving. */
export async function visit(page: Page, { path, reach, shows }: Screen) {
  if (path) await page.goto(path);
  await reach?.(page);
  const words = page.getByText(shows).filter({ visible: true }).last();
  await expect(words).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
  });
  await (await words.elementHandle())!.waitForElementState('stable');
}
