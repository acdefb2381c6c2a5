/** The month grid: react-native-calendars lays out the weeks, and the cells are ours. */
import { memo, useEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// By its own path: the package's index brings its list and agenda views, and their dependencies.
import Calendar from 'react-native-calendars/src/calendar';

import { useCurrentDay, useRegion } from '@/lib/clock';
import type { MonthCounts } from '@/lib/queries/calendar';
import { monthStart } from '@/lib/rules/calendar/place';
import { addDays, daysIn } from '@/lib/rules/days';
import { dayAs } from '@/lib/rules/time-text';
import type { Day } from '@/lib/rules/types';
import { size, space } from '@/theme';
import { GRID_TEXT } from '@/theme/calendar-scales';

import { RowCard } from '../ui/card';
import { Text } from '../ui/text';
import { useChosenCategories } from './category-filter';
import { GridContext, MonthCell } from './month-cell';
import { usePaints } from './use-paints';

// The library reads its theme once, so it gets no colours that could change.
const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

type Props = { page: MonthCounts; onOpenDay: (day: Day) => void };

export const MonthGrid = memo(function MonthGrid({ page, onOpenDay }: Props): ReactNode {
  // The library takes up a new month in an effect. Handing the cells their counts in one too draws
  // both at once, into the cells that are there: far cheaper than a new grid.
  const [{ last, counts }, setDrawn] = useState(page);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setDrawn(page), [page]);
  const month = monthStart(last);
  const today = useCurrentDay();
  const { firstWeekday } = useRegion();
  const { chosen } = useChosenCategories();
  const paints = usePaints();
  // Within the page's margins, a small phone's cells would be narrower than a target.
  const cramped = useWindowDimensions().width - 2 * (space.lg + size.line) < 7 * size.target;
  const grid = useMemo(() => {
    const categories = chosen.filter(
      ({ id, hidden }) => !hidden || counts.some(({ categoryId }) => categoryId === id),
    );
    return { month, today, counts, categories, paints, onOpenDay };
  }, [month, today, counts, chosen, paints, onOpenDay]);
  return (
    <RowCard style={[styles.card, cramped && styles.widened]}>
      <GridContext value={grid}>
        <Calendar
          initialDate={monthStart(page.last)}
          firstDay={firstWeekday}
          theme={BARE}
          style={styles.calendar}
          customHeader={Weekdays}
          dayComponent={MonthCell}
        />
      </GridContext>
    </RowCard>
  );
});

const A_SUNDAY = '2000-01-02';

function Weekdays({ firstDay }: { firstDay: number }): ReactNode {
  const first = addDays(A_SUNDAY, firstDay);
  return (
    <View aria-hidden testID="calendar-weekdays" style={styles.weekdays}>
      {daysIn(first, addDays(first, 6)).map((day) => (
        <Text
          key={day}
          variant="tiny"
          tone="inkFaint"
          center
          maxScale={GRID_TEXT}
          style={styles.weekday}
        >
          {dayAs(day, 'ddd')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  widened: { marginHorizontal: -space.md },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.xs },
  weekday: { flex: 1 },
});
