import * as fc from 'fast-check';

import {
  addressOf,
  daysEnding,
  gridEdges,
  lastDayOf,
  placeAt,
  placeText,
  SPANS,
  turned,
  withSpan,
} from '@/lib/rules/calendar/place';
import { addDays, daysBetween } from '@/lib/rules/days';

const TODAY = '2027-01-06';
const anyDay = fc.integer({ min: -800, max: 60 }).map((count) => addDays(TODAY, count));
const anyPlace = fc.record({ span: fc.constantFrom(...SPANS), day: anyDay });
const check = (property) => fc.assert(property, { seed: 4, numRuns: 300 });
const threeDays = (day: string) => daysEnding(lastDayOf(placeAt({ day }, TODAY), TODAY), 3);

test('a day opens in the middle of three, and today as the last', () => {
  expect(threeDays('2026-12-31')).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
  expect(threeDays('2024-02-29')).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
  expect(threeDays(TODAY)).toEqual(['2027-01-04', '2027-01-05', TODAY]);
});

test.each(['', 'soon', '2027-02-30', '2027-1-6', '2027-01-06T10:00', '0000-01-01', '9999-12-31'])(
  'the day "%s" opens today',
  (day) => expect(placeAt({ day }, TODAY)).toEqual({ span: 3, day: TODAY }),
);

test('no day, or an unknown span, opens this month', () => {
  expect(placeAt({}, TODAY)).toEqual({ span: 'month', day: TODAY });
  expect(placeAt({ span: '5' }, TODAY)).toEqual({ span: 'month', day: TODAY });
});

test('every place has an address that leads back to it', () => {
  check(
    fc.property(anyPlace, (place) => {
      expect(placeAt(addressOf(place, TODAY), TODAY)).toEqual(place);
    }),
  );
});

test('paging skips no day, and never passes today', () => {
  check(
    fc.property(anyDay, fc.constantFrom(3, 7, 14), fc.constantFrom(-1, 1), (day, span, way) => {
      const before = lastDayOf({ span, day }, TODAY);
      const after = lastDayOf(turned({ span, day }, way, TODAY), TODAY);
      const moved = way * daysBetween(before, after);
      expect(moved).toBeGreaterThan(0);
      // Three days never end with tomorrow: with today in the middle, they end with today.
      expect(moved).toBeLessThanOrEqual(span === 3 && before === addDays(TODAY, 4) ? 4 : span);
      if (after !== TODAY) expect(moved).toBe(span);
      if (before < TODAY) expect(after <= TODAY).toBe(true);
    }),
  );
});

test('months page over the edge of a year and through short months', () => {
  const month = (day: string, way: -1 | 1) => turned({ span: 'month', day }, way, TODAY).day;
  expect(month(TODAY, -1)).toBe('2026-12-31');
  expect(month('2026-12-31', 1)).toBe(TODAY);
  expect(month('2024-03-31', -1)).toBe('2024-02-29');
  expect(month('2025-01-31', 1)).toBe('2025-02-28');
});

test('another span ends on the same day', () => {
  const weeks = withSpan({ span: 3, day: '2026-11-10' }, 14, TODAY);
  expect(weeks).toEqual({ span: 14, day: '2026-11-11' });
  expect(withSpan(weeks, 3, TODAY)).toEqual({ span: 3, day: '2026-11-10' });
  expect(withSpan({ span: 'month', day: '2026-11-10' }, 7, TODAY).day).toBe('2026-11-30');
  expect(withSpan({ span: 'month', day: '2027-01-02' }, 7, TODAY).day).toBe(TODAY);
});

test('a grid is the fewest whole weeks that hold its month', () => {
  expect(gridEdges(TODAY, 0)).toEqual(['2026-12-27', '2027-02-06']);
  expect(gridEdges(TODAY, 1)).toEqual(['2026-12-28', '2027-01-31']);
  expect(gridEdges('2027-02-10', 1)).toEqual(['2027-02-01', '2027-02-28']);
  expect(gridEdges(TODAY, 6)).toEqual(['2026-12-26', '2027-02-05']);
});

test.each([
  ['month', TODAY, 'January 2027'],
  [3, TODAY, 'Jan 4 – 6'],
  [14, TODAY, 'Dec 24 – Jan 6'],
  [3, '2026-11-30', 'Nov 29 – Dec 1, 2026'],
])('%s at %s is called %s', (span, day, text) => {
  expect(placeText({ span, day }, TODAY)).toBe(text);
});
