/** Adds a category, or edits one. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { deleteCategory, saveCategory } from '@/lib/actions/categories';
import { useCategories, useCategoryUse } from '@/lib/queries/roster';
import { categoryDraftRules } from '@/lib/rules/category-draft';
import type { CategoryDraft } from '@/lib/rules/category-draft';
import { SWATCHES } from '@/lib/rules/category-set';
import { countText } from '@/lib/rules/text';
import { corner, size, space, themed, useCategoryColor, usePalette } from '@/theme';

import { RowCard } from '../ui/card';
import { Field } from '../ui/field';
import { FormPage } from '../ui/form-page';
import { SwitchRow } from '../ui/switch-row';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { CATEGORY_ICONS, CategoryBubble } from './category-icon';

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
  const styles = useStyles();
  const paint = useCategoryColor();
  const tick = <Check size={size.icon} color={usePalette().onFill} />;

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
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <Options label="Icon">
        {[...CATEGORY_ICONS.keys()].map((each) => (
          <Option
            key={each}
            label={each.replaceAll('-', ' ')}
            selected={each === icon.value}
            onPress={() => icon.onChange(each)}
          >
            <CategoryBubble category={{ icon: each, color: color.value }} />
          </Option>
        ))}
      </Options>
      <Options label="Color">
        {Object.entries(SWATCHES).map(([label, { light }]) => {
          const selected = paint(light) === paint(color.value);
          return (
            <Option
              key={label}
              label={label}
              selected={selected}
              onPress={() => color.onChange(light)}
            >
              <View style={[styles.swatch, { backgroundColor: paint(light) }]}>
                {selected && tick}
              </View>
            </Option>
          );
        })}
      </Options>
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

function Options({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={useStyles().options}>
        {children}
      </View>
    </Field>
  );
}

type OptionProps = { label: string; selected: boolean; onPress: () => void; children: ReactNode };

function Option({ label, selected, ...rest }: OptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.option, selected && styles.selected]}
      {...rest}
    />
  );
}

const useStyles = themed((palette) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: {
    padding: space.hair,
    borderRadius: corner.pill,
    borderWidth: size.ring,
    borderColor: palette.page,
  },
  selected: { borderColor: palette.accent },
  swatch: {
    width: size.bubble,
    height: size.bubble,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
