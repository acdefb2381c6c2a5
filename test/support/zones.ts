/** Named time zones for the rules, whatever zone the machine is in. */
import type { Zone } from '../../src/lib/rules/days';

const QUARTER_HOUR = 15 * 60_000;

export function zoneNamed(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const known = new Map<number, number>();
  return (at) => {
    const slot = Math.floor(at / QUARTER_HOUR);
    if (!known.has(slot)) {
      const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(
        format.format(at),
      )!;
      known.set(slot, (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)));
    }
    return known.get(slot)!;
  };
}

export const NEW_YORK = zoneNamed('America/New_York');
