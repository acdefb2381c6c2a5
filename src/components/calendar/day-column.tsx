/** One day of a timeline, with the line for now and the hour that a clock change skips or repeats. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { useCurrentDay, useRegion } from '@/lib/clock';
import { minuteAt, yAt } from '@/lib/rules/calendar/axis';
import type { Axis } from '@/lib/rules/calendar/axis';
import { clockChangeOn } from '@/lib/rules/calendar/day-facts';
import type { Placed } from '@/lib/rules/calendar/layout';
import type { Day } from '@/lib/rules/types';
import { size, space, themed } from '@/theme';

import { Text } from '../ui/text';
import { NowLine } from './now-line';

/** The clock time under a tap on something that fills a column. A browser's click has another name for it. */
export function tappedMinute(axis: Axis, { nativeEvent }: GestureResponderEvent): number {
  const { locationY, offsetY } = nativeEvent as { locationY?: number; offsetY?: number };
  return minuteAt(axis, locationY ?? offsetY ?? 0);
}

type Props = {
  day: Day;
  axis: Axis;
  /** The chips of a column that is wide enough for words. */
  chips?: Placed[];
  children: ReactNode;
};

export function DayColumn({ day, axis, chips, children }: Props): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  const change = clockChangeOn(day, useRegion().zone);
  const top = change ? yAt(axis, change.from) : 0;
  const bottom = change ? yAt(axis, change.to) : 0;
  return (
    <View testID={`timeline-day-${day}`} style={[styles.column, chips && styles.wide]}>
      {change && (
        <View style={[styles.change, { top, height: bottom - top }]}>
          {chips?.every((chip) => chip.top >= bottom || chip.top + chip.height <= top) && (
            <Text variant="tiny" tone="inkMuted" center maxScale={1}>
              {change.skipped ? 'Clocks skip this hour' : 'This hour comes twice'}
            </Text>
          )}
        </View>
      )}
      {day === today && <NowLine axis={axis} />}
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  column: { flex: 1, borderLeftWidth: size.line, borderLeftColor: palette.hairline },
  wide: { borderLeftWidth: size.ring },
  change: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: palette.hairline,
  },
}));
