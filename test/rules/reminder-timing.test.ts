import { dayAt, HOUR, instantAt, MINUTE, toMinute } from '@/lib/rules/days';
import { outlookFor } from '@/lib/rules/reminders/outlook';
import { statusLines } from '@/lib/rules/reminders/status';
import { dueSince, nextFire, nextTimes } from '@/lib/rules/reminders/timing';
import { firingMinutes } from '@/lib/rules/reminders/wall-times';
import { dueForText, scheduleText } from '@/lib/rules/reminders/words';

import { BISCUIT, MEAL, MOCHI } from '../support/records';
import { loggedAt, tracked } from '../support/tracked';
import { NEW_YORK, zoneNamed } from '../support/zones';

const region = { zone: NEW_YORK, uses24h: false };
/** New York's wall clock, on Wednesday 2027-01-06 unless a day is given. */
const at = (time: string, day = '2027-01-06') => instantAt(day, toMinute(time), NEW_YORK);
const iso = (times: number[]) => times.map((each) => new Date(each).toISOString().slice(0, 16));
const next = (reminder, now, count = 1) => nextTimes(reminder, now, NEW_YORK, count);
const due = (reminder, now) => dueSince(reminder, now, NEW_YORK);
const clockAt = (now) => ({ now, today: dayAt(now, NEW_YORK), region });

describe('Daily', () => {
  test.each([
    ['08:00', '2027-03-13', ['2027-03-13T13:00', '2027-03-14T12:00']],
    ['02:30', '2027-03-14', ['2027-03-14T07:30', '2027-03-15T06:30']],
    ['01:30', '2026-11-01', ['2026-11-01T05:30', '2026-11-02T06:30']],
  ])('%s from %s follows the wall clock, once a day', (time, day, expected) => {
    expect(iso(next(tracked({ dailyTimes: [time] }), at('00:00', day), 2))).toEqual(expected);
  });

  test('a time that the spring gap moves onto another fires once', () => {
    const reminder = tracked({ dailyTimes: ['02:30', '03:15', '03:30'] });
    expect(iso(next(reminder, at('00:00', '2027-03-14'), 3))).toEqual([
      '2027-03-14T07:15',
      '2027-03-14T07:30',
      '2027-03-15T06:30',
    ]);
  });

  test('it follows the wall clock after travel', () => {
    const times = nextTimes(tracked(), at('09:00'), zoneNamed('Asia/Kolkata'), 1);
    expect(iso(times)).toEqual(['2027-01-07T02:30']);
  });

  test('unlogged at 08:00, it has been due for an hour at 09:00', () => {
    expect(dueForText(due(tracked(), at('09:00'))!, at('09:00'))).toBe('Due for 1h 0m');
  });

  test('a log at 07:55 answers 08:00, which fires unless it is set to skip', () => {
    const reminder = tracked({ dailyTimes: ['08:00', '20:00'], ...loggedAt(at('07:55')) });
    expect(next(reminder, at('07:56'))).toEqual([at('08:00')]);
    expect(due(reminder, at('08:01'))).toBeNull();
    expect(next({ ...reminder, skipIfLogged: true }, at('07:56'))).toEqual([at('20:00')]);
    expect(due(reminder, at('20:00'))).toBe(at('20:00'));
  });

  test('a log more than an hour early answers nothing', () => {
    expect(due(tracked(loggedAt(at('07:00'))), at('08:01'))).toBeNull();
    expect(due(tracked(loggedAt(at('06:59'))), at('08:01'))).toBe(at('08:00'));
  });

  test('a log on Tuesday at 00:10 answers Monday’s 23:30, and Tuesday’s still fires', () => {
    const tuesday = '2027-01-05';
    const logs = loggedAt(at('00:10', tuesday));
    const reminder = tracked({ dailyTimes: ['23:30'], skipIfLogged: true, ...logs });
    expect(due(reminder, at('00:11', tuesday))).toBeNull();
    expect(next(reminder, at('00:11', tuesday))).toEqual([at('23:30', tuesday)]);
  });

  test('a late answer to 08:30’s notification does not count for 12:30', () => {
    const logs = { ...loggedAt(at('11:45')), unpromptedAt: null };
    const reminder = tracked({ dailyTimes: ['08:30', '12:30'], skipIfLogged: true, ...logs });
    expect(next(reminder, at('11:46'))).toEqual([at('12:30')]);
    expect(due(reminder, at('12:31'))).toBe(at('12:30'));
  });

  test('every 30 days counts from its start, and a missed one stays due', () => {
    const reminder = tracked({ everyDays: 30, startDate: '2026-12-20' });
    expect(next(reminder, at('15:00'), 3)).toEqual(
      ['2027-01-19', '2027-02-18', '2027-03-20'].map((day) => at('08:00', day)),
    );
    expect(due(reminder, at('15:00'))).toBe(at('08:00', '2026-12-20'));
    expect(due(reminder, at('07:00', '2026-12-20'))).toBeNull();
  });

  test('a course includes its last day', () => {
    const reminder = tracked({ endDate: '2027-01-07' });
    expect(next(reminder, at('07:00'), 5)).toEqual([at('08:00'), at('08:00', '2027-01-07')]);
    expect(due(reminder, at('09:00', '2027-01-20'))).toBe(at('08:00', '2027-01-07'));
  });

  test('a time before it was set up, or before a skip, is not due', () => {
    expect(due(tracked({ armedAt: at('08:30') }), at('09:00'))).toBeNull();
    const skipped = tracked({ skippedAt: at('08:30') });
    expect(due(skipped, at('09:00'))).toBeNull();
    expect(due(skipped, at('09:00', '2027-01-07'))).toBe(at('08:00', '2027-01-07'));
  });
});

describe('Interval', () => {
  const interval = (intervalMin, activeFrom, activeTo, fields = {}) =>
    tracked({ type: 'interval', intervalMin, activeFrom, activeTo, ...fields });

  test.each([
    [180, '22:00', '06:00', ['01:00', '04:00', '22:00']],
    [240, '08:00', '16:00', ['08:00', '12:00', '16:00']],
    [600, '09:00', '09:00', ['05:00', '09:00', '19:00']],
    [720, null, null, ['00:00', '12:00']],
    [720, '07:00', null, ['07:00', '19:00']],
  ])('every %i min from %s to %s', (gap, from, to, times) => {
    expect(firingMinutes(interval(gap, from, to))).toEqual(times.map(toMinute));
  });

  test('a night’s grid holds after midnight, and a log does not shift it', () => {
    const reminder = interval(180, '22:00', '06:00', loggedAt(at('00:20')));
    expect(next(reminder, at('00:30'), 3)).toEqual([at('01:00'), at('04:00'), at('22:00')]);
    expect(due(reminder, at('01:00'))).toBe(at('01:00'));
  });
});

describe('After event', () => {
  const after = (afterMin, fields = {}) => tracked({ type: 'afterEvent', afterMin, ...fields });

  test('it counts elapsed time over the spring change', () => {
    const logged = at('20:00', '2027-03-13');
    expect(next(after(720, loggedAt(logged)), logged, 2)).toEqual([at('09:00', '2027-03-14')]);
  });

  test('a deadline already past sends nothing and is due', () => {
    const reminder = after(120, { ...loggedAt(at('10:00')), armedAt: at('14:00') });
    expect(next(reminder, at('15:00'))).toEqual([]);
    expect(due(reminder, at('15:00'))).toBe(at('12:00'));
  });

  test.each([
    ['20:00', '06:00', '22:00', at('22:00')],
    ['20:01', '06:00', '22:00', at('06:00', '2027-01-07')],
    ['01:00', '06:00', '22:00', at('06:00')],
    ['23:00', '22:00', '06:00', at('01:00', '2027-01-07')],
    ['09:00', '22:00', '06:00', at('22:00')],
  ])('2 h after %s keeps to %s–%s', (logged, activeFrom, activeTo, expected) => {
    const reminder = after(120, { activeFrom, activeTo, ...loggedAt(at(logged)) });
    expect(next(reminder, at(logged))).toEqual([expected]);
  });

  test('one that follows another category is answered by a log of its own, even an early one', () => {
    const following = (own) =>
      after(15, { triggerCategoryId: MEAL, ...loggedAt(at(own)), triggeredAt: at('12:00') });
    expect(next(following('11:50'), at('12:11'))).toEqual([at('12:15')]);
    expect(next(following('12:10'), at('12:11'))).toEqual([]);
    expect(due(following('12:10'), at('12:20'))).toBeNull();
  });
});

test('a snooze comes first, until a log makes it pointless', () => {
  const snoozed = tracked({ snoozedUntil: at('08:12') });
  expect(nextFire(snoozed, at('08:05'), NEW_YORK)).toBe(at('08:12'));
  const logged = { ...snoozed, ...loggedAt(at('08:04')) };
  expect(nextFire(logged, at('08:05'), NEW_YORK)).toBe(at('08:00', '2027-01-07'));
});

test.each([
  [{ dailyTimes: ['08:00', '20:00'] }, 'Daily at 8:00 AM and 8:00 PM'],
  [{ everyDays: 30, startDate: '2027-01-09' }, 'Every 30 days at 8:00 AM, from Jan 9'],
  [
    { endDate: '2027-01-12', skipIfLogged: true },
    'Daily at 8:00 AM, until Jan 12, unless already logged',
  ],
  [{ type: 'interval', intervalMin: 90 }, 'Every 1 h 30 min, all day'],
  [
    { type: 'afterEvent', afterMin: 120, activeFrom: '06:00', activeTo: '22:00' },
    '2 h after the last Medication, 6:00 AM to 10:00 PM',
  ],
  [
    { type: 'afterEvent', afterMin: 15, triggerCategoryId: MEAL, triggerName: 'Meal' },
    '15 min after Meal',
  ],
])('%j reads "%s"', (fields, text) => {
  expect(scheduleText(tracked(fields), '2027-01-06', region)).toBe(text);
});

test.each([
  [{ enabled: false }, { blocked: true }, ['Off']],
  [{ pausedBy: { name: 'Biscuit', state: 'archived' } }, {}, ['Paused – Biscuit is archived']],
  [{}, {}, ['Due since 8:00 AM', 'Next: tomorrow 8:00 AM']],
  [{ snoozedUntil: at('15:10') }, {}, ['Due since 8:00 AM', 'Snoozed until 3:10 PM']],
  [{ type: 'afterEvent', afterMin: 5 }, {}, ['Waiting for first log']],
  [{ endDate: '2027-01-05', skippedAt: at('07:00') }, {}, ['Ended']],
  [
    { armedAt: at('14:00') },
    { through: at('08:00', '2027-01-11') },
    ['Next: tomorrow 8:00 AM', 'Scheduled through Mon, Jan 11, 8:00 AM'],
  ],
  [
    { armedAt: at('14:00') },
    { through: at('08:00', '2027-03-05') },
    ['Next: tomorrow 8:00 AM', 'Scheduled through Mar 5'],
  ],
  [
    { armedAt: at('14:00') },
    { blocked: true },
    ['Off – notifications blocked', 'Next: tomorrow 8:00 AM, with no alert'],
  ],
])('the row of %j with %j says %j', (fields, arranged, texts) => {
  const arrangement = { blocked: false, rejected: false, ...arranged };
  const lines = statusLines(tracked(fields), arrangement, clockAt(at('15:00')));
  expect(lines.map(({ text }) => text)).toEqual(texts);
});

test('the hero names the selected dog’s next reminder, and any dog’s missed one', () => {
  const reminders = [
    tracked({ title: 'Dinner', dailyTimes: ['18:00'], armedAt: at('07:00') }),
    tracked({ title: 'Walk', dailyTimes: ['16:00'], armedAt: at('07:00') }),
    tracked({ dogId: MOCHI, dogName: 'Mochi' }),
  ];
  expect(outlookFor(reminders, BISCUIT, clockAt(at('15:00')))).toEqual({
    next: 'Next: 4:00 PM · Walk',
    due: 'Due: Pill for Mochi',
    skipped: null,
  });
});

test.each([
  [MINUTE - 1, 'Due now'],
  [47 * HOUR, 'Due for 47h 0m'],
  [73 * HOUR, 'Due for 3 days'],
])('%i ms overdue reads "%s"', (elapsed, text) => {
  expect(dueForText(0, elapsed)).toBe(text);
});
