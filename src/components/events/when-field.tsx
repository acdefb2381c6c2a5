/** When an event happened: quick steps back for a forgotten log, and the full date and time. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay, useRegion } from '@/lib/clock';
import { dayOf, instantAt, MINUTE, minuteOf, momentAt } from '@/lib/rules/days';
import { editingZone } from '@/lib/rules/event-draft';
import { momentText, relativeDayText } from '@/lib/rules/time-text';
import type { Day, Moment } from '@/lib/rules/types';

import { RowCard } from '../ui/card';
import { Chip, ChipSet } from '../ui/chip';
import { DayPicker } from '../ui/day-picker';
import { Field } from '../ui/field';
import { FoldRow } from '../ui/fold-row';
import { TimePicker } from '../ui/time-picker';

const STEPS_BACK = [
  { minutes: 5, label: '−5 min' },
  { minutes: 15, label: '−15 min' },
  { minutes: 30, label: '−30 min' },
  { minutes: 60, label: '−1 h' },
];

type Props = { value: Moment; error?: string; onChange: (when: Moment) => void };

export function WhenField({ value, error, onChange }: Props): ReactNode {
  const region = useRegion();
  const today = useCurrentDay();
  const [zone] = useState(() => editingZone(value, region.zone));
  const day = dayOf(value);
  const minute = minuteOf(value);
  const pick = (nextDay: Day, nextMinute: number): void =>
    onChange(momentAt(instantAt(nextDay, nextMinute, zone), zone));
  return (
    <Field label="When" error={error}>
      <ChipSet>
        {STEPS_BACK.map(({ minutes, label }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChange(momentAt(value.occurredAt - minutes * MINUTE, zone))}
          />
        ))}
      </ChipSet>
      <RowCard>
        <FoldRow label="Date" value={relativeDayText(day, today)}>
          <DayPicker day={day} onChange={(next) => pick(next, minute)} />
        </FoldRow>
        <FoldRow label="Time" value={momentText(value, region)}>
          <TimePicker minute={minute} onChange={(next) => pick(day, next)} />
        </FoldRow>
      </RowCard>
    </Field>
  );
}
