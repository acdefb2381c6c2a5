/** The platform's switch in the app's colours. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch as NativeSwitch, View } from 'react-native';

import { size, space, usePalette } from '@/theme';

export type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.target}>
      <NativeSwitch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={space.md}
        trackColor={{ false: palette.outline, true: palette.accent }}
        {...(Platform.OS === 'android' && {
          thumbColor: value ? palette.accent : palette.inkMuted,
          trackColor: { true: palette.accentBright, false: palette.outline },
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.sm },
});
