/** Today: the hero, the tiles and the feed. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay } from '@/lib/clock';
import { FEED_PAGE, useDayView } from '@/lib/queries/events';
import { useActiveDog } from '@/lib/queries/roster';
import { size } from '@/theme';

import { Skeleton, Trouble } from '../ui/blank';
import { TabPage } from '../ui/page';
import { YearBanner } from '../year/year-banner';
import { DayFeed } from './day-feed';
import { DayHero } from './day-hero';
import { TileGrid } from './tile-grid';

export function TodayScreen(): ReactNode {
  const dog = useActiveDog();
  const [limit, setLimit] = useState(FEED_PAGE);
  const { data: view, isError, isPending, refetch } = useDayView(dog.id, useCurrentDay(), limit);
  return (
    <TabPage>
      <DayHero dog={dog} />
      {isError && (
        <Trouble
          text="Couldn’t read today’s events, so these times may be old."
          onRetry={refetch}
        />
      )}
      <TileGrid dogId={dog.id} latest={view?.latest} />
      <YearBanner dog={dog} />
      {isPending && <Skeleton height={size.portrait} />}
      {view && <DayFeed view={view} onMore={() => setLimit(limit + FEED_PAGE)} />}
    </TabPage>
  );
}
