/** What a phone test puts on the disk, and finds there. */
import fs from 'node:fs';

import { DATABASE_NAME } from '@/lib/db/connection';

import disk from './native/disk';
import { NOW } from './phone';
import { BISCUIT, POTTY } from './records';

export const DATABASE = `${disk.sqlite}/${DATABASE_NAME}`;

/** What the editor would save: Biscuit's Potty, now. */
export const draft = (fields = {}) => ({
  dogId: BISCUIT,
  categoryId: POTTY,
  when: { occurredAt: Date.parse(NOW), tzOffsetMin: -300 },
  note: '',
  outcome: null,
  photos: [],
  ...fields,
});

export const photoNames = () =>
  disk
    .files(`${disk.document}/photos`)
    .map((path) => path.split('/').pop())
    .sort();

export const isOnDisk = (text: string) =>
  disk.files().some((path) => fs.readFileSync(path).includes(text));
