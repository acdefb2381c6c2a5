import * as fc from 'fast-check';

import { dayAt, dayOf, HOUR, instantAt, isDay, MINUTE, minuteOf, momentAt } from '@/lib/rules/days';
import { ageText, agoText, minuteText } from '@/lib/rules/time-text';
import { axisTop } from '@/lib/rules/trends';

import { NEW_YORK, zoneNamed } from '../support/zones';

test.each([
  [-5 * MINUTE, '0m ago'],
  [59_999, '0m ago'],
  [59 * MINUTE, '59m ago'],
  [HOUR, '1h 0m ago'],
  [48 * HOUR - MINUTE, '47h 59m ago'],
  [48 * HOUR, 'Jan 31'],
  [340 * 24 * HOUR, 'Jan 31, 2027'],
])('%i ms after the event, its tile reads %s', (elapsed, text) => {
  const at = Date.parse('2027-01-31T23:59-05:00');
  expect(agoText(momentAt(at, NEW_YORK), at + elapsed, dayAt(at + elapsed, NEW_YORK))).toBe(text);
});

test('in January, a tile gives a day of December without its year', () => {
  const moment = momentAt(Date.parse('2026-12-28T08:00-05:00'), NEW_YORK);
  expect(agoText(moment, Date.parse('2027-01-06T15:00-05:00'), '2027-01-06')).toBe('Dec 28');
});

test.each([
  [0, '12:00 AM', '00:00'],
  [725, '12:05 PM', '12:05'],
  [1439, '11:59 PM', '23:59'],
])('minute %i reads %s or %s', (minute, twelve, twentyFour) => {
  expect([minuteText(minute, false), minuteText(minute, true)]).toEqual([twelve, twentyFour]);
});

test.each([
  ['2027-01-05', '1 day'],
  ['2026-11-11', '8 weeks'],
  ['2026-09-06', '4 months'],
  ['2025-01-07', '23 months'],
  ['2025-01-06', '2 years'],
])('born on %s is %s old', (born, age) => {
  expect(ageText(born, '2027-01-06')).toBe(age);
});

test('a time in the spring gap moves forward, and one in the repeated hour is the first', () => {
  expect(instantAt('2027-03-14', 150, NEW_YORK)).toBe(Date.parse('2027-03-14T07:30Z'));
  expect(instantAt('2026-11-01', 90, NEW_YORK)).toBe(Date.parse('2026-11-01T05:30Z'));
});

test('every instant is found again from its day and minute, in any zone', () => {
  const zones = [
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Pacific/Kiritimati',
  ].map(zoneNamed);
  const property = fc.property(
    fc.constantFrom(...zones),
    fc.integer({ min: 29_500_000, max: 30_600_000 }),
    (zone, minutes) => {
      const moment = momentAt(minutes * MINUTE, zone);
      const found = momentAt(instantAt(dayOf(moment), minuteOf(moment), zone), zone);
      expect([dayOf(found), minuteOf(found)]).toEqual([dayOf(moment), minuteOf(moment)]);
      expect([0, HOUR / 2, HOUR]).toContain(moment.occurredAt - found.occurredAt);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('only real calendar days are days', () => {
  expect(['2024-02-29', '2027-02-29', '2027-13-01', '2027-1-6', '', null].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
    false,
    false,
  ]);
});

test('a chart’s axis holds the highest value and splits into whole steps', () => {
  expect([0, 1, 3, 9, 13, 41].map((highest) => axisTop(highest, 2))).toEqual([2, 2, 4, 10, 20, 50]);
});
