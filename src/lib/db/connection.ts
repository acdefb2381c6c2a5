/** The one connection, and the one queue that all access to it waits in. */
import { openDatabaseAsync } from 'expo-sqlite';

import { Refusal } from '../rules/refusal';
import { MIGRATIONS } from './migrations';
import { inTransaction, sqlOn } from './sql';
import type { Sql } from './sql';

export const DATABASE_NAME = 'puppy-schedule-tracker.db';

/** What a write changed, so that readers know what to read again. */
export const TOPICS = ['roster', 'events', 'reminders', 'entitlement'] as const;
export type Topic = (typeof TOPICS)[number];
type CommitListener = (topics: readonly Topic[]) => void;

let connection: Sql | null = null;
let queue: Promise<unknown> = Promise.resolve();
const listeners = new Set<CommitListener>();

function enqueue<T>(job: () => Promise<T>): Promise<T> {
  const result = queue.then(job);
  queue = result.catch(() => {});
  return result;
}

export async function migrate(sql: Sql, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const stored = row!.user_version;
  if (stored > migrations.length) {
    throw new Refusal(
      'Your data was saved by a newer version of the app. Nothing has been deleted: update the app to open it.',
    );
  }
  await sql.script(`PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;
    PRAGMA wal_autocheckpoint = 200; PRAGMA cache_size = -32768`);
  for (let version = stored; version < migrations.length; version++) {
    await inTransaction(sql, () =>
      sql.script(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

/** A database that can't be opened is left exactly as it is. */
export function openDatabase(): Promise<void> {
  return enqueue(async () => {
    if (connection) return;
    const sql = sqlOn(await openDatabaseAsync(DATABASE_NAME));
    try {
      // The web build has no shared memory, so its write-ahead log needs the file to itself.
      await sql.script('PRAGMA locking_mode = EXCLUSIVE');
      await migrate(sql);
      connection = sql;
    } catch (error) {
      await sql.close().catch(() => {});
      throw error;
    }
  });
}

export function closeDatabase(): Promise<void> {
  return enqueue(async () => {
    await connection?.close();
    connection = null;
  });
}

/** Runs `job` with the database to itself. It must not call `read` or `write`, which would wait for it. */
export function read<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
  return enqueue(() => {
    if (!connection) throw new Error('The database is not open.');
    return job(connection);
  });
}

/** Runs `job` as one transaction, and after the commit tells the listeners. */
export async function write<T>(
  topics: readonly Topic[],
  job: (sql: Sql) => Promise<T>,
): Promise<T> {
  const result = await read((sql) => inTransaction(sql, () => job(sql)));
  listeners.forEach((listener) => listener(topics));
  return result;
}

export function onCommit(listener: CommitListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Folds the write-ahead log into the database. After a large write, every launch would read it all. */
export function flushLog(): Promise<void> {
  return read((sql) => sql.script('PRAGMA wal_checkpoint(TRUNCATE)'));
}

/** Leaves a new, empty database, with no trace of the old rows in its files. */
export async function eraseDatabase(): Promise<void> {
  await read(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
    );
    const drops = tables.map(({ name }) => `DROP TABLE ${name};`).join('');
    // `migrate` turns both on again. Without them the drop is quick and needs almost no free space.
    await sql.script('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
    await inTransaction(sql, () => sql.script(`${drops} PRAGMA user_version = 0`));
    await sql.script('VACUUM');
    await migrate(sql);
  });
  await flushLog();
}
