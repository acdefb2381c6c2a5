/** The pale gradient ground of a hero, with its two soft discs. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { corner, size, space, themed, usePalette } from '@/theme';

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function GradientPanel({ style, children }: Props): ReactNode {
  const styles = useStyles();
  const { wash, well } = usePalette();
  return (
    <LinearGradient colors={[wash, well]} start={FROM} end={TO} style={[styles.panel, style]}>
      <View style={[styles.disc, styles.large]} />
      <View style={[styles.disc, styles.small]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = themed((palette) => ({
  panel: { borderRadius: corner.hero, padding: space.xl, gap: space.sm, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: corner.pill,
    backgroundColor: palette.glow,
  },
  large: { width: size.wheel, top: -size.row, right: -space.huge },
  small: { width: size.portrait, bottom: -size.thumbnail, right: size.thumbnail },
}));
