/**
 * Guards a page against the browser's Back, Forward, reload and close. The router hears of a step
 * through history only after it is taken, too late for `usePreventRemove`.
 */
import { useEffect, useEffectEvent } from 'react';

import type { ExitGuard } from './use-browser-exit';

export function useBrowserExit({ holds, mayLeave }: ExitGuard): void {
  const onUnload = useEffectEvent((event: BeforeUnloadEvent): void => {
    if (holds()) event.preventDefault();
  });
  const onNavigate = useEffectEvent((event: NavigateEvent): void => {
    // So that no page can trap its visitor, a second Back with no tap in between can't be cancelled.
    if (event.navigationType !== 'traverse' || !event.cancelable || !holds()) return;
    event.preventDefault();
    const { key } = event.destination;
    void mayLeave().then((yes) => yes && navigation.traverseTo(key));
  });
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('beforeunload', (event) => onUnload(event), { signal });
    if ('navigation' in window) {
      navigation.addEventListener('navigate', (event) => onNavigate(event), { signal });
    }
    return () => listening.abort();
  }, []);
}
