/** The top of the image: the portraits, the year, the name and the age. */
import { use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import { namesText } from '@/lib/rules/year/choices';
import { fittingSize } from '@/lib/rules/year/poster';
import { agePassage, yearTitle } from '@/lib/rules/year/story';
import { themed } from '@/theme';
import { poster } from '@/theme/year-scales';

import { picturedDogs } from '../year-hero';
import type { YearProps } from '../year-hero';
import { PixelContext, PosterText, useScaled } from './measure';
import { PosterPortrait } from './poster-portrait';

export type PosterHeadProps = YearProps & { onPortraitSettled?: (dogId: string) => void };

const { height, gap, portrait, ring } = poster.head;

export function PosterHead({ summary, dogs, onPortraitSettled }: PosterHeadProps): ReactNode {
  const styles = useStyles();
  const scaled = useScaled();
  const pixel = use(PixelContext);
  const today = useCurrentDay();
  const names = namesText(dogs);
  const age = dogs.length === 1 ? agePassage(summary, dogs[0]!, today) : null;
  const pictured = picturedDogs(dogs);
  return (
    <View style={[styles.head, scaled({ height, gap })]}>
      <View style={scaled({ width: portrait, height: portrait })}>
        {pictured.map((dog, index) => {
          const place = poster.portraits[pictured.length - 1]![index]!;
          const side = place.width * portrait;
          const frame = scaled({
            top: place.top * portrait,
            left: place.left * portrait,
            padding: ring,
            borderRadius: side / 2,
          });
          return (
            <View key={dog.id} style={[styles.ring, frame, { zIndex: pictured.length - index }]}>
              <PosterPortrait
                dog={dog}
                diameter={(side - 2 * ring) * pixel}
                onSettled={onPortraitSettled}
              />
            </View>
          );
        })}
      </View>
      <View style={[styles.words, scaled({ gap: poster.tight })]}>
        <PosterText size={poster.type.year} variant="title" tone="accent">
          {yearTitle(summary)}
        </PosterText>
        <PosterText size={fittingSize(names, poster.name)} variant="title">
          {names}
        </PosterText>
        {age && (
          <PosterText size={poster.type.age} variant="tiny" tone="inkMuted">
            {age.title}
          </PosterText>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  head: { flexDirection: 'row', alignItems: 'center' },
  ring: { position: 'absolute', backgroundColor: palette.panel },
  words: { flex: 1 },
}));
