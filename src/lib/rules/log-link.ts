/** The link that logs an event: `app://log?dog=<id>&category=<id>`, or `/log?…` on the web. */
import type { LogTarget } from './logging';
import { Refusal } from './refusal';
import type { Roster } from './types';

/** iOS shows no more. */
const QUICK_ACTIONS = 4;

export type QuickAction = { title: string; target: LogTarget };

export function isLogLink(url: string): boolean {
  return /(^|\/)log\/?$/i.test(url.split(/[?#]/)[0]!);
}

export function logQuery({ dogId, categoryId }: LogTarget): string {
  return `dog=${dogId}&category=${categoryId}`;
}

/** Decodes the link once, and wants exactly one id for each part. */
export function parseLogLink(url: string): LogTarget {
  const query = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
  function idOf(name: string): string {
    const [id = '', ...more] = query.getAll(name).map((value) => value.trim());
    if (id && !more.length) return id;
    throw new Refusal(
      `Nothing logged: the link must name one ${name}. Copy a new one in Settings.`,
    );
  }
  return { dogId: idOf('dog'), categoryId: idOf('category') };
}

/** The active dog's first tiles. */
export function quickActionsFor({ dogs, categories, activeDogId }: Roster): QuickAction[] {
  const dog = dogs.find(({ id }) => id === activeDogId);
  if (!dog) return [];
  return categories
    .filter(({ hidden }) => !hidden)
    .slice(0, QUICK_ACTIONS)
    .map(({ id, name }) => ({
      title: `Log ${name} for ${dog.name}`,
      target: { dogId: dog.id, categoryId: id },
    }));
}
