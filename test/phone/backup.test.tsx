import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as fc from 'fast-check';

import { restoreData } from '@/lib/actions/backup';
import { closeDatabase } from '@/lib/db/connection';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';
import { Refusal } from '@/lib/rules/refusal';
import { useAppStore } from '@/lib/store';

import { arbitraryExport } from '../support/arbitrary-export';
import { generateHistory } from '../support/history';
import disk from '../support/native/disk';
import {
  load,
  NOW,
  rows,
  sharedText,
  startApp,
  storedRecords,
  tap,
  tile,
  toast,
} from '../support/phone';
import { seeded } from '../support/random';
import { dog, event, exportFile, MEAL, MOCHI, photo, reminder, TWO_DOGS } from '../support/records';

async function reinstall() {
  await closeDatabase();
  disk.format();
}

async function restoreByHand(file: object, encode = (text: string) => Buffer.from(text)) {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: disk.cacheFile('picked.json', encode(JSON.stringify(file))) }],
  });
  await tap(screen.getByTestId('restore-data'));
}

test('onboarding restores a file with its settings, and its categories are the only ones', async () => {
  await startApp();
  await restoreByHand(exportFile({ dogs: [dog({ archived: true })] }));
  expect(screen.getByTestId('restore-error')).toHaveTextContent(/needs a dog that isn’t archived/);
  const meal = event(MEAL, '2027-01-06T14:00-05:00', { dogId: MOCHI });
  const settings = { theme: 'dark', activeDogId: MOCHI };
  await restoreByHand(
    exportFile({
      dogs: TWO_DOGS,
      categories: [DEFAULT_CATEGORIES[1]],
      events: [meal],
      photos: [photo(meal.id)],
      settings,
    }),
  );
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(1);
  expect(tile('Meal')).toHaveTextContent(/1h 0m ago/);
  expect(toast()).toHaveTextContent(
    'RestoredAdded 2 dogs, 1 category, 1 event and 1 photo record. 1 photo record had no file.',
  );
  expect(useAppStore.getState().flags.theme).toBe('dark');
});

test('a file saved as Latin-1 or UTF-16 is refused by name, and one with a BOM is read', async () => {
  const file = exportFile({ dogs: [dog({ name: 'Zoë' })] });
  await startApp();
  for (const encode of [
    (text) => Buffer.from(text, 'latin1'),
    (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  ]) {
    await restoreByHand(file, encode);
    expect(screen.getByTestId('restore-error')).toHaveTextContent(/Save it as UTF-8/);
  }
  await restoreByHand(file, (text) => Buffer.from(`\uFEFF${text}`));
  expect(await rows('SELECT name FROM dogs')).toEqual([{ name: 'Zoë' }]);
});

test('Settings shares an export without entitlement or delivery fields', async () => {
  await startApp({
    file: exportFile({ reminders: [reminder({ nextFireAt: NOW, notificationIds: ['x'] })] }),
    path: '/settings',
  });
  await tap(screen.getByText(/Photo files are not included/));
  expect(JSON.parse(sharedText())).toMatchObject({
    format: 'puppy-schedule-tracker',
    version: 1,
    exportedAt: '2027-01-06T20:00:00.000Z',
    reminders: [{ afterMin: 120 }],
  });
  expect(sharedText()).not.toMatch(/nextFireAt|notificationIds|snoozed|entitlement/i);
});

test('a merge takes the later edit, keeps everything else, and changes nothing the second time', async () => {
  const at = (hour, fields) =>
    event(MEAL, '2027-01-01T08:00-05:00', { updatedAt: `2027-01-02T0${hour}:00:00Z`, ...fields });
  await load(
    exportFile({
      events: [
        at(1, { id: 'a', note: 'old' }),
        at(2, { id: 'b', note: 'mine' }),
        at(1, { id: 'c', note: 'only here' }),
      ],
    }),
  );
  const file = exportFile({
    dogs: [dog({ name: 'Renamed' })],
    events: [
      at(2, { id: 'a', note: 'new' }),
      at(1, { id: 'b', note: 'stale' }),
      at(1, { id: 'd', note: 'added' }),
    ],
    photos: [photo('a'), photo('b')],
  });
  expect(await load(file)).toMatchObject({
    added: { dogs: 0, events: 1, photos: 1 },
    updatedEvents: 1,
  });
  const merged = await storedRecords();
  expect(merged.events.map(({ note }) => note)).toEqual(['new', 'mine', 'only here', 'added']);
  expect(merged).toMatchObject({ dogs: [{ name: 'Biscuit' }], photos: [{ eventId: 'a' }] });
  expect(await load(file)).toMatchObject({ added: { events: 0, photos: 0 }, updatedEvents: 0 });
  expect(await storedRecords()).toEqual(merged);
});

test('a file over 150 MB is refused without being read', async () => {
  const readText = jest.fn();
  await expect(restoreData({ size: 150_000_001, readText }, () => {})).rejects.toThrow(
    'over 150 MB',
  );
  expect(readText).not.toHaveBeenCalled();
});

test('any export comes back identical through restore, export and restore', async () => {
  const property = fc.asyncProperty(arbitraryExport, async (file) => {
    const { dogs, categories, events, photos, reminders } = file;
    await reinstall();
    await load(file);
    await storedRecords();
    const text = sharedText();
    await reinstall();
    await load(text);
    expect(await storedRecords()).toEqual({ dogs, categories, events, photos, reminders });
  });
  await fc.assert(property, { seed: 11, numRuns: 40 });
});

test('a damaged export is restored whole or refused with a reason, never half applied', async () => {
  const random = seeded(5);
  const JUNK = [
    null,
    undefined,
    '',
    ' ',
    'x',
    -1,
    0,
    1.5,
    1e99,
    true,
    [],
    {},
    '2027-02-30',
    '2027-02-30T00:00:00Z',
    '\0',
    '\ud800',
    'x'.repeat(600),
  ];
  const outcomes = { restored: 0, refused: 0 };
  for (let round = 0; round < 200; round++) {
    await reinstall();
    await load(exportFile({ events: [event(MEAL, '2027-01-01T08:00-05:00')] }));
    const before = await storedRecords();
    const history = generateHistory({ seed: round, days: 2, photos: 2, end: Date.parse(NOW) });
    const daily = reminder({
      dogId: history.dogs[0].id,
      type: 'daily',
      dailyTimes: ['08:00'],
      everyDays: 2,
      startDate: '2027-01-01',
    });
    const file = JSON.parse(JSON.stringify({ ...history, reminders: [daily] }));
    const list = random.pick(['dogs', 'categories', 'events', 'photos', 'reminders']);
    const holder = random.pick([
      file,
      file.settings,
      file[list],
      ...Array(5).fill(random.pick(file[list])),
    ]);
    holder[random.pick(Object.keys(holder))] = random.pick(JUNK);
    const text = JSON.stringify(file);
    const damaged = round % 10 ? text : text.slice(0, random.between(0, text.length - 1));

    const error = await load(damaged).then(
      () => null,
      (reason) => reason,
    );
    outcomes[error ? 'refused' : 'restored']++;
    if (error) {
      expect(error).toBeInstanceOf(Refusal);
      expect(await storedRecords()).toEqual(before);
    } else {
      const after = await storedRecords();
      expect([after.events.length, after.photos.length, after.reminders.length]).toEqual([
        file.events.length + 1,
        file.photos.length,
        file.reminders.length,
      ]);
      expect(await rows('PRAGMA foreign_key_check')).toEqual([]);
    }
  }
  expect(Math.min(outcomes.restored, outcomes.refused)).toBeGreaterThan(20);
});
