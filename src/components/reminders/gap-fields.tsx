/** The settings of the two types that wait a number of minutes: Interval and After event. */
import type { ReactNode } from 'react';

import { useCategories } from '@/lib/queries/roster';
import { WAKING_HOURS } from '@/lib/rules/reminders/draft';
import { gapText } from '@/lib/rules/reminders/words';

import { CategoryChoice } from '../categories/category-choice';
import { RowCard } from '../ui/card';
import { Chip, ChipSet } from '../ui/chip';
import { Field } from '../ui/field';
import { SwitchRow } from '../ui/switch-row';
import { TextField } from '../ui/text-field';
import { MoreOptions, TimeFold, useDraftField } from './field-parts';
import type { FieldsProps } from './field-parts';

const GAPS = {
  intervalMin: { label: 'Every', usual: [30, 60, 120, 180, 240] },
  afterMin: { label: 'Wait', usual: [15, 60, 120, 180, 240] },
};

function GapField({ control, name }: FieldsProps & { name: keyof typeof GAPS }): ReactNode {
  const { value, set, blur, error } = useDraftField(control, name);
  const { label, usual } = GAPS[name];
  return (
    <Field label={label}>
      <ChipSet label={label}>
        {usual.map((minutes) => (
          <Chip
            key={minutes}
            label={gapText(minutes)}
            selected={String(minutes) === value}
            onPress={() => set(String(minutes))}
          />
        ))}
      </ChipSet>
      <TextField
        label="Minutes"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={value}
        onChangeText={set}
        onBlur={blur}
        error={error}
      />
    </Field>
  );
}

const HOURS_DETAIL = {
  intervalHours: 'They can run across midnight.',
  afterHours: 'A time outside them waits for their start.',
};

function ActiveHours({
  control,
  name,
}: FieldsProps & { name: keyof typeof HOURS_DETAIL }): ReactNode {
  const { value: hours, set } = useDraftField(control, name);
  return (
    <RowCard>
      <SwitchRow
        label="Keep to active hours"
        detail={HOURS_DETAIL[name]}
        value={hours !== null}
        onChange={(on) => set(on ? WAKING_HOURS : null)}
      />
      {hours && (
        <TimeFold label="From" time={hours.from} onChange={(from) => set({ ...hours, from })} />
      )}
      {hours && <TimeFold label="To" time={hours.to} onChange={(to) => set({ ...hours, to })} />}
    </RowCard>
  );
}

export function IntervalFields({ control }: FieldsProps): ReactNode {
  return (
    <>
      <GapField control={control} name="intervalMin" />
      <ActiveHours control={control} name="intervalHours" />
    </>
  );
}

export function AfterEventFields({ control }: FieldsProps): ReactNode {
  const own = useDraftField(control, 'categoryId').value;
  const hours = useDraftField(control, 'afterHours').value;
  const trigger = useDraftField(control, 'triggerCategoryId');
  const other = useCategories().find(({ id, hidden }) => !hidden && id !== own);
  return (
    <>
      <GapField control={control} name="afterMin" />
      <MoreOptions
        hint="Follow another category, or keep to active hours"
        inUse={hours !== null || trigger.value !== null}
      >
        <RowCard>
          <SwitchRow
            label="Follow another category"
            detail="Such as Potty 15 min after Meal."
            value={trigger.value !== null}
            onChange={(on) => trigger.set(on ? (other?.id ?? own) : null)}
          />
        </RowCard>
        {trigger.value !== null && (
          <CategoryChoice
            label="Count from"
            value={trigger.value}
            onChange={trigger.set}
            error={trigger.error}
          />
        )}
        <ActiveHours control={control} name="afterHours" />
      </MoreOptions>
    </>
  );
}
