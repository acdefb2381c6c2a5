/** Photos from across the year. One whose file is missing or unreadable gives its place to another. */
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePottyIds, useYearPhotos } from '@/lib/queries/year';
import type { YearScope } from '@/lib/queries/year';
import { countText } from '@/lib/rules/text';
import { shortDate } from '@/lib/rules/time-text';
import { mosaicRows, pickMosaic } from '@/lib/rules/year/mosaic';
import { corner, space, themed } from '@/theme';
import { MOSAIC_SHAPES } from '@/theme/year-scales';

import { PhotoViewer } from '../photos/thumbnails';
import { Trouble } from '../ui/blank';
import { Section } from '../ui/section';
import { StoredImage } from '../ui/stored-image';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

export function PhotoMosaic({ scope, count }: { scope: YearScope; count: number }): ReactNode {
  const styles = useStyles();
  const { data = [], isError, refetch } = useYearPhotos(scope);
  const [unreadable, setUnreadable] = useState<string[]>([]);
  const [open, setOpen] = useState<string | null>(null);
  const readable = data.filter(({ name }) => !unreadable.includes(name));
  const picked = pickMosaic(readable, usePottyIds());
  if (isError) return <Trouble text="Couldn’t read this year’s photos." onRetry={refetch} />;
  if (!picked.length) return null;
  const all = countText(count, 'photo');
  return (
    <Section title="In pictures" aside={picked.length < count ? `${picked.length} of ${all}` : all}>
      <View style={styles.mosaic}>
        {mosaicRows(picked).map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(({ name, day }) => (
              <Tap
                key={name}
                testID="year-mosaic-photo"
                aria-label={`View the photo from ${shortDate(day)}`}
                onPress={() => setOpen(name)}
                style={styles.place}
              >
                <StoredImage
                  picture={name}
                  onError={() => setUnreadable((names) => [...names, name])}
                  style={{ aspectRatio: MOSAIC_SHAPES[row.length] }}
                />
                <View style={styles.date}>
                  <Text variant="tiny" maxScale={1.3}>
                    {shortDate(day)}
                  </Text>
                </View>
              </Tap>
            ))}
          </View>
        ))}
      </View>
      {open !== null && <PhotoViewer picture={open} onClose={() => setOpen(null)} />}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  mosaic: { gap: space.xs, borderRadius: corner.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: space.xs },
  place: { flex: 1 },
  date: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.pill,
    backgroundColor: palette.panel,
  },
}));
