import { screen } from '@testing-library/react-native';

import { cancelAllNotifications } from '@/lib/actions/notifications';
import { RUN_OUT_NOTICE } from '@/lib/rules/reminders/requests';

import faults from '../support/native/faults';
import notifications from '../support/native/notifications';
import { button, comeBackAt, killApp, rows, tap, tile, toast } from '../support/phone';
import { event, MEAL, MOCHI, POTTY, reminder, TWO_DOGS } from '../support/records';
import {
  at,
  dose,
  pendingTimes,
  reach,
  reminderRow,
  restart,
  startWithReminders,
  tapAt,
  trayIds,
} from '../support/reminders';

const THURSDAY = '2027-01-07';

test('a log clears the notifications of that dog and category only', async () => {
  const others = [dose({ categoryId: MEAL }), dose({ dogId: MOCHI })];
  await startWithReminders([dose(), ...others], { parts: { dogs: TWO_DOGS } });
  await reach(at('20:00'));
  await tapAt(at('20:01'), tile('Medication'));
  expect(trayIds().map((id) => id.split('.')[0])).toEqual(others.map(({ id }) => id));
});

test('Undo puts an After event reminder back on the log before', async () => {
  const events = [event(POTTY, '2027-01-06T10:00-05:00')];
  await startWithReminders([reminder()], { parts: { events }, now: at('10:30') });
  await tapAt(at('11:00'), tile('Potty'));
  expect(pendingTimes()).toEqual([at('13:00')]);
  await tapAt(at('11:00') + 1000, screen.getByTestId('toast-undo'));
  expect(pendingTimes()).toEqual([at('12:00')]);
  expect(await rows('SELECT nextFireAt, notificationIds FROM reminders')).toEqual([
    {
      nextFireAt: at('12:00'),
      notificationIds: JSON.stringify([...notifications.phone.alarms.keys()]),
    },
  ]);
});

test('a log is painted before the refill, which still runs if the app is left at once', async () => {
  await startWithReminders([reminder()]);
  jest.setSystemTime(at('15:01'));
  await tap(tile('Potty'));
  expect(tile('Potty')).toHaveTextContent(/0m ago/);
  expect(pendingTimes()).toEqual([]);
  await comeBackAt(at('15:01'));
  expect(pendingTimes()).toEqual([at('17:01')]);
});

test('opened an hour after an unlogged dose, it is due and the next is pending once', async () => {
  await startWithReminders([dose({ dailyTimes: ['08:00'] })], { now: at('07:00') });
  await killApp();
  await reach(at('08:00'));
  notifications.phone.tray.clear();
  await restart(at('09:00'));
  expect(tile('Medication')).toHaveTextContent(/Due for 1h 0m/);
  expect(pendingTimes()).toEqual([at('08:00', THURSDAY)]);
});

test('a refill at 00:30 keeps the night’s 01:00', async () => {
  const night = { type: 'interval', intervalMin: 180, activeFrom: '22:00', activeTo: '06:00' };
  await startWithReminders([reminder(night)], { now: at('00:30') });
  expect(pendingTimes()).toEqual([at('01:00'), at('04:00'), at('22:00')]);
});

test('unopened for 30 days, every dose fires and one notice marks the end of the rest', async () => {
  const often = { type: 'interval', intervalMin: 15, activeFrom: '06:00', activeTo: '22:00' };
  await startWithReminders([reminder(often), dose()], { now: at('05:00'), path: '/reminders' });
  expect(reminderRow()).toHaveTextContent(/Scheduled through 8:15 PM/);
  await killApp();
  await reach(at('05:00', '2027-02-05'));
  const { shown, mostPending } = notifications.phone;
  const titled = (title) => shown.filter((each) => each.title === title);
  expect(mostPending).toBe(60);
  expect(titled('Biscuit: Pill')).toHaveLength(60);
  expect(titled(RUN_OUT_NOTICE)).toMatchObject([{ at: at('20:15') }]);
  await restart(at('05:00', '2027-02-05'));
  expect([pendingTimes().length, notifications.phone.mostPending]).toEqual([60, 60]);
});

test('a cold start sets dead alarms again, but leaves those that are on their way', async () => {
  const events = [event(POTTY, '2027-01-06T06:00-05:00')];
  await startWithReminders([dose(), reminder()], { parts: { events }, now: at('07:00') });
  for (const alarm of notifications.phone.alarms.values()) {
    Object.assign(alarm, alarm.at === at('08:00') ? { late: 20 * 60_000 } : { dead: true });
  }
  await restart(at('08:10'));
  await killApp();
  await reach(at('20:00'));
  expect(notifications.phone.shown.map((each) => each.at)).toEqual([
    at('08:20'),
    at('08:20'),
    at('20:00'),
  ]);
});

test('a rejected request shows on its row, stops no other, and is retried', async () => {
  const [refused, taken] = [dose({ title: 'Refused' }), dose()];
  faults.failWhen((step) => step.startsWith(`schedule ${refused.id}`));
  await startWithReminders([refused, taken], { path: '/reminders' });
  expect(reminderRow(0)).toHaveTextContent(/Couldn’t schedule/);
  expect(reminderRow(1)).not.toHaveTextContent(/Couldn’t schedule/);
  expect(pendingTimes()).toHaveLength(2);
  faults.failWhen(null);
  await comeBackAt(at('15:01'));
  expect(reminderRow(0)).not.toHaveTextContent(/Couldn’t schedule/);
  expect(pendingTimes()).toHaveLength(4);
});

test('a refill that breaks off fails no log, and the tab offers Retry', async () => {
  await startWithReminders([reminder()]);
  faults.failWhen((step) => step === 'list pending');
  await tapAt(at('15:01'), tile('Potty'));
  expect(toast()).toHaveTextContent(/Potty logged/);
  await tap(screen.getByRole('tab', { name: 'Reminders' }));
  expect(screen.getByText('Couldn’t update notifications')).toBeOnTheScreen();
  faults.failWhen(null);
  await tap(button('Retry'));
  expect(screen.queryByTestId('notification-banner')).toBeNull();
  expect(pendingTimes()).toEqual([at('17:01')]);
});

test('cancelling everything empties both the pending and the delivered', async () => {
  await startWithReminders([dose()]);
  await reach(at('20:00'));
  await cancelAllNotifications();
  expect([pendingTimes(), trayIds()]).toEqual([[], []]);
});
