/** Each category's colour as styles, made once for the hundreds of marks that share it. */
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';

import { useCategories } from '@/lib/queries/roster';
import { size, tint, useCategoryColor } from '@/theme';

export type Paint = Record<'solid' | 'tinted' | 'hollow', ViewStyle>;

/** By category id. */
export type Paints = Record<string, Paint>;

function paintOf(color: string): Paint {
  return StyleSheet.create({
    solid: { backgroundColor: color },
    tinted: { backgroundColor: tint(color) },
    hollow: { borderWidth: size.line, borderColor: color },
  });
}

export function usePaints(): Paints {
  const categories = useCategories();
  const colorOf = useCategoryColor();
  return useMemo(
    () => Object.fromEntries(categories.map(({ id, color }) => [id, paintOf(colorOf(color))])),
    [categories, colorOf],
  );
}
