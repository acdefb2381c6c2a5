import * as fc from 'fast-check';

import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';
import { addDays, daysIn } from '@/lib/rules/days';
import { chosenDogs, chosenYear, namesText, offeredYears } from '@/lib/rules/year/choices';
import { heatOf } from '@/lib/rules/year/heat';
import { mosaicRows, pickMosaic } from '@/lib/rules/year/mosaic';
import { fittingSize, headlines, posterFileName } from '@/lib/rules/year/poster';
import { seasonYear } from '@/lib/rules/year/season';
import {
  agePassage,
  changePassage,
  cleanRunPassage,
  openingLine,
  trainingProgress,
  yearTitle,
} from '@/lib/rules/year/story';
import { spanBefore, summarizeYear } from '@/lib/rules/year/summary';
import { poster } from '@/theme/year-scales';

import { AWKWARD_NAMES, BISCUIT, dog, MEAL, MOCHI, POTTY, TWO_DOGS } from '../support/records';

const TODAY = '2027-01-06';

const on = (day, fields = {}) => ({
  day,
  count: 1,
  success: 0,
  accident: 0,
  unrated: 0,
  ...fields,
});

const yearWith = (days, { today = TODAY, firstEver = days[0].day } = {}) =>
  summarizeYear({ days, byCategory: {}, photos: 0, firstEver }, DEFAULT_CATEGORIES, today);

test.each([
  ['2026-11-30', null],
  ['2026-12-01', 2026],
  ['2027-01-31', 2026],
  ['2027-02-01', null],
])('on %s the banner is for %s', (today, year) => {
  expect(seasonYear(today)).toBe(year);
});

describe('choices', () => {
  test.each([undefined, '', 'soon', '26', '0000', '2026.5', '20266'])(
    'the year %j means this one',
    (asked) => expect(chosenYear(asked, TODAY)).toBe(2027),
  );

  test('the picker has the years with events, this one and the one on show', () => {
    expect(offeredYears([2023, 2026], 2020, TODAY)).toEqual([2027, 2026, 2023, 2020]);
  });

  test.each([
    [undefined, [MOCHI]],
    ['nobody', [MOCHI]],
    [BISCUIT, [BISCUIT]],
    ['all', [BISCUIT, MOCHI]],
  ])('the dog %j', (asked, ids) => {
    const roster = { dogs: TWO_DOGS, categories: [], activeDogId: MOCHI };
    expect(chosenDogs(asked, roster).map(({ id }) => id)).toEqual(ids);
  });

  test('names that make too long a title become the pack', () => {
    expect(namesText(TWO_DOGS)).toBe('Biscuit and Mochi');
    expect(namesText([dog({ name: 'x'.repeat(40) }), dog()])).toBe('The whole pack');
  });
});

describe('the story', () => {
  test('a year in progress says so, and a first year says when it began', () => {
    const summary = yearWith([on('2026-12-20'), on('2026-12-21')], { today: '2026-12-31' });
    expect(yearTitle(summary)).toBe('2026 so far');
    expect(openingLine(summary)).toBe(
      'It all began on December 20.\n2 days of care, and counting.',
    );
    const past = yearWith([on('2026-12-20')], { firstEver: '2025-01-01' });
    expect(yearTitle(past)).toBe('2026 in review');
    expect(openingLine(past)).toBe('1 day of care, side by side.');
  });

  test('house-training compares the first and last month with five rated breaks', () => {
    const days = [
      on('2026-02-27', { accident: 4 }),
      on('2026-03-10', { success: 7, accident: 5, unrated: 2 }),
      on('2026-11-10', { success: 24, accident: 1 }),
      on('2026-12-01', { success: 1 }),
    ];
    expect(trainingProgress(yearWith(days))).toMatchObject({
      title: 'From 58% in March to 96% in November',
      detail: 'March: 7 of 12 rated, 2 not rated\nNovember: 24 of 25 rated',
    });
    expect(trainingProgress(yearWith(days.slice(0, 2)))).toBeNull();
    const steady = [on('2026-03-01', { success: 5 }), on('2026-04-01', { success: 9 })];
    expect(trainingProgress(yearWith(steady)).title).toBe('100% in March, and again in April');
  });

  test('a day without a rating ends an accident-free run, and one day is no run', () => {
    const days = daysIn('2026-05-01', '2026-05-06').map((day) => on(day, { success: 1 }));
    days[2] = on('2026-05-03', { unrated: 3 });
    expect(cleanRunPassage(yearWith(days))).toEqual({
      title: '3 accident-free days in a row',
      detail: 'May 4 – May 6, every day rated',
    });
    expect(cleanRunPassage(yearWith(days.slice(1, 4)))).toBeNull();
  });

  test.each([
    ['a first year', {}, {}, 'From 8 weeks to 11 months old', 'Mar 1 – Dec 31'],
    [
      'a year in progress',
      {},
      { today: '2026-07-10' },
      'From 8 weeks to 6 months old',
      'Mar 1 – Jul 10',
    ],
    ['an archived dog', { archived: true }, {}, 'From 8 weeks to 5 months old', 'Mar 1 – Jun 9'],
    [
      'a later year',
      { birthDate: '2020-06-01' },
      { firstEver: '2021-01-01' },
      'From 5 years to 6 years old',
      'Jan 1 – Dec 31',
    ],
    ['no birthday in between', { birthDate: '2020-02-01' }, {}, '6 years old', 'Mar 1 – Dec 31'],
    [
      'logs from before the birth',
      { birthDate: '2026-12-01' },
      {},
      'From 0 days to 4 weeks old',
      'Dec 1 – Dec 31',
    ],
  ])('the age in %s', (_, fields, options, title, detail) => {
    const summary = yearWith([on('2026-03-01'), on('2026-06-09')], options);
    const aged = dog({ birthDate: '2026-01-04', ...fields });
    expect(agePassage(summary, aged, options.today ?? TODAY)).toEqual({ title, detail });
  });

  test.each([null, '2027-01-02'])('born %s, a dog has no age in 2026', (birthDate) => {
    expect(agePassage(yearWith([on('2026-03-01')]), dog({ birthDate }), TODAY)).toBeNull();
  });

  test('a year in progress is compared with the same days of the year before', () => {
    expect(spanBefore(2027, TODAY)).toEqual(['2026-01-01', '2026-01-06']);
    expect(spanBefore(2026, TODAY)).toEqual(['2025-01-01', '2025-12-31']);
    const summary = yearWith([on('2027-01-02', { count: 9 })], { firstEver: '2025-05-05' });
    expect(changePassage(summary, 10, TODAY)).toEqual({
      title: '1 fewer event than by this day in 2026',
      detail: '2026 had 10 up to Jan 6',
    });
    expect(changePassage(summary, 9, TODAY).title).toMatch(/^Just as many/);
    expect(changePassage(summary, 0, TODAY)).toBeNull();
  });

  test('a short year before is named as short', () => {
    const summary = yearWith([on('2026-02-02', { count: 9000 })], { firstEver: '2025-12-20' });
    expect(changePassage(summary, 300, TODAY)).toEqual({
      title: '8,700 more events than in 2025',
      detail: '2025 had 300, starting on Dec 20',
    });
  });
});

describe('the heat map', () => {
  test.each([0, 1, 6])('puts each day of a leap year under its weekday, from %i', (first) => {
    const days = daysIn('2024-01-01', '2024-12-31');
    const { months, weeks } = heatOf(yearWith(days.map((day) => on(day))), first);
    const columns = months.flatMap(({ cells }) => cells.map(({ column }) => column));
    expect(columns).toEqual(days.map((day) => (new Date(day).getUTCDay() - first + 7) % 7));
    expect(weeks).toBe(6);
  });

  test('shades by rank, and tells an empty day from one outside the logged span', () => {
    const days = [1, 2, 3, 900].map((count, at) => on(addDays('2026-12-02', 2 * at), { count }));
    const [{ cells, label }] = heatOf(yearWith(days), 0).months;
    expect(cells.slice(0, 9).map(({ level }) => level)).toEqual([null, 1, 0, 2, 0, 3, 0, 4, null]);
    expect(label).toBe('December: 906 events on 4 days');
  });
});

describe('the mosaic', () => {
  const photoOn = (day, index, categoryId = MEAL) => ({ name: `${index}.jpg`, day, categoryId });

  test('has up to nine photos, in order, each once, in full rows', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(364), { maxLength: 40, size: 'max' }), (offsets) => {
        const photos = offsets
          .toSorted((one, other) => one - other)
          .map((offset, index) => photoOn(addDays('2026-01-01', offset), index));
        const picked = pickMosaic(photos, []);
        expect(picked).toHaveLength(Math.min(9, photos.length));
        expect(picked).toEqual(photos.filter((photo) => picked.includes(photo)));
        expect(mosaicRows(picked).flat()).toEqual(picked);
      }),
      { seed: 11 },
    );
  });

  test('one busy weekend does not crowd out the rest of the year', () => {
    const later = ['04-01', '06-01', '08-01', '10-01', '12-01'].map((day) => `2026-${day}`);
    const photos = [...Array(50).fill('2026-01-10'), ...later].map((day, at) => photoOn(day, at));
    expect(pickMosaic(photos, []).map(({ day }) => day)).toEqual(expect.arrayContaining(later));
  });

  test('shows potty photos only when there are no others', () => {
    const photos = [photoOn('2026-01-01', 0, POTTY), photoOn('2026-01-02', 1)];
    expect(pickMosaic(photos, [POTTY])).toEqual([photos[1]]);
    expect(pickMosaic([photos[0]], [POTTY])).toEqual([photos[0]]);
  });
});

describe('the image', () => {
  test('shows the busiest day where no potty break was rated', () => {
    const third = (fields) => headlines(yearWith([on('2026-03-01', fields)]))[2];
    expect(third({ count: 4, unrated: 4 })).toMatchObject({ value: '4', detail: 'Mar 1' });
    expect(third({ success: 3, accident: 1 })).toMatchObject({
      value: '75%',
      detail: '3 of 4 rated',
    });
  });

  test('has a file name that is safe whatever the dog is called', () => {
    expect(
      [...AWKWARD_NAMES, '../Zoë'].map((name) => posterFileName(2026, [dog({ name })])),
    ).toEqual([
      'o-malley-drop-table-dogs-2026.png',
      'year-in-review-2026.png',
      'year-in-review-2026.png',
      'zoe-n-s-1-2026.png',
      'zoe-2026.png',
    ]);
  });

  test('sets a longer or wider name smaller, and counts a joined emoji once', () => {
    const size = (name) => fittingSize(name, poster.name);
    expect(size('Otis')).toBe(poster.name.sizes[0]);
    expect(size('👨‍👩‍👧‍👦'.repeat(3))).toBe(poster.name.sizes[0]);
    expect(size('W'.repeat(8))).toBeLessThan(size('i'.repeat(8)));
    expect(size('🐶'.repeat(40))).toBe(poster.name.sizes.at(-1));
  });
});
