/** A tab's frame. A browser keeps hidden tabs in the page, where the keyboard could still reach them. */
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={hidden ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
