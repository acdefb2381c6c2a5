import fs from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { closeDatabase } from '@/lib/db/connection';
import { MIGRATIONS } from '@/lib/db/migrations';

import { button, killApp, load, startApp, tap, tile } from '../support/phone';
import { exportFile } from '../support/records';
import { DATABASE } from '../support/storage';

describe('a database that can’t be opened is never reset', () => {
  test('a damaged one', async () => {
    await load(exportFile());
    await closeDatabase();
    const good = fs.readFileSync(DATABASE);
    fs.writeFileSync(DATABASE, 'not a database'.repeat(100));
    await startApp();
    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
    expect(fs.readFileSync(DATABASE, 'utf8')).toBe('not a database'.repeat(100));
    fs.writeFileSync(DATABASE, good);
    await tap(button('Retry'));
    expect(button('Biscuit, switch dog')).toBeOnTheScreen();
  });

  test('one from a newer version', async () => {
    new Sqlite(DATABASE)
      .exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`)
      .close();
    const bytes = fs.readFileSync(DATABASE);
    await startApp();
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(fs.readFileSync(DATABASE).equals(bytes)).toBe(true);
  });
});

test('the database decides on onboarding, whatever the flag says', async () => {
  await AsyncStorage.setItem('onboardingDone', 'true');
  await startApp();
  expect(screen.getByTestId('onboarding-name')).toBeOnTheScreen();
  await killApp();
  await AsyncStorage.setItem('onboardingDone', 'not even JSON');
  await startApp({ file: exportFile() });
  expect(tile('Meal')).toBeOnTheScreen();
});
