/** Picks a calendar day. A month that is too short for the day moves it to its last. */
import dayjs from 'dayjs';
import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';

import { useCurrentDay } from '@/lib/clock';
import type { Day } from '@/lib/rules/types';

import { Select, SelectSet } from './select';
import type { Choice } from './select';

const span = (
  from: number,
  to: number,
  label: (value: number) => string = String,
): Choice<number>[] =>
  Array.from({ length: to - from + 1 }, (_, index) => ({
    value: from + index,
    label: label(from + index),
  }));

const MONTHS = span(0, 11, (month) => dayjs(new Date(2000, month)).format('MMM'));

type Props = { day: Day; onChange: (day: Day) => void; yearsBack?: number; yearsAhead?: number };

export function DayPicker({ day, onChange, yearsBack = 25, yearsAhead = 0 }: Props): ReactNode {
  const date = dayjs(day);
  const thisYear = dayjs(useCurrentDay()).year();
  const years = span(
    Math.min(date.year(), thisYear - yearsBack),
    Math.max(date.year(), thisYear + yearsAhead),
  );
  const pick = (next: Dayjs): void => onChange(next.format('YYYY-MM-DD'));
  return (
    <SelectSet>
      <Select
        label="Month"
        value={date.month()}
        choices={MONTHS}
        onChange={(month) => pick(date.month(month))}
      />
      <Select
        label="Day"
        value={date.date()}
        choices={span(1, date.daysInMonth())}
        onChange={(next) => pick(date.date(next))}
      />
      <Select
        label="Year"
        value={date.year()}
        choices={years}
        onChange={(year) => pick(date.year(year))}
      />
    </SelectSet>
  );
}
