/** A daily-count line for each selected category. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { countText } from '@/lib/rules/text';
import { axisTop } from '@/lib/rules/trends';
import type { Trends } from '@/lib/rules/trends';
import type { Day } from '@/lib/rules/types';
import { useCategoryColor } from '@/theme';

import { CategoryIcon } from '../categories/category-icon';
import { Card } from '../ui/card';
import { Chip, ChipSet } from '../ui/chip';
import { Section, TitleLine } from '../ui/section';
import { DayLine, SECTIONS } from './day-line';

const SELECTED_AT_FIRST = 2;

/** The selection, which outlives a change of range or dog. Until a chip is tapped it is the first two. */
export function useChartSelection(counts: Trends['counts'] = []): {
  selected: string[];
  toggle: (id: string) => void;
} {
  const [chosen, setChosen] = useState<string[]>();
  const selected = chosen ?? counts.slice(0, SELECTED_AT_FIRST).map(({ category }) => category.id);
  const toggle = (id: string): void =>
    setChosen(selected.includes(id) ? selected.filter((each) => each !== id) : [...selected, id]);
  return { selected, toggle };
}

type Props = ReturnType<typeof useChartSelection> & { counts: Trends['counts']; days: Day[] };

export function DailyCounts({ counts, days, selected, toggle }: Props): ReactNode {
  const paint = useCategoryColor();
  const shown = counts.filter(({ category }) => selected.includes(category.id));
  return (
    <Section
      title="Events each day"
      footnote={shown.length ? undefined : 'Choose a category to see its line.'}
    >
      <ChipSet>
        {counts.map(({ category }) => (
          <Chip
            key={category.id}
            role="checkbox"
            label={category.name}
            lead={<CategoryIcon category={category} />}
            selected={selected.includes(category.id)}
            onPress={() => toggle(category.id)}
          />
        ))}
      </ChipSet>
      {shown.map(({ category, values, total }) => (
        <Card key={category.id}>
          <TitleLine
            variant="strong"
            title={category.name}
            aside={`${countText(total, 'event')} in ${days.length} days`}
          />
          <DayLine
            label={`${category.name} each day`}
            days={days}
            values={values}
            top={axisTop(Math.max(...values), SECTIONS)}
            color={paint(category.color)}
          />
        </Card>
      ))}
    </Section>
  );
}
