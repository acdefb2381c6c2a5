/** All text: a step of the type scale in a colour of the palette. */
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';

import { themed } from '@/theme';
import type { TypeStyle } from '@/theme';
import { useLettering } from '@/theme/lettering';

export type Tone = keyof ReturnType<typeof useTones>;

type Props = TextProps & {
  variant?: TypeStyle;
  tone?: Tone;
  center?: boolean;
  /** Caps the growth of text that has nowhere to go, such as a tab's label. 1 fixes its size. */
  maxScale?: number;
};

export function Text({
  variant = 'plain',
  tone = 'ink',
  center,
  maxScale,
  style,
  ...rest
}: Props): ReactNode {
  const tones = useTones();
  const styles = useStyles();
  const lettering = useLettering(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[lettering, tones[tone], center ? styles.center : styles.start, style]}
      {...rest}
    />
  );
}

const useTones = themed((palette) => ({
  ink: { color: palette.ink },
  inkMuted: { color: palette.inkMuted },
  inkFaint: { color: palette.inkFaint },
  accent: { color: palette.accent },
  good: { color: palette.good },
  caution: { color: palette.caution },
  danger: { color: palette.danger },
  onFill: { color: palette.onFill },
}));

const useStyles = themed(() => ({
  // A name in Arabic still lines up with the rest of its row.
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
}));
