/** SQL for the charts. */
import type { DayCount } from '../rules/trends';
import type { Day } from '../rules/types';
import type { Sql } from './sql';
import { selectRecords } from './table';

export function readDayCounts(sql: Sql, dogId: string, from: Day, to: Day): Promise<DayCount[]> {
  return selectRecords(
    sql,
    `SELECT json_object('day', localDay, 'categoryId', categoryId, 'count', count(*),
       'success', count(*) FILTER (WHERE outcome = 'success'),
       'accident', count(*) FILTER (WHERE outcome = 'accident'),
       'first', min(occurredAt), 'last', max(occurredAt)) AS record
     FROM events WHERE dogId = ? AND localDay BETWEEN ? AND ? GROUP BY localDay, categoryId`,
    dogId,
    from,
    to,
  );
}
