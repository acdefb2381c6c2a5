/** What a restore did, in words. */
import { countText, listText } from '../text';
import type { ListName } from './format';

export type RestoreReport = {
  added: Record<ListName, number>;
  updatedEvents: number;
  photosWithoutFile: number;
};

export function reportText({ added, updatedEvents, photosWithoutFile }: RestoreReport): string {
  const parts = [
    added.dogs && countText(added.dogs, 'dog'),
    added.categories && countText(added.categories, 'category', 'categories'),
    added.events && countText(added.events, 'event'),
    added.photos && countText(added.photos, 'photo record'),
    added.reminders && countText(added.reminders, 'reminder'),
  ].filter((part) => part !== 0);
  return [
    parts.length > 0 && `Added ${listText(parts)}.`,
    updatedEvents > 0 && `Updated ${countText(updatedEvents, 'event')}.`,
    !parts.length && !updatedEvents && 'Nothing to add: it was all here already.',
    photosWithoutFile > 0 && `${countText(photosWithoutFile, 'photo record')} had no file.`,
  ]
    .filter(Boolean)
    .join(' ');
}
