/** A time zone by its IANA name, from the rules that the system already has. */
import { MINUTE, UTC_DAY } from './days';
import type { Zone } from './days';

export function namedZone(timeZone: string): Zone {
  // Hermes can't name an offset on every phone, so it is worked out from the wall clock.
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const ask: Zone = (at) => {
    const text = clock.format(at);
    const [month = 0, day, year = 0, shown = 0, minute] = text.match(/\d+/g)!.map(Number);
    // An iPhone's 24-hour switch can override the locale's choice.
    const hour = /[AP]M/.test(text) ? (shown % 12) + (text.includes('PM') ? 12 : 0) : shown;
    return Date.UTC(year, month - 1, day, hour, minute) / MINUTE - Math.floor(at / MINUTE);
  };

  // Each question is a native call, and only a day on which the clocks change needs more than two.
  const midnights = new Map<number, number>();
  const atMidnight = (day: number): number => {
    if (!midnights.has(day)) midnights.set(day, ask(day * UTC_DAY));
    return midnights.get(day)!;
  };
  return (at) => {
    const day = Math.floor(at / UTC_DAY);
    return atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : ask(at);
  };
}
