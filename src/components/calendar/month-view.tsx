/** A month: its grid, and the patterns of its last two weeks. */
import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegion } from '@/lib/clock';
import { useFortnight, useMonthCounts } from '@/lib/queries/calendar';
import type { Day } from '@/lib/rules/types';
import { space } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { Skeleton, Trouble } from '../ui/blank';
import { TabPage } from '../ui/page';
import { Text } from '../ui/text';
import { Legend } from './legend';
import { MonthGrid } from './month-grid';
import { PatternsSection, usePatterns } from './patterns-section';

type Props = { last: Day; onOpenDay: (day: Day) => void };

export function MonthView({ last, onOpenDay }: Props): ReactNode {
  const { data, isError, refetch } = useMonthCounts(last, useRegion().firstWeekday);
  return (
    <TabPage>
      {isError && <Trouble text="Couldn’t read this month." onRetry={refetch} />}
      {!data && !isError && <Skeleton height={calendarSize.wholeDay} />}
      {data && (
        <>
          <View style={styles.month}>
            <MonthGrid page={data} onOpenDay={onOpenDay} />
            {data.counts.length ? (
              <Legend />
            ) : (
              <Text variant="note" tone="inkMuted">
                No events this month. Tap a day to open its timeline and add one.
              </Text>
            )}
          </View>
          <MonthPatterns last={data.last} />
        </>
      )}
    </TabPage>
  );
}

/** Reads after the grid has, so that it never holds the grid up. */
function MonthPatterns({ last }: { last: Day }): ReactNode {
  const { data, isError, refetch } = useFortnight(useDeferredValue(last));
  const found = usePatterns(data);
  if (isError) return <Trouble text="Couldn’t read the patterns." onRetry={refetch} />;
  return <PatternsSection found={found} />;
}

const styles = StyleSheet.create({ month: { gap: space.md } });
