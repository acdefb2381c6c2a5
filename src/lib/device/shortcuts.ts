/** Log links on a phone: from other apps, and from the app icon's quick actions. */
import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';

import { isLogLink, logQuery } from '../rules/log-link';
import type { QuickAction } from '../rules/log-link';
import type { LogTarget } from '../rules/logging';

export type Shortcuts = {
  linkTo: (target: LogTarget) => string;
  /** Hands over each log link once, starting with one that opened the app. Returns a way to stop. */
  watch: (onLink: (url: string) => void) => () => void;
  offer: (actions: QuickAction[]) => Promise<void>;
};

/** The library keeps the action that opened the app for good, so this remembers having used it. */
let usedOpeningAction: QuickActions.Action | undefined;

export const shortcuts: Shortcuts = {
  linkTo: (target) => `app://log?${logQuery(target)}`,

  watch(onLink) {
    const take = (url: unknown): void => {
      if (typeof url !== 'string' || !isLogLink(url)) return;
      // Every link is also kept as the initial one, and would come again on the next `watch`.
      Linking.clearInitialURL();
      onLink(url);
    };
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => take(url)),
      QuickActions.addListener(({ params }) => take(params?.link)),
    ];
    take(Linking.getLinkingURL());
    if (QuickActions.initial !== usedOpeningAction) take(QuickActions.initial?.params?.link);
    usedOpeningAction = QuickActions.initial;
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  offer: (actions) =>
    QuickActions.setItems(
      actions.map(({ title, target }) => ({
        id: logQuery(target),
        title,
        params: { link: shortcuts.linkTo(target) },
      })),
    ),
};
