/** What stands where content would: empty, loading or failed. Each says what to do next. */
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed, usePalette } from '@/theme';

import { Bubble } from './bubble';
import { Button } from './button';
import { Text } from './text';

type Props = { icon: LucideIcon; title?: string; text: string; children?: ReactNode };

export function Blank({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <Bubble icon={icon} color={usePalette().accent} diameter={size.control} />
      {title !== undefined && (
        <Text role="heading" variant="heading" center style={styles.words}>
          {title}
        </Text>
      )}
      <Text tone="inkMuted" center style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

export function Trouble({
  title,
  text,
  onRetry,
}: Pick<Props, 'title' | 'text'> & { onRetry: () => unknown }): ReactNode {
  return (
    <Blank icon={TriangleAlert} title={title} text={text}>
      <Button label="Retry" onPress={() => void onRetry()} />
    </Blank>
  );
}

export function Skeleton({ height }: { height: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" style={[useStyles().skeleton, { height }]} />
  );
}

const useStyles = themed((palette) => ({
  blank: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  words: { alignSelf: 'stretch' },
  skeleton: { borderRadius: corner.card, backgroundColor: palette.well },
}));
