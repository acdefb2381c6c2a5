import fs from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { saveDog } from '@/lib/actions/dogs';
import { deleteEvent, logNow, rateEvent } from '@/lib/actions/log-event';
import { sweepPhotoFiles } from '@/lib/actions/photo-files';
import { buyPremium } from '@/lib/actions/premium';
import { createEvent, updateEvent } from '@/lib/actions/save-event';
import { finishPendingWipe, requestWipe } from '@/lib/actions/wipe';
import { closeDatabase, DATABASE_NAME, migrate, openDatabase, read } from '@/lib/db/connection';
import { readDayView, readEvent } from '@/lib/db/events';
import { MIGRATIONS } from '@/lib/db/migrations';

import { generateHistory } from '../support/history';
import disk from '../support/native/disk';
import faults from '../support/native/faults';
import { quickActions } from '../support/native/links';
import { picture } from '../support/native/pictures';
import {
  button,
  feed,
  killApp,
  load,
  NOW,
  rows,
  startApp,
  storedRecords,
  tap,
  tile,
  toast,
  type,
} from '../support/phone';
import { seeded } from '../support/random';
import { BISCUIT, dog, event, exportFile, MEAL, POTTY } from '../support/records';

const DATABASE = `${disk.sqlite}/${DATABASE_NAME}`;
const TARGET = { dogId: BISCUIT, categoryId: POTTY };
const draft = (fields = {}) => ({
  ...TARGET,
  when: { occurredAt: Date.parse(NOW), tzOffsetMin: -300 },
  note: '',
  outcome: null,
  photos: [],
  ...fields,
});
const photoNames = () =>
  disk
    .files(`${disk.document}/photos`)
    .map((path) => path.split('/').pop())
    .sort();
const isOnDisk = (text: string) =>
  disk.files().some((path) => fs.readFileSync(path).includes(text));

/** Runs `run` again and again on a fresh `setUp`, failing one step later each time, until none is left to fail. */
async function failEachStep({ setUp, run, check }) {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (let failing = 0; ; failing++) {
    await closeDatabase();
    disk.format();
    const given = await setUp();
    let steps = 0;
    faults.failWhen(() => steps++ === failing);
    const worked = await run(given).then(
      () => true,
      () => false,
    );
    faults.failWhen(null);
    await closeDatabase();
    // A database that was migrated past this app's version is refused, and is checked as a file.
    await openDatabase().catch((error) => expect(error.message).toMatch(/newer version/));
    await check(worked, given);
    if (steps <= failing) {
      expect([worked, failing > 3]).toEqual([true, true]);
      return warn.mockRestore();
    }
  }
}

describe('a failure at any step leaves all or nothing', () => {
  async function setUp() {
    await load(exportFile());
    const {
      event: { id },
    } = await createEvent(draft({ photos: [picture(10, 10), picture(20, 20)] }));
    return { stored: await read((sql) => readEvent(sql, id)), before: await storedRecords() };
  }
  const history = generateHistory({ days: 2, photos: 2, end: Date.parse(NOW) });

  test.each([
    [
      'a new event with photos',
      () => createEvent(draft({ photos: [picture(1, 1), picture(2, 2)] })),
      [2, 4],
    ],
    [
      'an edit of the photos',
      ({ stored }) =>
        updateEvent(stored.id, draft({ photos: [stored.photos[0], picture(1, 1), picture(2, 2)] })),
      [1, 3],
    ],
    ['a deletion', ({ stored }) => deleteEvent(stored.id), [0, 0]],
    [
      'a dog with a photo',
      () => saveDog({ name: 'Mochi', birthDate: null, photo: picture(1, 1) }),
      [1, 2],
    ],
    ['a restore', () => load(history), [1 + history.events.length, 4]],
  ])('%s', async (_, run, counts) => {
    async function check(worked, { before }) {
      await sweepPhotoFiles();
      const after = await storedRecords();
      if (worked) expect([after.events.length, after.photos.length]).toEqual(counts);
      else expect(after).toEqual(before);
      const own = after.photos.filter(({ width }) => width < 100).map(({ localUri }) => localUri);
      expect(photoNames()).toEqual(
        [...own, ...after.dogs.flatMap(({ photoUri }) => photoUri ?? [])].sort(),
      );
    }
    await failEachStep({ setUp, run, check });
  });

  test('a first launch', () =>
    failEachStep({
      setUp: async () => {},
      run: openDatabase,
      check: async () => expect(await load(exportFile())).toMatchObject({ added: { dogs: 1 } }),
    }));

  test('a migration', () =>
    failEachStep({
      setUp,
      run: () =>
        read((sql) => migrate(sql, [...MIGRATIONS, 'CREATE TABLE one (x); CREATE TABLE two (x)'])),
      async check(worked, { before }) {
        if (!worked) return expect(await storedRecords()).toEqual(before);
        const stored = new Sqlite(DATABASE);
        expect(
          stored
            .prepare('SELECT count(*) FROM photos UNION ALL SELECT count(*) FROM two')
            .pluck()
            .all(),
        ).toEqual([2, 0]);
        stored.close();
      },
    }));

  test('a migration that breaks halfway', async () => {
    const { before } = await setUp();
    const broken = [...MIGRATIONS, 'DELETE FROM events; nonsense'];
    await expect(read((sql) => migrate(sql, broken))).rejects.toThrow('syntax error');
    expect(await rows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
    expect(await storedRecords()).toEqual(before);
  });

  test('a wipe, which the next launch finishes', () =>
    failEachStep({
      setUp: () => setUp().then(requestWipe),
      run: finishPendingWipe,
      async check(worked) {
        expect(await finishPendingWipe()).toBe(!worked);
        expect(isOnDisk('Biscuit')).toBe(false);
        expect([photoNames(), disk.files(disk.cache), await rows('SELECT * FROM events')]).toEqual([
          [],
          [],
          [],
        ]);
      },
    }));
});

test('on a full disk a log says so and isn’t shown, and works again once there is room', async () => {
  await startApp({ file: exportFile() });
  const [{ page_count: pages }] = await rows('PRAGMA page_count');
  await rows(`PRAGMA max_page_count = ${pages}`);
  let fitted = 0;
  const target = { dogId: BISCUIT, categoryId: MEAL };
  await act(async () => {
    while (
      await logNow(target).then(
        () => true,
        () => false,
      )
    )
      fitted++;
  });
  await tap(tile('Walk'));
  expect(toast()).toHaveTextContent(/Check your free storage/);
  expect(tile('Walk')).toHaveTextContent(/Never/);
  await rows('PRAGMA max_page_count = 100000');
  await tap(tile('Nap'));
  expect(feed()).toHaveLength(fitted + 1);
  expect(await rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('200 overlapping logs, undos and edits end as if done one by one', async () => {
  const events = Array.from({ length: 30 }, () => event(POTTY, '2027-01-06T08:00-05:00'));
  await load(exportFile({ events }));
  const random = seeded(3);
  const expected = new Map(events.map(({ id }) => [id, { note: null, outcome: null }]));
  let logs = 0;
  const results = await Promise.allSettled(
    Array.from({ length: 200 }, (_, turn) => {
      const { id } = random.pick(events);
      const kind = random.pick(['log', 'log', 'log', 'edit', 'edit', 'rate', 'rate', 'undo']);
      if (kind === 'log') return (logs++, logNow({ dogId: BISCUIT, categoryId: MEAL }));
      if (kind === 'undo') return (expected.delete(id), deleteEvent(id));
      const change =
        kind === 'edit' ? { note: `Edit ${turn}`, outcome: null } : { outcome: 'success' };
      Object.assign(expected.get(id) ?? {}, change);
      return kind === 'edit' ? updateEvent(id, draft(change)) : rateEvent(id, 'success');
    }),
  );
  const stored = (await storedRecords()).events;
  expect(stored.filter(({ categoryId }) => categoryId === MEAL)).toHaveLength(logs);
  expect(stored.filter(({ categoryId }) => categoryId === POTTY)).toMatchObject(
    [...expected].map(([id, fields]) => ({ id, ...fields })),
  );
  expect(new Set(results.flatMap(({ reason }) => reason?.message ?? []))).toEqual(
    new Set(['This event has been deleted.']),
  );
});

test('Today reads through indexes alone, however long the history', async () => {
  await load(exportFile());
  const plan = await read(async (sql) => {
    let steps;
    const explain = async (source, ...values) => (
      (steps = await sql.all(`EXPLAIN QUERY PLAN ${source}`, ...values)),
      []
    );
    await readDayView({ ...sql, all: explain }, BISCUIT, '2027-01-06', 60);
    return steps.map(({ detail }) => detail).filter((detail) => /\b(events|photos)\b/.test(detail));
  });
  expect(plan.length).toBeGreaterThan(3);
  for (const step of plan)
    expect(step).toMatch(
      /^SEARCH .*\((dogId=\? AND localDay=\?|categoryId=\? AND dogId=\?|rowid=\?|eventId=\?)\)$/,
    );
});

describe('a database that can’t be opened is never reset', () => {
  test('a damaged one', async () => {
    await load(exportFile());
    await closeDatabase();
    const good = fs.readFileSync(DATABASE);
    fs.writeFileSync(DATABASE, 'not a database'.repeat(100));
    await startApp();
    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
    expect(fs.readFileSync(DATABASE, 'utf8')).toBe('not a database'.repeat(100));
    fs.writeFileSync(DATABASE, good);
    await tap(button('Retry'));
    expect(button('Biscuit, switch dog')).toBeOnTheScreen();
  });

  test('one from a newer version', async () => {
    new Sqlite(DATABASE)
      .exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`)
      .close();
    const bytes = fs.readFileSync(DATABASE);
    await startApp();
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(fs.readFileSync(DATABASE).equals(bytes)).toBe(true);
  });
});

test('the database decides on onboarding, whatever the flag says', async () => {
  await AsyncStorage.setItem('onboardingDone', 'true');
  await startApp();
  expect(screen.getByTestId('onboarding-name')).toBeOnTheScreen();
  await killApp();
  await AsyncStorage.setItem('onboardingDone', 'not even JSON');
  await startApp({ file: exportFile() });
  expect(tile('Meal')).toBeOnTheScreen();
});

test('Delete all data leaves no trace of the dog, even when it needs a second try', async () => {
  await load(exportFile({ dogs: [dog({ name: 'Zanzibar' })] }));
  await createEvent(draft({ photos: [picture(1, 1)] }));
  await storedRecords();
  await buyPremium();
  await AsyncStorage.setItem('theme', '"dark"');
  await startApp({ path: '/delete-all' });
  expect(isOnDisk('Zanzibar')).toBe(true);
  await type('Type DELETE to confirm', 'DELETE');
  faults.failWhen((step) => step === 'VACUUM');
  await tap(button('Delete everything'));
  expect(screen.getByText(/Deleting your data didn’t finish/)).toBeOnTheScreen();
  faults.failWhen(null);
  await tap(button('Retry'));

  expect(isOnDisk('Zanzibar')).toBe(false);
  expect(photoNames()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['receipt']);
  expect(quickActions.setItems).toHaveBeenLastCalledWith([]);
  await type('Name', 'Otis');
  await tap(screen.getByTestId('onboarding-done'));
  expect(tile('Potty')).toHaveTextContent(/Never/);
});
