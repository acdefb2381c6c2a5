/** A labelled button. The main one of a screen is ink; red is for what can't be undone. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { corner, size, space, themed, useLargeText, usePalette } from '@/theme';

import { Tap } from './tap';
import type { TapProps } from './tap';
import { Text } from './text';
import type { Tone } from './text';

const TONES = { main: 'onFill', plain: 'ink', link: 'accent', danger: 'danger' } as const;

type Props = TapProps & { label: string; kind?: keyof typeof TONES; icon?: LucideIcon };

export function Button({ label, kind = 'main', icon, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap style={[styles.button, styles[kind], style]} {...rest}>
      {icon && <Lead icon={icon} tone={TONES[kind]} />}
      <Text variant="strong" tone={TONES[kind]} center style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

/** At large text sizes the label needs the icon's room. */
function Lead({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const color = usePalette()[tone];
  return !useLargeText() && <Icon size={size.icon} color={color} />;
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
