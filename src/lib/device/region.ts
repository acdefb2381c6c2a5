/** The device's own way of telling the time. */
import { getCalendars } from 'expo-localization';

import { deviceZone } from '../rules/days';
import type { ClockStyle } from '../rules/time-text';

export type Region = ClockStyle & {
  /** 0 is Sunday. */
  firstWeekday: number;
};

export function readRegion(): Region {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    zone: deviceZone,
    uses24h: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
