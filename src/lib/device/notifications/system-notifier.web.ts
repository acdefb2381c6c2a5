/** In a browser the page itself fires reminders. */
import type { Notifier } from './notifier';
import { createPageNotifier } from './page-notifier';
import type { PageNotifier } from './page-notifier';

export const pageNotifier: PageNotifier | null = createPageNotifier();

export const systemNotifier: Notifier = pageNotifier;

export const openAlarmSettings: (() => Promise<void>) | null = null;
