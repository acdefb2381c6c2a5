/** The app's ground: the theme, the system bars, and one column on wide screens. */
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { applySystemTheme } from '@/lib/device/system-theme';
import { useFlag } from '@/lib/store';
import { SchemeContext, size } from '@/theme';
import { PALETTES } from '@/theme/palettes';

export function Frame({ children }: { children: ReactNode }): ReactNode {
  const choice = useFlag('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { page } = PALETTES[scheme];
  useEffect(() => applySystemTheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.column, { backgroundColor: page }]}>{children}</View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, marginHorizontal: 'auto' },
});
