import { act, screen } from '@testing-library/react-native';

import { setDogArchived } from '@/lib/actions/dogs';

import notifications from '../support/native/notifications';
import { button, killApp, rows, tap, tile, toast } from '../support/phone';
import { MEAL, MEDICATION, MOCHI, POTTY, reminder, TWO_DOGS } from '../support/records';
import {
  at,
  dose,
  pendingTimes,
  pressNotification,
  reach,
  refilled,
  restart,
  startWithReminders,
  tapAt,
  trayIds,
} from '../support/reminders';

const THURSDAY = '2027-01-07';
const logged = () => rows('SELECT dogId, categoryId, occurredAt, promptedAt FROM events');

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
