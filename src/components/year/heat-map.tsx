/** The year day by day, with its key. Each month reads out as a sentence. */
import { use, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegion } from '@/lib/clock';
import { dayAs } from '@/lib/rules/time-text';
import { heatColumns, heatOf } from '@/lib/rules/year/heat';
import type { YearSummary } from '@/lib/rules/year/summary';
import { SchemeContext, size, space, useColumnWidth } from '@/theme';
import { HEAT_SHADES, heatCell, yearSize } from '@/theme/year-scales';

import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { HeatMonthGrid } from './heat-month';

/** The page's gutter, and the card's border and padding, on both sides. */
const AROUND = 2 * (space.lg + size.line + space.lg);

export function HeatMap({ summary }: { summary: YearSummary }): ReactNode {
  const { firstWeekday } = useRegion();
  const { months, weeks } = useMemo(() => heatOf(summary, firstWeekday), [summary, firstWeekday]);
  const columns = heatColumns(months.length);
  const room = useColumnWidth() - AROUND;
  const width = Math.min(yearSize.month, Math.floor((room - (columns - 1) * space.md) / columns));
  const rows = Array.from({ length: Math.ceil(months.length / columns) }, (_, row) =>
    months.slice(row * columns, (row + 1) * columns),
  );
  return (
    <Card testID="year-heat">
      <View style={styles.months}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(({ month, cells, label }) => (
              <View key={month.start} accessible role="img" aria-label={label} style={styles.month}>
                <Text variant="tag" tone="inkMuted" maxScale={1.5}>
                  {dayAs(month.start, columns > 2 ? 'MMM' : 'MMMM')}
                </Text>
                <HeatMonthGrid cells={cells} weeks={weeks} width={width} dated={columns === 1} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.key}>
        <Text variant="tiny" tone="inkMuted">
          Quieter
        </Text>
        {HEAT_SHADES[use(SchemeContext)].map(({ fill }) => (
          <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
        ))}
        <Text variant="tiny" tone="inkMuted">
          Busier
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { alignSelf: 'center', gap: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  month: { gap: space.hair },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  swatch: {
    width: yearSize.swatch,
    height: yearSize.swatch,
    borderRadius: yearSize.swatch * heatCell.corner,
  },
});
