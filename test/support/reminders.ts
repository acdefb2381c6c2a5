/** The phone's notifications, as a phone test meets them. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { REFILL_DELAY_MS } from '@/lib/queries/reminder-service';

import notifications from './native/notifications';
import { button, killApp, startApp, tap, wait } from './phone';
import { exportFile, MEDICATION, reminder } from './records';

/** New York's wall clock in winter, on Wednesday 2027-01-06 unless a day is given. */
export const at = (time: string, day = '2027-01-06') => Date.parse(`${day}T${time}-05:00`);

export const dose = (fields = {}) =>
  reminder({
    categoryId: MEDICATION,
    title: 'Pill',
    type: 'daily',
    afterMin: null,
    dailyTimes: ['08:00', '20:00'],
    armedAt: '2027-01-06T00:00:00-05:00',
    ...fields,
  });

/** Waits for the refill that a launch or a write sets off. */
export const refilled = () => wait(REFILL_DELAY_MS);

export async function startWithReminders(reminders, { parts = {}, ...start } = {}) {
  const app = await startApp({ file: exportFile({ reminders, ...parts }), ...start });
  await refilled();
  return app;
}

export const onTab = (reminders = [], parts = {}) =>
  startWithReminders(reminders, { parts, path: '/reminders' });

export async function flip(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await wait();
  await refilled();
}

export async function save() {
  await tap(button('Save'));
  await refilled();
}

/** Moves the clock on with the app open or not, and has the phone fire what is due. */
export async function reach(time: number) {
  jest.setSystemTime(time);
  act(notifications.catchUp);
  await refilled();
}

export async function tapAt(time: number, element) {
  jest.setSystemTime(time);
  await tap(element);
  await refilled();
}

export async function restart(now: number) {
  await killApp();
  await startApp({ now });
  await refilled();
}

/** When each pending notification fires next, soonest first. */
export const pendingTimes = () =>
  [...notifications.phone.alarms.values()].map((alarm) => alarm.at).sort((a, b) => a - b);

export const trayIds = () => [...notifications.phone.tray.keys()];

/** Taps the newest notification, or one of its buttons. Gives the response, to deliver again. */
export async function pressNotification(buttonTitle?: string) {
  let response;
  act(() => void (response = notifications.press(trayIds().at(-1), buttonTitle)));
  await refilled();
  return response;
}

export const reminderRow = (index = 0) => screen.getAllByTestId('reminder-row')[index]!;
