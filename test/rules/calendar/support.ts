/** Events as the calendar's rules take them. */
import { marksByDay } from '@/lib/rules/calendar/marks';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

/** An event of the export format, as it is once stored. */
export const stored = (event) => ({
  note: null,
  outcome: null,
  photos: [],
  ...event,
  occurredAt: new Date(event.occurredAt).getTime(),
});

export const marksOf = (days: string[], events: object[]) =>
  marksByDay(days, DEFAULT_CATEGORIES, events.map(stored));
