/** An event while it is being edited, and what makes it fit to save. */
import * as z from 'zod/mini';

import type { Zone } from './days';
import * as fields from './fields';
import { MAX_PHOTOS } from './logging';
import { isFromElsewhere } from './time-text';
import type { FreshPicture, Instant, Moment, Outcome, Photo } from './types';

export type EventDraft = {
  dogId: string;
  categoryId: string;
  when: Moment;
  note: string;
  outcome: Outcome | null;
  photos: (Photo | FreshPicture)[];
};

/**
 * `untouched` is the time that the editor opened with. It passes even when it lies ahead, so that
 * a clock set back doesn't lock the event's other fields.
 */
export function eventDraftRules(
  untouched: Moment,
  now: () => Instant,
): z.ZodMiniType<EventDraft, EventDraft> {
  return z.object({
    dogId: fields.id,
    categoryId: z.string().check(z.minLength(1, 'Choose a category.')),
    when: z
      .custom<Moment>()
      .check(
        z.refine(
          ({ occurredAt }) => occurredAt === untouched.occurredAt || occurredAt <= now(),
          "Time can't be in the future.",
        ),
      ),
    note: fields.note,
    outcome: z.nullable(fields.outcome),
    photos: z
      .array(z.custom<Photo | FreshPicture>())
      .check(z.maxLength(MAX_PHOTOS, `An event holds up to ${MAX_PHOTOS} photos.`)),
  });
}

/** An event from a trip is edited on the clock of that place. */
export function editingZone(moment: Moment, viewer: Zone): Zone {
  return isFromElsewhere(moment, viewer) ? () => moment.tzOffsetMin : viewer;
}
