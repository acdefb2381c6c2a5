/** The potty success rate with its basis, the average gap, and the rate day by day. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTE } from '@/lib/rules/days';
import { basisText, rateText } from '@/lib/rules/potty-rate';
import { spanText } from '@/lib/rules/time-text';
import type { Trends } from '@/lib/rules/trends';
import type { Day } from '@/lib/rules/types';
import { size, space, usePalette, useTextScale } from '@/theme';

import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { DayLine } from './day-line';

const LINE = 'Success rate each day';

export function PottyCard({ trends, days }: { trends: Trends; days: Day[] }): ReactNode {
  const { potty, rates, averageGapMs } = trends;
  const { good } = usePalette();
  const gap = averageGapMs === null ? '–' : spanText(Math.round(averageGapMs / MINUTE) * MINUTE);
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          testID="chart-success"
          title="Potty success"
          value={rateText(potty)}
          basis={basisText(potty)}
        />
        <Figure
          testID="chart-gap"
          title="Average gap"
          value={gap}
          basis="Between potty breaks, nights included"
        />
      </View>
      {rates.some((rate) => rate !== null) && (
        <View style={styles.line}>
          <Text variant="tag" tone="inkMuted">
            {LINE}
          </Text>
          <DayLine label={LINE} days={days} values={rates} top={100} unit="%" color={good} />
        </View>
      )}
    </Card>
  );
}

function Figure({
  testID,
  title,
  value,
  basis,
}: Record<'testID' | 'title' | 'value' | 'basis', string>): ReactNode {
  return (
    <View style={[styles.figure, { flexBasis: size.portrait * useTextScale() }]}>
      <Text variant="tag" tone="inkMuted">
        {title}
      </Text>
      <Text testID={testID} variant="title">
        {value}
      </Text>
      <Text variant="note" tone="inkMuted">
        {basis}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  line: { gap: space.xs, marginTop: space.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
