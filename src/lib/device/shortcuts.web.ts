/** Log links in a browser, where each one loads the page anew. There are no quick actions. */
import { isLogLink, logQuery } from '../rules/log-link';
import type { Shortcuts } from './shortcuts';

const WAITING_LINK = 'waiting-link';

/**
 * Takes a log link out of the address before the router sees it, so that neither a reload nor Back
 * logs again. It waits in the tab's session until the database is open.
 */
export function setLinkAside(): void {
  if (!isLogLink(location.pathname)) return;
  sessionStorage.setItem(WAITING_LINK, location.href);
  history.replaceState(null, '', '/');
}

export const shortcuts: Shortcuts = {
  linkTo: (target) => `${location.origin}/log?${logQuery(target)}`,
  watch(onLink) {
    const link = sessionStorage.getItem(WAITING_LINK);
    sessionStorage.removeItem(WAITING_LINK);
    if (link) onLink(link);
    return () => {};
  },
  offer: () => Promise.resolve(),
};
