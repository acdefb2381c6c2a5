/** Hand-picked records in the export format, for tests that need an exact history. */
import { CATEGORY_IDS, DEFAULT_CATEGORIES } from '../../src/lib/rules/category-set';

export const { potty: POTTY, meal: MEAL, medication: MEDICATION, walk: WALK } = CATEGORY_IDS;
export const BISCUIT = 'd0000000-0000-4000-8000-000000000001';
export const MOCHI = 'd0000000-0000-4000-8000-000000000002';

/** Text that breaks careless quoting, markup, length counts and direction. */
export const AWKWARD_NAMES = [`O'Malley"); DROP TABLE dogs;--`, '🐶👨‍👩‍👧‍👦🦴', 'بسكويت', 'Zoë\\n%s $1'];

let count = 0;
const nextId = () => `e0000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

export const dog = (fields = {}) => ({
  id: BISCUIT,
  name: 'Biscuit',
  archived: false,
  createdAt: '2020-01-01T00:00:00.000Z',
  sortOrder: 0,
  ...fields,
});

export const TWO_DOGS = [dog(), dog({ id: MOCHI, name: 'Mochi', sortOrder: 1 })];

/** `time` carries its offset, as in `2027-01-06T08:00-05:00`. */
export function event(categoryId: string, time: string, fields = {}) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(time)!;
  const occurredAt = new Date(time).toISOString();
  return {
    id: nextId(),
    dogId: BISCUIT,
    categoryId,
    occurredAt,
    tzOffsetMin: (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...fields,
  };
}

export const photo = (eventId: string, fields = {}) => ({
  id: nextId(),
  eventId,
  localUri: `${nextId()}.jpg`,
  width: 1600,
  height: 1200,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...fields,
});

export const reminder = (fields = {}) => ({
  id: nextId(),
  dogId: BISCUIT,
  categoryId: POTTY,
  title: 'Potty break',
  type: 'afterEvent',
  afterMin: 120,
  enabled: true,
  ...fields,
});

/** An export with Biscuit, the default categories, and whatever is given. */
export const exportFile = (parts = {}) => ({
  format: 'puppy-schedule-tracker',
  version: 1,
  exportedAt: '2027-01-06T12:00:00.000Z',
  dogs: [dog()],
  categories: DEFAULT_CATEGORIES,
  events: [],
  photos: [],
  reminders: [],
  settings: {},
  ...parts,
});
