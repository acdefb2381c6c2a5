/** In a browser, the reminder that has just fired, with the actions that a phone's notification has. */
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ACTION_LABELS } from '@/lib/device/notifications/notifier';
import type { PageNotifier } from '@/lib/device/notifications/page-notifier';
import { pageNotifier } from '@/lib/device/notifications/system-notifier';
import { countText } from '@/lib/rules/text';
import { corner, size, space, themed } from '@/theme';

import { Button } from '../ui/button';
import { GlyphButton } from '../ui/glyph-button';
import { Rising } from '../ui/motion';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

export function PageBanner(): ReactNode {
  return pageNotifier && <Tray notifier={pageNotifier} />;
}

function Tray({ notifier }: { notifier: PageNotifier }): ReactNode {
  const styles = useStyles();
  const tray = useStore(notifier.tray);
  // The oldest stays on top: a newer one must not take its place under a finger.
  const [shown] = tray;
  return (
    <View aria-live="assertive" style={styles.region}>
      {shown && (
        <Rising key={shown.id} testID="reminder-banner" style={styles.banner}>
          <View style={styles.head}>
            <Tap onPress={() => notifier.respond(shown, 'open')} style={styles.words}>
              <Text variant="strong" maxScale={1.5}>
                {shown.title}
              </Text>
              <Text variant="note" tone="inkMuted" maxScale={1.5}>
                {shown.body}
              </Text>
              {tray.length > 1 && (
                <Text variant="note" tone="inkFaint" maxScale={1.5}>
                  {countText(tray.length - 1, 'other reminder')} waiting
                </Text>
              )}
            </Tap>
            <GlyphButton
              icon={X}
              label="Dismiss"
              tone="inkMuted"
              onPress={() => void notifier.dismiss(shown.id)}
            />
          </View>
          <View style={styles.actions}>
            {(['log', 'snooze'] as const).map((action) => (
              <Button
                key={action}
                kind={action === 'log' ? 'main' : 'plain'}
                label={ACTION_LABELS[action]}
                onPress={() => notifier.respond(shown, action)}
                style={styles.action}
              />
            ))}
          </View>
        </Rising>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  region: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    padding: space.sm,
    gap: space.xs,
    borderRadius: corner.sheet,
    borderWidth: size.line,
    borderColor: palette.accent,
    backgroundColor: palette.panel,
    boxShadow: `0 ${space.sm}px ${space.xxl}px ${palette.shadow}`,
  },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1, minHeight: size.target },
}));
