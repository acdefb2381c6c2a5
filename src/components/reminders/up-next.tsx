/** The foot of Today's hero: what is due and what is next. It keeps its height, so tiles never move under a thumb. */
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { undoSkip } from '@/lib/actions/reminders';
import { useClock } from '@/lib/clock';
import { useNotificationsBlocked, useReminders } from '@/lib/queries/reminders';
import { justSkipped, outlookFor } from '@/lib/rules/reminders/outlook';
import { attempt } from '@/lib/store';
import { size, space, typeScale, useLargeText, usePalette, useTextScale } from '@/theme';

import { Chip } from '../ui/chip';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

export function UpNext({ dogId }: { dogId: string }): ReactNode {
  const palette = usePalette();
  const { data: reminders, isError } = useReminders();
  const blocked = useNotificationsBlocked() && !!reminders?.some(({ enabled }) => enabled);
  const outlook = useClock(useShallow((clock) => reminders && outlookFor(reminders, dogId, clock)));
  const lines = useLargeText() ? undefined : 1;
  const twoLines = { minHeight: Math.max(size.target, 2 * typeScale.note.line * useTextScale()) };
  useAnnouncement(outlook?.skipped);
  if (!outlook && !isError) return <View style={twoLines} />;

  const alert = isError
    ? 'Couldn’t read your reminders'
    : (outlook?.due ?? (blocked ? 'Notifications are blocked' : null));
  const lead = outlook?.skipped ?? alert;
  const Icon = blocked ? BellOff : Bell;
  function undo(): void {
    const skipped = justSkipped(reminders ?? [], dogId, useClock.getState().now);
    void attempt(undoSkip(skipped.map(({ id }) => id)));
  }
  return (
    <View style={styles.strip}>
      <Tap
        testID="up-next"
        accessibilityHint="Opens Reminders"
        onPress={() => router.navigate('/reminders')}
        style={[styles.strip, styles.fill, twoLines]}
      >
        <Icon size={size.iconSmall} color={alert ? palette.caution : palette.accent} />
        <View style={styles.fill}>
          {lead !== null && (
            <Text variant="tag" tone={lead === alert ? 'caution' : 'ink'} numberOfLines={lines}>
              {lead}
            </Text>
          )}
          {outlook && (
            <Text variant={lead ? 'note' : 'tag'} numberOfLines={lines}>
              {outlook.next}
            </Text>
          )}
        </View>
      </Tap>
      {!!outlook?.skipped && (
        <Chip label="Undo" aria-label="Undo skip" tone="accent" onPress={undo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
