/** Reads for Year in Review. */
import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentDay } from '../clock';
import { countEvents, readBusiestDog, readYear, readYearPhotos } from '../db/year';
import type { YearScope, YearView } from '../db/year';
import { photoStore } from '../device/photo-store';
import type { Day } from '../rules/types';
import type { YearPhoto } from '../rules/year/mosaic';
import { spanBefore } from '../rules/year/summary';
import { cache, dbQuery } from './cache';
import { useCategories } from './roster';
import { useScreenQuery } from './screen-query';

export type { YearScope, YearView };

export function usePottyIds(): string[] {
  return useCategories().flatMap(({ id, isPotty }) => (isPotty ? [id] : []));
}

/** While another year or dog is read, the last one stands in as a placeholder. */
export function useYearView(scope: YearScope): UseQueryResult<YearView> {
  const pottyIds = usePottyIds();
  return useScreenQuery({
    ...dbQuery(['events', 'year', 'counts', scope, pottyIds], (sql) =>
      readYear(sql, scope, pottyIds),
    ),
    placeholderData: (previous) => previous,
  });
}

/** How many events the year before had. It is a read of its own, so the cards don't wait for it. */
export function useCountBefore({ year, dogIds }: YearScope): UseQueryResult<number> {
  const span = spanBefore(year, useCurrentDay());
  return useScreenQuery(
    dbQuery(['events', 'year', 'before', dogIds, span], (sql) => countEvents(sql, dogIds, span)),
  );
}

/** The year's photos whose files are on this device, oldest first and each file once. */
export function useYearPhotos(scope: YearScope): UseQueryResult<YearPhoto[]> {
  const records = dbQuery(['events', 'year', 'photos', scope], (sql) => readYearPhotos(sql, scope));
  return useScreenQuery({
    queryKey: records.queryKey,
    async queryFn() {
      const [photos, names] = await Promise.all([records.queryFn(), photoStore.list()]);
      const unused = new Set(names);
      return photos.filter(({ name }) => unused.delete(name));
    },
  });
}

export function fetchBusiestDog(dogIds: string[], day: Day): Promise<string | null> {
  const query = dbQuery(['events', 'year', 'dog', dogIds, day], (sql) =>
    readBusiestDog(sql, dogIds, day),
  );
  // Archiving changes the answer too, and that is another topic.
  return cache.fetchQuery({ ...query, staleTime: 0 });
}
