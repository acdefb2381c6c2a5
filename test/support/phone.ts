/** Runs the whole app as a phone would, on a test clock. */
import { readFileSync } from 'node:fs';

import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AppState, Dimensions } from 'react-native';

import { exportData, restoreData } from '@/lib/actions/backup';
import { tickClock } from '@/lib/clock';
import { closeDatabase, openDatabase, read } from '@/lib/db/connection';
import { cache } from '@/lib/queries/cache';
import { useLaunch } from '@/lib/queries/launch';
import { useAppStore } from '@/lib/store';

/** A Wednesday afternoon in New York, the zone that all phone tests run in. */
export const NOW = '2027-01-06T15:00:00-05:00';

let appStateListeners: ((state: string) => void)[] = [];

/** Lets `ms` pass, and everything that they set off finish. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Stores an export without the screens. */
export async function load(file: object | string) {
  const text = typeof file === 'string' ? file : JSON.stringify(file);
  await openDatabase();
  return restoreData({ size: text.length, readText: async () => text }, () => {});
}

/** The file that was last handed to the share sheet. */
export const sharedText = () =>
  readFileSync(shareAsync.mock.lastCall[0].replace('file://', ''), 'utf8');

/** Exports without the screens, and gives the records. */
export async function storedRecords() {
  await exportData('system', () => {});
  const { dogs, categories, events, photos, reminders } = JSON.parse(sharedText());
  return { dogs, categories, events, photos, reminders };
}

type Start = {
  file?: object;
  now?: string | number;
  path?: string;
  fontScale?: number;
  width?: number;
};

/** A cold start. With `file`, that export is already in the database. */
export async function startApp({
  file,
  now = NOW,
  path = '/',
  fontScale = 1,
  width = 390,
}: Start = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (file) await load(file);
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.push(listener);
    return {
      remove: () => (appStateListeners = appStateListeners.filter((each) => each !== listener)),
    };
  });
  tickClock();
  const app = renderRouter('./app', { initialUrl: path });
  await wait();
  return app;
}

/** Ends the process: memory is lost, storage stays. */
export async function killApp() {
  if (useLaunch.getState().phase !== 'idle') await wait();
  await cleanupAsync();
  await closeDatabase();
  cache.clear();
  useAppStore.setState(useAppStore.getInitialState(), true);
  useLaunch.setState(useLaunch.getInitialState(), true);
}

/** Leaves the app, and comes back to it at `now`. No timer runs meanwhile. */
export async function comeBackAt(now: string | number) {
  for (const state of ['background', 'active']) {
    if (state === 'active') jest.setSystemTime(new Date(now));
    AppState.currentState = state;
    act(() => appStateListeners.forEach((listener) => listener(state)));
    await wait();
  }
}

export const tile = (name: string) => screen.getByTestId(`tile-${name}`);
export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function tap(element, event = 'press') {
  fireEvent(element, event);
  await wait();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** Turns a picker to the choice with this label. */
export async function choose(label: string, choice: string) {
  const [select] = screen.UNSAFE_getAllByProps({ label }).filter(({ props }) => props.choices);
  const index = select.props.choices.findIndex((each) => each.label === choice);
  fireEvent(
    select.findByProps({ prompt: label }),
    'valueChange',
    select.props.choices[index].value,
    index,
  );
  await wait();
}

export const rows = (source: string) => read((sql) => sql.all(source));

export const toast = () => screen.getByTestId('toast');
export const feed = () => screen.queryAllByTestId('feed-row');
