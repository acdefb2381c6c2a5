/** A day of the grid: its date, a dot for each category logged, and a triangle for an accident. */
import Plus from 'lucide-react-native/icons/plus';
import { createContext, memo, use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOT_PLACES, dotsOf, summaryOfCounts, summaryText } from '@/lib/rules/calendar/day-facts';
import type { DayCount } from '@/lib/rules/calendar/day-facts';
import { monthStart } from '@/lib/rules/calendar/place';
import type { Category, Day } from '@/lib/rules/types';
import { corner, space, usePalette } from '@/theme';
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
      <Dots dots={summary.events ? dotsOf(summary.categories, categories) : []} paints={paints} />
    </Tap>
  );
}

type DotsProps = { dots: ReturnType<typeof dotsOf>; paints: Paints };

/** Most days have the same dots as the day that held their cell a month before. */
const sameDots = (before: DotsProps, after: DotsProps): boolean =>
  before.paints === after.paints &&
  before.dots.length === after.dots.length &&
  before.dots.every((dot, place) => dot === after.dots[place]);

const Dots = memo(function Dots({ dots, paints }: DotsProps): ReactNode {
  const { ink } = usePalette();
  return (
    <View style={styles.dots}>
      {dots.map((dot, place) =>
        dot === 'more' ? (
          <Plus key={place} size={calendarSize.dot} color={ink} strokeWidth={calendarSize.dot} />
        ) : (
          <View
            key={place}
            testID={dot ? 'calendar-dot' : undefined}
            style={[styles.dot, dot && paints[dot.id]!.solid]}
          />
        ),
      )}
    </View>
  );
}, sameDots);

const { dot, dotGap } = calendarSize;

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: calendarSize.monthCell,
    alignItems: 'center',
    paddingVertical: space.xs,
    gap: space.hair,
  },
  accident: { position: 'absolute', top: space.md, left: '50%', marginLeft: space.md },
  dots: {
    maxWidth: (DOT_PLACES / 2) * (dot + dotGap) - dotGap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: dotGap,
  },
  dot: { width: dot, height: dot, borderRadius: corner.pill },
});
