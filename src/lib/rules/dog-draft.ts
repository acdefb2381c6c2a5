/** A dog while it is being added or edited, and what makes it fit to save. */
import * as z from 'zod/mini';

import * as fields from './fields';
import type { Day, FreshPicture } from './types';

export type DogDraft = {
  name: string;
  birthDate: Day | null;
  /** The name of a stored file, or a picture that was just picked. */
  photo: string | FreshPicture | null;
};

export function dogDraftRules(today: Day): z.ZodMiniType<DogDraft, DogDraft> {
  return z.object({
    name: fields.dogName,
    birthDate: z.nullable(
      fields.day.check(z.refine((day) => day <= today, "Birth date can't be in the future.")),
    ),
    photo: z.custom<DogDraft['photo']>(),
  });
}
