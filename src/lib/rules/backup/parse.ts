/** Reads an export file, or refuses it with the record and field at fault. */
import type * as z from 'zod/mini';

import { MAX_PHOTOS } from '../logging';
import { Refusal } from '../refusal';
import { numberText } from '../text';
import { FORMAT_NAME, FORMAT_VERSION, LISTS, RECORD_RULES, SETTINGS_RULES } from './format';
import type { Backup, BackupRecords, ListName } from './format';

const MAX_MEGABYTES = 150;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6) {
    throw new Refusal(`This file is over ${MAX_MEGABYTES} MB, the most that Restore accepts.`);
  }
}

function fault(
  list: ListName,
  index: number,
  field: PropertyKey | undefined,
  why: string,
): Refusal {
  return faultAt(`${list}, record ${numberText(index + 1)}`, field, why);
}

function faultAt(place: string, field: PropertyKey | undefined, why: string): Refusal {
  return new Refusal(`In ${place}${field ? `, field ${String(field)}` : ''}: ${why}`);
}

function readEnvelope(text: string): Record<string, unknown> {
  if (!text.trim()) throw new Refusal('This file is empty.');
  let file: Record<string, unknown> | null;
  try {
    file = JSON.parse(text.replace(/^\uFEFF/, '')) as typeof file;
  } catch (error) {
    throw new Refusal(`This file isn’t valid JSON, or was cut short. ${(error as Error).message}`);
  }
  if (file?.format !== FORMAT_NAME) {
    throw new Refusal(`This isn’t an export of this app: its format must be "${FORMAT_NAME}".`);
  }
  if (typeof file.version === 'number' && file.version > FORMAT_VERSION) {
    throw new Refusal(
      `This export has version ${file.version} and comes from a newer app. Update the app first.`,
    );
  }
  if (file.version !== FORMAT_VERSION) {
    throw faultAt('the file', 'version', `Must be the number ${FORMAT_VERSION}.`);
  }
  return file;
}

function readList<List extends ListName>(
  file: Record<string, unknown>,
  list: List,
): BackupRecords[List][number][] {
  const rows = file[list];
  if (!Array.isArray(rows)) throw faultAt('the file', list, 'Must be a list.');
  const rule: z.ZodMiniType<BackupRecords[List][number]> = RECORD_RULES[list];
  const seen = new Set<string>();
  return rows.map((row, index) => {
    const { data, error } = rule.safeParse(row);
    if (error) throw fault(list, index, error.issues[0]!.path[0], error.issues[0]!.message);
    if (seen.has(data.id)) throw fault(list, index, 'id', 'An earlier record has the same id.');
    seen.add(data.id);
    return data;
  });
}

const REFERENCES = [
  ['events', 'dogId', 'dogs'],
  ['events', 'categoryId', 'categories'],
  ['photos', 'eventId', 'events'],
  ['reminders', 'dogId', 'dogs'],
  ['reminders', 'categoryId', 'categories'],
  ['reminders', 'triggerCategoryId', 'categories'],
] as const;

function checkReferences(records: BackupRecords): void {
  for (const [list, field, target] of REFERENCES) {
    const ids = new Set<unknown>(records[target].map(({ id }) => id));
    const rows: Record<string, unknown>[] = records[list];
    const index = rows.findIndex((row) => row[field] !== null && !ids.has(row[field]));
    if (index >= 0) throw fault(list, index, field, `None of the file’s ${target} has this id.`);
  }
  const counts = new Map<string, number>();
  records.photos.forEach(({ eventId }, index) => {
    const count = (counts.get(eventId) ?? 0) + 1;
    if (count > MAX_PHOTOS) {
      throw fault('photos', index, 'eventId', `An event holds up to ${MAX_PHOTOS} photos.`);
    }
    counts.set(eventId, count);
  });
}

export function parseBackup(text: string): Backup {
  const file = readEnvelope(text);
  const lists = LISTS.map((list) => [list, readList(file, list)]);
  const records = Object.fromEntries(lists) as BackupRecords;
  checkReferences(records);
  const { data: settings, error } = SETTINGS_RULES.safeParse(file.settings ?? {});
  if (error) throw faultAt('settings', error.issues[0]!.path[0], error.issues[0]!.message);
  return { ...records, settings };
}
