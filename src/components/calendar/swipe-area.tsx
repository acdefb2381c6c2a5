/** Turns the page on a sideways swipe, and leaves taps and scrolling to what it holds. */
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { SWIPE } from '@/theme/calendar-scales';

type Props = { onSwipe: (direction: -1 | 1) => void; children: ReactNode };

export function SwipeArea({ onSwipe, children }: Props): ReactNode {
  const start = useRef({ pageX: 0, pageY: 0 });
  const [pulled, setPulled] = useState<number | null>(null);
  const across = (event: GestureResponderEvent): number =>
    event.nativeEvent.pageX - start.current.pageX;
  return (
    <View
      testID="calendar-page"
      style={styles.area}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const down = event.nativeEvent.pageY - start.current.pageY;
        return Math.abs(across(event)) > Math.max(SWIPE.claim, 2 * Math.abs(down));
      }}
      // True keeps Android's scroll view from taking the gesture over.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => setPulled(across(event))}
      onResponderTerminate={() => setPulled(null)}
      onResponderRelease={(event) => {
        setPulled(null);
        if (Math.abs(across(event)) >= SWIPE.turn) onSwipe(across(event) < 0 ? 1 : -1);
      }}
    >
      <View style={[styles.page, { transform: [{ translateX: (pulled ?? 0) * SWIPE.follow }] }]}>
        {children}
      </View>
      {/* Without a cover, a mouse that is let go would click what the swipe began on. */}
      {pulled !== null && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  page: { flex: 1 },
});
