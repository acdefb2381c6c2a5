/** The charts' read. */
import type { UseQueryResult } from '@tanstack/react-query';

import { readDayCounts } from '../db/trends';
import type { DayCount } from '../rules/trends';
import type { Day } from '../rules/types';
import { dbQuery } from './cache';
import { useScreenQuery } from './screen-query';

export function useDayCounts(dogId: string, from: Day, to: Day): UseQueryResult<DayCount[]> {
  return useScreenQuery(
    dbQuery(['events', 'counts', dogId, from, to], (sql) => readDayCounts(sql, dogId, from, to)),
  );
}
