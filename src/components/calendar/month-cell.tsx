/** A day of the grid: its date, a dot for each category logged, and a triangle for an accident. */
import Plus from 'lucide-react-native/icons/plus';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DOT_PLACES, dotsOf, summaryOfCounts, summaryText } from '@/lib/rules/calendar/day-facts';
import type { DayCount } from '@/lib/rules/calendar/day-facts';
import { monthStart } from '@/lib/rules/calendar/place';
import type { Category, Day } from '@/lib/rules/types';
import { corner, size, space, themed, usePalette } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { Tap } from '../ui/tap';
import { AccidentSign } from './accident-sign';
import { DateNumber } from './date-number';
import type { Paints } from './use-paints';

type Grid = {
  month: Day;
  today: Day;
  counts: DayCount[];
  categories: Category[];
  paints: Paints;
  onOpenDay: (day: Day) => void;
};

/** The library passes a cell little more than its date. */
export const GridContext = createContext<Grid | null>(null);

export function MonthCell({ date }: { date?: { dateString: Day } }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { month, today, counts, categories, paints, onOpenDay } = use(GridContext)!;
  const day = date!.dateString;
  const summary = summaryOfCounts(
    counts.filter((count) => count.day === day),
    categories,
  );
  return (
    <Tap
      testID={`calendar-day-${day}`}
      aria-label={summaryText(day, today, summary)}
      onPress={() => onOpenDay(day)}
      style={styles.cell}
    >
      <DateNumber day={day} today={today} faint={monthStart(day) !== month} />
      {summary.accidents > 0 && <AccidentSign testID="calendar-accident" style={styles.accident} />}
      {summary.events > 0 && (
        <View style={styles.dots}>
          {dotsOf(summary.categories, categories).map((dot, place) =>
            dot === 'more' ? (
              <Plus
                key={place}
                size={calendarSize.dot}
                color={palette.ink}
                strokeWidth={size.dot / 2}
              />
            ) : (
              <View
                key={place}
                testID={dot ? 'calendar-dot' : undefined}
                style={[styles.dot, dot && paints[dot.id]]}
              />
            ),
          )}
        </View>
      )}
    </Tap>
  );
}

const { dot, dotGap } = calendarSize;

const useStyles = themed(() => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: calendarSize.monthCell,
    alignItems: 'center',
    paddingVertical: space.xs,
    gap: space.hair,
  },
  accident: { position: 'absolute', top: space.xs, right: 0 },
  dots: {
    maxWidth: (DOT_PLACES / 2) * (dot + dotGap),
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: dotGap,
  },
  dot: { width: dot, height: dot, borderRadius: corner.pill },
}));
