/** One line of a card: something that leads, a title with its detail, and something that trails. */
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, useLargeText, usePalette } from '@/theme';

import { Bubble } from './bubble';
import { Tap } from './tap';
import type { TapProps } from './tap';
import { Text } from './text';

type Props = Omit<TapProps, 'children' | 'style'> & {
  title: string;
  detail?: string;
  /** `icon` and `lead` give their room to the words at large text sizes. */
  icon?: LucideIcon;
  lead?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. Pass null for nothing. */
  trail?: ReactNode;
  /** Controls of their own, beside the part that is tapped. */
  controls?: ReactNode;
  danger?: boolean;
};

export function Row({
  title,
  detail,
  icon,
  lead,
  trail,
  controls,
  danger,
  ...tap
}: Props): ReactNode {
  const palette = usePalette();
  const roomForIcon = !useLargeText();
  const chevron = tap.onPress && !controls && (
    <ChevronRight size={size.icon} color={palette.inkFaint} />
  );
  const content = (
    <>
      {roomForIcon && lead}
      {icon && roomForIcon && (
        <Bubble icon={icon} color={danger ? palette.danger : palette.accent} />
      )}
      <View style={styles.words}>
        <Text variant="strong" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="note" tone="inkMuted">
            {detail}
          </Text>
        )}
      </View>
      {trail === undefined ? chevron : trail}
    </>
  );
  const main = [styles.main, !!controls && styles.besideControls];
  return (
    <View style={styles.row}>
      {tap.onPress ? (
        <Tap style={main} {...tap}>
          {content}
        </Tap>
      ) : (
        <View testID={tap.testID} style={main}>
          {content}
        </View>
      )}
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  besideControls: { paddingRight: 0 },
  words: { flex: 1, gap: space.hair },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
