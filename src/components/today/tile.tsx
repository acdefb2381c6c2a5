/** One category on Today: when it last happened, whether it is due, and one tap to log it again. */
import { memo, useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { skipDue } from '@/lib/actions/reminders';
import { useClock, useRegion } from '@/lib/clock';
import { quickLog } from '@/lib/queries/logging';
import { SAME_TAP_MS } from '@/lib/rules/logging';
import { dueForText } from '@/lib/rules/reminders/words';
import { agoText, momentText } from '@/lib/rules/time-text';
import type { Category, Instant } from '@/lib/rules/types';
import { attempt } from '@/lib/store';
import { corner, size, space, themed } from '@/theme';

import { CategoryBubble } from '../categories/category-icon';
import { startEvent } from '../events/open-editor';
import { Yielding } from '../ui/motion';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

type Props = {
  dogId: string;
  category: Category;
  /** The latest event's time. Null is never, and undefined is not read yet. */
  occurredAt: Instant | null | undefined;
  tzOffsetMin: number;
  dueSince: Instant | null;
};

const ACTIONS = [{ name: 'longpress', label: 'Log with details' }];
const BLANK = '\u00A0';

export const Tile = memo(function Tile({
  dogId,
  category,
  occurredAt,
  tzOffsetMin,
  dueSince,
}: Props): ReactNode {
  const styles = useStyles();
  const region = useRegion();
  const latest = typeof occurredAt === 'number' ? { occurredAt, tzOffsetMin } : null;
  const ago = useClock(({ now, today }) => latest && `last: ${agoText(latest, now, today)}`);
  const last = ago ?? (occurredAt === null ? 'Never' : BLANK);
  const time = latest && momentText(latest, region);
  const due = useClock(({ now }) => (dueSince === null ? null : dueForText(dueSince, now)));
  const tappedAt = useRef(-Infinity);

  function log(): void {
    const now = Date.now();
    if (Math.abs(now - tappedAt.current) < SAME_TAP_MS) return;
    tappedAt.current = now;
    void quickLog({ dogId, categoryId: category.id });
  }
  const openEditor = (): void => startEvent({ category: category.id });

  return (
    <>
      <Pressable
        testID={`tile-${category.name}`}
        role="button"
        aria-label={[category.name, due, last, time].filter(Boolean).join(', ')}
        accessibilityHint="Logs it now"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={openEditor}
        onPress={log}
        onLongPress={openEditor}
        style={styles.fill}
      >
        {({ pressed }) => (
          <Face category={category} last={last} time={time} due={due} pressed={pressed} />
        )}
      </Pressable>
      {due !== null && (
        <Tap
          aria-label={`Skip ${category.name}`}
          onPress={() => void attempt(skipDue({ dogId, categoryId: category.id }))}
          style={styles.skip}
        >
          <View style={styles.skipPill}>
            <Text variant="tiny" tone="inkMuted" maxScale={1.5}>
              Skip
            </Text>
          </View>
        </Tap>
      )}
    </>
  );
});

type FaceProps = {
  category: Category;
  last: string;
  /** Null before the first log. */
  time: string | null;
  due: string | null;
  pressed: boolean;
};

/** Memoized, because a Pressable renders again for every change of focus and hover. */
const Face = memo(function Face({ category, last, time, due, pressed }: FaceProps): ReactNode {
  const styles = useStyles();
  return (
    <Yielding
      pressed={pressed}
      style={[styles.fill, styles.tile, !!due && styles.due, pressed && styles.pressed]}
    >
      <View style={!!due && styles.besideSkip}>
        <CategoryBubble category={category} />
      </View>
      <Text variant="label" center maxScale={1.6} style={styles.name}>
        {category.name}
      </Text>
      <Text variant="tiny" tone={time ? 'ink' : 'inkFaint'} center style={styles.line}>
        {last}
      </Text>
      <Text variant="tiny" tone={due ? 'caution' : 'inkFaint'} center style={styles.line}>
        {due ?? time ?? BLANK}
      </Text>
    </Yielding>
  );
});

const useStyles = themed((palette) => ({
  fill: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.hair,
    borderRadius: corner.card,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
    userSelect: 'none',
  },
  due: { borderColor: palette.caution, backgroundColor: palette.cautionWash },
  skip: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  skipPill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.pill,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  // The icon is what a thumb aims for, so it keeps clear of Skip.
  besideSkip: { alignSelf: 'flex-start', marginLeft: space.sm },
  pressed: { backgroundColor: palette.well },
  name: { alignSelf: 'stretch', marginTop: space.xs, marginBottom: space.hair },
  line: { alignSelf: 'stretch' },
}));
