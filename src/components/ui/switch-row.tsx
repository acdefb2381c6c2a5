/** The platform's switch in the app's colours, alone or as a row. */
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch as NativeSwitch, View } from 'react-native';

import { size, space, usePalette } from '@/theme';

import { Row } from './row';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.target}>
      <NativeSwitch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={space.md}
        trackColor={{ false: palette.outline, true: palette.accent }}
        {...Platform.select({
          android: {
            thumbColor: value ? palette.accent : palette.well,
            trackColor: { true: palette.accentBright, false: palette.outline },
          },
          web: { thumbColor: palette.ink, activeThumbColor: palette.ink, style: styles.web },
        })}
      />
    </View>
  );
}

export function SwitchRow({ detail, ...rest }: Props & { detail?: string }): ReactNode {
  return <Row title={rest.label} detail={detail} controls={<Switch {...rest} />} />;
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.sm },
  web: { height: space.xxl },
});
