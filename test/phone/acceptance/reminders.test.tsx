import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import notifications from '../../support/native/notifications';
import { button, comeBackAt, tap, tile } from '../../support/phone';
import { reminder } from '../../support/records';
import {
  at,
  dose,
  pendingTimes,
  reach,
  refilled,
  reminderRow,
  startWithReminders,
} from '../../support/reminders';

test('6. After-event reminder', async () => {
  const logPottyAt = async (time: string) => {
    await reach(at(time));
    jest.setSystemTime(at(time));
    await tap(tile('Potty'));
    await refilled();
  };
  await startWithReminders([reminder({ afterMin: 5 })]);
  await logPottyAt('15:01');
  expect(pendingTimes()).toEqual([at('15:06')]);
  await reach(at('15:06'));
  expect(notifications.phone.shown).toMatchObject([
    { at: at('15:06'), title: 'Biscuit: Potty break' },
  ]);

  await logPottyAt('15:10');
  await logPottyAt('15:13');
  expect(pendingTimes()).toEqual([at('15:18')]);
  await reach(at('16:00'));
  expect(notifications.phone.shown.map((each) => each.at)).toEqual([at('15:06'), at('15:18')]);
});

test('7. Permission denied', async () => {
  notifications.phone.permission = 'denied';
  await startWithReminders([dose(), reminder()]);
  await tap(screen.getByRole('tab', { name: 'Reminders' }));
  expect(screen.getByTestId('notification-banner')).toHaveTextContent(/Notifications are blocked/);
  expect(reminderRow(0)).toHaveTextContent(/Off – notifications blocked/);
  expect(reminderRow(1)).toHaveTextContent(/Off – notifications blocked/);
  expect(pendingTimes()).toEqual([]);

  await tap(button('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  notifications.phone.permission = 'granted';
  await comeBackAt(at('15:01'));
  expect(screen.queryByTestId('notification-banner')).toBeNull();
  expect(reminderRow(0)).toHaveTextContent(/Next: 8:00 PMLog now/);
  expect(pendingTimes()).toHaveLength(2);
});
