/** Delete all data. A mark is set first and cleared last, so a wipe that is cut short is done again. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { eraseDatabase } from '../db/connection';
import { clearLeftovers } from '../device/leftovers';
import { RECEIPT_KEY } from '../device/local-billing';
import { photoStore } from '../device/photo-store';
import { shortcuts } from '../device/shortcuts';
import { Refusal } from '../rules/refusal';
import { cancelAllNotifications } from './notifications';

const MARK = 'wipePending';

export function requestWipe(): Promise<void> {
  return AsyncStorage.setItem(MARK, 'true');
}

async function wipe(): Promise<void> {
  // Files first: on a full disk that makes room for the rest.
  await photoStore.clear();
  await clearLeftovers();
  await eraseDatabase();
  await cancelAllNotifications();
  await shortcuts.offer([]);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== MARK && key !== RECEIPT_KEY));
  await AsyncStorage.removeItem(MARK);
}

/** Resolves to whether there was a wipe to finish. */
export async function finishPendingWipe(): Promise<boolean> {
  if ((await AsyncStorage.getItem(MARK)) === null) return false;
  await wipe().catch((error: unknown) => {
    throw new Refusal(`Deleting your data didn’t finish. Retry to finish it. ${String(error)}`);
  });
  return true;
}
