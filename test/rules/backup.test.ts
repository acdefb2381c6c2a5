import { readFileSync } from 'node:fs';

import { parseBackup } from '@/lib/rules/backup/parse';

import { generateHistory } from '../support/history';
import { dog, event, exportFile, MEAL, photo, POTTY, reminder } from '../support/records';

const END = Date.parse('2027-01-06T15:00-05:00');
const parse = (file) => parseBackup(JSON.stringify(file));
const meal = (fields = {}) => event(MEAL, '2027-01-06T08:00-05:00', { id: 'meal', ...fields });

describe('an export saved again', () => {
  const file = generateHistory({ days: 3, photos: 2, end: END });
  const reversed = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  test.each([
    ['with a BOM', `\uFEFF${JSON.stringify(file)}`],
    ['with CRLF and tabs', JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')],
    ['with its keys in another order', JSON.stringify(file, reversed)],
    ['without its nulls', JSON.stringify(file, (_, value) => value ?? undefined)],
    ['with unknown fields', JSON.stringify(file).replaceAll('{"id"', '{"mood":[1],"id"')],
    ['with offsets in place of Z', JSON.stringify(file).replaceAll('Z"', '+00:00"')],
  ])('%s holds the same data', (_, text) => {
    expect(parseBackup(text)).toEqual(parse(file));
  });
});

test.each([
  '2027-01-06 13:00:00.000Z',
  '2027-01-06T13:00Z',
  '2027-01-06T08:00:00-0500',
  '2027-01-06 08:00:00-05',
  '2027-01-06 18:45:00 +0545',
])('the time %s is read as 13:00 UTC, and left as typed in a note', (typed) => {
  const events = [meal({ occurredAt: typed, note: typed })];
  expect(parse(exportFile({ events })).events).toMatchObject([
    { occurredAt: Date.parse('2027-01-06T13:00Z'), note: typed },
  ]);
});

test.each([
  ['', 'This file is empty.'],
  ['{"format":', 'isn’t valid JSON'],
  ['null', 'isn’t an export of this app'],
  ['[]', 'isn’t an export of this app'],
])('the text %j is refused', (text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test.each([
  [{ version: 2, dogs: 'changed' }, 'comes from a newer app'],
  [{ version: '1' }, 'In the file, field version'],
  [{ events: undefined }, 'In the file, field events: Must be a list.'],
  [{ dogs: [dog(), 7] }, 'In dogs, record 2: Must be a record'],
  [{ dogs: [dog(), dog()] }, 'In dogs, record 2, field id: An earlier record has the same id.'],
  [{ dogs: [dog({ name: ' ' })] }, 'In dogs, record 1, field name: Enter a name.'],
  [{ dogs: [dog({ birthDate: '01/02/2026' })] }, 'field birthDate: Must be a date'],
  [
    { events: [meal({ occurredAt: '2027-01-06T08:00:00' })] },
    'In events, record 1, field occurredAt',
  ],
  [
    { events: [meal({ occurredAt: '2027-02-30T08:00:00Z' })] },
    'In events, record 1, field occurredAt',
  ],
  [{ events: [meal({ note: 'x'.repeat(501) })] }, 'field note: Use 500 characters or fewer.'],
  [{ events: [meal({ dogId: 'nobody' })] }, 'field dogId: None of the file’s dogs has this id.'],
  [
    { events: [meal()], photos: Array.from({ length: 5 }, () => photo('meal')) },
    'In photos, record 5, field eventId',
  ],
  [
    { reminders: [reminder({ afterMin: 4 })] },
    'field afterMin: Use a whole number from 5 to 720 minutes.',
  ],
  [
    { reminders: [reminder({ type: 'daily', dailyTimes: [] })] },
    'field dailyTimes: This reminder needs it.',
  ],
  [{ settings: { theme: 'sepia' } }, 'In settings, field theme'],
])('%j is refused with its place', (parts, message) => {
  expect(() => parse(exportFile(parts))).toThrow(message);
});

test('the manual’s example is a valid export', () => {
  const [, example] = /```json([^`]+)```/.exec(readFileSync('docs/data.md', 'utf8'));
  expect(parseBackup(example).events).toMatchObject([{ dogId: 'biscuit', outcome: 'success' }]);
});

test('daily times are sorted and deduplicated', () => {
  const reminders = [reminder({ type: 'daily', dailyTimes: ['20:00', '08:00', '20:00'] })];
  expect(parse(exportFile({ reminders })).reminders[0].dailyTimes).toEqual(['08:00', '20:00']);
});

test('a generated history is repeatable, exact in size, and shows training, gaps and travel', () => {
  expect(generateHistory({ seed: 4, end: END })).toEqual(generateHistory({ seed: 4, end: END }));
  expect(generateHistory({ events: 1234, dogs: 2, end: END }).events).toHaveLength(1234);
  const { events } = generateHistory({ days: 730, end: END });
  const accidents = (some) =>
    some.filter(({ categoryId, outcome }) => categoryId === POTTY && outcome === 'accident').length;
  expect(accidents(events.slice(0, 2000))).toBeGreaterThan(4 * accidents(events.slice(-2000)));
  expect(events.some(({ tzOffsetMin }) => ![-300, -240].includes(tzOffsetMin))).toBe(true);
  const gaps = events
    .slice(1)
    .map(({ occurredAt }, index) => Date.parse(occurredAt) - Date.parse(events[index].occurredAt));
  expect(Math.max(...gaps)).toBeGreaterThan(24 * 3_600_000);
});
