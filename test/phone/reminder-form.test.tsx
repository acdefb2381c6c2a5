import { screen, within } from '@testing-library/react-native';

import faults from '../support/native/faults';
import { button, choose, rows, tap, type } from '../support/phone';
import { dog, event, MEAL, MOCHI, POTTY, reminder, TWO_DOGS } from '../support/records';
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

const radio = (name: string) => screen.getByRole('radio', { name });
const preview = () =>
  screen.queryAllByTestId('preview-time').map((line) =>
    within(line)
      .getAllByText(/./)
      .map(({ props }) => props.children)
      .join(' '),
  );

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
