/** What the last two weeks show: accidents first, then meal to potty, then each usual time. */
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay, useRegion } from '@/lib/clock';
import type { Fortnight } from '@/lib/queries/calendar';
import { useCategories } from '@/lib/queries/roster';
import { marksByDay } from '@/lib/rules/calendar/marks';
import {
  accidentText,
  afterMealText,
  findPatterns,
  PATTERN_DAYS,
  patternsFor,
  usualText,
} from '@/lib/rules/calendar/patterns';
import type { Patterns } from '@/lib/rules/calendar/patterns';
import { daysEnding, rangeText } from '@/lib/rules/calendar/place';
import type { Day } from '@/lib/rules/types';
import { usePalette } from '@/theme';

import { CategoryBubble } from '../categories/category-icon';
import { Bubble } from '../ui/bubble';
import { Card, RowCard } from '../ui/card';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useChosenCategories } from './category-filter';
import { PatternLine } from './pattern-line';

export type Found = Patterns & { last: Day };

/** The patterns of the chosen categories. They are worked out after the days are drawn. */
export function usePatterns(fortnight: Fortnight | undefined): Found | null {
  const categories = useCategories();
  const { chosen } = useChosenCategories();
  const settled = useDeferredValue(fortnight ?? null, null);
  const all = useMemo(() => {
    if (!settled) return null;
    const { last, events } = settled;
    const days = marksByDay(daysEnding(last, PATTERN_DAYS), categories, events);
    return { last, patterns: findPatterns(days, categories) };
  }, [settled, categories]);
  return useMemo(
    () => all && { last: all.last, ...patternsFor(all.patterns, chosen) },
    [all, chosen],
  );
}

export const PatternsSection = memo(function PatternsSection({
  found,
}: {
  found: Found | null;
}): ReactNode {
  const palette = usePalette();
  const today = useCurrentDay();
  const { uses24h } = useRegion();
  // Mostly below the fold, so a change of span is painted without it first.
  const drawn = useDeferredValue(found, null);
  if (!drawn) return null;
  const { last, accidents, afterMeal, usual } = drawn;
  return (
    <Section title="Patterns" aside={rangeText(last, PATTERN_DAYS, today)}>
      {accidents || afterMeal || usual.length ? (
        <RowCard>
          {accidents && (
            <PatternLine
              sign={<Bubble icon={TriangleAlert} color={palette.caution} />}
              {...accidentText(accidents, uses24h)}
            />
          )}
          {afterMeal && (
            <PatternLine
              sign={<Bubble icon={Timer} color={palette.accent} />}
              {...afterMealText(afterMeal)}
            />
          )}
          {usual.map((each) => (
            <PatternLine
              key={each.category.id}
              sign={<CategoryBubble category={each.category} />}
              {...usualText(each, uses24h)}
            />
          ))}
        </RowCard>
      ) : (
        <Card>
          <Text tone="inkMuted">
            No clear pattern in these two weeks. Usual times appear once something is logged around
            the same time on five days or more.
          </Text>
        </Card>
      )}
    </Section>
  );
});
