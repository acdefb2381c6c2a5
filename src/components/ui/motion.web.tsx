/** The same movements in CSS, which keeps Reanimated out of what a browser loads for Today. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { duration, PRESSED_SCALE, space } from '@/theme';

export function Yielding({ pressed, style, ...rest }: ViewProps & { pressed: boolean }): ReactNode {
  return <View style={[style, styles.yielding, pressed && styles.pressed]} {...rest} />;
}

export function Rising({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[style, styles.rising]} {...rest} />;
}

// public/index.html stops both under `prefers-reduced-motion`.
const styles = StyleSheet.create({
  yielding: {
    transitionProperty: 'transform',
    transitionDuration: `${duration.press}ms`,
  } as ViewStyle,
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  rising: {
    animationKeyframes: [{ from: { transform: `translateY(${space.md}px)` } }],
    animationDuration: `${duration.enter}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});
