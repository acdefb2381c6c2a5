/** A page's scrolling column. It can bring a field or an error inside it into view. */
import { createContext, useCallback, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HostInstance, TextInput } from 'react-native';

import { space } from '@/theme';

/** Scrolls `target` into view. A text input stays in view for as long as it has the focus. */
export const RevealContext = createContext<(target: HostInstance | TextInput) => void>(() => {});

type Props = { children: ReactNode; bottomRoom?: number };

export function Scroller({ children, bottomRoom = 0 }: Props): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const typingIn = useRef<TextInput>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((target: HostInstance | TextInput): void => {
    if ('isFocused' in target) typingIn.current = target;
    if (!content.current) return;
    target.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: visible } = viewport.current;
      if (y < top || y + height > top + visible) {
        scroll.current?.scrollTo({ y: Math.max(0, y + (height - visible) / 2) });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        const shrank = nativeEvent.layout.height < viewport.current.height;
        viewport.current.height = nativeEvent.layout.height;
        // The keyboard took the room: keep the field that is being typed in above it.
        if (shrank && typingIn.current?.isFocused()) reveal(typingIn.current);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: space.lg + bottomRoom }]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.lg },
});
