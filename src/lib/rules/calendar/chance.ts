/** The little statistics that tell a pattern from luck. */

/** Luck is taken to spread events over these hours, not over 24: being awake by day is no pattern. */
export const WAKING_HOURS = 15;

/** The chance of at least `hits` in `tries`, when each try hits with chance `each`. */
export function chanceOfAtLeast(hits: number, tries: number, each: number): number {
  if (each >= 1) return 1;
  // In logarithms: the first term underflows from a few hundred tries on.
  let logTerm = tries * Math.log(1 - each);
  let sum = 0;
  for (let count = 0; count <= tries; count++) {
    if (count >= hits) sum += Math.exp(logTerm);
    logTerm += Math.log(((tries - count) / (count + 1)) * (each / (1 - each)));
  }
  return sum;
}

/** The candidate that luck explains worst, if its chance is within `limit`. Ties go to the first. */
export function leastLikely<Candidate extends { chance: number }>(
  candidates: Candidate[],
  limit: number,
): Candidate | null {
  const [best] = [...candidates].sort((one, other) => one.chance - other.chance);
  return best && best.chance <= limit ? best : null;
}

export function middleOf(values: number[]): number {
  const sorted = [...values].sort((one, other) => one - other);
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}
