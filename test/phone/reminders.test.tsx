import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import launcher from 'expo-intent-launcher/build/ExpoIntentLauncher';

import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

import faults from '../support/native/faults';
import notifications from '../support/native/notifications';
import { button, choose, comeBackAt, rows, tap, tile, type, wait } from '../support/phone';
import { dog, event, MEAL, MEDICATION, MOCHI, POTTY, reminder, TWO_DOGS } from '../support/records';
import {
  at,
  dose,
  pendingTimes,
  refilled,
  reminderRow,
  startWithReminders,
} from '../support/reminders';

const onTab = (reminders = [], parts = {}) =>
  startWithReminders(reminders, { parts, path: '/reminders' });
const radio = (name: string) => screen.getByRole('radio', { name });
const preview = () =>
  screen.queryAllByTestId('preview-time').map((line) =>
    within(line)
      .getAllByText(/./)
      .map(({ props }) => props.children)
      .join(' '),
  );

async function flip(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await wait();
  await refilled();
}

async function save() {
  await tap(button('Save'));
  await refilled();
}

describe('the form', () => {
  test('an Interval previews five times as it is typed, and saves', async () => {
    await onTab();
    await tap(button('Add a reminder'));
    await tap(radio('Water'));
    await type('Minutes', '200');
    expect(preview()).toEqual([
      'Today 4:00 PM',
      'Today 7:20 PM',
      'Tomorrow 6:00 AM',
      'Tomorrow 9:20 AM',
      'Tomorrow 12:40 PM',
    ]);
    await save();
    expect(reminderRow()).toHaveTextContent(
      'WaterEvery 3 h 20 min, 6:00 AM to 10:00 PMNext: 4:00 PM',
    );
    expect(pendingTimes()).toHaveLength(5);
  });

  test('values out of range get a message at their field, and nothing is saved', async () => {
    await onTab();
    await tap(button('Add a reminder'));
    await type('Minutes', '14');
    await type('Title', ' ');
    await save();
    expect(screen.getByText('Use a whole number from 15 to 720 minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(preview()).toEqual([]);
    expect(await rows('SELECT id FROM reminders')).toEqual([]);
    await type('Minutes', '15');
    expect(screen.queryByText(/Use a whole number/)).toBeNull();
  });

  test('a course has its times, its rhythm and its end, tucked away until wanted', async () => {
    await onTab();
    await tap(screen.getByTestId('template-medication'));
    await tap(button('Add a time'));
    await choose('Hour', '9');
    expect(screen.queryByText('End on a date')).toBeNull();
    await tap(button('More options'));
    await flip('Repeat every few days', true);
    await flip('End on a date', true);
    await type('Days between', '0');
    await save();
    expect(screen.getByText('Use a whole number from 1 to 365 days.')).toBeOnTheScreen();
    await type('Days between', '5');
    expect(preview()).toEqual(['Today 9:00 PM', 'Mon, Jan 11 8:00 AM', 'Mon, Jan 11 9:00 PM']);
    await save();
    expect(reminderRow()).toHaveTextContent(
      /Every 5 days at 8:00 AM and 9:00 PM, until Jan 12Next/,
    );
    expect(pendingTimes()).toEqual([
      at('21:00'),
      at('08:00', '2027-01-11'),
      at('21:00', '2027-01-11'),
    ]);
  });

  test('it stops at 12 times, and removes the one that is open', async () => {
    const dailyTimes = Array.from({ length: 12 }, (_, hour) => `${10 + hour}:00`);
    await onTab([dose({ dailyTimes })]);
    await tap(screen.getByText('Pill'));
    expect(screen.queryByText('Add a time')).toBeNull();
    await tap(button('Time 1: 10:00 AM'));
    await tap(button('Remove time 1'));
    expect(screen.queryByText(/Remove time/)).toBeNull();
    await save();
    expect(await rows('SELECT dailyTimes FROM reminders')).toEqual([
      { dailyTimes: JSON.stringify(dailyTimes.slice(1)) },
    ]);
  });

  test('a new title keeps a missed dose due, and Delete removes its notifications', async () => {
    await onTab([dose()]);
    await tap(screen.getByText('Pill'));
    await type('Title', 'Apoquel');
    await save();
    expect(reminderRow()).toHaveTextContent(/Apoquel.*Due since 8:00 AM/);
    await tap(screen.getByText('Apoquel'));
    await tap(button('Delete'));
    await tap(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await refilled();
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(pendingTimes()).toEqual([]);
  });

  test('a failed save is shown and loses nothing', async () => {
    await onTab();
    await tap(button('Add a reminder'));
    await type('Title', 'Out we go');
    faults.failWhen((step) => step === 'COMMIT');
    await save();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Out we go');
  });

  test('a link to a deleted reminder says so', async () => {
    await startWithReminders([], { path: '/reminder?id=gone' });
    expect(screen.getByText('This reminder has been deleted.')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  test('the potty gap comes from the dog’s age, as a rule of thumb', async () => {
    await onTab([], { dogs: [dog({ birthDate: '2026-10-01' })] });
    await tap(screen.getByTestId('template-potty'));
    expect(screen.getByText(/only a rule of thumb/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('180');
    await tap(radio('2 h'));
    await save();
    expect(reminderRow()).toHaveTextContent(/2 h after the last Potty.*Waiting for first log/);
    expect(screen.queryByTestId('template-potty')).toBeNull();
  });

  test('potty after meals previews from the latest meal', async () => {
    await onTab([], { events: [event(MEAL, '2027-01-06T14:55-05:00')] });
    await tap(screen.getByTestId('template-potty-after-meals'));
    expect(preview()).toEqual(['Today 3:10 PM']);
    await save();
    expect(await rows('SELECT categoryId, triggerCategoryId FROM reminders')).toEqual([
      { categoryId: POTTY, triggerCategoryId: MEAL },
    ]);
  });
});

describe('the free tier', () => {
  test('the third reminder saves, and a fourth opens the Paywall', async () => {
    const app = await onTab([dose(), reminder({ dogId: MOCHI, enabled: false })], {
      dogs: TWO_DOGS,
    });
    await tap(screen.getByTestId('template-meals'));
    await save();
    expect(screen.getAllByTestId('reminder-row')).toHaveLength(3);
    await tap(button('Add a reminder'));
    expect(app.getPathname()).toBe('/paywall');
  });

  test('a link to the form is gated too', async () => {
    const app = await startWithReminders([dose(), dose(), dose()], { path: '/reminder' });
    expect(app.getPathname()).toBe('/paywall');
  });
});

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
