/** One month of the heat map. All days of a shade are one path, so a whole year is quick to draw. */
import { use } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { HeatCell } from '@/lib/rules/year/heat';
import { SchemeContext, usePalette } from '@/theme';
import { HEAT_SHADES, heatCell } from '@/theme/year-scales';

import { Text } from '../ui/text';

/** Rounded squares of this side, each in the middle of its day's place on a grid of ones. */
function squares(cells: HeatCell[], side: number, radius: number): string {
  const edge = (side - 2 * radius).toFixed(2);
  const turn = (x: number, y: number): string => `a${radius} ${radius} 0 0 1 ${x} ${y}`;
  const outline = `h${edge}${turn(radius, radius)}v${edge}${turn(-radius, radius)}h-${edge}${turn(-radius, -radius)}v-${edge}${turn(radius, -radius)}z`;
  const inset = (1 - side) / 2;
  return cells
    .map(
      ({ column, row }) =>
        `M${(column + inset + radius).toFixed(2)} ${(row + inset).toFixed(2)}${outline}`,
    )
    .join('');
}

type Props = {
  cells: HeatCell[];
  weeks: number;
  width: number;
  /** Writes the dates in, for a month that is drawn large. */
  dated: boolean;
};

export function HeatMonthGrid({ cells, weeks, width, dated }: Props): ReactNode {
  const palette = usePalette();
  const shades = HEAT_SHADES[use(SchemeContext)];
  const step = width / 7;
  const at = (level: number | null): HeatCell[] => cells.filter((cell) => cell.level === level);
  const layers = [palette.well, ...shades.map(({ fill }) => fill)].map((fill, level) => ({
    fill,
    d: squares(at(level), heatCell.side, heatCell.corner),
  }));
  const outside = dated ? '' : squares(at(null), heatCell.speck, heatCell.speck / 2);
  return (
    <View style={{ width, height: step * weeks }}>
      <Svg width={width} height={step * weeks} viewBox={`0 0 7 ${weeks}`}>
        {[...layers, { fill: palette.hairline, d: outside }].map(
          ({ fill, d }) => d !== '' && <Path key={fill} fill={fill} d={d} />,
        )}
      </Svg>
      {dated &&
        cells.map(({ date, column, row, level }) => (
          <View
            key={date}
            style={[
              styles.day,
              { left: column * step, top: row * step, width: step, height: step },
            ]}
          >
            <Text
              variant="tiny"
              tone={level ? shades[level - 1]!.tone : 'inkFaint'}
              allowFontScaling={false}
              center
              style={{ fontSize: step * heatCell.date, lineHeight: step / 2 }}
            >
              {date}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ day: { position: 'absolute', justifyContent: 'center' } });
