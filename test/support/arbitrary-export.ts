/** Random valid exports with every optional field in play, for property tests. */
import * as fc from 'fast-check';

import { toTimeOfDay } from '../../src/lib/rules/days';
import { AWKWARD_NAMES, exportFile } from './records';

const orNull = (arbitrary) => fc.option(arbitrary, { nil: null });
const between = (min, max) => fc.integer({ min, max });
const instant = between(86_400_000, 4e12).map((ms) => new Date(ms).toISOString());
const day = instant.map((text) => text.slice(0, 10));
const time = between(0, 1439).map(toTimeOfDay);
const text = fc
  .oneof(
    fc.constantFrom(...AWKWARD_NAMES, 'a\n"b"\t\\', '123', 'null', '["x"]'),
    fc.string({ unit: 'grapheme', maxLength: 12 }),
  )
  .map((value) => value.trim())
  .filter((value) => value && !value.includes('\0'));

const listOf = (fields, minLength, maxLength) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true }), {
    selector: ({ id }) => id,
    minLength,
    maxLength,
  });
const idFrom = (records) => fc.constantFrom(...records.map(({ id }) => id));
const sortOrder = between(-5, 5);

const dogs = listOf(
  {
    name: text,
    birthDate: orNull(day),
    photoUri: orNull(text),
    archived: fc.boolean(),
    createdAt: instant,
    sortOrder,
  },
  1,
  3,
).map(([first, ...rest]) => [{ ...first, archived: false }, ...rest]);
const categories = listOf(
  {
    name: text,
    icon: text,
    color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
    isPotty: fc.boolean(),
    hidden: fc.boolean(),
    sortOrder,
    isDefault: fc.boolean(),
  },
  1,
  4,
);

export const arbitraryExport = fc
  .record({ dogs, categories })
  .chain((roster) => {
    const target = { dogId: idFrom(roster.dogs), categoryId: idFrom(roster.categories) };
    const event = {
      ...target,
      occurredAt: instant,
      tzOffsetMin: between(-840, 840),
      note: orNull(text),
      outcome: fc.constantFrom('success', 'accident', null),
      promptedAt: orNull(instant),
      createdAt: instant,
      updatedAt: instant,
    };
    const reminder = {
      ...target,
      title: text,
      type: fc.constantFrom('interval', 'daily', 'afterEvent'),
      enabled: fc.boolean(),
      intervalMin: between(15, 720),
      activeFrom: orNull(time),
      activeTo: orNull(time),
      dailyTimes: fc
        .uniqueArray(time, { minLength: 1, maxLength: 12 })
        .map((times) => times.sort()),
      afterMin: between(5, 720),
      triggerCategoryId: orNull(target.categoryId),
      everyDays: orNull(between(1, 365)),
      startDate: day,
      endDate: orNull(day),
      skipIfLogged: fc.boolean(),
      armedAt: orNull(instant),
      skippedAt: orNull(instant),
    };
    return fc.tuple(fc.constant(roster), listOf(event, 1, 12), listOf(reminder, 0, 3));
  })
  .chain(([roster, events, reminders]) =>
    listOf(
      {
        eventId: idFrom(events),
        localUri: text,
        width: between(1, 1600),
        height: between(1, 1600),
        createdAt: instant,
      },
      0,
      4,
    ).map((photos) => exportFile({ ...roster, events, photos, reminders })),
  );
