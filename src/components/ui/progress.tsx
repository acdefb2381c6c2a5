/** How far a long job has come. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed } from '@/theme';

import { Text } from './text';

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.whole}
    >
      <Text variant="note" tone="inkMuted">{`${label} ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  whole: { gap: space.xs },
  track: {
    height: size.dot,
    borderRadius: corner.pill,
    backgroundColor: palette.wash,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: palette.accent },
}));
