/** Whether Today's banner has a year to show. */
import { hasEventsInYear } from '../db/year-banner';
import { dbQuery } from './cache';
import { useScreenQuery } from './screen-query';

export function useYearHasEvents(dogId: string, year: number): boolean {
  const query = dbQuery(['events', 'year', 'any', dogId, year], (sql) =>
    hasEventsInYear(sql, dogId, year),
  );
  return useScreenQuery(query).data ?? false;
}
