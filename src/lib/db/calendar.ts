/** SQL for the calendar. Both reads walk one dog's days in the index, and no others. */
import type { DayCount } from '../rules/calendar/day-facts';
import type { Day, EventWithPhotos } from '../rules/types';
import { selectWithPhotos } from './events';
import type { Sql } from './sql';

const IN_DAYS = 'WHERE dogId = ? AND localDay BETWEEN ? AND ?';

/** Answered from the index alone. */
export function readDayCounts(sql: Sql, dogId: string, from: Day, to: Day): Promise<DayCount[]> {
  return sql.all(
    `SELECT localDay AS day, categoryId, count(*) AS events, sum(outcome IS 'accident') AS accidents
     FROM events ${IN_DAYS} GROUP BY localDay, categoryId`,
    dogId,
    from,
    to,
  );
}

export function readEventsOfDays(
  sql: Sql,
  dogId: string,
  from: Day,
  to: Day,
): Promise<EventWithPhotos[]> {
  return selectWithPhotos(sql, IN_DAYS, dogId, from, to);
}
