/** Picks a time of day, as minutes since midnight, on the device's 12 or 24 hour clock. */
import type { ReactNode } from 'react';

import { useRegion } from '@/lib/clock';
import { twoDigits } from '@/lib/rules/days';

import { Select, SelectSet } from './select';
import type { Choice } from './select';

const upTo = (length: number, label: (value: number) => string): Choice<number>[] =>
  Array.from({ length }, (_, value) => ({ value, label: label(value) }));

const HOURS_24 = upTo(24, twoDigits);
const HOURS_12 = upTo(12, (hour) => String(hour || 12));
const MINUTES = upTo(60, twoDigits);
const HALVES = upTo(2, (half) => (half ? 'PM' : 'AM'));

type Props = { minute: number; onChange: (minute: number) => void };

export function TimePicker({ minute, onChange }: Props): ReactNode {
  const { uses24h } = useRegion();
  const hours = uses24h ? HOURS_24 : HOURS_12;
  const part = (label: string, choices: Choice<number>[], unit: number): ReactNode => {
    const value = Math.floor(minute / unit) % choices.length;
    return (
      <Select
        label={label}
        value={value}
        choices={choices}
        onChange={(next) => onChange(minute + (next - value) * unit)}
      />
    );
  };
  return (
    <SelectSet>
      {part('Hour', hours, 60)}
      {part('Minute', MINUTES, 1)}
      {!uses24h && part('AM or PM', HALVES, 12 * 60)}
    </SelectSet>
  );
}
