/** Moves records in and out of a table as JSON: any number of rows in one trip to SQLite. */
import type { Sql, SqlValue } from './sql';

/** How each field is stored: as it is, as 0 or 1, or as JSON text. */
export type Columns<Row> = { [Field in keyof Row]-?: 'plain' | 'flag' | 'json' };

export type Table<Row> = {
  name: string;
  /** The arguments of a `json_object` that makes the current row a record. */
  pairs: string;
  /** `rest` is the SQL that follows `FROM table`. */
  select: (sql: Sql, rest?: string, ...values: SqlValue[]) => Promise<Row[]>;
  /** Inserts the rows whose id is new. Resolves to how many were. */
  add: (sql: Sql, rows: readonly Row[]) => Promise<number>;
  /** Inserts the rows, replacing stored ones where `when` holds. Resolves to how many it wrote. */
  put: (sql: Sql, rows: readonly Row[], when?: string) => Promise<number>;
};

const READERS = {
  plain: (column: string) => column,
  flag: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  json: (column: string) => `json(${column})`,
};

/** Runs a query whose one column, `record`, holds a JSON object. */
export async function selectRecords<Row>(
  sql: Sql,
  source: string,
  ...values: SqlValue[]
): Promise<Row[]> {
  const rows = await sql.all<{ record: string }>(source, ...values);
  return rows.map(({ record }) => JSON.parse(record) as Row);
}

export function defineTable<Row>(name: string, columns: Columns<Row>): Table<Row> {
  const fields = Object.keys(columns) as (keyof Row & string)[];
  const pairs = fields
    .map((field) => `'${field}', ${READERS[columns[field]](`${name}.${field}`)}`)
    .join();
  // `WHERE true` keeps SQLite from reading the ON of ON CONFLICT as a join.
  const insert = `INSERT INTO ${name} (${fields.join()})
    SELECT ${fields.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true`;
  const replace = fields
    .slice(1)
    .map((field) => `${field} = excluded.${field}`)
    .join();
  const encode = (rows: readonly Row[]): string =>
    JSON.stringify(rows.map((row) => fields.map((field) => row[field])));

  return {
    name,
    pairs,
    select: (sql, rest = '', ...values) =>
      selectRecords(sql, `SELECT json_object(${pairs}) AS record FROM ${name} ${rest}`, ...values),
    add: (sql, rows) => sql.run(`${insert} ON CONFLICT DO NOTHING`, encode(rows)),
    put: (sql, rows, when = 'true') =>
      sql.run(`${insert} ON CONFLICT DO UPDATE SET ${replace} WHERE ${when}`, encode(rows)),
  };
}
