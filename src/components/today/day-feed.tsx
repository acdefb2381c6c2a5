/** Today's events, newest first. */
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

import type { DayView } from '@/lib/queries/events';
import { useCategories } from '@/lib/queries/roster';
import { countText } from '@/lib/rules/text';

import { EventRow } from '../events/event-row';
import { Blank } from '../ui/blank';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Section } from '../ui/section';

/** As many rows as can show under the tiles. The rest follow after the first paint. */
const FIRST_ROWS = 4;

export function DayFeed({ view, onMore }: { view: DayView; onMore: () => void }): ReactNode {
  const categories = useCategories();
  const shown = useDeferredValue(Infinity, FIRST_ROWS);
  if (!view.total)
    return <Blank icon={PawPrint} text="No events yet today – tap a tile to log one." />;
  return (
    <Section title="Logged today" aside={countText(view.total, 'event')}>
      <RowCard>
        {view.feed.slice(0, shown).map((event) => {
          const category = categories.find(({ id }) => id === event.categoryId);
          return (
            category && (
              <EventRow key={event.id} testID="feed-row" event={event} category={category} />
            )
          );
        })}
      </RowCard>
      {view.total > view.feed.length && (
        <Button kind="link" label="Show earlier events" onPress={onMore} />
      )}
    </Section>
  );
}
