import * as fc from 'fast-check';

import {
  addDays,
  dayAt,
  daysBetween,
  HOUR,
  instantAt,
  MINUTE,
  toMinute,
  toTimeOfDay,
} from '@/lib/rules/days';
import { MAX_PENDING, planNotifications } from '@/lib/rules/reminders/plan';
import { RUN_OUT_NOTICE } from '@/lib/rules/reminders/requests';
import { deadline } from '@/lib/rules/reminders/timing';
import { firingMinutes } from '@/lib/rules/reminders/wall-times';

import { firings, loggedAt, tracked } from '../support/tracked';
import { NEW_YORK, zoneNamed } from '../support/zones';

const DAY = 24 * HOUR;
const at = (time: string, day = '2027-01-06') => instantAt(day, toMinute(time), NEW_YORK);
const plan = (reminders, now, zone = NEW_YORK) =>
  planNotifications(reminders, now, { zone, uses24h: false });
const triggers = (reminders, now) => plan(reminders, now).requests.map(({ trigger }) => trigger);
const own = (requests, { id }) => requests.filter(({ subject }) => subject.reminderId === id);
const everyQuarterHour = (activeTo = '22:00') =>
  tracked({ type: 'interval', intervalMin: 15, activeFrom: '06:00', activeTo });

test('a Daily notification repeats, and names the dog and the last log', () => {
  const { requests } = plan([tracked(loggedAt(at('07:55')))], at('07:56'));
  expect(requests).toMatchObject([
    { trigger: { minute: 480 }, title: 'Biscuit: Pill', body: 'Last logged Wed 7:55 AM (Jan 6).' },
  ]);
});

test('a frequent reminder leaves every dose its slot, and a notice marks where it stops', () => {
  const [potty, doses] = [everyQuarterHour(), tracked({ dailyTimes: ['08:00', '20:00'] })];
  const now = at('05:00');
  const { requests, uncovered } = plan([potty, doses], now);
  expect(requests).toHaveLength(MAX_PENDING);
  const fired = own(requests, doses).flatMap(({ trigger }) =>
    firings(trigger, now, now + 30 * DAY, NEW_YORK),
  );
  expect(fired).toHaveLength(60);
  expect(uncovered).toEqual({ [potty.id]: at('20:15') });
  expect(requests.filter(({ title }) => title === RUN_OUT_NOTICE)).toMatchObject([
    { trigger: { at: at('20:15') }, body: expect.stringContaining('Biscuit') },
  ]);
});

test('times that fill the slots exactly all repeat, with no notice', () => {
  const planned = triggers([everyQuarterHour('20:30'), tracked()], at('05:00'));
  expect(planned.filter((trigger) => 'minute' in trigger)).toHaveLength(MAX_PENDING);
});

test('an Interval reminder does not repeat at the cost of a course’s first day', () => {
  const course = tracked({ dailyTimes: ['08:00', '14:00', '20:00'], endDate: '2027-01-10' });
  const { requests, uncovered } = plan([everyQuarterHour('20:00'), course], at('05:00'));
  expect(own(requests, course)).toHaveLength(15);
  expect(uncovered[course.id]).toBeUndefined();
});

test('a monthly reminder does not take slots that nearer times need', () => {
  const monthly = tracked({ everyDays: 30, startDate: '2027-01-06' });
  expect(own(plan([everyQuarterHour(), monthly], at('05:00')).requests, monthly)).toHaveLength(2);
});

test('a skipped time turns dated, and the other keeps repeating', () => {
  const logs = loggedAt(at('07:55'));
  const reminder = tracked({ dailyTimes: ['08:00', '20:00'], skipIfLogged: true, ...logs });
  expect(triggers([reminder], at('07:56')).slice(0, 2)).toEqual([
    { minute: 1200 },
    { at: at('08:00', '2027-01-07') },
  ]);
  expect(triggers([reminder], at('08:00'))).toEqual([{ minute: 480 }, { minute: 1200 }]);
});

test.each([
  ['02:30', '2027-03-14'],
  ['01:30', '2026-11-01'],
])('%s is dated only in the week before %s', (time, day) => {
  const reminder = tracked({ dailyTimes: [time, '08:00'] });
  const repeating = (daysOff) =>
    triggers([reminder], at('12:00', addDays(day, daysOff))).filter((each) => 'minute' in each);
  expect(repeating(-9)).toHaveLength(2);
  expect(repeating(-6)).toEqual([{ minute: 480 }]);
  expect(repeating(0)).toHaveLength(2);
});

test('reminders that are off, paused or over ask for nothing', () => {
  const reminders = [
    tracked({ enabled: false, snoozedUntil: at('16:00') }),
    tracked({ pausedBy: { name: 'Medication', state: 'hidden' } }),
    tracked({ endDate: '2027-01-05' }),
  ];
  expect(plan(reminders, at('15:00'))).toEqual({ requests: [], uncovered: {} });
});

describe('any set of reminders, left alone for 30 days', () => {
  /** Each zone, with days on which its clocks change. */
  const PLACES = Object.entries({
    'America/New_York': ['2027-03-14', '2026-11-01'],
    'America/St_Johns': ['2027-03-14', '2026-11-01'],
    'Australia/Lord_Howe': ['2027-04-04', '2026-10-04'],
    'America/Santiago': ['2027-04-04', '2026-09-06'],
    'America/Nuuk': ['2027-03-27', '2026-10-24'],
    'Asia/Kolkata': ['2027-01-06'],
    'Asia/Kathmandu': ['2027-01-06'],
  }).flatMap(([name, days]) => days.map((day) => ({ name, zone: zoneNamed(name), day })));

  const rarely = (value) => fc.oneof({ weight: 2, arbitrary: fc.constant(null) }, value);
  const whole = (min, max) => fc.integer({ min, max });
  // Most times lie around the small hours, where the clocks change.
  const time = fc
    .oneof(
      whole(0, 1439),
      whole(-4, 16).map((quarters) => (quarters * 15 + 1440) % 1440),
    )
    .map(toTimeOfDay);
  const shape = fc.record({
    type: fc.constantFrom('interval', 'daily', 'afterEvent'),
    intervalMin: fc.oneof(fc.constantFrom(15, 30, 60), whole(15, 720)),
    afterMin: whole(5, 720),
    activeFrom: fc.option(time),
    activeTo: fc.option(time),
    dailyTimes: fc.uniqueArray(time, { minLength: 1, maxLength: 12 }).map((all) => all.sort()),
    everyDays: rarely(whole(1, 40)),
    startsIn: rarely(whole(-50, 10)),
    endsIn: rarely(whole(-3, 40)),
    skipIfLogged: fc.boolean(),
    loggedAgo: fc.option(whole(0, 180 * MINUTE)),
    snoozeLeft: rarely(whole(1, 10 * MINUTE)),
  });
  const world = fc.record({
    place: fc.constantFrom(...PLACES),
    lead: fc.oneof(whole(-DAY, DAY), whole(0, 20 * DAY)),
    shapes: fc.oneof(
      { weight: 8, arbitrary: fc.array(shape, { maxLength: 8 }) },
      { weight: 1, arbitrary: fc.array(shape, { minLength: 50, maxLength: 110 }) },
    ),
  });

  function build({ startsIn, endsIn, loggedAgo, snoozeLeft, ...fields }, now, zone) {
    const today = dayAt(now, zone);
    return tracked({
      ...fields,
      startDate: startsIn === null ? null : addDays(today, startsIn),
      endDate: endsIn === null ? null : addDays(today, endsIn),
      ...(loggedAgo === null ? {} : loggedAt(now - loggedAgo, zone)),
      // A log since the snooze would cancel it.
      snoozedUntil: snoozeLeft && (loggedAgo ?? Infinity) > 10 * MINUTE ? now + snoozeLeft : null,
    });
  }

  /** The times that the rules ask for, found the slow way. */
  function owed(reminder, from, to, zone) {
    const { type, startDate, endDate, everyDays, unpromptedAt } = reminder;
    const times = new Set(type === 'afterEvent' ? [deadline(reminder, zone)] : []);
    const minutes = type === 'afterEvent' ? [] : firingMinutes(reminder);
    for (let day = addDays(dayAt(from, zone), -1); day <= dayAt(to, zone); day = addDays(day, 1)) {
      const sinceStart = startDate ? daysBetween(startDate, day) : 0;
      const isOff = sinceStart < 0 || sinceStart % (everyDays ?? 1) || (endDate && day > endDate);
      if (type === 'daily' && isOff) continue;
      for (const minute of minutes) times.add(instantAt(day, minute, zone));
    }
    const skips = type === 'daily' && reminder.skipIfLogged && unpromptedAt !== null;
    return [...times]
      .filter((each) => !(skips && each - unpromptedAt <= HOUR))
      .concat(reminder.snoozedUntil ?? [])
      .filter((each) => each > from && each <= to)
      .sort((one, other) => one - other);
  }

  function check({ place: { zone, day }, lead, shapes }) {
    const now = instantAt(day, 120, zone) - lead;
    const end = now + 30 * DAY;
    const reminders = shapes.map((each) => build(each, now, zone));
    const { requests, uncovered } = plan(reminders, now, zone);
    expect(requests.length).toBeLessThanOrEqual(MAX_PENDING);
    expect(new Set(requests.map(({ id }) => id)).size).toBe(requests.length);

    const notices = requests.filter(({ title }) => title === RUN_OUT_NOTICE);
    const stops = Object.values(uncovered);
    expect(notices.map(({ trigger }) => trigger)).toEqual(
      stops.length ? [{ at: Math.min(...stops) }] : [],
    );

    for (const reminder of reminders) {
      const mine = own(requests, reminder);
      const fired = mine
        .flatMap(({ trigger }) => firings(trigger, now, end, zone))
        .sort((one, other) => one - other);
      const expected = owed(reminder, now, end, zone);
      const stop = uncovered[reminder.id] ?? Infinity;
      const wanted = new Set(expected);
      const sent = new Set(fired);
      expect(fired.filter((each) => !wanted.has(each))).toEqual([]);
      expect(expected.filter((each) => each < stop && !sent.has(each))).toEqual([]);
      // Only a change of the clocks that is over a week away can bring two repeating triggers together.
      const twice = fired.filter((each, index) => each === fired[index - 1]);
      const excused = (each) =>
        each === reminder.snoozedUntil || (each > now + 7 * DAY && zone(each - HOUR) < zone(each));
      expect(twice.filter((each) => !excused(each))).toEqual([]);
      if (reminders.length < MAX_PENDING / 2 && expected.length) expect(mine).not.toEqual([]);
    }
  }

  test.each([1, 2, 3])(
    'stays within the slots, fires nothing twice, and misses nothing before the notice (seed %i)',
    (seed) =>
      fc.assert(fc.property(world, check), { seed, numRuns: Number(process.env.RUNS ?? 80) }),
  );
});
