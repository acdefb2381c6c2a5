/** An event in three days. An accident is square and solid, and a coming reminder is hollow. */
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRegion } from '@/lib/clock';
import { bareTimeText } from '@/lib/rules/calendar/hour-text';
import type { Placed } from '@/lib/rules/calendar/layout';
import { markText } from '@/lib/rules/calendar/marks';
import type { Mark } from '@/lib/rules/calendar/marks';
import { OUTCOME_NAMES } from '@/lib/rules/logging';
import { isFromElsewhere } from '@/lib/rules/time-text';
import { corner, size, space, themed, usePalette } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { CategoryIcon } from '../categories/category-icon';
import { editEvent } from '../events/open-editor';
import { StoredImage } from '../ui/stored-image';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import type { Paint } from './use-paints';

function open({ event, coming }: Mark): void {
  if (coming) router.navigate({ pathname: '/reminder', params: { id: coming.reminderId } });
  else editEvent(event.id);
}

// The icon is the dearest part to draw, and the one that seldom changes with the page.
const SteadyIcon = memo(CategoryIcon);

type Props = {
  placed: Placed;
  paint: Paint;
  /** Whether there is room for the name. */
  named: boolean;
  /** Leaves the face out, for the first frame of a chip that is out of view. */
  blank: boolean;
};

export const MarkChip = memo(function MarkChip({ placed, paint, named, blank }: Props): ReactNode {
  const styles = useStyles();
  const { mark, top, left, width } = placed;
  return (
    <Tap
      testID={mark.coming ? 'timeline-reminder' : 'timeline-event'}
      aria-label={markText(mark, useRegion())}
      onPress={() => open(mark)}
      style={[
        styles.target,
        left === 0 && styles.first,
        left + width === 1 && styles.last,
        { top, left: `${100 * left}%`, width: `${100 * width}%` },
      ]}
    >
      {!blank && <Face mark={mark} paint={paint} named={named} />}
    </Tap>
  );
});

function Face({ mark, paint, named }: Pick<Props, 'paint' | 'named'> & { mark: Mark }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { zone, uses24h } = useRegion();
  const { category, accident, event, coming } = mark;
  const words = { variant: 'tiny', maxScale: 1, numberOfLines: 1 } as const;
  const icon = accident ? (
    <TriangleAlert size={size.iconSmall} color={palette.onFill} />
  ) : (
    <SteadyIcon category={category} />
  );
  const time = (
    <Text key="time" {...words} tone={accident ? 'onFill' : 'inkMuted'}>
      {bareTimeText(mark.minute, uses24h) + (event && isFromElsewhere(event, zone) ? '*' : '')}
    </Text>
  );
  const photo = event?.photos[0] && (
    <StoredImage
      testID="thumbnail"
      picture={event.photos[0].localUri}
      style={named ? styles.photo : styles.photoSmall}
    />
  );
  const look = coming ? [paint.hollow, styles.dashed] : paint.tinted;
  return (
    // The ground keeps the hour lines from showing through the tint.
    <View style={[styles.ground, accident && styles.accident]}>
      <View style={[styles.face, named && styles.named, !accident && look]}>
        {photo && !named ? (
          <View style={styles.pair}>
            {icon}
            {photo}
          </View>
        ) : (
          icon
        )}
        {named ? (
          <View style={styles.words}>
            <Text {...words} tone={accident ? 'onFill' : 'ink'}>
              {accident ? OUTCOME_NAMES.accident : (coming?.title ?? category.name)}
            </Text>
            {time}
          </View>
        ) : (
          time
        )}
        {named && photo}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  target: {
    position: 'absolute',
    height: size.target,
    paddingVertical: space.hair,
    paddingHorizontal: size.line,
  },
  first: { paddingLeft: space.xs },
  last: { paddingRight: space.xs },
  ground: { flex: 1, borderRadius: space.md, backgroundColor: palette.panel },
  accident: { borderRadius: space.hair, backgroundColor: palette.ink },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: space.md },
  named: {
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.xs + space.hair,
    paddingRight: space.hair,
  },
  dashed: { borderStyle: 'dashed' },
  words: { flex: 1 },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  photo: { width: calendarSize.photo, height: calendarSize.photo, borderRadius: corner.small },
  photoSmall: {
    width: calendarSize.photoSmall,
    height: calendarSize.photoSmall,
    borderRadius: space.xs,
  },
}));
