/** The year's SQL and rules together, against a recount that shares no code with them. */
import * as fc from 'fast-check';

import { read, write } from '@/lib/db/connection';
import { readRoster } from '@/lib/db/roster';
import { countEvents, readYear } from '@/lib/db/year';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';
import { daysIn } from '@/lib/rules/days';
import { spanBefore, summarizeYear } from '@/lib/rules/year/summary';

import { load } from '../support/phone';
import { BISCUIT, dog, event, exportFile, MEAL, MOCHI, photo, POTTY } from '../support/records';

const DAY = 86_400_000;
const DOGS = [dog(), dog({ id: MOCHI, name: 'Mochi', sortOrder: 1, archived: true })];

async function review(year, dogIds = [BISCUIT], today = '2027-01-06') {
  return read(async (sql) => {
    const { categories } = await readRoster(sql);
    const pottyIds = categories.filter(({ isPotty }) => isPotty).map(({ id }) => id);
    const view = await readYear(sql, { year, dogIds }, pottyIds);
    const before = await countEvents(sql, dogIds, spanBefore(year, today));
    return { view, before, summary: summarizeYear(view, categories, today) };
  });
}

const isoDay = (ms) => new Date(ms).toISOString().slice(0, 10);
const localDay = (it) => isoDay(Date.parse(it.occurredAt) + it.tzOffsetMin * 60_000);

function recount({ events, photos, categories }, year, dogIds) {
  const own = events.filter((it) => dogIds.includes(it.dogId) && localDay(it).startsWith(year));
  if (!own.length) return null;
  const calendar = Array.from({ length: 366 }, (_, at) => isoDay(Date.UTC(year, 0, 1) + at * DAY));
  const byDay = new Map(calendar.map((day) => [day, []]));
  for (const it of own) byDay.get(localDay(it)).push(it);
  const tally = (list) => {
    const potty = list.filter((it) => categories.find(({ id }) => id === it.categoryId).isPotty);
    const having = (outcome) => potty.filter((it) => it.outcome === outcome).length;
    return { success: having('success'), accident: having('accident'), unrated: having(null) };
  };
  const longest = (holds) => {
    let best = null;
    calendar.forEach((from, at) => {
      let length = 0;
      while (holds(byDay.get(calendar[at + length]) ?? [])) length++;
      if (length > (best?.length ?? 0)) best = { from, to: calendar[at + length - 1], length };
    });
    return best;
  };
  const days = [...byDay]
    .filter(([, list]) => list.length)
    .map(([day, list]) => ({ day, count: list.length, ...tally(list) }));
  return {
    total: own.length,
    days,
    busiest: days.find(({ count }) => days.every((other) => other.count <= count)),
    streak: longest((list) => list.length > 0),
    cleanRun: longest((list) => tally(list).success > 0 && tally(list).accident === 0),
    potty: tally(own),
    photos: photos.filter(({ eventId }) => own.some(({ id }) => id === eventId)).length,
    top: categories
      .map(({ id, sortOrder }) => ({
        id,
        sortOrder,
        count: own.filter((it) => it.categoryId === id).length,
      }))
      .filter(({ count }) => count)
      .sort((one, other) => other.count - one.count || one.sortOrder - other.sortOrder)
      .slice(0, 3)
      .map(({ id, count }) => ({ category: { id }, count })),
    months: calendar
      .filter(
        (day) =>
          day.endsWith('-01') && day >= `${days[0].day.slice(0, 8)}01` && day <= days.at(-1).day,
      )
      .map((start) => {
        const list = own.filter((it) => localDay(it).startsWith(start.slice(0, 7)));
        const daysLogged = new Set(list.map(localDay)).size;
        return { start, count: list.length, daysLogged, ...tally(list) };
      }),
  };
}

// Few days and few categories, around the edges of years and of February, so that ties are common.
const anyEvent = fc.record({
  near: fc.constantFrom('2023-03-01', '2024-01-01', '2024-03-01', '2025-01-01'),
  minutes: fc.integer({ min: -3 * 48, max: 3 * 48 }).map((halfHours) => halfHours * 30),
  lastInstant: fc.boolean(),
  tzOffsetMin: fc.constantFrom(-720, -300, -210, 0, 330, 345, 840),
  dogId: fc.constantFrom(BISCUIT, BISCUIT, MOCHI),
  category: fc.nat(4),
  outcome: fc.constantFrom('success', 'success', 'success', 'accident', null),
  photos: fc.constantFrom(0, 0, 0, 1, 4),
});

function historyOf(picks, order) {
  const categories = order.map((at, sortOrder) => ({
    ...DEFAULT_CATEGORIES[at],
    sortOrder,
    isPotty: true,
  }));
  const events = picks.map(({ near, minutes, lastInstant, category, photos, ...fields }) =>
    event(DEFAULT_CATEGORIES[category].id, '2020-01-01T00:00+00:00', {
      ...fields,
      occurredAt: new Date(Date.parse(near) + minutes * 60_000 - Number(lastInstant)).toISOString(),
    }),
  );
  const photos = picks.flatMap((it, at) =>
    Array.from({ length: it.photos }, () => photo(events[at].id)),
  );
  return exportFile({ dogs: DOGS, categories, events, photos });
}

test('every figure equals a naive recount', async () => {
  await load(exportFile({ dogs: DOGS }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyEvent, { maxLength: 90, size: 'max' }),
      fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
      fc.subarray([0, 1, 2, 3, 4]),
      fc.constantFrom('2024-02-29', '2025-01-02', '2027-01-06'),
      async (picks, order, potty, today) => {
        const file = historyOf(picks, order);
        await write([], (sql) => sql.script('DELETE FROM events; DELETE FROM categories'));
        await load(file);
        // Flags change after the events are in, so some outcomes belong to no potty category.
        for (const [at, category] of file.categories.entries()) {
          category.isPotty = potty.includes(at);
          await write([], (sql) =>
            sql.run(
              'UPDATE categories SET isPotty = ?, sortOrder = ? WHERE id = ?',
              Number(category.isPotty),
              category.sortOrder,
              category.id,
            ),
          );
        }
        const years = [...new Set(file.events.map((it) => Number(localDay(it).slice(0, 4))))];
        for (const dogIds of [[BISCUIT], [MOCHI], [BISCUIT, MOCHI]]) {
          const theirs = file.events.filter(({ dogId }) => dogIds.includes(dogId));
          const days = theirs.map(localDay).sort();
          for (const year of [2023, 2024, 2025]) {
            const { view, before, summary } = await review(year, dogIds, today);
            expect({ summary }).toMatchObject({ summary: recount(file, year, dogIds) });
            expect(view.years.toSorted()).toEqual(years.toSorted());
            expect(view.firstEver).toBe(days[0] ?? null);
            const present = theirs.filter((it) => localDay(it).startsWith(year));
            expect(new Set(view.dogIds)).toEqual(new Set(present.map(({ dogId }) => dogId)));
            const until = today.startsWith(year) ? today.slice(5) : '12-31';
            const earlier = days.filter((day) => day.startsWith(year - 1) && day.slice(5) <= until);
            expect(before).toBe(earlier.length);
          }
        }
      },
    ),
    { seed: 2026, numRuns: 60 },
  );
});

test('a streak stops at the edges of the year, and runs over 29 February', async () => {
  const events = daysIn('2023-12-30', '2024-03-01').map((day) => event(MEAL, `${day}T23:30-05:00`));
  await load(exportFile({ events }));
  expect((await review(2023)).summary.streak).toEqual({
    from: '2023-12-30',
    to: '2023-12-31',
    length: 2,
  });
  expect((await review(2024)).summary.streak).toEqual({
    from: '2024-01-01',
    to: '2024-03-01',
    length: 61,
  });
});

test('30 events a day for 3 × 365 days add up exactly', async () => {
  const events = daysIn('2021-01-01', '2023-12-31').flatMap((day) =>
    Array.from({ length: 30 }, (_, at) =>
      event(at % 3 ? MEAL : POTTY, `${day}T23:${29 + at}-05:00`, {
        outcome: at % 3 ? null : at ? 'success' : 'accident',
      }),
    ),
  );
  await load(exportFile({ events }));
  for (const year of [2021, 2022, 2023]) {
    expect((await review(year)).summary).toMatchObject({
      total: 10_950,
      top: [{ count: 7300 }, { count: 3650 }],
      streak: { length: 365 },
      busiest: { day: `${year}-01-01`, count: 30 },
      potty: { success: 3285, accident: 365, unrated: 0 },
    });
  }
});

test('the counts search the day index, and never scan the events', async () => {
  await load(exportFile());
  const plan = await read(async (sql) => {
    let steps;
    const explain = async (source, ...values) => {
      steps = await sql.all(`EXPLAIN QUERY PLAN ${source}`, ...values);
      return [];
    };
    await readYear({ ...sql, all: explain }, { year: 2026, dogIds: [BISCUIT] }, [POTTY]);
    return steps.map(({ detail }) => detail);
  });
  expect(plan).toContainEqual(
    expect.stringMatching(
      /SEARCH events USING .*INDEX eventsByDay \(dogId=\? AND localDay>\? AND localDay<\?\)/,
    ),
  );
  expect(plan).not.toContainEqual(expect.stringMatching(/SCAN events/));
});
