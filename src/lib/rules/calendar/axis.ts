/** The 24-hour axis that day columns share. It runs by the wall clock, and only ever downwards. */
import { DAY_MINUTES } from '../days';

type Knot = { minute: number; y: number };

/** Straight between each two knots. It starts at minute 0 and ends at minute 1440. */
export type Axis = Knot[];

function follow(axis: Axis, from: keyof Knot, to: keyof Knot, value: number): number {
  const index = axis.findIndex((knot) => knot[from] >= value);
  if (index <= 0) return axis.at(index)![to];
  const [before, after] = [axis[index - 1]!, axis[index]!];
  const part = (value - before[from]) / (after[from] - before[from]);
  return before[to] + part * (after[to] - before[to]);
}

export const yAt = (axis: Axis, minute: number): number => follow(axis, 'minute', 'y', minute);
export const minuteAt = (axis: Axis, y: number): number => follow(axis, 'y', 'minute', y);

/** The whole day in `height`, with `margin` left free at both ends. */
export function evenAxis(height: number, margin: number): Axis {
  return [
    { minute: 0, y: margin },
    { minute: DAY_MINUTES, y: height - margin },
  ];
}

export type Stretch = {
  /** The height of an hour that needs no more. */
  hour: number;
  /** The height of a mark. */
  mark: number;
  /** How many marks fit side by side in a column. */
  abreast: number;
};

/**
 * An axis that stretches wherever a column's marks would not fit, and the middle of each mark on
 * it. `columns` holds each column's minutes in rising order. All columns stretch together, so one
 * time is one height in all of them; only marks that overfill a single minute stack below it.
 */
export function stretchedAxis(
  columns: number[][],
  { hour, mark, abreast }: Stretch,
): { axis: Axis; middles: number[][] } {
  const axis: Axis = [{ minute: 0, y: mark / 2 }];
  const middles = columns.map((): number[] => []);
  const unstretched = (minute: number): number => {
    const last = axis.at(-1)!;
    return last.y + Math.round(((minute - last.minute) * hour) / 60);
  };
  const firstFree = (placed: number[]): number => (placed.at(-abreast) ?? -mark) + mark;

  for (const minute of [...new Set(columns.flat())].sort((one, other) => one - other)) {
    const isNext = (placed: number[], column: number): boolean =>
      columns[column]![placed.length] === minute;
    const y = Math.max(unstretched(minute), ...middles.filter(isNext).map(firstFree));
    let lowest = y;
    middles.forEach((placed, column) => {
      while (isNext(placed, column)) placed.push(Math.max(y, firstFree(placed)));
      lowest = Math.max(lowest, placed.at(-1) ?? 0);
    });
    axis.push({ minute, y });
    if (lowest > y) axis.push({ minute, y: lowest });
  }
  axis.push({ minute: DAY_MINUTES, y: unstretched(DAY_MINUTES) });
  return { axis, middles };
}
