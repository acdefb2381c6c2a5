/** The system's zone changes under a running app, whose `Date` stays in New York. */
import { screen } from '@testing-library/react-native';

import notifications from '../support/native/notifications';
import { travelTo } from '../support/native/region';
import { button, comeBackAt, feed, rows, startApp, tap, tile, wait } from '../support/phone';
import { event, exportFile, MEAL } from '../support/records';
import {
  at,
  dose,
  pendingTimes,
  pressNotification,
  reach,
  reminderRow,
  startWithReminders,
} from '../support/reminders';

const offsets = async () =>
  (await rows('SELECT tzOffsetMin FROM events ORDER BY rowid')).map((row) => row.tzOffsetMin);
const alarms = () => [...notifications.phone.alarms.values()];

test('Today, a tap and the editor follow the system to Tokyo and back', async () => {
  await startApp({ file: exportFile({ events: [event(MEAL, '2027-01-06T08:00-05:00')] }) });
  travelTo('Asia/Tokyo');
  await comeBackAt('2027-01-07T09:00+09:00');
  expect(new Date().getTimezoneOffset()).toBe(300);
  expect(screen.getByText('Good morning, Biscuit.')).toBeOnTheScreen();
  expect(feed()).toHaveLength(0);

  await tap(tile('Walk'));
  await tap(tile('Nap'), 'longPress');
  expect(button('Time: 9:00 AM')).toBeOnTheScreen();
  await tap(button('Save'));
  expect(feed()).toHaveLength(2);

  travelTo('America/New_York');
  await comeBackAt('2027-01-08T09:00-05:00');
  await tap(tile('Walk'));
  expect(await offsets()).toEqual([-300, 540, 540, -300]);
});

test('left open, the screen follows on the next minute', async () => {
  await startApp({ file: exportFile() });
  travelTo('Europe/London');
  await wait(60_000);
  expect(screen.getByText('Good evening, Biscuit.')).toBeOnTheScreen();
});

test('Log now takes the new zone before the app has come to the front', async () => {
  await startWithReminders([dose()]);
  await reach(at('20:00'));
  travelTo('America/Denver');
  await pressNotification('Log now');
  expect(await offsets()).toEqual([-420]);
});

test('a course moves to the new wall clock, and to that zone’s change of the clocks', async () => {
  const course = dose({ dailyTimes: ['08:00'], startDate: '2027-03-27', endDate: '2027-03-28' });
  await startWithReminders([course], { now: '2027-03-26T12:00Z', path: '/reminders' });
  expect(pendingTimes()).toEqual(['2027-03-27T12:00Z', '2027-03-28T12:00Z'].map(Date.parse));
  travelTo('Europe/London');
  await comeBackAt('2027-03-26T20:00Z');
  expect(pendingTimes()).toEqual(['2027-03-27T08:00Z', '2027-03-28T07:00Z'].map(Date.parse));
  expect(reminderRow()).toHaveTextContent(/Next: tomorrow 8:00 AM/);
});

test('repeating alarms are set again after a change of zone, and only then', async () => {
  await startWithReminders([dose()]);
  const before = alarms();
  const renewed = () => alarms().filter((each) => !before.includes(each));
  await comeBackAt(at('15:05'));
  expect([alarms().length, renewed().length]).toEqual([2, 0]);
  travelTo('America/Los_Angeles');
  await comeBackAt(at('15:10'));
  expect(renewed()).toHaveLength(2);
});
