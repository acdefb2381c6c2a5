/** Puts the marks of several days on one axis, so that none hides another. */
import { evenAxis, stretchedAxis, yAt } from './axis';
import type { Axis, Stretch } from './axis';
import type { Mark } from './marks';

/** A mark takes lane number `lane` of the `lanes` that its column has at that height. */
export type Placed = { mark: Mark; top: number; height: number; lane: number; lanes: number };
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

/** Potty breaks keep left where they can, so that they read as one strip down the day. */
function sideBySide(column: Box[]): Placed[] {
  return crowdsOf(column).flatMap(({ boxes, lanes }) => {
    const bottoms = Array<number>(lanes).fill(-Infinity);
    return boxes.map((box) => {
      const free = bottoms.map((bottom) => bottom <= box.top);
      const lane = box.mark.category.isPotty ? free.indexOf(true) : free.lastIndexOf(true);
      bottoms[lane] = box.top + box.height;
      return { ...box, lane, lanes };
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

export type Fit = { height: number; margin: number; mark: number; accident: number };

/** Small marks, with the whole day in a given height. Marks that meet share their column's width. */
export function fittedLayout(days: Mark[][], fit: Fit): Layout {
  const axis = evenAxis(fit.height, fit.margin);
  const boxOf = (mark: Mark): Box => {
    const height = mark.accident ? fit.accident : fit.mark;
    return { mark, top: Math.round(yAt(axis, mark.minute) - height / 2), height };
  };
  return { axis, height: fit.height, columns: days.map((marks) => sideBySide(marks.map(boxOf))) };
}
