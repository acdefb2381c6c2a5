/** What there is to say about one day: its categories, its accidents, and its clock. */
import { addDays, DAY_MINUTES, instantAt, MINUTE } from '../days';
import type { Zone } from '../days';
import { countText, listText } from '../text';
import { dayAs, isFromElsewhere, offsetText } from '../time-text';
import type { Category, Day, Instant } from '../types';
import type { Mark } from './marks';

/** How often one category was logged on one day. */
export type DayCount = { day: Day; categoryId: string; events: number; accidents: number };

/** `categories` are those that were logged, in the owner's order. */
export type DaySummary = { categories: Category[]; events: number; accidents: number };

export function summaryOfCounts(counts: DayCount[], categories: Category[]): DaySummary {
  const summary: DaySummary = { categories: [], events: 0, accidents: 0 };
  for (const category of categories) {
    const count = counts.find(({ categoryId }) => categoryId === category.id);
    if (!count) continue;
    summary.categories.push(category);
    summary.events += count.events;
    if (category.isPotty) summary.accidents += count.accidents;
  }
  return summary;
}

export function summaryOfMarks(marks: Mark[]): DaySummary {
  const logged = marks.filter(({ event }) => event);
  return {
    categories: [...new Set(logged.map(({ category }) => category))].sort(
      (one, other) => one.sortOrder - other.sortOrder,
    ),
    events: logged.length,
    accidents: logged.filter(({ accident }) => accident).length,
  };
}

/** "28 events, 2 accidents". */
export function tallyText({ events, accidents }: DaySummary): string {
  if (!events) return 'No events';
  return countText(events, 'event') + (accidents ? `, ${countText(accidents, 'accident')}` : '');
}

/** All that a day's dots show, in words. */
export function summaryText(day: Day, today: Day, summary: DaySummary): string {
  const names = listText(summary.categories.map(({ name }) => name));
  const date = `${day === today ? 'Today, ' : ''}${dayAs(day, 'dddd, MMMM D, YYYY')}`;
  return `${date}. ${tallyText(summary)}${names && `: ${names}`}`;
}

export const DOT_PLACES = 8;

/**
 * What stands in each place under a date. Up to eight categories each own a place, which stays
 * empty on a day without them. More than eight close up, and the last place then says "more".
 */
export function dotsOf(logged: Category[], all: Category[]): (Category | 'more' | null)[] {
  if (all.length <= DOT_PLACES) return all.map((each) => (logged.includes(each) ? each : null));
  return logged.length > DOT_PLACES ? [...logged.slice(0, DOT_PLACES - 1), 'more'] : logged;
}

/** The clock times that a day skips, or goes through twice, and how many hours it then has. */
export type ClockChange = { from: number; to: number; skipped: boolean; hours: number };

const QUARTER_HOUR = 15;

export function clockChangeOn(day: Day, zone: Zone): ClockChange | null {
  const start = instantAt(day, 0, zone);
  const length = (instantAt(addDays(day, 1), 0, zone) - start) / MINUTE;
  const shift = DAY_MINUTES - length;
  if (!shift) return null;
  const before = zone(start - 1);
  let at = start;
  while (zone(at) === before && at < start + length * MINUTE) at += QUARTER_HOUR * MINUTE;
  const minute = (at - Date.parse(day)) / MINUTE + before;
  return {
    from: Math.min(minute, minute + shift),
    to: Math.max(minute, minute + shift),
    skipped: shift > 0,
    hours: length / 60,
  };
}

/** What is unusual about a day's clock times: "23-hour day", or the offsets marked with a star. */
export function clockNotes(day: Day, marks: Mark[], zone: Zone): string[] {
  const change = clockChangeOn(day, zone);
  const offsets = marks.flatMap(({ event }) =>
    event && isFromElsewhere(event, zone) ? [`* ${offsetText(event.tzOffsetMin)}`] : [],
  );
  return [...(change ? [`${change.hours}-hour day`] : []), ...new Set(offsets)];
}

/** The quarter hour nearest to a tap, or null where the tap is in the future. */
export function slotAt(day: Day, minute: number, now: Instant, zone: Zone): Instant | null {
  if (instantAt(day, Math.min(Math.floor(minute), DAY_MINUTES - 1), zone) > now) return null;
  const nearest = Math.round(minute / QUARTER_HOUR) * QUARTER_HOUR;
  return Math.min(now, instantAt(day, Math.min(nearest, DAY_MINUTES - QUARTER_HOUR), zone));
}
