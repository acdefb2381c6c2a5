/** The browser's way of telling the time. expo-localization reads neither value in Chromium. */
import { deviceZone } from '../rules/days';
import type { Zone } from '../rules/days';
import type { Region } from './region';

type LocaleInfo = { getHourCycles?: () => string[]; getWeekInfo?: () => { firstDay: number } };

/** A browser's `Date` follows the system's zone by itself. */
export const readZone = (): Zone => deviceZone;

export function readRegion(): Region {
  const locale = new Intl.Locale(navigator.language) as LocaleInfo;
  return {
    zone: deviceZone,
    uses24h: locale.getHourCycles?.()[0]?.startsWith('h2') ?? false,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  };
}
