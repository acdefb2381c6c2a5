/** The app's two movements. Both stand still under the reduced-motion setting. */
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { duration, PRESSED_SCALE } from '@/theme';

/** Gives a little under the finger. */
export function Yielding({ pressed, style, ...rest }: ViewProps & { pressed: boolean }): ReactNode {
  const still = useReducedMotion();
  const give = {
    transform: [{ scale: pressed && !still ? PRESSED_SCALE : 1 }],
    transitionProperty: 'transform',
    transitionDuration: duration.press,
  } as const;
  return <Animated.View style={[style, give]} {...rest} />;
}

/** Rises into place when it appears. */
export function Rising(props: ViewProps): ReactNode {
  return <Animated.View entering={FadeInDown.duration(duration.enter)} {...props} />;
}
