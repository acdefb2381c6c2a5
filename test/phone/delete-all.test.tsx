import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buyPremium } from '@/lib/actions/premium';
import { createEvent } from '@/lib/actions/save-event';

import faults from '../support/native/faults';
import { quickActions } from '../support/native/links';
import { picture } from '../support/native/pictures';
import { button, load, startApp, storedRecords, tap, tile, type } from '../support/phone';
import { dog, exportFile } from '../support/records';
import { draft, isOnDisk, photoNames } from '../support/storage';

test('Delete all data leaves no trace of the dog, even when it needs a second try', async () => {
  await load(exportFile({ dogs: [dog({ name: 'Zanzibar' })] }));
  await createEvent(draft({ photos: [picture(1, 1)] }));
  await storedRecords();
  await buyPremium();
  await AsyncStorage.setItem('theme', '"dark"');
  await startApp({ path: '/delete-all' });
  expect(isOnDisk('Zanzibar')).toBe(true);
  await type('Type DELETE to confirm', 'DELETE');
  faults.failWhen((step) => step === 'VACUUM');
  await tap(button('Delete everything'));
  expect(screen.getByText(/Deleting your data didn’t finish/)).toBeOnTheScreen();
  faults.failWhen(null);
  await tap(button('Retry'));

  expect(isOnDisk('Zanzibar')).toBe(false);
  expect(photoNames()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['receipt']);
  expect(quickActions.setItems).toHaveBeenLastCalledWith([]);
  await type('Name', 'Otis');
  await tap(screen.getByTestId('onboarding-done'));
  expect(tile('Potty')).toHaveTextContent(/Never/);
});
