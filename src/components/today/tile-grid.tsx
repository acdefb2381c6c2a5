/** The tiles, in as many columns as their text leaves room for. */
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayView } from '@/lib/queries/events';
import { useDueCategories } from '@/lib/queries/reminders';
import { useCategories } from '@/lib/queries/roster';
import { corner, size, space, themed, useColumnWidth, usePalette, useTextScale } from '@/theme';

import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { Tile } from './tile';

/** The width, gap included, in which "last: 47h 59m ago" fits on one line at the default text size. */
const TILE_WIDTH = 116;
/** Past this text scale not even two columns hold a word like "Medication". */
const ONE_COLUMN_SCALE = 2.4;

type Props = { dogId: string; latest: DayView['latest'] | undefined };

export function TileGrid({ dogId, latest }: Props): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const room = useColumnWidth() - 2 * space.lg + space.sm;
  const fit = Math.floor(room / (TILE_WIDTH * scale));
  const columns = Math.min(4, Math.max(scale > ONE_COLUMN_SCALE ? 1 : 2, fit));
  const cell = [styles.cell, { width: `${100 / columns}%` } as const];
  const categories = useCategories().filter(({ hidden }) => !hidden);
  const due = useDueCategories(dogId);
  const hasSpareCell = categories.length % columns > 0 || categories.length === 0;
  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <View key={category.id} style={cell}>
          <Tile
            key={dogId}
            dogId={dogId}
            category={category}
            occurredAt={latest && (latest[category.id]?.occurredAt ?? null)}
            tzOffsetMin={latest?.[category.id]?.tzOffsetMin ?? 0}
            dueSince={due[category.id] ?? null}
          />
        </View>
      ))}
      {hasSpareCell && (
        <View style={cell}>
          <EditTiles />
        </View>
      )}
    </View>
  );
}

const EditTiles = memo(function EditTiles(): ReactNode {
  return (
    <Tap onPress={() => router.push('/categories')} style={useStyles().edit}>
      <SlidersHorizontal size={size.icon} color={usePalette().inkFaint} />
      <Text variant="note" tone="inkFaint" center>
        Edit tiles
      </Text>
    </Tap>
  );
});

const useStyles = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  edit: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: corner.card,
    borderWidth: size.line,
    borderStyle: 'dashed',
    borderColor: palette.hairline,
  },
}));
