/** A switch in a browser. React Native's own can be hit only on its thin track there. */
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed } from '@/theme';

import type { SwitchProps } from './switch';

/** A real checkbox lies over the drawing, for the keyboard and its focus ring. */
const INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  margin: 0,
  appearance: 'none',
  borderRadius: corner.pill,
  cursor: 'pointer',
};

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
        style={INPUT}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  target: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.sm },
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: corner.pill,
    backgroundColor: palette.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: corner.pill,
    backgroundColor: palette.onFill,
  },
}));
