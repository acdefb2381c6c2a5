/** Logs what a link or a quick action asks for, and keeps the quick actions current. */
import { useEffect, useEffectEvent } from 'react';

import { shortcuts } from '@/lib/device/shortcuts';
import { quickLog } from '@/lib/queries/logging';
import { useRoster } from '@/lib/queries/roster';
import { parseLogLink, quickActionsFor } from '@/lib/rules/log-link';
import { attempt } from '@/lib/store';

import { goToToday } from '../ui/page';

export function ShortcutListener(): null {
  const roster = useRoster();
  const follow = useEffectEvent(async (url: string) => {
    await quickLog(parseLogLink(url));
    if (roster.activeDogId) goToToday();
  });
  useEffect(() => shortcuts.watch((url) => void attempt(follow(url))), []);
  useEffect(() => {
    shortcuts
      .offer(quickActionsFor(roster))
      .catch((error: unknown) => console.warn('Quick actions are out of date.', error));
  }, [roster]);
  return null;
}
