/** A labelled button. The main one of a screen is ink; red is for what can't be undone. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { corner, size, space, themed, usePalette } from '@/theme';

import { Tap } from './tap';
import type { TapProps } from './tap';
import { Text } from './text';

const TONES = { main: 'onFill', plain: 'ink', link: 'accent', danger: 'danger' } as const;

type Props = TapProps & { label: string; kind?: keyof typeof TONES; icon?: LucideIcon };

export function Button({ label, kind = 'main', icon: Icon, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tap style={[styles.button, styles[kind], style]} {...rest}>
      {Icon && <Icon size={size.icon} color={palette[TONES[kind]]} />}
      <Text variant="strong" tone={TONES[kind]} center style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.ink },
  plain: { backgroundColor: palette.panel, borderWidth: size.line, borderColor: palette.hairline },
  link: {},
  danger: { backgroundColor: palette.dangerWash },
}));
