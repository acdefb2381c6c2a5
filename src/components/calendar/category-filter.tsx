/** The chips that narrow the grid, the timeline and the patterns to some categories. */
import { memo, useMemo } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCategories } from '@/lib/queries/roster';
import { chosenAmong } from '@/lib/rules/calendar/marks';
import type { Category } from '@/lib/rules/types';
import { setFlags, useFlag } from '@/lib/store';
import { space } from '@/theme';

import { CategoryIcon } from '../categories/category-icon';
import { Chip } from '../ui/chip';

/** `narrowed` is false while every category shows because none was picked. */
export function useChosenCategories(): { chosen: Category[]; narrowed: boolean } {
  const categories = useCategories();
  const ids = useFlag('calendarCategoryIds');
  return useMemo(() => {
    const chosen = chosenAmong(categories, ids);
    return { chosen, narrowed: chosen !== categories };
  }, [categories, ids]);
}

function choose(categories: Category[]): void {
  setFlags({ calendarCategoryIds: categories.map(({ id }) => id) });
}

export const CategoryFilter = memo(function CategoryFilter(): ReactNode {
  const { chosen, narrowed } = useChosenCategories();
  const picked = narrowed ? chosen : [];
  // Hidden categories keep their history, so they keep a chip, after the others.
  const offered = [...useCategories()].sort((one, other) => +one.hidden - +other.hidden);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="group" aria-label="Categories shown" style={styles.chips}>
        <Chip role="checkbox" label="All" selected={!narrowed} onPress={() => choose([])} />
        {offered.map((category) => {
          const selected = picked.includes(category);
          const others = picked.filter((each) => each !== category);
          return (
            <Chip
              key={category.id}
              role="checkbox"
              label={category.name}
              lead={<CategoryIcon category={category} />}
              selected={selected}
              onPress={() => choose(selected ? others : [...others, category])}
            />
          );
        })}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: space.xs },
  chips: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
});
