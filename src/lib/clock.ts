/** The one clock that screens read. It moves each minute, on foreground and after every write. */
import { AppState } from 'react-native';
import { create } from 'zustand';

import { readRegion, readZone } from './device/region';
import type { Region } from './device/region';
import { dayAt, MINUTE } from './rules/days';
import type { Day, Instant } from './rules/types';

export type Clock = { now: Instant; today: Day; region: Region };

function reading(region: Region): Clock {
  const now = Date.now();
  return { now, today: dayAt(now, region.zone), region };
}

/** Select the text that you show, not `now`: the screen then renders only when that text changes. */
export const useClock = create<Clock>(() => reading(readRegion()));

export const useCurrentDay = (): Day => useClock((clock) => clock.today);
export const useRegion = (): Region => useClock((clock) => clock.region);

export function tickClock(): void {
  const zone = readZone();
  useClock.setState(({ region }) => reading(zone === region.zone ? region : { ...region, zone }));
}

/** Ticks on the minute, so midnight is never late. Returns a way to stop. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    tickClock();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    useClock.setState({ region: readRegion() });
    tick();
  });
  tick();
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
