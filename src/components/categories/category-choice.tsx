/** Picks one category. A hidden one is offered only while it is the value that the form opened with. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useCategories } from '@/lib/queries/roster';

import { Chip, ChipSet } from '../ui/chip';
import { Field } from '../ui/field';
import { CategoryIcon } from './category-icon';

type Props = { label?: string; value: string; error?: string; onChange: (id: string) => void };

export function CategoryChoice({ label = 'Category', value, error, onChange }: Props): ReactNode {
  const [initial] = useState(value);
  const offered = useCategories().filter(({ id, hidden }) => !hidden || id === initial);
  return (
    <Field label={label} error={error}>
      <ChipSet label={label}>
        {offered.map((category) => (
          <Chip
            key={category.id}
            label={category.name}
            lead={<CategoryIcon category={category} />}
            selected={category.id === value}
            onPress={() => onChange(category.id)}
          />
        ))}
      </ChipSet>
    </Field>
  );
}
