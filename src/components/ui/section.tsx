/** A titled part of a page. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

type Props = { title: string; aside?: string; footnote?: string; children: ReactNode };

export function Section({ title, aside, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <TitleLine title={title} aside={aside} />
      {children}
      {footnote !== undefined && (
        <Text variant="note" tone="inkMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

type LineProps = Pick<Props, 'title' | 'aside'> & { variant?: 'heading' | 'strong' };

/** A heading with a remark at its right, or under it where both don't fit. */
export function TitleLine({ title, aside, variant = 'heading' }: LineProps): ReactNode {
  return (
    <View style={styles.head}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="note" tone="inkMuted">
          {aside}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
