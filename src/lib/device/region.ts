/** The device's own way of telling the time. */
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { deviceZone } from '../rules/days';
import type { Zone } from '../rules/days';
import { namedZone } from '../rules/named-zone';
import type { ClockStyle } from '../rules/time-text';

export type Region = ClockStyle & {
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** Intl asks iOS afresh each time. On Android it is slow to set up, and the calendar is as fresh. */
function zoneName(): string | null {
  return Platform.OS === 'ios'
    ? new Intl.DateTimeFormat().resolvedOptions().timeZone
    : getCalendars()[0].timeZone;
}

let known: { name: string | null; zone: Zone } | undefined;

/**
 * The system's zone now: the same function for as long as the zone is the same. Hermes's `Date`
 * keeps the zone that the app started in, so it serves only until the first change.
 */
export function readZone(): Zone {
  const name = zoneName();
  known ??= { name, zone: deviceZone };
  if (name && name !== known.name) known = { name, zone: namedZone(name) };
  return known.zone;
}

export function readRegion(): Region {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    zone: readZone(),
    uses24h: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
