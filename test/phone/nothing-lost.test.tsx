import { act } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { saveDog } from '@/lib/actions/dogs';
import { deleteEvent, logNow, rateEvent } from '@/lib/actions/log-event';
import { sweepPhotoFiles } from '@/lib/actions/photo-files';
import { createEvent, updateEvent } from '@/lib/actions/save-event';
import { finishPendingWipe, requestWipe } from '@/lib/actions/wipe';
import { closeDatabase, migrate, openDatabase, read } from '@/lib/db/connection';
import { readEvent } from '@/lib/db/events';
import { MIGRATIONS } from '@/lib/db/migrations';

import { generateHistory } from '../support/history';
import disk from '../support/native/disk';
import faults from '../support/native/faults';
import { picture } from '../support/native/pictures';
import { feed, load, NOW, rows, startApp, storedRecords, tap, tile, toast } from '../support/phone';
import { seeded } from '../support/random';
import { BISCUIT, event, exportFile, MEAL, POTTY } from '../support/records';
import { DATABASE, draft, isOnDisk, photoNames } from '../support/storage';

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
