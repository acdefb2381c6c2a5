/** Where the calendar stands: which days it shows, how it moves, and its address. */
import { addDays, daysIn, isDay } from '../days';
import { dayAs, shortDate } from '../time-text';
import type { Day } from '../types';

export const SPANS = ['month', 3, 7, 14] as const;
export type Span = (typeof SPANS)[number];

/** `day` is the middle of three days, the last of 7 or 14, or any day of a month. */
export type Place = { span: Span; day: Day };
export type Address = { day?: string; span?: string };

/** Far enough from the years 0 and 9999 that no step leaves the `YYYY-MM-DD` form. */
const isInReach = (day: unknown): day is Day => isDay(day) && day >= '1000' && day < '9000';

/** A `day` alone opens three days, and a malformed one means today. */
export function placeAt({ day, span }: Address, today: Day): Place {
  return {
    span: SPANS.find((each) => String(each) === span) ?? (day === undefined ? 'month' : 3),
    day: isInReach(day) ? day : today,
  };
}

/** The shortest address of a place. One without a day follows today past midnight. */
export function addressOf({ span, day }: Place, today: Day): Address {
  if (span === 3) return { day, span: undefined };
  if (day !== today) return { day, span: String(span) };
  return { day: undefined, span: span === 'month' ? undefined : String(span) };
}

export const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;
const monthEnd = (day: Day): Day => addDays(monthStart(addDays(monthStart(day), 31)), -1);

/** The last day shown. The current month ends with today. */
export function lastDayOf({ span, day }: Place, today: Day): Day {
  if (span === 'month') return monthStart(day) === monthStart(today) ? today : monthEnd(day);
  return span === 3 && day !== today ? addDays(day, 1) : day;
}

export function daysEnding(last: Day, count: number): Day[] {
  return daysIn(addDays(last, 1 - count), last);
}

function placeEnding(span: Span, last: Day, today: Day): Place {
  return { span, day: span === 3 && last !== today ? addDays(last, -1) : last };
}

/** Another span that ends on the same day, or the month of the day in view. */
export function withSpan(place: Place, span: Span, today: Day): Place {
  if (span === place.span) return place;
  return span === 'month'
    ? { span, day: place.day }
    : placeEnding(span, lastDayOf(place, today), today);
}

/** One page earlier or later. A step that would pass today stops there. */
export function turned(place: Place, direction: -1 | 1, today: Day): Place {
  const { span, day } = place;
  if (span === 'month') {
    const within = addDays(direction < 0 ? monthStart(day) : monthEnd(day), direction);
    return { span, day: lastDayOf({ span, day: within }, today) };
  }
  const last = lastDayOf(place, today);
  const next = addDays(last, direction * span);
  const passesToday = last !== today && last < today !== next < today;
  return placeEnding(span, passesToday ? today : next, today);
}

/** The first and last day of the whole weeks that hold a month. */
export function gridEdges(day: Day, firstWeekday: number): [Day, Day] {
  const intoWeek = (each: Day): number => (new Date(each).getUTCDay() + 7 - firstWeekday) % 7;
  const [first, last] = [monthStart(day), monthEnd(day)];
  return [addDays(first, -intoWeek(first)), addDays(last, 6 - intoWeek(last))];
}

/** "Jan 4 – 6" or "Dec 24 – Jan 6", with the year when the range ends in another than this one. */
export function rangeText(last: Day, count: number, today: Day): string {
  const first = addDays(last, 1 - count);
  const end = monthStart(first) === monthStart(last) ? dayAs(last, 'D') : shortDate(last);
  const year = last.slice(0, 4) === today.slice(0, 4) ? '' : `, ${last.slice(0, 4)}`;
  return `${shortDate(first)} – ${end}${year}`;
}

export function placeText(place: Place, today: Day): string {
  if (place.span === 'month') return dayAs(place.day, 'MMMM YYYY');
  return rangeText(lastDayOf(place, today), place.span, today);
}
