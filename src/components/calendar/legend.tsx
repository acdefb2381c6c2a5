/** Says what the colours and the triangle stand for. Screen readers get names in each day's label. */
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, LARGE_TEXT, size, space, themed } from '@/theme';

import { Text } from '../ui/text';
import { AccidentSign } from './accident-sign';
import { useChosenCategories } from './category-filter';
import { usePaints } from './use-paints';

export const Legend = memo(function Legend({
  accidentHours,
}: {
  accidentHours?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { chosen } = useChosenCategories();
  const paints = usePaints();
  const entry = (key: string, sign: ReactNode, name: string): ReactNode => (
    <View key={key} style={styles.entry}>
      {sign}
      <Text variant="tiny" tone="inkMuted" maxScale={LARGE_TEXT} style={styles.name}>
        {name}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={styles.legend}>
      {chosen.some(({ isPotty }) => isPotty) && entry('accident', <AccidentSign />, 'Accident')}
      {chosen.map(({ id, name }) =>
        entry(id, <View style={[styles.dot, paints[id]!.solid]} />, name),
      )}
      {accidentHours && entry('hours', <View style={styles.hours} />, 'Accident hours')}
    </View>
  );
});

const useStyles = themed((palette) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  dot: { width: size.dot, height: size.dot, borderRadius: corner.pill },
  hours: {
    width: space.md,
    height: space.md,
    borderWidth: size.line,
    borderColor: palette.caution,
    backgroundColor: palette.cautionWash,
  },
}));
