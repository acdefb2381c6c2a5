/** Work that runs for as long as the app does, and that no screen waits for. */
import { sweepPhotoFiles } from '../actions/photo-files';
import { watchPremium } from '../actions/premium';
import { cache } from './cache';
import { premiumQuery } from './launch-reads';
import { startReminderService } from './reminder-service';

/** Call once the database is open. Returns a way to stop. */
export function startBackgroundWork(showToday: () => void): () => void {
  void sweepPhotoFiles();
  const stops = [
    watchPremium(cache.getQueryData(premiumQuery.queryKey) === true),
    startReminderService(showToday),
  ];
  return () => stops.forEach((stop) => stop());
}
