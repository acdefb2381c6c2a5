/** What a day column holds, and the categories that the calendar is narrowed to. */
import { dayOf, minuteOf } from '../days';
import { OUTCOME_NAMES } from '../logging';
import { countText, listText } from '../text';
import { momentText } from '../time-text';
import type { ClockStyle } from '../time-text';
import type { Category, Day, EventWithPhotos, Moment } from '../types';

/** A time at which a reminder is still to fire. */
export type Coming = Moment & { reminderId: string; categoryId: string; title: string };

/**
 * `key` is unique within a day. It counts the marks of a category instead of naming the event, so
 * that the third meal of one day is drawn by moving the third meal of another.
 */
export type Mark = { key: string; minute: number; category: Category; accident: boolean } & (
  { event: EventWithPhotos; coming?: undefined } | { coming: Coming; event?: undefined }
);

/** The chosen categories. None chosen, or only ones that were since deleted, means all. */
export function chosenAmong(categories: Category[], ids: string[]): Category[] {
  const chosen = categories.filter(({ id }) => ids.includes(id));
  return chosen.length ? chosen : categories;
}

/** Each day's marks in clock order. An event belongs to the day and time of where it happened. */
export function marksByDay(
  days: Day[],
  categories: Category[],
  events: EventWithPhotos[],
  reminders: Coming[] = [],
): Mark[][] {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const byDay = new Map(days.map((day): [Day, Mark[]] => [day, []]));
  for (const event of events) {
    const category = byId.get(event.categoryId);
    if (!category) continue;
    const accident = category.isPotty && event.outcome === 'accident';
    const mark = { key: '', minute: minuteOf(event), category, accident, event };
    byDay.get(dayOf(event))?.push(mark);
  }
  for (const coming of reminders) {
    const category = byId.get(coming.categoryId);
    if (!category) continue;
    const mark = { key: '', minute: minuteOf(coming), category, accident: false, coming };
    byDay.get(dayOf(coming))?.push(mark);
  }
  for (const marks of byDay.values()) {
    marks.sort((one, other) => one.minute - other.minute || instantOf(one) - instantOf(other));
    const counts = new Map<Category, number>();
    for (const mark of marks) {
      counts.set(mark.category, (counts.get(mark.category) ?? 0) + 1);
      mark.key = `${mark.category.id} ${counts.get(mark.category)}`;
    }
  }
  return [...byDay.values()];
}

export const instantOf = ({ event, coming }: Mark): number => (event ?? coming).occurredAt;

/** "Potty, 7:15 AM, Accident, 2 photos", or "Reminder: Dinner, 5:30 PM". */
export function markText({ category, event, coming }: Mark, clock: ClockStyle): string {
  if (coming) return `Reminder: ${coming.title}, ${momentText(coming, clock)}`;
  return [
    category.name,
    momentText(event, clock),
    category.isPotty && event.outcome && OUTCOME_NAMES[event.outcome],
    event.photos.length && countText(event.photos.length, 'photo'),
    event.note,
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Dinner at 5:30 PM; Potty break at 4:00 PM and 6:00 PM". */
export function comingText(coming: Coming[], clock: ClockStyle): string {
  return [...new Map(coming.map((each) => [each.reminderId, each.title]))]
    .map(([id, title]) => {
      const own = coming.filter(({ reminderId }) => reminderId === id);
      return `${title} at ${listText(own.map((each) => momentText(each, clock)))}`;
    })
    .join('; ');
}
