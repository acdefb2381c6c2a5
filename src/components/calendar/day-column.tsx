/** One day of a timeline, with the line for now and the hour that a clock change skips or repeats. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { useClock, useCurrentDay, useRegion } from '@/lib/clock';
import { minuteAt, yAt } from '@/lib/rules/calendar/axis';
import type { Axis } from '@/lib/rules/calendar/axis';
import { clockChangeOn } from '@/lib/rules/calendar/day-facts';
import { minuteOf, momentAt } from '@/lib/rules/days';
import type { Day } from '@/lib/rules/types';
import { corner, size, space, themed } from '@/theme';

import { Text } from '../ui/text';

/** The clock time under a tap on something that fills a column. A browser's click has another name for it. */
export function tappedMinute(axis: Axis, { nativeEvent }: GestureResponderEvent): number {
  const { locationY, offsetY } = nativeEvent as { locationY?: number; offsetY?: number };
  return minuteAt(axis, locationY ?? offsetY ?? 0);
}

type Props = { day: Day; axis: Axis; wide?: boolean; children: ReactNode };

export function DayColumn({ day, axis, wide, children }: Props): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  const change = clockChangeOn(day, useRegion().zone);
  const top = change ? yAt(axis, change.from) : 0;
  return (
    <View testID={`timeline-day-${day}`} style={[styles.column, wide && styles.wide]}>
      {change && (
        <View style={[styles.change, { top, height: yAt(axis, change.to) - top }]}>
          {wide && (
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

function NowLine({ axis }: { axis: Axis }): ReactNode {
  const styles = useStyles();
  const minute = useClock(({ now, region }) => minuteOf(momentAt(now, region.zone)));
  return (
    <View testID="timeline-now" style={[styles.now, { top: yAt(axis, minute) }]}>
      <View style={styles.knob} />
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
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.ring,
    marginTop: -size.ring / 2,
    justifyContent: 'center',
    backgroundColor: palette.accentBright,
  },
  knob: {
    position: 'absolute',
    left: -size.dot / 2,
    width: size.dot,
    height: size.dot,
    borderRadius: corner.pill,
    backgroundColor: palette.accentBright,
  },
}));
