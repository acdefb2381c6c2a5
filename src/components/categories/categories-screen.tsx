/** Every category in the order of the tiles: drag to reorder, tap to edit, the eye to hide. */
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

import { orderCategories, saveCategory } from '@/lib/actions/categories';
import { useCategories } from '@/lib/queries/roster';
import type { Category } from '@/lib/rules/types';
import { attempt } from '@/lib/store';
import { size, space, usePalette } from '@/theme';

import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { GlyphButton } from '../ui/glyph-button';
import { Page } from '../ui/page';
import { Row } from '../ui/row';
import { CategoryBubble } from './category-icon';

export function CategoriesScreen(): ReactNode {
  const categories = useCategories();
  const [byButtons, setByButtons] = useState(false);
  // The grid keeps a dragged order of its own. After a failed save it starts again from the stored one.
  const [failures, setFailures] = useState(0);

  async function store(order: Category[]): Promise<void> {
    if (!(await attempt(orderCategories(order.map(({ id }) => id))))) setFailures(failures + 1);
  }

  function mover(category: Category, step: -1 | 1): ReactNode {
    const order = categories.filter((each) => each !== category);
    const to = categories.indexOf(category) + step;
    order.splice(to, 0, category);
    return (
      <GlyphButton
        icon={step < 0 ? ArrowUp : ArrowDown}
        label={`Move ${category.name} ${step < 0 ? 'up' : 'down'}`}
        disabled={to < 0 || to >= categories.length}
        onPress={() => void store(order)}
      />
    );
  }

  return (
    <Page
      title="Categories"
      footer={
        <Button label="Add a category" icon={Plus} onPress={() => router.push('/category')} />
      }
    >
      {byButtons ? (
        <View style={styles.list}>
          {categories.map((category) => (
            <CategoryRow key={category.id} category={category}>
              {mover(category, -1)}
              {mover(category, 1)}
            </CategoryRow>
          ))}
        </View>
      ) : (
        <GestureHandlerRootView style={styles.list}>
          <Sortable.Grid
            key={failures}
            data={categories}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1}
            rowGap={space.sm}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            renderItem={({ item }) => <DraggableRow category={item} />}
            onDragEnd={({ data }) => void store(data)}
          />
        </GestureHandlerRootView>
      )}
      <Button
        kind="link"
        label={byButtons ? 'Reorder by dragging' : 'Reorder with buttons'}
        onPress={() => setByButtons(!byButtons)}
      />
    </Page>
  );
}

function DraggableRow({ category }: { category: Category }): ReactNode {
  const { id, name, hidden } = category;
  return (
    <CategoryRow category={category}>
      <GlyphButton
        icon={hidden ? EyeOff : Eye}
        tone="inkMuted"
        label={`${hidden ? 'Unhide' : 'Hide'} ${name}`}
        onPress={() => void attempt(saveCategory({ ...category, hidden: !hidden }, id))}
      />
      <Sortable.Handle>
        <View testID={`drag-${name}`} style={styles.handle}>
          <GripVertical size={size.icon} color={usePalette().inkFaint} />
        </View>
      </Sortable.Handle>
    </CategoryRow>
  );
}

function CategoryRow({
  category,
  children,
}: {
  category: Category;
  children: ReactNode;
}): ReactNode {
  const { id, name, hidden } = category;
  return (
    <RowCard>
      <Row
        title={name}
        detail={hidden ? 'Hidden' : undefined}
        lead={<CategoryBubble category={category} />}
        accessibilityHint="Edits this category"
        onPress={() => router.push({ pathname: '/category', params: { id } })}
        controls={children}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  handle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
