/** A line with one value for each day. A null is a gap. */
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { dayAs, shortDate } from '@/lib/rules/time-text';
import type { Day } from '@/lib/rules/types';
import { size, space, useColumnWidth, usePalette, useTextScale } from '@/theme';

import { Text } from '../ui/text';

export const SECTIONS = 2;
const AXIS_TEXT_SCALE = 1.5;
/** The page's gutter, and the card's padding and border, on one side. */
const INSET = 2 * space.lg + size.line;
/** The room that the library leaves above the top of its axis. */
const HEADROOM = 5;

type Props = {
  label: string;
  days: Day[];
  values: (number | null)[];
  top: number;
  unit?: string;
  color: string;
};

export const DayLine = memo(function DayLine({
  label,
  days,
  values,
  top,
  unit = '',
  color,
}: Props): ReactNode {
  const palette = usePalette();
  const axis = size.bubble * Math.min(useTextScale(), AXIS_TEXT_SCALE);
  const width = useColumnWidth() - 2 * INSET - axis;
  const isWeek = days.length <= 7;
  const step = width / days.length;
  const spoken = days.map(
    (day, index) => `${shortDate(day)}: ${values[index] === null ? 'none' : values[index] + unit}`,
  );
  // A point between two gaps has no line, so it keeps its dot at any range.
  const alone = (index: number): boolean =>
    (values[index - 1] ?? values[index + 1] ?? null) === null;
  const data = values.map((value, index) => ({
    value: value ?? undefined,
    hideDataPoint: value === null || !(isWeek || alone(index)),
  }));
  const axisText = (text: string, key: number, style?: object): ReactNode => (
    <Text key={key} variant="tiny" tone="inkMuted" maxScale={AXIS_TEXT_SCALE} style={style}>
      {text}
    </Text>
  );
  const crowded = axis > size.bubble;
  return (
    <View accessible role="img" aria-label={`${label}. ${spoken.join(', ')}`}>
      <View style={styles.plot}>
        <View style={{ width: axis }}>
          {Array.from({ length: SECTIONS + 1 }, (_, index) => (
            <View key={index} style={[styles.tick, { top: (index * size.portrait) / SECTIONS }]}>
              {axisText(`${top - (index * top) / SECTIONS}${unit}`, index)}
            </View>
          ))}
        </View>
        <View style={styles.chart}>
          <LineChart
            data={data}
            width={width}
            height={size.portrait}
            maxValue={top}
            noOfSections={SECTIONS}
            spacing={step}
            initialSpacing={step / 2}
            endSpacing={0}
            disableScroll
            interpolateMissingValues={false}
            color={color}
            thickness={size.ring}
            dataPointsColor={color}
            dataPointsRadius={space.xs}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={palette.outline}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={palette.hairline}
          />
        </View>
      </View>
      <View style={[styles.days, { marginLeft: axis }]}>
        {isWeek
          ? days.map((day, index) =>
              axisText(dayAs(day, crowded ? 'dd' : 'ddd'), index, styles.weekday),
            )
          : [0, days.length >> 1, days.length - 1].map((index) =>
              axisText(shortDate(days[index]!), index),
            )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    height: size.portrait + space.lg,
    marginTop: space.sm,
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    height: size.target,
    marginTop: HEADROOM - size.target / 2,
    justifyContent: 'center',
  },
  chart: { flex: 1, overflow: 'hidden' },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1, textAlign: 'center' },
});
