/** One pattern, and the counts that it rests on. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PatternText } from '@/lib/rules/calendar/patterns';
import { space, useLargeText } from '@/theme';

import { Text } from '../ui/text';

type Props = PatternText & { sign: ReactNode };

export function PatternLine({ sign, finding, times, basis }: Props): ReactNode {
  const roomForSign = !useLargeText();
  return (
    <View testID="calendar-pattern" accessible style={styles.line}>
      {roomForSign && sign}
      <View style={styles.words}>
        <Text variant="label">{finding}</Text>
        {times !== undefined && <Text>{times}</Text>}
        <Text variant="note" tone="inkMuted">
          {basis}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, gap: space.hair },
});
