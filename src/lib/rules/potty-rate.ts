/** The potty success rate and the basis that always goes with it. */
import { numberText } from './text';

export type PottyTally = { success: number; accident: number; unrated: number };

/** Whole percent, or null when nothing was rated. */
export function successPercent({ success, accident }: PottyTally): number | null {
  const rated = success + accident;
  return rated ? Math.round((100 * success) / rated) : null;
}

export function rateText(tally: PottyTally): string {
  const percent = successPercent(tally);
  return percent === null ? '–' : `${percent}%`;
}

/** "3 of 4 rated, 9 not rated". */
export function basisText({ success, accident, unrated }: PottyTally): string {
  const rated = success + accident;
  const head = rated ? `${numberText(success)} of ${numberText(rated)} rated` : 'None rated';
  return unrated ? `${head}, ${numberText(unrated)} not rated` : head;
}
