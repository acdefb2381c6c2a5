/** Says what keeps reminders from arriving, and offers the step that mends it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { refillNotifications } from '@/lib/actions/notifications';
import { useNotificationsBlocked, useNotificationState } from '@/lib/queries/reminders';
import { corner, space, themed } from '@/theme';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { permissionStep } from './permission-step';

const RETRY = { label: 'Retry', take: () => void refillNotifications() };

/** Before the first reminder there is no reason to ask, but a refusal is worth knowing of. */
export function DeliveryBanner({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const permission = useNotificationState((state) => state.permission);
  const failed = useNotificationState((state) => state.failed);
  const blocked = useNotificationsBlocked();
  if (failed) {
    return (
      <Banner
        title="Couldn’t update notifications"
        text="Some reminders may come at their old times, or not at all."
        step={RETRY}
      />
    );
  }
  if (!permission || permission === 'granted') return null;
  if (permission === 'askable' && !hasReminders) return null;
  return blocked ? (
    <Banner
      title="Notifications are blocked"
      text="Reminders can’t alert you until you allow them. Today still shows what is due."
      step={permissionStep(permission)}
    />
  ) : (
    <Banner
      title="Reminders show only on this page"
      text="Allow notifications to get them while you’re in another tab."
      step={permissionStep(permission)}
    />
  );
}

type Props = { title: string; text: string; step: ReturnType<typeof permissionStep> };

function Banner({ title, text, step }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View testID="notification-banner" style={styles.banner}>
      <Text variant="strong">{title}</Text>
      <Text variant="note" tone="inkMuted">
        {text}
      </Text>
      <Button kind="plain" label={step.label} onPress={step.take} style={styles.button} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  banner: {
    padding: space.lg,
    gap: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.cautionWash,
  },
  button: { marginTop: space.xs },
}));
