/** An event in a list: one line, or more when it has a note or photos. */
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { useRegion } from '@/lib/clock';
import { OUTCOME_NAMES } from '@/lib/rules/logging';
import { momentText } from '@/lib/rules/time-text';
import type { Category, EventWithPhotos, Outcome } from '@/lib/rules/types';
import { size, space, useLargeText, usePalette } from '@/theme';

import { CategoryBubble } from '../categories/category-icon';
import { Thumbnails } from '../photos/thumbnails';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { editEvent } from './open-editor';
import { OutcomeButtons } from './outcome-buttons';

type Props = { event: EventWithPhotos; category: Category; testID: string };

export const EventRow = memo(function EventRow({ event, category, testID }: Props): ReactNode {
  const time = momentText(event, useRegion());
  const narrow = useWindowDimensions().width < size.dialog;
  const stacked = useLargeText() || narrow || event.note !== null;
  const outcome = category.isPotty ? event.outcome : null;
  const label = [category.name, time, outcome && OUTCOME_NAMES[outcome], event.note]
    .filter(Boolean)
    .join(', ');
  return (
    <View testID={testID} style={styles.row}>
      <View style={!stacked && styles.line}>
        <Tap
          aria-label={label}
          accessibilityHint="Opens the editor"
          onPress={() => editEvent(event.id)}
          style={styles.main}
        >
          <CategoryBubble category={category} diameter={size.bubbleSmall} />
          <View style={styles.words}>
            <View style={styles.head}>
              <View style={styles.what}>
                <Text variant="label" style={styles.name}>
                  {category.name}
                </Text>
                <Text variant="note" tone="inkMuted">
                  {time}
                </Text>
              </View>
              {outcome && <OutcomeMark outcome={outcome} />}
            </View>
            {event.note !== null && <Text tone="inkMuted">{event.note}</Text>}
          </View>
        </Tap>
        {category.isPotty && !outcome && (
          <View style={stacked ? styles.below : styles.beside}>
            <OutcomeButtons event={event} />
          </View>
        )}
      </View>
      {event.photos.length > 0 && (
        <View style={styles.below}>
          <Thumbnails pictures={event.photos.map(({ localUri }) => localUri)} />
        </View>
      )}
    </View>
  );
});

function OutcomeMark({ outcome }: { outcome: Outcome }): ReactNode {
  const [Icon, tone] =
    outcome === 'success' ? [Check, 'good' as const] : [TriangleAlert, 'caution' as const];
  return (
    <View style={styles.mark}>
      <Icon size={size.iconSmall} color={usePalette()[tone]} />
      <Text variant="tag" tone={tone}>
        {OUTCOME_NAMES[outcome]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A new row on top moves all the others. Contained, they move without being painted again.
  row: Platform.select({ web: { contain: 'content' } as ViewStyle, default: {} }),
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.control,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, justifyContent: 'center', gap: space.hair },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  what: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  beside: { paddingRight: space.sm },
  below: { paddingHorizontal: space.md, paddingBottom: space.md },
});
