/** Anything that can be tapped: a button unless told otherwise, dimmed while pressed. */
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { opacity } from '@/theme';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function Tap({ style, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
