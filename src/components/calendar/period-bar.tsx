/** Names the days in view, and moves through time. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import { placeText } from '@/lib/rules/calendar/place';
import type { Place } from '@/lib/rules/calendar/place';
import { size, space } from '@/theme';
import { GRID_TEXT } from '@/theme/calendar-scales';

import { GlyphButton } from '../ui/glyph-button';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

type Props = { place: Place; onTurn: (direction: -1 | 1) => void; onToday: () => void };

export function PeriodBar({ place, onTurn, onToday }: Props): ReactNode {
  const title = placeText(place, useCurrentDay());
  const page = place.span === 'month' ? 'month' : `${place.span} days`;
  // The month grid announces its own.
  useAnnouncement(place.span === 'month' ? null : title);
  return (
    <View style={styles.bar}>
      <Text
        testID="calendar-period"
        role="heading"
        aria-live="polite"
        variant="heading"
        maxScale={GRID_TEXT}
        style={styles.title}
      >
        {title}
      </Text>
      <GlyphButton icon={ChevronLeft} label={`Previous ${page}`} onPress={() => onTurn(-1)} />
      <Tap aria-label="Go to today" onPress={onToday} style={styles.today}>
        <Text variant="label" tone="accent" maxScale={GRID_TEXT}>
          Today
        </Text>
      </Tap>
      <GlyphButton icon={ChevronRight} label={`Next ${page}`} onPress={() => onTurn(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  today: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
