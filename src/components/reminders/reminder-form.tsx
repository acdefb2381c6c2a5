/** The reminder form: what it is for, when it fires, and a preview of that. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { deleteReminder, saveReminder } from '@/lib/actions/reminders';
import { useCurrentDay } from '@/lib/clock';
import { useCategories } from '@/lib/queries/roster';
import { reminderDraftRules } from '@/lib/rules/reminders/draft';
import type { ReminderDetails, ReminderDraft } from '@/lib/rules/reminders/draft';

import { CategoryChoice } from '../categories/category-choice';
import { DogChoice } from '../dogs/dog-choice';
import { Chip, ChipSet } from '../ui/chip';
import { Field } from '../ui/field';
import { FormPage } from '../ui/form-page';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { DailyFields } from './daily-fields';
import { AfterEventFields, IntervalFields } from './gap-fields';
import { SchedulePreview } from './schedule-preview';

const TYPES = {
  interval: {
    label: 'Interval',
    hint: 'On a steady beat. Logging doesn’t shift it.',
    Fields: IntervalFields,
  },
  daily: { label: 'Daily times', hint: 'At set times on the clock.', Fields: DailyFields },
  afterEvent: {
    label: 'After event',
    hint: 'Counts from your latest log, and starts over with each new one.',
    Fields: AfterEventFields,
  },
};

type Props = { id?: string; start: ReminderDraft; advice?: string };

export function ReminderForm({ id, start, advice }: Props): ReactNode {
  const rules = reminderDraftRules(useCurrentDay(), start.endDate);
  const form = useForm<ReminderDraft, unknown, ReminderDetails>({
    defaultValues: start,
    resolver: standardSchemaResolver(rules),
    mode: 'onTouched',
  });
  const { control } = form;
  const { field: dog } = useController({ control, name: 'dogId' });
  const category = useController({ control, name: 'categoryId' });
  const title = useController({ control, name: 'title' });
  const { field: type } = useController({ control, name: 'type' });
  const categories = useCategories();
  const { hint, Fields } = TYPES[type.value];

  /** The title follows the category until the owner writes one. */
  function pickCategory(next: string): void {
    const nameOf = (wanted: string): string | undefined =>
      categories.find((each) => each.id === wanted)?.name;
    const { value } = title.field;
    if (!value.trim() || value === nameOf(category.field.value)) title.field.onChange(nameOf(next));
    category.field.onChange(next);
  }

  return (
    <FormPage
      title={id ? 'Edit reminder' : 'New reminder'}
      form={form}
      onSave={(details) => saveReminder(details, id)}
      removal={
        id === undefined
          ? undefined
          : {
              title: 'Delete this reminder?',
              message: 'Its notifications stop. The events that you logged stay.',
              run: () => deleteReminder(id),
            }
      }
    >
      {advice !== undefined && <Text tone="inkMuted">{advice}</Text>}
      <DogChoice value={dog.value} onChange={dog.onChange} />
      <CategoryChoice
        value={category.field.value}
        onChange={pickCategory}
        error={category.fieldState.error?.message}
      />
      <TextField
        label="Title"
        returnKeyType="done"
        value={title.field.value}
        onChangeText={title.field.onChange}
        onBlur={title.field.onBlur}
        error={title.fieldState.error?.message}
      />
      <Field label="Type" hint={hint}>
        <ChipSet label="Type">
          {Object.entries(TYPES).map(([value, { label }]) => (
            <Chip
              key={value}
              label={label}
              selected={value === type.value}
              onPress={() => type.onChange(value)}
            />
          ))}
        </ChipSet>
      </Field>
      <Fields control={control} />
      <SchedulePreview control={control} rules={rules} />
    </FormPage>
  );
}
