/** Each category's colour as a style, made once for the hundreds of dots and dashes that share it. */
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';

import { useCategories } from '@/lib/queries/roster';
import { useCategoryColor } from '@/theme';

/** By category id. */
export type Paints = Record<string, ViewStyle>;

export function usePaints(): Paints {
  const categories = useCategories();
  const colorOf = useCategoryColor();
  return useMemo(
    () =>
      StyleSheet.create(
        Object.fromEntries(
          categories.map(({ id, color }) => [id, { backgroundColor: colorOf(color) }]),
        ),
      ),
    [categories, colorOf],
  );
}
