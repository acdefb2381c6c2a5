/** Each field's rule, declared once for the forms and for Restore. */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';

import { isDay } from './days';

export const NOTE_LIMIT = 500;

/** Length as people see it: an emoji or an accented letter is one character. */
export function visibleLength(text: string): number {
  return countGraphemes(text.trim());
}

function limitedText(limit: number): z.ZodMiniString<string> {
  return z.string('Must be text.').check(
    z.trim(),
    // SQLite would silently cut the text at this character.
    z.refine((text) => !text.includes('\0'), 'Can’t hold a null character.'),
    z.refine(
      (text) => text.length <= limit || visibleLength(text) <= limit,
      `Use ${limit} characters or fewer.`,
    ),
  );
}

export const dogName = limitedText(40).check(z.minLength(1, 'Enter a name.'));
export const categoryName = limitedText(30).check(z.minLength(1, 'Enter a name.'));
export const reminderTitle = limitedText(60).check(z.minLength(1, 'Enter a title.'));
export const note = limitedText(NOTE_LIMIT);

function matching(pattern: RegExp, message: string): z.ZodMiniString<string> {
  return z.string(message).check(z.regex(pattern, message));
}

export function wholeNumber(min: number, max: number, unit = ''): z.ZodMiniNumber<number> {
  const message = `Use a whole number from ${min} to ${max}${unit && ` ${unit}`}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

export const id = matching(/^[\w-]{1,64}$/, 'Must be an id of letters, digits and dashes.');
export const color = matching(/^#[\da-f]{6}$/i, 'Must be a colour like #2469CF.');
export const timeOfDay = matching(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time like 08:00.');
export const day = z.custom<string>(isDay, 'Must be a date like 2027-01-06.');
export const flag = z.boolean('Must be true or false.');
export const outcome = z.enum(['success', 'accident'], 'Must be "success", "accident" or null.');

export const intervalMin = wholeNumber(15, 720, 'minutes');
export const afterMin = wholeNumber(5, 720, 'minutes');
export const everyDays = wholeNumber(1, 365, 'days');
export const dailyTimes = z.pipe(
  z.pipe(
    z.array(timeOfDay, 'Must be a list of times.'),
    z.transform((times) => [...new Set(times)].sort()),
  ),
  z
    .array(z.string())
    .check(z.minLength(1, 'Add a time.'), z.maxLength(12, 'Use 12 times or fewer.')),
);
