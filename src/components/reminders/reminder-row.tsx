/** One reminder in the list: its schedule in words, how it stands, and its switch. */
import { router } from 'expo-router';
import { memo, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { skipDue, switchReminder } from '@/lib/actions/reminders';
import { useClock } from '@/lib/clock';
import { ACTION_LABELS } from '@/lib/device/notifications/notifier';
import { quickLog } from '@/lib/queries/logging';
import { useNotificationsBlocked, useNotificationState } from '@/lib/queries/reminders';
import { SAME_TAP_MS } from '@/lib/rules/logging';
import { statusLines } from '@/lib/rules/reminders/status';
import { dueSince } from '@/lib/rules/reminders/timing';
import type { Tracked } from '@/lib/rules/reminders/tracked';
import { scheduleText } from '@/lib/rules/reminders/words';
import type { Category, Instant } from '@/lib/rules/types';
import { attempt } from '@/lib/store';
import { size, space, useLargeText } from '@/theme';

import { CategoryBubble } from '../categories/category-icon';
import { Chip, ChipSet } from '../ui/chip';
import { Switch } from '../ui/switch';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

const TONES = { next: 'accent', quiet: 'inkMuted', warning: 'caution', fault: 'danger' } as const;

type Props = { reminder: Tracked; category: Category };

export const ReminderRow = memo(function ReminderRow({ reminder, category }: Props): ReactNode {
  const { id, title, enabled } = reminder;
  const clock = useClock();
  const blocked = useNotificationsBlocked();
  const outcome = useNotificationState(({ outcomes }) => outcomes.find((each) => each.id === id));
  const lines = statusLines(reminder, { rejected: false, ...outcome, blocked }, clock);
  const due = dueSince(reminder, clock.now, clock.region.zone);
  const roomForIcon = !useLargeText();
  const loggedAt = useRef(-Infinity);

  /** It answers the time that is due, as its notification would, and so never counts for the next. */
  function log(firedAt: Instant): void {
    const now = Date.now();
    if (Math.abs(now - loggedAt.current) < SAME_TAP_MS) return;
    loggedAt.current = now;
    void quickLog(reminder, { key: `${id} ${now} row`, firedAt });
  }

  return (
    <View testID="reminder-row">
      <Tap
        accessibilityHint="Edits this reminder"
        onPress={() => router.navigate({ pathname: '/reminder', params: { id } })}
        style={styles.main}
      >
        {roomForIcon && <CategoryBubble category={category} />}
        <View style={styles.words}>
          <Text variant="strong" style={[styles.besideSwitch, !roomForIcon && styles.clearsSwitch]}>
            {title}
          </Text>
          <Text variant="note" tone="inkMuted" style={roomForIcon && styles.besideSwitch}>
            {scheduleText(reminder, clock.today, clock.region)}
          </Text>
          {lines.map(({ kind, text }) => (
            <Text key={text} variant={kind === 'quiet' ? 'note' : 'tag'} tone={TONES[kind]}>
              {text}
            </Text>
          ))}
        </View>
      </Tap>
      <View style={styles.toggle}>
        <Switch
          label={title}
          value={enabled}
          onChange={(next) => void attempt(switchReminder(id, next))}
        />
      </View>
      {due !== null && (
        <View style={[styles.answers, roomForIcon && styles.indented]}>
          <ChipSet>
            <Chip
              label={ACTION_LABELS.log}
              aria-label={`${ACTION_LABELS.log}: ${title}`}
              tone="accent"
              onPress={() => log(due)}
            />
            <Chip
              label="Skip"
              aria-label={`Skip: ${title}`}
              onPress={() => void attempt(skipDue({ id }))}
            />
          </ChipSet>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.hair },
  // The states run on under the switch, which leaves them room on a small phone.
  besideSwitch: { marginRight: size.row },
  clearsSwitch: { minHeight: size.bubble },
  toggle: { position: 'absolute', top: space.sm, right: space.sm },
  answers: { marginTop: -space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  indented: { marginLeft: size.bubble + space.md },
});
