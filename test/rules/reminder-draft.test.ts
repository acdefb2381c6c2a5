import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';
import { anotherTime, blankDraft, draftOf, reminderDraftRules } from '@/lib/rules/reminders/draft';
import { suggestedPottyGap, templatesFor, unusedTemplates } from '@/lib/rules/reminders/templates';

import { BISCUIT, dog, MEAL, POTTY } from '../support/records';
import { tracked } from '../support/tracked';

const TODAY = '2027-01-06';
const parse = (changes, storedEnd = null) =>
  reminderDraftRules(TODAY, storedEnd).safeParse({
    ...blankDraft(BISCUIT, { id: POTTY, name: 'Potty' }),
    ...changes,
  });
const hours = (count) => Array.from({ length: count }, (_, hour) => `${10 + hour}:00`);
const daily = (changes) => ({ type: 'daily', ...changes });

test.each([
  ...['14', '721', '', '1e2', '20.5', '-30', 'abc'].map((intervalMin) => [
    { intervalMin },
    'intervalMin',
    'Use a whole number from 15 to 720 minutes.',
  ]),
  [{ type: 'afterEvent', afterMin: '4' }, 'afterMin', 'Use a whole number from 5 to 720 minutes.'],
  [{ title: '  ' }, 'title', 'Enter a title.'],
  [{ title: 'x'.repeat(61) }, 'title', 'Use 60 characters or fewer.'],
  [{ categoryId: '' }, 'categoryId', 'Choose a category.'],
  [daily({ dailyTimes: hours(13) }), 'dailyTimes', 'Use 12 times or fewer.'],
  [daily({ endDate: '2027-01-05' }), 'endDate', 'The last day can’t be in the past.'],
  [
    daily({ repeat: { everyDays: '0', startDate: TODAY } }),
    'repeat.everyDays',
    'Use a whole number from 1 to 365 days.',
  ],
  [
    daily({ repeat: { everyDays: '2', startDate: '2027-02-01' }, endDate: '2027-01-31' }),
    'endDate',
    'The last day can’t be before the first.',
  ],
])('%j is refused at %s', (changes, field, message) => {
  const [issue] = parse(changes).error!.issues;
  expect([issue.path.join('.'), issue.message]).toEqual([field, message]);
});

test.each(['15', '720', ' 60 '])('an interval of "%s" minutes is taken', (intervalMin) => {
  expect(parse({ intervalMin }).data?.intervalMin).toBe(Number(intervalMin));
});

test('only the chosen type’s settings are checked and kept, with times sorted once each', () => {
  const { data } = parse(daily({ intervalMin: 'abc', dailyTimes: ['20:00', '08:00', '20:00'] }));
  expect(data).toMatchObject({
    intervalMin: null,
    activeFrom: null,
    dailyTimes: ['08:00', '20:00'],
  });
});

test.each([
  { type: 'interval', intervalMin: 45, activeFrom: '09:00', activeTo: '09:00', dailyTimes: null },
  { type: 'afterEvent', afterMin: 15, triggerCategoryId: MEAL, dailyTimes: null },
  { everyDays: 30, startDate: '2026-01-01', endDate: '2026-12-31', skipIfLogged: true },
])('opening and saving %j changes nothing', (fields) => {
  const stored = tracked(fields);
  expect(stored).toMatchObject(parse(draftOf(stored), stored.endDate).data!);
});

test('a new After event reminder fires at any hour until it is given active hours', () => {
  expect(parse({ type: 'afterEvent' }).data).toMatchObject({ activeFrom: null, activeTo: null });
});

test('an added time is never one that the list holds', () => {
  expect(anotherTime(['08:00'])).toBe('20:00');
  expect(anotherTime(['00:00', '23:00'])).toBe('01:00');
});

test.each([
  [null, 120],
  ['2026-12-30', 60],
  ['2026-10-01', 180],
  ['2020-01-01', 360],
])('a dog born on %s is offered a potty gap of %i min', (birthDate, gap) => {
  expect(suggestedPottyGap(birthDate, TODAY)).toBe(gap);
});

test('every template saves as it is', () => {
  const templates = templatesFor(dog({ birthDate: null }), DEFAULT_CATEGORIES, TODAY);
  expect(templates.map(({ draft }) => parse(draft).success)).toEqual([true, true, true, true]);
});

test('a template is not offered for a hidden category, or for what is already set up', () => {
  const categories = DEFAULT_CATEGORIES.map((each) => ({ ...each, hidden: each.id === MEAL }));
  const offered = unusedTemplates(dog({ birthDate: null }), categories, TODAY, [tracked()]);
  expect(offered.map(({ key }) => key)).toEqual(['potty']);
});
