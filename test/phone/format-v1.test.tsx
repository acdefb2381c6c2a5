/** The first release wrote both fixtures, from the same data. Never write them again: add new ones. */
import fs from 'node:fs';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { openDatabase } from '@/lib/db/connection';
import { MIGRATIONS } from '@/lib/db/migrations';

import { button, load, rows, startApp, storedRecords, tile } from '../support/phone';
import { at, pendingTimes, refilled } from '../support/reminders';
import { DATABASE } from '../support/storage';

const EXPORT = fs.readFileSync('test/fixtures/export-v1.json', 'utf8');
const { dogs, categories, events, photos, reminders, settings } = JSON.parse(EXPORT);

const installDatabase = () => fs.copyFileSync('test/fixtures/database-v1.db', DATABASE);

describe.each([
  ['database', () => (installDatabase(), openDatabase())],
  ['export', () => load(EXPORT)],
])('the %s of version 1', (_, open) => {
  test('gives every field of every record', async () => {
    await open();
    // Later versions may add fields, but not records.
    expect(await storedRecords()).toMatchObject({ dogs, categories, events, photos, reminders });
    expect(await rows('SELECT activeDogId FROM settings')).toEqual([
      { activeDogId: settings.activeDogId },
    ]);
    const days = await rows('SELECT DISTINCT localDay FROM events ORDER BY rowid');
    expect(days.map(({ localDay }) => localDay)).toEqual([
      '2026-11-01',
      '2027-01-01',
      '2026-12-31',
      '2027-01-06',
    ]);
  });

  test('opens on Today, and its reminders are scheduled', async () => {
    await open();
    await startApp();
    await refilled();
    expect(button(`O'Malley"); DROP TABLE dogs;--, switch dog`)).toBeOnTheScreen();
    expect(tile('Pee pad ペット')).toHaveTextContent(/20m ago/);
    expect(screen.queryByTestId('tile-Nap')).toBeNull();
    expect(pendingTimes()).toEqual(
      expect.arrayContaining([at('20:00'), at('22:00'), at('20:00', '2027-01-10')]),
    );
  });
});

test('the database keeps what no export holds', async () => {
  installDatabase();
  await openDatabase();
  const bought = at('10:00', '2027-01-03');
  expect(await rows('SELECT * FROM entitlements')).toMatchObject([
    { productId: 'premium', active: 1, purchasedAt: bought, lastCheckedAt: bought },
  ]);
  expect(await rows('SELECT * FROM handledResponses ORDER BY handledAt')).toMatchObject([
    { key: `${reminders[1].id}.dose ${at('08:00')} log`, handledAt: at('08:02') },
    { key: `${reminders[2].id}.after ${at('14:55')} snooze`, handledAt: at('14:56') },
  ]);
  expect(await rows('SELECT * FROM reminders WHERE snoozedUntil')).toMatchObject([
    {
      id: reminders[2].id,
      snoozedUntil: at('15:06'),
      nextFireAt: at('15:06'),
      notificationIds: JSON.stringify([`${reminders[2].id}.snooze.${at('15:06')}`]),
    },
  ]);
});

test('the first migration still makes the schema that was released', () => {
  installDatabase();
  const [now, released] = [new Sqlite(':memory:').exec(MIGRATIONS[0]), new Sqlite(DATABASE)].map(
    (database) => {
      const schema = database.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
      database.close();
      return schema;
    },
  );
  expect(now).toEqual(released);
});
