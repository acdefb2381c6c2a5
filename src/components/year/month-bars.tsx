/** A figure for each month: as columns, or on request and at large text as a list. */
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dayAs } from '@/lib/rules/time-text';
import { monthName } from '@/lib/rules/year/story';
import type { MonthCount } from '@/lib/rules/year/summary';
import { corner, size, space, themed, useLargeText } from '@/theme';
import { FAINT_BAR, yearSize } from '@/theme/year-scales';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { BarRow } from './bar-row';

export type MonthBar = {
  month: MonthCount;
  value: string;
  detail: string;
  /** Null when the month has no figure, which is not the same as zero. */
  fraction: number | null;
  /** One of the months that the sentence above the bars is about. */
  named: boolean;
};

/** With more columns than this, only a month's initial fits under each. */
const ROOMY = 6;

type Props = { title: string; bars: MonthBar[]; color: string };

export function MonthBars({ title, bars, color }: Props): ReactNode {
  const styles = useStyles();
  const [listed, setListed] = useState(false);
  const largeText = useLargeText();
  return (
    <>
      {listed || largeText ? (
        <View style={styles.list}>
          {bars.map(({ month, value, detail, fraction }) => (
            <BarRow
              key={month.start}
              label={monthName(month)}
              value={value}
              detail={detail}
              fraction={fraction ?? 0}
              color={color}
            />
          ))}
        </View>
      ) : (
        <Columns title={title} bars={bars} color={color} />
      )}
      {!largeText && (
        <Button
          kind="link"
          label={listed ? 'Show as a chart' : 'Show each month'}
          onPress={() => setListed(!listed)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

function Columns({ title, bars, color }: Props): ReactNode {
  const styles = useStyles();
  const spoken = bars.map(({ month, value, detail }) => `${monthName(month)} ${value}, ${detail}`);
  return (
    <View accessible role="img" aria-label={[title, ...spoken].join('. ')} style={styles.columns}>
      {bars.map(({ month, fraction, named }) => (
        <View key={month.start} style={styles.column}>
          <View style={styles.track}>
            {fraction !== null && (
              <View
                style={[
                  styles.bar,
                  !named && styles.faint,
                  { height: fraction * yearSize.bars, backgroundColor: color },
                ]}
              />
            )}
          </View>
          <Text variant="tiny" tone={named ? 'ink' : 'inkFaint'} center>
            {dayAs(month.start, 'MMM').slice(0, bars.length > ROOMY ? 1 : undefined)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { gap: space.md, marginTop: space.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs, marginTop: space.sm },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  track: {
    width: '100%',
    maxWidth: yearSize.bar,
    height: yearSize.bars,
    justifyContent: 'flex-end',
    borderRadius: corner.small,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
  bar: { minHeight: size.ring },
  faint: { opacity: FAINT_BAR },
  toggle: { marginVertical: -space.sm },
}));
