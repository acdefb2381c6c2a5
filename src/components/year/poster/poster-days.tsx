/** The lower panel of the image: the heat map, and beside it the top categories. */
import { use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegion } from '@/lib/clock';
import { countText } from '@/lib/rules/text';
import { dayAs } from '@/lib/rules/time-text';
import { heatColumns, heatOf } from '@/lib/rules/year/heat';
import { fittingSize } from '@/lib/rules/year/poster';
import type { YearSummary } from '@/lib/rules/year/summary';
import { poster } from '@/theme/year-scales';

import { CategoryBubble } from '../../categories/category-icon';
import { HeatMonthGrid } from '../heat-month';
import { PixelContext, PosterText, useScaled } from './measure';

const { heat, type } = poster;

export function PosterHeat({ summary }: { summary: YearSummary }): ReactNode {
  const scaled = useScaled();
  const pixel = use(PixelContext);
  const { months, weeks } = heatOf(summary, useRegion().firstWeekday);
  const columns = heatColumns(months.length);
  const rows = Math.ceil(months.length / columns);
  const byWidth = (heat.width - (columns - 1) * heat.gap) / columns;
  const byHeight = (((heat.height - (rows - 1) * poster.tight) / rows - heat.label) * 7) / weeks;
  const width = Math.floor(Math.min(byWidth, byHeight));
  // Half a gap to spare, so that rounding never wraps a row early.
  const grid = scaled({
    width: columns * (width + heat.gap) - heat.gap / 2,
    columnGap: heat.gap,
    rowGap: poster.tight,
  });
  return (
    <View style={[styles.centered, scaled({ width: heat.width, height: heat.height })]}>
      <View style={[styles.grid, grid]}>
        {months.map(({ month, cells }) => (
          <View key={month.start}>
            <View style={scaled({ height: heat.label })}>
              <PosterText size={type.month} variant="tag" tone="inkMuted">
                {dayAs(month.start, columns > 2 ? 'MMM' : 'MMMM')}
              </PosterText>
            </View>
            <HeatMonthGrid
              cells={cells}
              weeks={weeks}
              width={width * pixel}
              dated={columns === 1}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export function PosterTop({ top }: Pick<YearSummary, 'top'>): ReactNode {
  const scaled = useScaled();
  const pixel = use(PixelContext);
  return (
    <View style={[styles.top, scaled({ gap: poster.gap })]}>
      <PosterText size={type.label} variant="tag" tone="accent">
        Most logged
      </PosterText>
      {top.map(({ category, count }) => (
        <View key={category.id} style={[styles.category, scaled({ gap: heat.gap })]}>
          <CategoryBubble category={category} diameter={poster.bubble * pixel} />
          <View style={styles.top}>
            <PosterText size={fittingSize(category.name, poster.category)} variant="tag">
              {category.name}
            </PosterText>
            <PosterText size={type.detail} variant="note" tone="inkMuted">
              {countText(count, 'time')}
            </PosterText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  top: { flex: 1, justifyContent: 'center' },
  category: { flexDirection: 'row', alignItems: 'center' },
});
