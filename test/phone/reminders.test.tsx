import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import launcher from 'expo-intent-launcher/build/ExpoIntentLauncher';

import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

import notifications from '../support/native/notifications';
import { button, comeBackAt, rows, tap, tile, wait } from '../support/phone';
import { dog, MEAL, MEDICATION, MOCHI, reminder, TWO_DOGS } from '../support/records';
import {
  at,
  dose,
  flip,
  onTab,
  pendingTimes,
  refilled,
  reminderRow,
  save,
  startWithReminders,
} from '../support/reminders';

describe('permission', () => {
  test.each([
    ['granted', /Next: 6:00 PM/, 3],
    ['denied', /Off – notifications blocked/, 0],
  ])('is asked at the first save, not at launch: %s', async (answer, status, pending) => {
    Object.assign(notifications.phone, { permission: 'unasked', answer });
    await onTab();
    expect(notifications.phone.prompts).toBe(0);
    expect(screen.queryByTestId('notification-banner')).toBeNull();
    await tap(screen.getByTestId('template-meals'));
    await save();
    expect(notifications.phone.prompts).toBe(1);
    expect(reminderRow()).toHaveTextContent(status);
    expect(pendingTimes()).toHaveLength(pending);
  });

  test('restored reminders get a banner that asks', async () => {
    notifications.phone.permission = 'unasked';
    await onTab([dose()]);
    await tap(button('Allow notifications'));
    expect(screen.queryByTestId('notification-banner')).toBeNull();
    expect(pendingTimes()).toHaveLength(2);
  });

  if (Platform.OS === 'android') {
    test('a muted channel counts as blocked', async () => {
      await onTab([dose()]);
      notifications.phone.channels.get('reminders').importance = notifications.MUTED;
      await comeBackAt(at('15:01'));
      expect(reminderRow()).toHaveTextContent(/Off – notifications blocked/);
    });

    test('the on-time alarms row opens the setting, and sets the alarms again on return', async () => {
      await onTab([dose()]);
      const before = [...notifications.phone.alarms.values()];
      await tap(button(/On-time alarms/));
      expect(launcher.startActivity).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        { data: expect.stringMatching(/^package:/) },
      );
      const alarms = [...notifications.phone.alarms.values()];
      expect(alarms.filter((each) => !before.includes(each))).toHaveLength(2);
    });
  } else {
    test('there is no row for on-time alarms', async () => {
      await onTab([dose()]);
      expect(screen.queryByText('On-time alarms')).toBeNull();
    });
  }
});

describe('the list', () => {
  test('the switch stops a reminder, and what passed meanwhile is not due', async () => {
    await onTab([dose()]);
    await flip('Pill', false);
    expect(reminderRow()).toHaveTextContent(/8:00 PMOff$/);
    expect(pendingTimes()).toEqual([]);
    await flip('Pill', true);
    expect(reminderRow()).toHaveTextContent(/8:00 PMNext: 8:00 PM$/);
    expect(pendingTimes()).toHaveLength(2);
  });

  test('an archived dog and a hidden category pause their reminders, visibly', async () => {
    await onTab([reminder({ triggerCategoryId: MEAL }), dose({ dogId: MOCHI })], {
      dogs: [dog(), { ...TWO_DOGS[1], archived: true }],
      categories: DEFAULT_CATEGORIES.map((each) => ({ ...each, hidden: each.id === MEAL })),
    });
    expect(reminderRow(0)).toHaveTextContent(/Paused – Meal is hidden/);
    expect(reminderRow(1)).toHaveTextContent(/Paused – Mochi is archived/);
    expect(pendingTimes()).toEqual([]);
  });

  test('a due row logs for its own time, so the next dose is not skipped', async () => {
    await onTab([dose({ dailyTimes: ['08:00', '15:30'], skipIfLogged: true })]);
    await tap(button('Log now: Pill'));
    await refilled();
    expect(reminderRow()).toHaveTextContent(/loggedNext: 3:30 PM$/);
    expect(await rows('SELECT categoryId FROM events')).toEqual([{ categoryId: MEDICATION }]);
  });
});

describe('Today', () => {
  const hero = () => screen.getByTestId('up-next');

  test('the hero shows what is next, and the tile turns due on the minute until it is logged', async () => {
    await startWithReminders([dose({ dailyTimes: ['15:01'] })]);
    expect(hero()).toHaveTextContent('Next: 3:01 PM · Pill');
    await wait(60_000);
    expect(button('Medication, Due now, Never')).toBeOnTheScreen();
    expect(hero()).toHaveTextContent('Due: PillNext: tomorrow 3:01 PM · Pill');
    await tap(tile('Medication'));
    expect(tile('Medication')).not.toHaveTextContent(/Due/);
  });

  test('Skip clears the mark without a log, and can be undone', async () => {
    await startWithReminders([dose()]);
    await tap(button('Skip Medication'));
    expect(tile('Medication')).not.toHaveTextContent(/Due/);
    expect(await rows('SELECT id FROM events')).toEqual([]);
    await tap(button('Undo skip'));
    expect(tile('Medication')).toHaveTextContent(/Due for 7h 0m/);
  });

  test('another dog’s missed dose shows in the hero, and not on this dog’s tile', async () => {
    await startWithReminders([dose({ dogId: MOCHI })], { parts: { dogs: TWO_DOGS } });
    expect(hero()).toHaveTextContent(/Due: Pill for Mochi/);
    expect(tile('Medication')).not.toHaveTextContent(/Due/);
  });
});
