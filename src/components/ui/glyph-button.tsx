/** A button that shows only an icon. Its label is for screen readers. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, size, usePalette } from '@/theme';

import { Tap } from './tap';
import type { TapProps } from './tap';
import type { Tone } from './text';

type Props = TapProps & { icon: LucideIcon; label: string; tone?: Tone };

export function GlyphButton({ icon: Icon, label, tone = 'ink', style, ...rest }: Props): ReactNode {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={size.icon} color={usePalette()[tone]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
