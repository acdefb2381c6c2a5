/** The line for now: bold in today's column, and `faint` across the others, to compare them by. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClock } from '@/lib/clock';
import { yAt } from '@/lib/rules/calendar/axis';
import type { Axis } from '@/lib/rules/calendar/axis';
import { minuteOf, momentAt } from '@/lib/rules/days';
import { corner, opacity, size, themed } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

export function NowLine({ axis, faint }: { axis: Axis; faint?: boolean }): ReactNode {
  const styles = useStyles();
  const minute = useClock(({ now, region }) => minuteOf(momentAt(now, region.zone)));
  const top = Math.round(yAt(axis, minute));
  if (faint) return <View style={[styles.line, styles.faint, { top }]} />;
  return (
    <View testID="timeline-now" style={[styles.line, { top }]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.ring,
    marginTop: -size.ring / 2,
    justifyContent: 'center',
    backgroundColor: palette.accentBright,
  },
  faint: { left: calendarSize.gutter, height: size.line, opacity: opacity.pressed },
  knob: {
    position: 'absolute',
    left: -size.dot / 2,
    width: size.dot,
    height: size.dot,
    borderRadius: corner.pill,
    backgroundColor: palette.accentBright,
  },
}));
