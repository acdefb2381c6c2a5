/** The one question that Today asks about a year. It stands apart so that Today loads no more. */
import { yearEdges } from '../rules/year/season';
import type { Sql } from './sql';

export async function hasEventsInYear(sql: Sql, dogId: string, year: number): Promise<boolean> {
  const source = 'SELECT 1 FROM events WHERE dogId = ? AND localDay BETWEEN ? AND ? LIMIT 1';
  return (await sql.all(source, dogId, ...yearEdges(year))).length > 0;
}
