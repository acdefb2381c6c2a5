/** Errors, as the owner gets to read them. */

/** The app declined to do something, and the message says why in the owner's words. */
export class Refusal extends Error {}

const WRITE_FAILED = 'Couldn’t save, so nothing changed. Check your free storage and try again.';

export function explain(error: unknown, otherwise = WRITE_FAILED): string {
  return error instanceof Refusal ? error.message : otherwise;
}
