import { AccessibilityInfo } from 'react-native';

import { button, startApp, tap, tile, wait } from '../support/phone';
import { exportFile } from '../support/records';

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a screen reader says each toast, also one that repeats the last', async () => {
  await startApp({ file: exportFile() });
  await tap(tile('Meal'));
  expect(spoken()).toEqual(['Meal logged for Biscuit']);
  await wait(1000);
  await tap(tile('Meal'));
  expect(spoken()).toEqual(['Meal logged for Biscuit', 'Meal logged for Biscuit']);
});

test('a screen reader says a form’s error', async () => {
  await startApp({ file: exportFile(), path: '/dog' });
  await tap(button('Save'));
  expect(spoken()).toEqual(['Enter a name.']);
});
