/** What lies behind the day columns: the hours, the night, and the hours in which accidents cluster. */
import { Fragment, memo, use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { useRegion } from '@/lib/clock';
import type { AccidentHours } from '@/lib/rules/calendar/accident-hours';
import { yAt } from '@/lib/rules/calendar/axis';
import type { Axis } from '@/lib/rules/calendar/axis';
import { hourText } from '@/lib/rules/calendar/hour-text';
import { SchemeContext, size, space, themed, typeScale } from '@/theme';
import { calendarSize, NIGHT } from '@/theme/calendar-scales';

import { Text } from '../ui/text';

type Props = { axis: Axis; step: number; accidents: AccidentHours | null | undefined };

export const HourLines = memo(function HourLines({ axis, step, accidents }: Props): ReactNode {
  const styles = useStyles();
  const { uses24h } = useRegion();
  // Night is the darker ground in both themes.
  const night = use(SchemeContext) === 'dark' ? styles.darkNight : styles.night;
  const yOf = (hour: number): number => Math.round(yAt(axis, hour * 60));
  /** Hours that run past midnight are shaded at both ends of the day. */
  const shade = (from: number, to: number, look: ViewStyle, testID: string): ReactNode =>
    (to > 24 ? [[from, 24] as const, [0, to - 24] as const] : [[from, to] as const]).map(
      ([start, end]) => (
        <View
          key={start}
          testID={testID}
          style={[
            styles.band,
            look,
            { top: start ? yOf(start) : 0 },
            end < 24 ? { height: yOf(end) - (start ? yOf(start) : 0) } : styles.toFoot,
          ]}
        />
      ),
    );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {shade(NIGHT.from, 24 + NIGHT.to, night, 'timeline-night')}
      {accidents && shade(accidents.from, accidents.to, styles.risky, 'timeline-accident-hours')}
      {Array.from({ length: 24 / step + 1 }, (_, index) => index * step).map((hour) => (
        <Fragment key={hour}>
          <View style={[styles.line, { top: yOf(hour) }]} />
          <Text
            variant="tiny"
            tone="inkFaint"
            maxScale={1}
            style={[styles.label, { top: yOf(hour) }]}
          >
            {hourText(hour, uses24h)}
          </Text>
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = themed((palette) => ({
  band: { position: 'absolute', left: 0, right: 0 },
  toFoot: { bottom: 0 },
  night: { backgroundColor: palette.well },
  darkNight: { backgroundColor: palette.page },
  risky: { backgroundColor: palette.cautionWash },
  line: {
    position: 'absolute',
    left: calendarSize.gutter,
    right: 0,
    height: size.line,
    backgroundColor: palette.hairline,
  },
  label: {
    position: 'absolute',
    left: 0,
    width: calendarSize.gutter - space.xs,
    marginTop: -typeScale.tiny.line / 2,
    textAlign: 'right',
  },
}));
