import {
  clockChangeOn,
  clockNotes,
  dotsOf,
  slotAt,
  summaryOfCounts,
  summaryText,
} from '@/lib/rules/calendar/day-facts';
import { betweenText } from '@/lib/rules/calendar/hour-text';
import { chosenAmong, markText } from '@/lib/rules/calendar/marks';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

import { event, MEAL, POTTY } from '../../support/records';
import { NEW_YORK, zoneNamed } from '../../support/zones';
import { marksOf } from './support';

const [potty, meal, water] = DEFAULT_CATEGORIES;
const DAY = '2027-01-05';

test('a day is summed up in the owner’s order, with accidents of potty categories only', () => {
  const counts = [
    { day: DAY, categoryId: MEAL, events: 3, accidents: 1 },
    { day: DAY, categoryId: POTTY, events: 9, accidents: 2 },
  ];
  expect(summaryText(DAY, '2027-01-06', summaryOfCounts(counts, DEFAULT_CATEGORIES))).toBe(
    'Tuesday, January 5, 2027. 12 events, 2 accidents: Potty and Meal',
  );
  expect(summaryText(DAY, DAY, summaryOfCounts(counts, [water]))).toBe(
    'Today, Tuesday, January 5, 2027. No events',
  );
});

test('up to eight categories keep their places; more close up and overflow', () => {
  expect(dotsOf([potty, water], [potty, meal, water])).toEqual([potty, null, water]);
  const nine = [...DEFAULT_CATEGORIES, { ...meal, id: 'ninth' }];
  expect(dotsOf([potty, water], nine)).toEqual([potty, water]);
  expect(dotsOf(nine.slice(1), nine)).toEqual(nine.slice(1));
  expect(dotsOf(nine, nine)).toEqual([...nine.slice(0, 7), 'more']);
});

test('a filter of deleted categories shows all', () => {
  expect(chosenAmong(DEFAULT_CATEGORIES, ['gone'])).toBe(DEFAULT_CATEGORIES);
  expect(chosenAmong(DEFAULT_CATEGORIES, [MEAL, 'gone', POTTY])).toEqual([potty, meal]);
});

test.each([
  ['America/New_York', '2027-03-13', null],
  ['America/New_York', '2027-03-14', { from: 120, to: 180, skipped: true, hours: 23 }],
  ['America/New_York', '2026-11-01', { from: 60, to: 120, skipped: false, hours: 25 }],
  ['America/Santiago', '2026-09-06', { from: 0, to: 60, skipped: true, hours: 23 }],
  ['America/Santiago', '2026-04-04', { from: 1380, to: 1440, skipped: false, hours: 25 }],
  ['Australia/Lord_Howe', '2026-10-04', { from: 120, to: 150, skipped: true, hours: 23.5 }],
])('in %s, the clock on %s', (zone, day, change) => {
  expect(clockChangeOn(day, zoneNamed(zone))).toEqual(change);
});

test('both passes of a repeated hour stay on their day, in the order they happened', () => {
  const late = event(MEAL, '2026-11-01T01:30-05:00');
  const early = event(POTTY, '2026-11-01T01:30-04:00');
  const [marks] = marksOf(['2026-11-01'], [late, early]);
  expect(marks.map((mark) => [mark.event.id, mark.minute])).toEqual([
    [early.id, 90],
    [late.id, 90],
  ]);
  expect(clockNotes('2026-11-01', marks, NEW_YORK)).toEqual(['25-hour day']);
});

test('an event from another zone keeps its own day and time, and is marked', () => {
  const fields = { outcome: 'accident', note: 'Hotel', photos: [{}, {}] };
  const [marks] = marksOf([DAY], [event(POTTY, `${DAY}T02:00+05:30`, fields)]);
  expect(markText(marks[0], { zone: NEW_YORK, uses24h: false })).toBe(
    'Potty, 2:00 AM UTC+5:30, Accident, 2 photos, Hotel',
  );
  expect(clockNotes(DAY, marks, NEW_YORK)).toEqual(['* UTC+5:30']);
});

test.each([
  [DAY, 487, `${DAY}T08:00-05:00`],
  [DAY, 1440, `${DAY}T23:45-05:00`],
  ['2027-01-06', 894, '2027-01-06T14:56-05:00'],
  ['2027-01-06', 905, null],
  ['2027-01-07', 0, null],
  ['2026-03-08', 150, '2026-03-08T03:30-04:00'],
])('at 14:56 on January 6, a tap on %s at minute %i adds at %s', (day, minute, time) => {
  const now = Date.parse('2027-01-06T14:56-05:00');
  expect(slotAt(day, minute, now, NEW_YORK)).toBe(time && Date.parse(time));
});

test.each([
  [17, 19, false, 'between 5 and 7 PM'],
  [11, 13, false, 'between 11 AM and 1 PM'],
  [23, 25, false, 'between 11 PM and 1 AM'],
  [22, 24, true, 'between 22:00 and 00:00'],
])('hours %i to %i', (from, to, uses24h, text) => {
  expect(betweenText(from, to, uses24h)).toBe(text);
});
