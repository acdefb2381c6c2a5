/** Where three days open: scrolled to where the events are. */
import { yAt } from './axis';
import type { Layout, Placed } from './layout';

/** Where a day without events opens. */
const MORNING = 6 * 60;
/** How far down the view now sits: what has happened takes more room than what is to come. */
const NOW_AT = 0.7;

const logged = (column: Placed[]): Placed[] => column.filter(({ mark }) => mark.event);

const isInView = ({ top, height }: Placed, offset: number, view: number): boolean =>
  top >= offset && top + height <= offset + view;

/** Whether a view of this height, scrolled to `offset`, shows an event in full. */
export function showsAnEvent({ columns }: Layout, offset: number, view: number): boolean {
  return columns.flatMap(logged).some((placed) => isInView(placed, offset, view));
}

/** The first offset that shows the most of these events. */
function fullestOffset(events: Placed[], view: number): number {
  const tops = events.map(({ top }) => top).sort((one, other) => one - other);
  const { height } = events[0]!;
  let best = { offset: 0, count: -1 };
  let end = 0;
  tops.forEach((top, start) => {
    const offset = top - height / 2;
    while (end < tops.length && tops[end]! + height <= offset + view) end++;
    if (end - start > best.count) best = { offset, count: end - start };
  });
  return best.offset;
}

/** `column` is the day that was asked for, `minute` a time that was, and `now` is given for today. */
export type Wish = { column: number; minute?: number; now?: number };

export function openingOffset(layout: Layout, view: number, { column, minute, now }: Wish): number {
  const { axis, columns, height } = layout;
  const within = (offset: number): number => Math.max(0, Math.min(offset, height - view));
  if (minute !== undefined) return within(yAt(axis, minute) - view / 2);
  const own = logged(columns[column] ?? []);
  const events = own.length ? own : columns.flatMap(logged);
  if (now !== undefined) {
    const offset = within(yAt(axis, now) - NOW_AT * view);
    if (!events.length || events.some((placed) => isInView(placed, offset, view))) return offset;
  }
  return within(events.length ? fullestOffset(events, view) : yAt(axis, MORNING));
}
