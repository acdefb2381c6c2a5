/** The cache in front of SQLite. A key starts with the topic that it depends on. */
import { notifyManager, QueryClient } from '@tanstack/react-query';

import { tickClock } from '../clock';
import { onCommit, read } from '../db/connection';
import type { Topic } from '../db/connection';
import type { Sql } from '../db/sql';

export const cache = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

// The default, a timer, costs a frame between a log and its tile.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

onCommit((topics) => {
  tickClock();
  for (const topic of topics) void cache.invalidateQueries({ queryKey: [topic] });
});

export type DbQuery<T> = { queryKey: readonly unknown[]; queryFn: () => Promise<T> };

/** Describes a read. It runs again after every write to its topic. */
export function dbQuery<T>(key: [Topic, ...unknown[]], job: (sql: Sql) => Promise<T>): DbQuery<T> {
  return { queryKey: key, queryFn: () => read(job) };
}
