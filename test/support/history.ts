/**
 * Realistic puppy histories in the export format, the same for the same seed. About 30 events a
 * day, with night trips that stop, training that improves, days left unlogged, and trips away.
 * Planted patterns: meals near 07:00, 12:15 and 17:30, a potty break 10 to 25 minutes after each,
 * and accidents mostly between 17:00 and 19:00.
 */
import { CATEGORY_IDS } from '../../src/lib/rules/category-set';
import { addDays, dayAt, instantAt } from '../../src/lib/rules/days';
import type { Zone } from '../../src/lib/rules/days';
import { seeded } from './random';
import type { Random } from './random';
import { exportFile } from './records';
import { NEW_YORK } from './zones';

type Kind = keyof typeof CATEGORY_IDS;

const NAMES = ['Biscuit', 'Mochi', 'Juniper', 'Otis', 'Pepper'];
const NOTES: Partial<Record<Kind, string[]>> = {
  potty: ['Asked at the door', 'A bit soft', 'Took ages in the rain'],
  meal: ['Left about half', 'First go with the slow feeder'],
  walk: ['Met the beagle next door', 'Loose leash all the way to the park'],
  training: ['Sit and down, 5 minutes', 'Recall from across the garden'],
  play: ['Tug, then fetch in the hall'],
};
const AWAY_OFFSETS = [-480, 60, 330];
const at = (hour: number, minute = 0) => hour * 60 + minute;

/** What happens on the dog's `age`th day at home, in minutes since midnight. */
function routine(random: Random, age: number): [Kind, number][] {
  const { around, between, chance } = random;
  const plan: [Kind, number][] = [];
  const add = (kind: Kind, minute: number) => (plan.push([kind, minute]), minute);

  if (chance(1 - age / 70)) add('potty', around(at(2, 45), 50));
  add('potty', around(at(6, 25), 20));
  for (const time of [at(7), at(12, 15), at(17, 30)]) {
    const meal = add('meal', around(time, 18));
    add('water', meal + between(3, 8));
    add('potty', meal + between(10, 25));
  }
  for (const time of [at(9, 15), at(13, 40), at(19, 45)]) {
    const nap = add('nap', around(time, 30));
    add('potty', nap + between(55, 85));
  }
  for (const time of [at(8, 15), at(16, 15)]) if (chance(0.92)) add('walk', around(time, 25));
  for (const time of [at(11), at(15, 30)]) if (chance(0.8)) add('training', around(time, 35));
  for (const time of [at(8, 50), at(11, 30), at(19)])
    if (chance(0.85)) add('play', around(time, 30));
  add('water', around(at(15), 60));
  if (chance(0.8)) add('potty', around(at(18, 30), 25));
  add('potty', around(at(22, 30), 25));
  // A monthly tablet, and now and then a ten-day course.
  if (age % 30 === 0 || age % 120 >= 110) add('medication', around(at(8), 10));
  if (age % 120 >= 110) add('medication', around(at(20), 10));
  return plan.sort((one, other) => one[1] - other[1]);
}

function outcome(random: Random, age: number, minute: number) {
  if (random.chance(0.12)) return null;
  const learning = Math.exp(-age / 90) + 0.06;
  const risk = minute >= at(17) && minute < at(19) ? 0.8 : 0.14;
  return random.chance(risk * learning) ? 'accident' : 'success';
}

function eventsOf(random: Random, dogId: string, { days, end, zone }) {
  const first = addDays(dayAt(end, zone), 1 - days);
  const events = [];
  let trip = { until: 0, zone };
  for (let age = 0; age < days; age++) {
    const recent = age > days - 8;
    if (age > 20 && !recent && age >= trip.until && random.chance(0.008)) {
      const offset = random.pick(AWAY_OFFSETS);
      trip = { until: age + random.between(3, 6), zone: () => offset };
    }
    if (age > 5 && !recent && random.chance(0.025)) continue;
    const here = age < trip.until ? trip.zone : zone;
    for (const [kind, minute] of routine(random, age)) {
      const instant = instantAt(addDays(first, age), minute, here) + random.between(0, 59_999);
      if (instant > end) continue;
      const time = new Date(instant).toISOString();
      events.push({
        id: random.uuid(),
        dogId,
        categoryId: CATEGORY_IDS[kind],
        occurredAt: time,
        tzOffsetMin: here(instant),
        note: NOTES[kind] && random.chance(0.05) ? random.pick(NOTES[kind]) : null,
        outcome: kind === 'potty' ? outcome(random, age, minute) : null,
        createdAt: time,
        updatedAt: time,
      });
    }
  }
  return events;
}

export type HistoryOptions = {
  seed?: number;
  /** How many days, the last of them ending at `end`. */
  days?: number;
  /** Exactly this many events in all, in place of `days`. */
  events?: number;
  dogs?: number;
  /** How many events get a photo record. */
  photos?: number;
  end?: number;
  zone?: Zone;
};

export function generateHistory(options: HistoryOptions = {}) {
  const {
    seed = 1,
    dogs: dogCount = 1,
    photos: photoCount = 0,
    end = Date.now(),
    zone = NEW_YORK,
  } = options;
  const days = options.events
    ? Math.ceil(options.events / dogCount / 24) + 2
    : (options.days ?? 30);
  const random = seeded(seed);
  const home = addDays(dayAt(end, zone), 1 - days);
  const dogs = Array.from({ length: dogCount }, (_, sortOrder) => ({
    id: random.uuid(),
    name: NAMES[sortOrder % NAMES.length],
    birthDate: addDays(home, -56),
    photoUri: null,
    archived: false,
    createdAt: new Date(instantAt(home, 0, zone)).toISOString(),
    sortOrder,
  }));
  const events = dogs
    .flatMap(({ id }) => eventsOf(random, id, { days, end, zone }))
    .sort((one, other) => (one.occurredAt < other.occurredAt ? -1 : 1))
    .slice(-(options.events ?? Infinity));
  const photos = Array.from({ length: Math.min(photoCount, events.length) }, (_, index) => {
    const { id: eventId, createdAt } =
      events[Math.floor(((index + 0.5) * events.length) / Math.min(photoCount, events.length))];
    const id = random.uuid();
    return { id, eventId, localUri: `${id}.jpg`, width: 1600, height: 1200, createdAt };
  });
  const settings = { theme: 'system', activeDogId: dogs[0].id, onboardingDone: true };
  return exportFile({ exportedAt: new Date(end).toISOString(), dogs, events, photos, settings });
}
