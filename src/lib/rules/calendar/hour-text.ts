/** Clock times in the few characters that an axis or a mark has room for. */
import { minuteText } from '../time-text';

/** "5 PM" or "17:00". Hour 24 is midnight again. */
export function hourText(hour: number, uses24h: boolean): string {
  const text = minuteText((hour % 24) * 60, uses24h);
  return uses24h ? text : text.replace(':00', '');
}

/** "5:10" or "17:10", for a mark whose place on the axis tells morning from evening. */
export function bareTimeText(minute: number, uses24h: boolean): string {
  return minuteText(minute, uses24h).split(' ')[0]!;
}

/** "between 5 and 7 PM", "between 11 AM and 1 PM" or "between 17:00 and 19:00". */
export function betweenText(from: number, to: number, uses24h: boolean): string {
  const [start, end] = [hourText(from, uses24h), hourText(to, uses24h)];
  const sameHalf = !uses24h && start.slice(-2) === end.slice(-2);
  return `between ${sameHalf ? start.slice(0, -3) : start} and ${end}`;
}
