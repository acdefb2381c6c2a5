/** An icon on a disc of its own colour. */
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, tint } from '@/theme';

type Props = { icon: LucideIcon; color: string; diameter?: number };

export const Bubble = memo(function Bubble({
  icon: Icon,
  color,
  diameter = size.bubble,
}: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: tint(color) }]}
    >
      <Icon size={Math.round((diameter * size.icon) / size.bubble)} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, alignItems: 'center', justifyContent: 'center' },
});
