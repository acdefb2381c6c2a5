/** Picks one dog. With only one to pick, it shows nothing. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useRoster } from '@/lib/queries/roster';

import { Chip, ChipSet } from '../ui/chip';
import { Field } from '../ui/field';

export function DogChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (id: string) => void;
}): ReactNode {
  const [initial] = useState(value);
  const offered = useRoster().dogs.filter(({ id, archived }) => !archived || id === initial);
  if (offered.length < 2) return null;
  return (
    <Field label="Dog">
      <ChipSet label="Dog">
        {offered.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </ChipSet>
    </Field>
  );
}
