/** The calls that SQL is run through. Statements are prepared once and kept. */
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type SqlValue = string | number | null;

export type Sql = {
  all: <Row>(source: string, ...values: SqlValue[]) => Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run: (source: string, ...values: SqlValue[]) => Promise<number>;
  /** Several statements, without values. */
  script: (source: string) => Promise<void>;
  close: () => Promise<void>;
};

export function sqlOn(database: SQLiteDatabase): Sql {
  const prepared = new Map<string, SQLiteStatement>();

  async function using<T>(source: string, act: (it: SQLiteStatement) => Promise<T>): Promise<T> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await act(statement);
    } catch (error) {
      // Finalizing a failed statement reports the same failure again.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    all: <Row>(source: string, ...values: SqlValue[]) =>
      using(source, async (it) => (await it.executeAsync<Row>(values)).getAllAsync()),
    run: (source, ...values) =>
      using(source, async (it) => (await it.executeAsync(values)).changes),
    script: (source) => database.execAsync(source),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

/** Runs `work` whole or not at all. */
export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it twice.
    await sql.script('ROLLBACK').catch(() => {});
    throw error;
  }
}
