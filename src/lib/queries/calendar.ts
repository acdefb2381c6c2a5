/** Reads for the calendar. Each answer names its days, so the page in view stays until the next is there. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useClock, useCurrentDay, useRegion } from '../clock';
import { readDayCounts, readEventsOfDays } from '../db/calendar';
import { comingToday } from '../rules/calendar/coming';
import type { DayCount } from '../rules/calendar/day-facts';
import type { Coming } from '../rules/calendar/marks';
import { PATTERN_DAYS } from '../rules/calendar/patterns';
import { gridEdges } from '../rules/calendar/place';
import { addDays } from '../rules/days';
import { nextFire } from '../rules/reminders/timing';
import type { Day, EventWithPhotos } from '../rules/types';
import { cache, dbQuery } from './cache';
import type { DbQuery } from './cache';
import { useRemindersOnScreen } from './reminders';
import { useActiveDog } from './roster';
import { useScreenQuery } from './screen-query';

function useDogPage<T>(queryFor: (dogId: string) => DbQuery<T>): UseQueryResult<T> {
  const dogId = useActiveDog().id;
  return useScreenQuery<T>({
    ...queryFor(dogId),
    structuralSharing: false,
    // Another dog's days must never stand in.
    placeholderData: (previous, query) => (query?.queryKey.includes(dogId) ? previous : undefined),
  });
}

export type MonthCounts = { last: Day; counts: DayCount[] };

/** What the grid of `last`'s month shows, the days that fill its first and last week included. */
export function useMonthCounts(last: Day, firstWeekday: number): UseQueryResult<MonthCounts> {
  return useDogPage((dogId) =>
    dbQuery(['events', 'month', dogId, last, firstWeekday], async (sql) => ({
      last,
      counts: await readDayCounts(sql, dogId, ...gridEdges(last, firstWeekday)),
    })),
  );
}

export type Fortnight = { last: Day; events: EventWithPhotos[] };

function fortnightQuery(dogId: string, last: Day): DbQuery<Fortnight> {
  return dbQuery(['events', 'fortnight', dogId, last], async (sql) => ({
    last,
    events: await readEventsOfDays(sql, dogId, addDays(last, 1 - PATTERN_DAYS), last),
  }));
}

/** The days that patterns need. They hold every span, so a change of span reads nothing. */
export function useFortnight(last: Day): UseQueryResult<Fortnight> {
  return useDogPage((dogId) => fortnightQuery(dogId, last));
}

/** Never rejects: a read that fails here fails again on the screen, which says so. */
export function loadFortnight(dogId: string, last: Day): Promise<void> {
  return cache.prefetchQuery(fortnightQuery(dogId, last));
}

/** The active dog's reminder times that are left of today. It changes when one passes, not each minute. */
export function useComingToday(): Coming[] {
  const dogId = useActiveDog().id;
  const { data: all } = useRemindersOnScreen();
  const own = useMemo(() => all?.filter((each) => each.dogId === dogId) ?? [], [all, dogId]);
  const today = useCurrentDay();
  const { zone } = useRegion();
  const soonest = useClock(({ now }) =>
    Math.min(...own.map((reminder) => nextFire(reminder, now, zone) ?? Infinity)),
  );
  return useMemo(
    () => (soonest === Infinity ? [] : comingToday(own, soonest - 1, today, zone)),
    [own, soonest, today, zone],
  );
}
