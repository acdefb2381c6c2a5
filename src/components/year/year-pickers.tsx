/** Chooses the year and the dog. The choice lives in the address, and leaves the active dog alone. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRoster } from '@/lib/queries/roster';
import type { Dog } from '@/lib/rules/types';
import { ALL_DOGS } from '@/lib/rules/year/choices';

import { Chip, ChipSet } from '../ui/chip';

type Props = { years: number[]; year: number; chosen: Dog[] };

export function YearPickers({ years, year, chosen }: Props): ReactNode {
  const { dogs } = useRoster();
  const together = chosen.length > 1;
  return (
    <View>
      <ChipSet label="Year">
        {years.map((each) => (
          <Chip
            key={each}
            label={String(each)}
            selected={each === year}
            onPress={() => router.setParams({ year: String(each) })}
          />
        ))}
      </ChipSet>
      {dogs.length > 1 && (
        <ChipSet label="Dog">
          {dogs.map(({ id, name, archived }) => (
            <Chip
              key={id}
              label={archived ? `${name} (archived)` : name}
              selected={!together && id === chosen[0]?.id}
              onPress={() => router.setParams({ dog: id })}
            />
          ))}
          <Chip
            label="All dogs"
            selected={together}
            onPress={() => router.setParams({ dog: ALL_DOGS })}
          />
        </ChipSet>
      )}
    </View>
  );
}
