import { screen } from '@testing-library/react-native';

import { startApp, tap } from '../support/phone';
import { event, exportFile, MEAL, MOCHI, POTTY, TWO_DOGS } from '../support/records';

const charts = (events, options = {}) =>
  startApp({ file: exportFile({ dogs: TWO_DOGS, events }), path: '/charts', ...options });
const line = (name: string) =>
  screen.getByLabelText(new RegExp(`^${name} each day`)).props['aria-label'];

test('meals either side of the spring change count 2, 2, 2', async () => {
  const events = [
    [13, '-05'],
    [14, '-04'],
    [15, '-04'],
  ].flatMap(([day, offset]) =>
    ['08', '18'].map((hour) => event(MEAL, `2027-03-${day}T${hour}:00${offset}:00`)),
  );
  await charts(events, { now: '2027-03-15T20:00-04:00' });
  expect(line('Meal')).toMatch(/Mar 12: 0, Mar 13: 2, Mar 14: 2, Mar 15: 2$/);
});

test('the average gap runs across days', async () => {
  await charts([event(POTTY, '2027-01-04T08:00-05:00'), event(POTTY, '2027-01-05T14:00-05:00')]);
  expect(screen.getByTestId('chart-gap')).toHaveTextContent('30h 0m');
  expect(screen.getByTestId('chart-success')).toHaveTextContent('–');
});

test('unrated events are left out of the rate, and a day without outcomes is a gap', async () => {
  const unrated = Array.from({ length: 9 }, () => event(POTTY, '2027-01-05T08:00-05:00'));
  await charts([...unrated, event(POTTY, '2027-01-06T08:00-05:00', { outcome: 'accident' })]);
  expect(screen.getByTestId('chart-success')).toHaveTextContent('0%');
  expect(screen.getByText('0 of 1 rated, 9 not rated')).toBeOnTheScreen();
  expect(line('Success rate')).toMatch(/Jan 5: none, Jan 6: 0%$/);
});

test('one potty event has no gap, and a chip hides its line', async () => {
  await charts([event(POTTY, '2026-12-31T00:00-05:00')]);
  expect(screen.getByTestId('chart-gap')).toHaveTextContent('–');
  expect(line('Potty')).toMatch(/^Potty each day. Dec 31: 1,/);
  await tap(screen.getByRole('checkbox', { name: 'Potty' }));
  expect(screen.queryByLabelText(/^Potty each day/)).toBeNull();
});

test('only the active dog’s events in range end the empty state, and 30 days need Premium', async () => {
  await charts([
    event(MEAL, '2026-12-30T23:59-05:00'),
    event(MEAL, '2027-01-06T08:00-05:00', { dogId: MOCHI }),
  ]);
  expect(screen.getByText('Log events for a few days to see trends.')).toBeOnTheScreen();
  await tap(screen.getByRole('radio', { name: '30 days, needs Premium' }));
  await tap(screen.getByText('Buy'));
  expect(screen.getByText(/1 event in 30 days/)).toBeOnTheScreen();
});
