/** A name and its figure, over a bar that shows the figure's share. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed } from '@/theme';

import { Text } from '../ui/text';

type Props = {
  label: string;
  value: string;
  detail?: string;
  fraction: number;
  color: string;
  lead?: ReactNode;
};

export function BarRow({ label, value, detail, fraction, color, lead }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {lead}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: color }]} />
        </View>
        {detail !== undefined && (
          <Text variant="note" tone="inkMuted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  body: { flex: 1, gap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { maxWidth: '100%' },
  track: { height: size.dot, borderRadius: corner.pill, backgroundColor: palette.well },
  fill: { flex: 1, borderRadius: corner.pill },
}));
