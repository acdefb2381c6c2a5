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
import { OUTCOME_NAMES } from '@/lib/rules/logging';
import { isFromElsewhere } from '@/lib/rules/time-text';
import { corner, size, space, themed, tint, usePalette } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { useCategoryLook } from '../categories/category-icon';
import { editEvent } from '../events/open-editor';
import { StoredImage } from '../ui/stored-image';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

type Props = Placed & { named: boolean };

export const MarkChip = memo(function MarkChip({
  mark,
  top,
  height,
  lane,
  lanes,
  named,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const clock = useRegion();
  const { category, accident, event, coming } = mark;
  const look = useCategoryLook(category);
  const [Icon, color] = accident ? [TriangleAlert, palette.onFill] : [look.icon, look.color];
  const star = event && isFromElsewhere(event, clock.zone) ? '*' : '';
  const photo = event?.photos[0] && (
    <StoredImage
      testID="thumbnail"
      picture={event.photos[0].localUri}
      style={named ? styles.photo : styles.photoSmall}
    />
  );
  const words = { variant: 'tiny', maxScale: 1, numberOfLines: 1 } as const;
  const time = (
    <Text {...words} tone={accident ? 'onFill' : 'inkMuted'}>
      {bareTimeText(mark.minute, clock.uses24h) + star}
    </Text>
  );
  const fill = coming ? { borderColor: color } : { backgroundColor: tint(color) };
  return (
    <Tap
      testID={coming ? 'timeline-reminder' : 'timeline-event'}
      aria-label={markText(mark, clock)}
      onPress={() =>
        coming
          ? router.navigate({ pathname: '/reminder', params: { id: coming.reminderId } })
          : editEvent(event.id)
      }
      style={[
        styles.target,
        { top, height, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` },
      ]}
    >
      <View style={[styles.ground, accident && styles.square]} />
      <View
        style={[
          styles.chip,
          named && styles.named,
          coming && styles.hollow,
          accident ? [styles.square, styles.solid] : fill,
        ]}
      >
        {named ? (
          <>
            <Icon size={size.iconSmall} color={color} />
            <View style={styles.words}>
              <Text {...words} tone={accident ? 'onFill' : 'ink'}>
                {accident ? OUTCOME_NAMES.accident : category.name}
              </Text>
              {time}
            </View>
            {photo}
          </>
        ) : (
          <>
            {photo ? (
              <View style={styles.pair}>
                <Icon size={size.iconSmall} color={color} />
                {photo}
              </View>
            ) : (
              <Icon size={size.iconSmall} color={color} />
            )}
            {time}
          </>
        )}
      </View>
    </Tap>
  );
});

const inset = { top: space.hair, bottom: space.hair, left: space.hair, right: space.hair };

const useStyles = themed((palette) => ({
  target: { position: 'absolute' },
  // Keeps the hour lines from showing through the tint.
  ground: {
    position: 'absolute',
    ...inset,
    borderRadius: space.md,
    backgroundColor: palette.panel,
  },
  chip: {
    position: 'absolute',
    ...inset,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.md,
  },
  named: {
    flexDirection: 'row',
    gap: space.xs + space.hair,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  hollow: { borderWidth: size.line, borderStyle: 'dashed' },
  square: { borderRadius: space.hair },
  solid: { backgroundColor: palette.ink },
  words: { flex: 1 },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  photo: { width: calendarSize.photo, height: calendarSize.photo, borderRadius: corner.small },
  photoSmall: {
    width: calendarSize.photoSmall,
    height: calendarSize.photoSmall,
    borderRadius: space.xs,
  },
}));
