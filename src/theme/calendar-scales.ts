/** The calendar's own sizes. */
import { size } from './scales';

export const calendarSize = {
  /** The strip of hour labels. It leaves three columns two targets each on a 320-point screen. */
  gutter: 48,
  headings: 52,
  monthCell: 58,
  dot: 7,
  dotGap: 2,
  /** The height of an accident's triangle, and its base. */
  accident: 9,
  accidentBase: 10,
  /** A mark in 7 or 14 days. */
  dash: 5,
  /** The height that 24 hours get before the legend gets any, and the least that they ever get. */
  wholeDay: 336,
  wholeDayLeast: 216,
  /** From this width on, a mark has room for its name. */
  namedMark: 84,
  photoSmall: 20,
  photo: 28,
  /** About what the bars above the days take, until they are measured. */
  bars: size.control + 3 * size.target,
} as const;

/** Every hour and every mark of the three days is a full target. */
export const STRETCH = { hour: size.target, mark: size.target, abreast: 2 } as const;

/** Night is shaded from the first of these hours to the second. */
export const NIGHT = { from: 22, to: 6 } as const;

/** How far a finger moves sideways before the page follows it, and before letting go turns it. */
export const SWIPE = { claim: 16, turn: 48, follow: 0.3 } as const;

/** From this text scale on, days open as a list. */
export const LIST_TEXT = 1.5;

/** How much text may grow inside a grid, whose cells can't. */
export const GRID_TEXT = 1.2;
