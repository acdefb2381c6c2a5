/** The rules of one-tap logging. */
import { HOUR } from './days';
import { Refusal } from './refusal';
import type { Category, Dog, Outcome, Roster } from './types';

/** A second tap on a tile within this time is the same tap. */
export const SAME_TAP_MS = 500;
export const UNDO_MS = 5000;
/** A dose this close to another is logged, with a warning. */
export const CLOSE_DOSE_MS = HOUR;
export const MAX_PHOTOS = 4;

export type LogTarget = { dogId: string; categoryId: string };

/** The dog and category to log for. A stale target is refused, never swapped for another. */
export function resolveTarget(roster: Roster, target: LogTarget): { dog: Dog; category: Category } {
  const dog = roster.dogs.find(({ id }) => id === target.dogId);
  const category = roster.categories.find(({ id }) => id === target.categoryId);
  if (!dog) throw new Refusal('Nothing logged: that dog isn’t in the app.');
  if (!category) throw new Refusal('Nothing logged: that category isn’t in the app.');
  if (dog.archived) throw new Refusal(`Nothing logged: ${dog.name} is archived.`);
  if (category.hidden) throw new Refusal(`Nothing logged: ${category.name} is hidden.`);
  return { dog, category };
}

export const OUTCOME_NAMES: Record<Outcome, string> = { success: 'Success', accident: 'Accident' };

const ADVICE: Record<Outcome, string[]> = {
  success: [
    'Praise at once, while you’re both still at the spot.',
    'Praise at once, and add a small treat.',
    'Praise at once, then play a little before going in.',
  ],
  accident: [
    'Never scold. Clean up calmly and go out sooner next time.',
    'Never scold. An enzyme cleaner lifts the scent that invites a repeat.',
    'Never scold. Sniffing and circling are your cue to head out.',
  ],
};

/** One line of reward-based advice. `turn` varies the line. */
export function adviceFor(outcome: Outcome, turn: number): string {
  const lines = ADVICE[outcome];
  return lines[turn % lines.length]!;
}
