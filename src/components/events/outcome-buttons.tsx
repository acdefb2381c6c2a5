/** Success and Accident, for a potty break that isn't rated yet. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ratePotty } from '@/lib/queries/logging';
import { OUTCOME_NAMES } from '@/lib/rules/logging';
import type { CareEvent } from '@/lib/rules/types';
import { space } from '@/theme';

import { Chip } from '../ui/chip';

export function OutcomeButtons({ event, wide }: { event: CareEvent; wide?: boolean }): ReactNode {
  const style = wide && styles.wide;
  return (
    <View style={[styles.pair, wide && styles.apart]}>
      <Chip
        label={OUTCOME_NAMES.success}
        tone="good"
        style={style}
        onPress={() => void ratePotty(event, 'success')}
      />
      <Chip
        label={OUTCOME_NAMES.accident}
        tone="caution"
        style={style}
        onPress={() => void ratePotty(event, 'accident')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  apart: { columnGap: space.sm },
  wide: { flexGrow: 1 },
});
