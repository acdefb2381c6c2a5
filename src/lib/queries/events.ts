/** Reads of events for Today and the editor. */
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { readDayView, readEvent } from '../db/events';
import type { DayView } from '../db/events';
import { dayOf } from '../rules/days';
import type { CareEvent, Day, EventWithPhotos } from '../rules/types';
import { cache, dbQuery } from './cache';
import type { DbQuery } from './cache';

export type { DayView };

/** How many rows the feed shows before it offers earlier ones. */
export const FEED_PAGE = 60;

export function dayViewQuery(dogId: string, day: Day, limit = FEED_PAGE): DbQuery<DayView> {
  return dbQuery(['events', 'day', dogId, day, limit], (sql) =>
    readDayView(sql, dogId, day, limit),
  );
}

/** Keeps the objects of unchanged events, wherever they moved, so that only a new row renders. */
function keepUnchanged(before: DayView | undefined, after: DayView): DayView {
  // A placeholder passes through here on every render, and must come out the same.
  if (before === after) return after;
  const known = new Map(before?.feed.map((event) => [event.id, event]));
  const feed = after.feed.map((event) => {
    const old = known.get(event.id);
    return old?.updatedAt === event.updatedAt && old.photos.length === event.photos.length
      ? old
      : event;
  });
  const isSame = replaceEqualDeep(before, after) === before;
  return isSame ? before! : { ...after, feed };
}

/** Puts a log that was just committed on Today, a frame ahead of the read that follows the commit. */
export function showOnToday(event: CareEvent): void {
  const { dogId, categoryId, occurredAt, tzOffsetMin } = event;
  cache.setQueriesData<DayView>(
    { queryKey: ['events', 'day', dogId, dayOf(event)], type: 'active' },
    (view) =>
      view && {
        total: view.total + 1,
        feed: [{ ...event, photos: [] }, ...view.feed],
        latest: { ...view.latest, [categoryId]: { occurredAt, tzOffsetMin } },
      },
  );
}

export function useDayView(dogId: string, day: Day, limit: number): UseQueryResult<DayView> {
  return useQuery({
    ...dayViewQuery(dogId, day, limit),
    structuralSharing: (before, after) => keepUnchanged(before as DayView, after as DayView),
    // Another dog's times must never stand in, not even for a frame.
    placeholderData: (previous, query) => (query?.queryKey.includes(dogId) ? previous : undefined),
  });
}

/** Reads the event once, as a form's starting point. */
export function useStoredEvent(id: string): UseQueryResult<EventWithPhotos | null> {
  return useQuery({
    ...dbQuery(['events', 'one', id], (sql) => readEvent(sql, id)),
    staleTime: 'static',
    gcTime: 0,
  });
}
