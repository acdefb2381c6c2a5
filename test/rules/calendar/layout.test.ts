import * as fc from 'fast-check';

import { minuteAt, yAt } from '@/lib/rules/calendar/axis';
import { fittedLayout, roomyLayout } from '@/lib/rules/calendar/layout';
import { openingOffset, showsAnEvent } from '@/lib/rules/calendar/opening';
import { CATEGORY_IDS } from '@/lib/rules/category-set';
import { dayOf, MINUTE } from '@/lib/rules/days';

import { event, MEAL, POTTY } from '../../support/records';
import { marksOf } from './support';

const DAYS = ['2026-10-31', '2026-11-01', '2026-11-02'];
const STRETCH = { hour: 44, mark: 44, abreast: 2 };
const FIT = { height: 480, margin: 12, mark: 5, accident: 9 };
const VIEW = 520;
const LAYOUTS = {
  roomy: (marks) => roomyLayout(marks, STRETCH),
  fitted: (marks) => fittedLayout(marks, FIT),
};

/** Over five days and several zones, with crowds in one hour and in one minute. */
const anyEvents = fc
  .array(
    fc.record({
      categoryId: fc.constantFrom(...Object.values(CATEGORY_IDS)),
      minute: fc.oneof(
        fc.integer({ min: 0, max: 5 * 1440 }),
        fc.integer({ min: 3000, max: 3060 }),
        fc.constantFrom(1440 + 300, 2 * 1440 + 299),
      ),
      tzOffsetMin: fc.constantFrom(-300, -300, -240, 330, 840, -720),
      outcome: fc.constantFrom(null, 'success', 'accident'),
    }),
    { maxLength: 120, size: 'max' },
  )
  .map((events) =>
    events.map(({ minute, ...rest }, id) => ({
      ...rest,
      id: String(id),
      occurredAt: Date.parse('2026-10-30') + minute * MINUTE,
    })),
  );
const forAnyEvents = (check) => fc.assert(fc.property(anyEvents, check), { seed: 4, numRuns: 100 });

describe.each(Object.keys(LAYOUTS))('the %s layout', (name) => {
  const layOut = (events) => LAYOUTS[name](marksOf(DAYS, events));

  test('places every event exactly once, on its own day, under a key of its own', () => {
    forAnyEvents((events) => {
      layOut(events).columns.forEach((column, index) => {
        const own = events.filter((each) => dayOf(each) === DAYS[index]).map(({ id }) => id);
        expect(column.map(({ mark }) => mark.event.id).sort()).toEqual(own.sort());
        expect(new Set(column.map(({ mark }) => mark.key)).size).toBe(own.length);
      });
    });
  });

  test('keeps marks inside their column, and off each other', () => {
    const meet = (start, length, other, otherLength) =>
      Math.min(start + length, other + otherLength) - Math.max(start, other) > 1e-9;
    forAnyEvents((events) => {
      const { columns, height } = layOut(events);
      for (const column of columns) {
        const faults = column.filter(
          (one, index) =>
            !(one.top >= 0 && one.top + one.height <= height) ||
            !(one.left >= 0 && one.width > 0 && one.left + one.width <= 1 + 1e-9) ||
            column
              .slice(0, index)
              .some(
                (other) =>
                  meet(one.top, one.height, other.top, other.height) &&
                  meet(one.left, one.width, other.left, other.width),
              ),
        );
        expect(faults).toEqual([]);
      }
    });
  });

  test('puts each mark where the shared axis shows its time', () => {
    forAnyEvents((events) => {
      const { axis, columns } = layOut(events);
      const errors = columns
        .flat()
        .map(({ mark, top, height }) => Math.abs(minuteAt(axis, top + height / 2) - mark.minute));
      // Heights are whole points, and a point of the fitted axis is about three minutes.
      expect(Math.max(0, ...errors)).toBeLessThan(name === 'roomy' ? 1e-6 : 2);
    });
  });
});

test('three days give every event half a column or more, and every hour a full target', () => {
  forAnyEvents((events) => {
    const { axis, columns } = LAYOUTS.roomy(marksOf(DAYS, events));
    expect(columns.flat().filter(({ width }) => width < 0.5)).toEqual([]);
    for (let hour = 0; hour < 24; hour++) {
      expect(yAt(axis, 60 * hour + 60) - yAt(axis, 60 * hour)).toBeGreaterThan(43);
    }
  });
});

test('40 events within an hour stretch that hour and no other', () => {
  const events = Array.from({ length: 40 }, (_, index) =>
    event(POTTY, `2026-11-02T09:${10 + index}-05:00`),
  );
  const { axis } = LAYOUTS.roomy(marksOf(DAYS, events));
  const hour = (from: number) => yAt(axis, 60 * from + 60) - yAt(axis, 60 * from);
  expect(hour(9)).toBeGreaterThan(19 * 44);
  expect(hour(8)).toBeCloseTo(44, 0);
  expect(hour(10)).toBeCloseTo(44, 0);
});

test('a lone event takes its whole column, and a potty break keeps left of its neighbour', () => {
  const events = [
    event(MEAL, '2026-11-02T07:00-05:00'),
    event(POTTY, '2026-11-02T07:15-05:00'),
    event(MEAL, '2026-11-02T12:00-05:00'),
  ];
  const column = LAYOUTS.roomy(marksOf(DAYS, events)).columns[2];
  expect(column.map(({ left, width }) => [left, width])).toEqual([
    [0.5, 0.5],
    [0, 0.5],
    [0, 1],
  ]);
});

test('three days open with an event in view whenever they have one', () => {
  forAnyEvents((events) => {
    const layout = LAYOUTS.roomy(marksOf(DAYS, events));
    for (const wish of [{ column: 1 }, { column: 2, now: 5 }, { column: 2, now: 1400 }]) {
      const offset = openingOffset(layout, VIEW, wish);
      expect(showsAnEvent(layout, offset, VIEW)).toBe(layout.columns.flat().length > 0);
      expect(offset >= 0 && offset <= layout.height - VIEW).toBe(true);
    }
  });
});

test('they open on the busy part of the day asked for, or on the time asked for', () => {
  const times = ['02:00', '19:00', '20:00', '21:00'];
  const events = times.map((time) => event(POTTY, `2026-11-01T${time}-05:00`));
  const layout = LAYOUTS.roomy(marksOf(DAYS, events));
  const shows = (wish, minute: number) => {
    const y = yAt(layout.axis, minute) - openingOffset(layout, VIEW, wish);
    return y > 0 && y < VIEW;
  };
  expect(shows({ column: 1 }, 19 * 60) && shows({ column: 1 }, 21 * 60)).toBe(true);
  expect(shows({ column: 1, minute: 120 }, 120)).toBe(true);
});
