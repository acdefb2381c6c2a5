/** The patterns of two weeks, and the words for them. Each comes with the counts that it rests on. */
import { countText, listText, numberText } from '../text';
import { minuteText } from '../time-text';
import type { Category } from '../types';
import { findAccidentHours } from './accident-hours';
import type { AccidentHours } from './accident-hours';
import { betweenText } from './hour-text';
import { instantOf } from './marks';
import type { Mark } from './marks';
import { findMealToPotty, isMeal } from './meal-to-potty';
import type { MealToPotty } from './meal-to-potty';
import { findUsualTimes, NEAR } from './usual-times';
import type { UsualTimes } from './usual-times';

export const PATTERN_DAYS = 14;

/** Enough for 4 of 6 accidents in two hours. */
const ACCIDENT_CHANCE = 4e-3;
/** Where this many events show no routine at all, a cluster is more likely luck and must be plainer. */
const ERRATIC_FROM = 20;
const ERRATIC_CHANCE = 1e-6;

export type Patterns = {
  accidents: AccidentHours | null;
  afterMeal: MealToPotty | null;
  usual: (UsualTimes & { category: Category })[];
};

/** `days` holds each day's events, of every category. */
export function findPatterns(days: Mark[][], categories: Category[]): Patterns {
  const all = days.flat();
  const usual = categories.flatMap((category) => {
    const times = findUsualTimes(
      days.map((marks) => marks.filter((mark) => mark.category === category).map(minuteOfMark)),
    );
    return times ? [{ ...times, category }] : [];
  });
  const erratic = !usual.length && all.length >= ERRATIC_FROM;
  const instants = (test: (category: Category) => boolean): number[] =>
    all
      .filter(({ category }) => test(category))
      .map(instantOf)
      .sort((one, other) => one - other);
  return {
    accidents: findAccidentHours(
      all.filter(({ accident }) => accident).map(minuteOfMark),
      erratic ? ERRATIC_CHANCE : ACCIDENT_CHANCE,
    ),
    afterMeal: findMealToPotty(
      instants(isMeal),
      instants(({ isPotty }) => isPotty),
      days.filter((marks) => marks.some(({ category }) => category.isPotty)).length,
    ),
    usual,
  };
}

const minuteOfMark = ({ minute }: Mark): number => minute;

/** Those that concern the chosen categories. */
export function patternsFor(
  { accidents, afterMeal, usual }: Patterns,
  chosen: Category[],
): Patterns {
  const potty = chosen.some(({ isPotty }) => isPotty);
  return {
    accidents: potty ? accidents : null,
    afterMeal: potty || chosen.some(isMeal) ? afterMeal : null,
    usual: usual.filter(({ category }) => chosen.includes(category)),
  };
}

export type PatternText = { finding: string; times?: string; basis: string };

const shareText = (part: number, total: number, one: string): string =>
  `${numberText(part)} of ${countText(total, one)}`;

export function accidentText(hours: AccidentHours, uses24h: boolean): PatternText {
  const between = betweenText(hours.from, hours.to, uses24h);
  return {
    finding: `Accidents cluster ${between}`,
    basis: `${shareText(hours.within, hours.total, 'accident')} were ${between}`,
  };
}

export function afterMealText({ typical, wait, followed, total }: MealToPotty): PatternText {
  return {
    finding: typical
      ? `Potty comes about ${countText(typical, 'minute')} after a meal`
      : 'Potty comes right after a meal',
    basis: `${shareText(followed, total, 'meal')} had a potty break within ${wait} minutes`,
  };
}

export function usualText(usual: Patterns['usual'][number], uses24h: boolean): PatternText {
  const { category, minutes, near, total } = usual;
  // A no-break space keeps each time on one line.
  const times = minutes.map((minute) => minuteText(minute, uses24h).replace(' ', '\u00A0'));
  const these = times.length > 1 ? 'these times' : 'this time';
  return {
    finding: `${category.name} is usually around`,
    times: listText(times),
    basis: `${shareText(near, total, 'log')} were within ${NEAR} minutes of ${these}`,
  };
}
