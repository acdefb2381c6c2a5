/** Export and Restore. */
import { countRecords, eachPage, mergeRecords } from '../db/backup';
import { flushLog, read, write } from '../db/connection';
import { readRoster, storeActiveDog } from '../db/roster';
import { documents } from '../device/documents';
import type { ChosenFile } from '../device/documents';
import { photoStore } from '../device/photo-store';
import { readZone } from '../device/region';
import { FORMAT_NAME } from '../rules/backup/format';
import { checkFileSize, parseBackup } from '../rules/backup/parse';
import type { RestoreReport } from '../rules/backup/report';
import { serializeBackup } from '../rules/backup/serialize';
import { dayAt } from '../rules/days';
import { Refusal } from '../rules/refusal';
import type { ThemeChoice } from '../rules/types';

export type OnProgress = (fraction: number) => void;

export async function exportData(theme: ThemeChoice, onProgress: OnProgress): Promise<void> {
  const exportedAt = Date.now();
  const pieces = await read(async (sql) => {
    const { activeDogId } = await readRoster(sql);
    const total = Object.values(await countRecords(sql)).reduce((sum, count) => sum + count);
    let done = 0;
    const head = { exportedAt, settings: { theme, activeDogId, onboardingDone: true } };
    return serializeBackup(head, (list, take) =>
      eachPage(sql, list, (page) => {
        take(page);
        done += page.length;
        onProgress(done / total);
      }),
    );
  });
  await documents.handOverJson(`${FORMAT_NAME}-${dayAt(exportedAt, readZone())}.json`, pieces);
}

export type Restored = RestoreReport & {
  /** The file's theme, when the app was empty and so takes the file's settings too. */
  theme: ThemeChoice | null;
};

/** All or nothing. */
export async function restoreData(file: ChosenFile, onProgress: OnProgress): Promise<Restored> {
  checkFileSize(file.size);
  const text = await file.readText().catch(() => {
    throw new Refusal('This file can’t be read as UTF-8 text. Save it as UTF-8 and try again.');
  });
  const backup = parseBackup(text);
  const files = new Set(await photoStore.list());
  const photosWithoutFile = backup.photos.filter(({ localUri }) => !files.has(localUri)).length;

  const restored = await write(['roster', 'events', 'reminders'], async (sql) => {
    const wasEmpty = !(await readRoster(sql)).dogs.length;
    const merged = await mergeRecords(sql, backup, onProgress);
    if (wasEmpty) {
      const active = backup.dogs.filter(({ archived }) => !archived);
      const dog = active.find(({ id }) => id === backup.settings.activeDogId) ?? active[0];
      if (!dog) throw new Refusal('In the file, field dogs: It needs a dog that isn’t archived.');
      await storeActiveDog(sql, dog.id);
    }
    return { ...merged, photosWithoutFile, theme: wasEmpty ? backup.settings.theme : null };
  });
  // The records are committed by now, so a failure here is no failed restore.
  await flushLog().catch(() => {});
  return restored;
}
