/**
 * Keeps photo files and their rows in step. A file is copied before its row is written and removed
 * after its row is gone, so a crash can leave a spare file but never a row without one.
 */
import { randomUUID } from 'expo-crypto';

import { read } from '../db/connection';
import { unusedFileNames } from '../db/photos';
import { photoStore } from '../device/photo-store';
import type { FreshPicture } from '../rules/types';

/** Call inside the transaction that stores the name, so that no sweep comes between the two. */
export async function keepPicture({ uri }: FreshPicture): Promise<string> {
  const name = `${randomUUID()}.jpg`;
  await photoStore.keep(uri, name);
  return name;
}

/** Removes the files that no row refers to. What it fails to remove, the next sweep will. */
export function sweepPhotoFiles(): Promise<void> {
  return read(async (sql) => {
    const names = await photoStore.list();
    if (!names.length) return;
    for (const name of await unusedFileNames(sql, names)) await photoStore.remove(name);
  }).catch((error: unknown) => console.warn('Unused photo files are left for now.', error));
}
