import { act, screen } from '@testing-library/react-native';

import { setDogArchived } from '@/lib/actions/dogs';
import { cancelAllNotifications } from '@/lib/actions/notifications';
import { RUN_OUT_NOTICE } from '@/lib/rules/reminders/requests';

import faults from '../support/native/faults';
import notifications from '../support/native/notifications';
import { button, comeBackAt, killApp, rows, startApp, tap, tile } from '../support/phone';
import { event, MEAL, MEDICATION, MOCHI, POTTY, reminder, TWO_DOGS } from '../support/records';
import {
  at,
  dose,
  pendingTimes,
  pressNotification,
  reach,
  refilled,
  reminderRow,
  startWithReminders,
  trayIds,
} from '../support/reminders';

const THURSDAY = '2027-01-07';
const logged = () => rows('SELECT dogId, categoryId, occurredAt, promptedAt FROM events');
const toast = () => screen.getByTestId('toast');

async function tapAt(time: number, element) {
  jest.setSystemTime(time);
  await tap(element);
  await refilled();
}

async function restart(now: number) {
  await killApp();
  await startApp({ now });
  await refilled();
}

describe('Log now', () => {
  test('logs once, however often the response is delivered, even after Undo', async () => {
    await startWithReminders([dose()]);
    await reach(at('20:00'));
    const response = await pressNotification('Log now');
    const again = async () => {
      act(() => void notifications.deliver(response));
      await refilled();
    };
    await again();
    expect(await logged()).toMatchObject([{ categoryId: MEDICATION, promptedAt: at('20:00') }]);
    expect(trayIds()).toEqual([]);
    await tap(screen.getByTestId('toast-undo'));
    await again();
    expect(await logged()).toEqual([]);
  });

  test('logs from a killed app, and not again when the launch is replayed', async () => {
    await startWithReminders([dose()]);
    await killApp();
    await reach(at('20:00'));
    const response = notifications.press(trayIds()[0], 'Log now');
    await restart(at('20:03'));
    expect(toast()).toHaveTextContent(/Medication logged for Biscuit/);
    notifications.phone.lastResponse = response;
    await restart(at('21:00'));
    expect(await logged()).toMatchObject([{ occurredAt: at('20:03') }]);
  });

  test('logs twice on the same repeating reminder two days running', async () => {
    await startWithReminders([dose({ dailyTimes: ['20:00'] })]);
    for (const day of [undefined, THURSDAY]) {
      await reach(at('20:00', day));
      await pressNotification('Log now');
    }
    expect(await logged()).toHaveLength(2);
    expect(notifications.phone.shown.map(({ body }) => body)).toEqual([
      'Not logged yet.',
      'Last logged Wed 8:00 PM (Jan 6).',
    ]);
  });

  test('late on 08:30 leaves 12:30 to fire, also with "skip if already logged"', async () => {
    const twice = dose({ dailyTimes: ['08:30', '12:30'], skipIfLogged: true });
    await startWithReminders([twice], { now: at('08:00') });
    await reach(at('11:45'));
    await pressNotification('Log now');
    expect(pendingTimes()[0]).toBe(at('12:30'));
  });

  test('logs the reminder’s own category when it follows another', async () => {
    await startWithReminders([reminder({ afterMin: 15, triggerCategoryId: MEAL })]);
    await tapAt(at('15:01'), tile('Meal'));
    await reach(at('15:16'));
    await pressNotification('Log now');
    expect(await logged()).toMatchObject([{ categoryId: MEAL }, { categoryId: POTTY }]);
    expect(pendingTimes()).toEqual([]);
  });

  test('switches to another dog, and writes nothing for an archived one', async () => {
    await startWithReminders([dose({ dogId: MOCHI })], { parts: { dogs: TWO_DOGS } });
    await reach(at('20:00'));
    await pressNotification('Log now');
    expect(toast()).toHaveTextContent(/Medication logged for Mochi/);

    await reach(at('08:00', THURSDAY));
    const notification = notifications.phone.tray.get(trayIds()[0]);
    await act(() => setDogArchived(MOCHI, true));
    await refilled();
    expect([trayIds(), pendingTimes()]).toEqual([[], []]);
    act(() => void notifications.deliver({ actionIdentifier: 'log', notification }));
    await refilled();
    expect(toast()).toHaveTextContent('Nothing logged: Mochi is archived.');
    expect(await logged()).toHaveLength(1);
  });
});

test('a tap opens Today on the dog that it names, from under a form, and logs nothing', async () => {
  const app = await startWithReminders([dose({ dogId: MOCHI })], {
    parts: { dogs: TWO_DOGS },
    path: '/reminders',
  });
  await tap(button('Add a reminder'));
  await reach(at('20:00'));
  await pressNotification();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Good evening, Mochi.')).toBeOnTheScreen();
  expect(await logged()).toEqual([]);
});

test('Snooze fires again in 10 minutes, once, and a log cancels it', async () => {
  await startWithReminders([dose({ dailyTimes: ['20:00'] })]);
  await reach(at('20:00'));
  jest.setSystemTime(at('20:02'));
  const response = await pressNotification('Snooze 10 min');
  expect(toast()).toHaveTextContent('Snoozed until 8:12 PM.');
  notifications.phone.lastResponse = response;
  await restart(at('20:05'));
  expect(pendingTimes()).toEqual([at('20:12'), at('20:00', THURSDAY)]);
  await reach(at('20:12'));
  await pressNotification('Snooze 10 min');
  expect(pendingTimes()).toHaveLength(2);
  await tapAt(at('20:15'), tile('Medication'));
  expect(pendingTimes()).toEqual([at('20:00', THURSDAY)]);
});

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
