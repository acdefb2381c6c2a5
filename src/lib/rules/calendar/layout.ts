/** Puts the marks of several days on one axis, so that none hides another. */
import { evenAxis, stretchedAxis, yAt } from './axis';
import type { Axis, Stretch } from './axis';
import type { Mark } from './marks';

/** `left` and `width` are fractions of the column's width. */
export type Placed = { mark: Mark; top: number; height: number; left: number; width: number };
export type Layout = { axis: Axis; height: number; columns: Placed[][] };

type Box = Pick<Placed, 'mark' | 'top' | 'height'>;

/** Runs of boxes that touch, each with the most that it has at any one height. */
function crowdsOf(boxes: Box[]): { boxes: Box[]; lanes: number }[] {
  const crowds: { boxes: Box[]; lanes: number }[] = [];
  let bottoms: number[] = [];
  for (const box of [...boxes].sort((one, other) => one.top - other.top)) {
    bottoms = bottoms.filter((bottom) => bottom > box.top);
    if (!bottoms.length) crowds.push({ boxes: [], lanes: 0 });
    const crowd = crowds.at(-1)!;
    crowd.boxes.push(box);
    crowd.lanes = Math.max(crowd.lanes, bottoms.push(box.top + box.height));
  }
  return crowds;
}

/**
 * Gives each box of a crowd a lane. Potty breaks keep left where they can, so that they read as one
 * strip down the day. A lane with an accident gets `accidentShare` times the width of the others.
 */
function sideBySide(column: Box[], accidentShare = 1): Placed[] {
  return crowdsOf(column).flatMap(({ boxes, lanes }) => {
    const bottoms = Array<number>(lanes).fill(-Infinity);
    const shares = Array<number>(lanes).fill(1);
    const taken = boxes.map(({ mark, top, height }) => {
      const free = bottoms.map((bottom) => bottom <= top);
      const lane = mark.category.isPotty ? free.indexOf(true) : free.lastIndexOf(true);
      bottoms[lane] = top + height;
      if (mark.accident) shares[lane] = accidentShare;
      return lane;
    });
    let total = 0;
    const starts = shares.map((share) => (total += share) - share);
    return boxes.map((box, index) => {
      const lane = taken[index]!;
      return { ...box, left: starts[lane]! / total, width: shares[lane]! / total };
    });
  });
}

/** Marks of full size, on an axis as long as they need. Each day's marks come in clock order. */
export function roomyLayout(days: Mark[][], stretch: Stretch): Layout {
  const minutes = days.map((marks) => marks.map(({ minute }) => minute));
  const { axis, middles } = stretchedAxis(minutes, stretch);
  const height = stretch.mark;
  const columns = days.map((marks, column) =>
    sideBySide(
      marks.map((mark, index) => ({ mark, top: middles[column]![index]! - height / 2, height })),
    ),
  );
  return { axis, height: axis.at(-1)!.y + height / 2, columns };
}

/** In a narrow column, a triangle needs twice the width of a dash to keep its shape. */
const ACCIDENT_SHARE = 2;

export type Fit = { height: number; margin: number; mark: number; accident: number };

/** Small marks, with the whole day in a given height. Marks that meet share their column's width. */
export function fittedLayout(days: Mark[][], fit: Fit): Layout {
  const axis = evenAxis(fit.height, fit.margin);
  const boxOf = (mark: Mark): Box => {
    const height = mark.accident ? fit.accident : fit.mark;
    return { mark, top: Math.round(yAt(axis, mark.minute) - height / 2), height };
  };
  return {
    axis,
    height: fit.height,
    columns: days.map((marks) => sideBySide(marks.map(boxOf), ACCIDENT_SHARE)),
  };
}
