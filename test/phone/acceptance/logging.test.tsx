import { screen } from '@testing-library/react-native';

import { openLink } from '../../support/native/links';
import {
  button,
  choose,
  feed,
  rows,
  startApp,
  tap,
  tile,
  toast,
  type,
  wait,
} from '../../support/phone';
import { BISCUIT, event, exportFile, MEAL, MOCHI, POTTY, TWO_DOGS } from '../../support/records';

function expectAllNever() {
  const tiles = screen.getAllByTestId(/^tile-/);
  expect(tiles).toHaveLength(8);
  for (const each of tiles) expect(each).toHaveTextContent(/Never/);
}

test('1. First launch', async () => {
  await startApp();
  await type('Name', 'Biscuit');
  await tap(screen.getByTestId('onboarding-done'));
  expectAllNever();
});

test('2. Quick log', async () => {
  await startApp({ file: exportFile() });
  await tap(tile('Potty'));
  expect(tile('Potty')).toHaveTextContent(/last: 0m ago/);
  expect(toast()).toHaveTextContent(/Potty logged for Biscuit/);
  expect(feed()).toHaveLength(1);
});

test('3. Undo', async () => {
  await startApp({ file: exportFile() });
  await tap(tile('Potty'));
  await wait(4900);
  await tap(screen.getByTestId('toast-undo'));
  expect(tile('Potty')).toHaveTextContent(/Never/);
  expect(await rows('SELECT * FROM events')).toEqual([]);
});

test('4. Future time', async () => {
  await startApp({ file: exportFile() });
  await tap(button('Log an event'));
  await tap(button(/^Time:/));
  await choose('Hour', '4');
  await tap(button('Save'));
  expect(screen.getByText("Time can't be in the future.")).toBeOnTheScreen();
  expect(await rows('SELECT * FROM events')).toEqual([]);
});

test('5. Multiple dogs', async () => {
  await startApp({
    file: exportFile({ dogs: TWO_DOGS, events: [event(POTTY, '2027-01-06T09:00-05:00')] }),
  });
  expect(feed()).toHaveLength(1);
  await tap(button('Biscuit, switch dog'));
  await tap(screen.getByRole('radio', { name: 'Mochi' }));
  expectAllNever();
  expect(feed()).toHaveLength(0);
});

test('9. Charts', async () => {
  const events = ['success', 'success', 'success', 'accident'].map((outcome, hour) =>
    event(POTTY, `2027-01-06T0${hour}:00-05:00`, { outcome }),
  );
  await startApp({ file: exportFile({ events }) });
  await tap(screen.getByRole('tab', { name: 'Charts' }));
  expect(screen.getByTestId('chart-success')).toHaveTextContent('75%');
});

test('10. Free limit', async () => {
  await startApp({ file: exportFile({ dogs: TWO_DOGS }), path: '/dogs' });
  await tap(button('Add a dog'));
  expect(screen.getByTestId('paywall')).toBeOnTheScreen();
});

test('12. Shortcut', async () => {
  const link = `app://log?dog=${BISCUIT}&category=${MEAL}`;
  openLink(link);
  await startApp({
    file: exportFile({ dogs: TWO_DOGS, settings: { activeDogId: MOCHI } }),
    path: link,
  });
  expect(await rows('SELECT dogId, categoryId FROM events')).toEqual([
    { dogId: BISCUIT, categoryId: MEAL },
  ]);
  expect(toast()).toHaveTextContent(/Meal logged for Biscuit/);
  expect(tile('Meal')).toHaveTextContent(/last: 0m ago/);
});
