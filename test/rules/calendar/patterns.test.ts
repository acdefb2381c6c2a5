import * as fc from 'fast-check';

import { chanceOfAtLeast } from '@/lib/rules/calendar/chance';
import {
  accidentText,
  afterMealText,
  findPatterns,
  patternsFor,
  usualText,
} from '@/lib/rules/calendar/patterns';
import { daysEnding } from '@/lib/rules/calendar/place';
import { findUsualTimes } from '@/lib/rules/calendar/usual-times';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';
import { toTimeOfDay } from '@/lib/rules/days';

import { generateHistory } from '../../support/history';
import { seeded } from '../../support/random';
import { event, MEAL, POTTY } from '../../support/records';
import { marksOf } from './support';

const DAYS = daysEnding('2027-01-06', 14);
const END = Date.parse('2027-01-06T23:30-05:00');
const NONE = { accidents: null, afterMeal: null, usual: [] };
const [potty, meal, water] = DEFAULT_CATEGORIES;

const patternsOf = (events) => findPatterns(marksOf(DAYS, events), DEFAULT_CATEGORIES);
const at = (category: string, day: number, minute: number, fields = {}) =>
  event(category, `${DAYS[day]}T${toTimeOfDay(minute)}-05:00`, fields);
const accidentsAt = (minutes: number[]) =>
  minutes.map((minute, day) => at(POTTY, day, minute, { outcome: 'accident' }));
const anySeed = fc.integer({ min: 1, max: 1e9 });

test('the patterns planted in generated histories are found', () => {
  const property = fc.property(anySeed, (seed) => {
    const { accidents, afterMeal, usual } = patternsOf(
      generateHistory({ seed, days: 20, end: END }).events,
    );
    const timesOf = (wanted) => usual.find(({ category }) => category === wanted).minutes;
    const offBy = (times, planted) => Math.min(...times.map((time) => Math.abs(time - planted)));
    expect(timesOf(meal)).toHaveLength(3);
    for (const planted of [420, 735, 1050]) expect(offBy(timesOf(meal), planted)).toBeLessThan(11);
    for (const planted of [385, 1350]) expect(offBy(timesOf(potty), planted)).toBeLessThan(26);
    expect(accidents.from >= 17 && accidents.to <= 19).toBe(true);
    expect(afterMeal.typical >= 12 && afterMeal.typical <= 23).toBe(true);
  });
  fc.assert(property, { seed: 4, numRuns: 25 });
});

test.each([
  ['the whole day', 0, 1439],
  ['waking hours', 6 * 60, 22 * 60],
])('events spread at random over %s show none', (_name, from, to) => {
  const sizes = fc.record({
    count: fc.integer({ min: 20, max: 600 }),
    kinds: fc.constantFrom(2, 8),
  });
  const property = fc.property(anySeed, sizes, (seed, { count, kinds }) => {
    const { between, chance } = seeded(seed);
    const events = Array.from({ length: count }, () =>
      at(DEFAULT_CATEGORIES[between(0, kinds - 1)].id, between(0, 13), between(from, to), {
        outcome: chance(0.3) ? 'accident' : 'success',
      }),
    );
    expect(patternsOf(events)).toEqual(NONE);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test('4 of 6 accidents in two hours are a cluster, and 3 of 3 too few', () => {
  const { accidents } = patternsOf(accidentsAt([1025, 1070, 1100, 1135, 480, 800]));
  expect(accidentText(accidents, false).basis).toBe('4 of 6 accidents were between 5 and 7 PM');
  expect(patternsOf(accidentsAt([1025, 1030, 1035])).accidents).toBeNull();
});

test('accidents and usual times can lie across midnight', () => {
  const { accidents, usual } = patternsOf(accidentsAt([1430, 5, 1435, 10, 0, 1425, 15]));
  expect(accidentText(accidents, true).finding).toBe('Accidents cluster between 23:00 and 01:00');
  expect(usual[0].minutes).toEqual([0]);
});

test('a usual time takes five days, and a burst on one day is one occasion', () => {
  expect(findUsualTimes(Array(4).fill([480]))).toBeNull();
  expect(findUsualTimes(Array(5).fill([480]))).toEqual({ minutes: [480], near: 5, total: 5 });
  expect(findUsualTimes([Array(40).fill(480), [100], [700], [900], [1200]])).toBeNull();
});

test('each line gives its basis', () => {
  const events = DAYS.flatMap((_, day) => [
    at(MEAL, day, day === 13 ? 700 : 420),
    at(POTTY, day, 440),
  ]);
  const { afterMeal, usual } = patternsOf(events);
  expect(afterMealText(afterMeal)).toEqual({
    finding: 'Potty comes about 20 minutes after a meal',
    basis: '13 of 14 meals had a potty break within 30 minutes',
  });
  expect(usualText(usual[1], true)).toEqual({
    finding: 'Meal is usually around',
    times: '07:00',
    basis: '13 of 14 logs were within 30 minutes of this time',
  });
});

test('the filter keeps the lines that concern its categories', () => {
  const all = patternsOf(generateHistory({ days: 20, end: END }).events);
  const usualOf = (wanted) => all.usual.filter(({ category }) => category === wanted);
  expect(patternsFor(all, [potty])).toEqual({ ...all, usual: usualOf(potty) });
  expect(patternsFor(all, [meal])).toEqual({ ...all, accidents: null, usual: usualOf(meal) });
  expect(patternsFor(all, [water])).toEqual({ ...NONE, usual: usualOf(water) });
});

test('chances are right for few tries and for thousands', () => {
  expect(chanceOfAtLeast(2, 3, 0.5)).toBeCloseTo(0.5);
  expect(chanceOfAtLeast(0, 5000, 0.5)).toBeCloseTo(1);
});
