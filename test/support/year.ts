/** A small year to review. */
import { screen } from '@testing-library/react-native';

import { photoStore } from '@/lib/device/photo-store';

import disk from './native/disk';
import { startApp } from './phone';
import { event, exportFile, MEAL, POTTY } from './records';

export const EVENTS = [
  event(POTTY, '2026-03-14T08:00-04:00', { outcome: 'success', note: 'A private note' }),
  event(POTTY, '2026-03-14T09:00-04:00', { outcome: 'accident' }),
  event(POTTY, '2026-03-15T09:00-04:00'),
  event(MEAL, '2026-07-01T09:00-04:00'),
];

export const card = (name: string) => screen.getByTestId(`year-${name}`);
export const openYear = (parts = {}, query = '') =>
  startApp({ file: exportFile({ events: EVENTS, ...parts }), path: `/year?year=2026${query}` });
export const keepFile = (name: string) =>
  photoStore.keep(disk.cacheFile('picked.jpg', 'jpeg'), name);
