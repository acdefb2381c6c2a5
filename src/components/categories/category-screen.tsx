/** Adds a category, or edits one. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { deleteCategory, saveCategory } from '@/lib/actions/categories';
import { useCategories, useCategoryUse } from '@/lib/queries/roster';
import { categoryDraftRules } from '@/lib/rules/category-draft';
import type { CategoryDraft } from '@/lib/rules/category-draft';
import { SWATCHES } from '@/lib/rules/category-set';
import { countText } from '@/lib/rules/text';
import { corner, size, useCategoryColor, usePalette } from '@/theme';

import { RowCard } from '../ui/card';
import { FormPage } from '../ui/form-page';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { CATEGORY_ICONS, CategoryBubble } from './category-icon';
import { OptionGrid } from './option-grid';

const NEW: CategoryDraft = {
  name: '',
  icon: 'paw-print',
  color: SWATCHES.teal.light,
  isPotty: false,
  hidden: false,
};

export function CategoryScreen({ id = '' }: { id?: string }): ReactNode {
  const all = useCategories();
  const [stored] = useState(all.find((each) => each.id === id));
  const form = useForm<CategoryDraft>({
    defaultValues: stored ?? NEW,
    resolver: standardSchemaResolver(categoryDraftRules(all, stored)),
  });
  const { control } = form;
  const name = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: isPotty } = useController({ control, name: 'isPotty' });
  const { field: hidden } = useController({ control, name: 'hidden' });
  const use = useCategoryUse(id);
  const paint = useCategoryColor();
  const tick = <Check size={size.icon} color={usePalette().onFill} />;

  const icons = [...CATEGORY_ICONS.keys()].map((each) => ({
    label: each.replaceAll('-', ' '),
    selected: each === icon.value,
    choose: () => icon.onChange(each),
    face: <CategoryBubble category={{ icon: each, color: color.value }} />,
  }));
  const colors = Object.entries(SWATCHES).map(([label, { light }]) => {
    const selected = paint(light) === paint(color.value);
    const face = (
      <View style={[styles.swatch, { backgroundColor: paint(light) }]}>{selected && tick}</View>
    );
    return { label, selected, choose: () => color.onChange(light), face };
  });
  const removal = use && {
    title: `Delete ${stored?.name}?`,
    message: `${use.reminders ? `Its ${countText(use.reminders, 'reminder')} will be deleted too. ` : ''}This can’t be undone.`,
    run: () => deleteCategory(id),
  };
  return (
    <FormPage
      title={stored ? 'Edit category' : 'Add a category'}
      form={form}
      onSave={(draft) => saveCategory(draft, stored?.id)}
      removal={stored && use?.events === 0 ? removal : undefined}
    >
      <TextField
        label="Name"
        placeholder="Such as Grooming"
        returnKeyType="done"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <OptionGrid label="Icon" options={icons} />
      <OptionGrid label="Color" options={colors} />
      <RowCard>
        <SwitchRow
          label="Potty category"
          detail="Its events can be rated, and count in the success rate."
          value={isPotty.value}
          onChange={isPotty.onChange}
        />
        <SwitchRow
          label="Hidden"
          detail="No tile, and its reminders pause. Its history stays."
          value={hidden.value}
          onChange={hidden.onChange}
        />
      </RowCard>
      {!!use?.events && (
        <Text
          variant="note"
          tone="inkMuted"
        >{`It has ${countText(use.events, 'event')}, so it can be hidden but not deleted.`}</Text>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.bubble,
    height: size.bubble,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
