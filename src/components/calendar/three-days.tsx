/** Three days side by side, every event a full target. A tap between them adds one at that time. */
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useClock } from '@/lib/clock';
import { slotAt } from '@/lib/rules/calendar/day-facts';
import { roomyLayout } from '@/lib/rules/calendar/layout';
import type { Day } from '@/lib/rules/types';
import { space, themed } from '@/theme';
import { calendarSize, GRID_TEXT, STRETCH } from '@/theme/calendar-scales';

import { startEvent } from '../events/open-editor';
import { Text } from '../ui/text';
import { Board } from './board';
import type { BoardColumn, BoardProps } from './board';
import { useChosenCategories } from './category-filter';
import { DayColumn, tappedMinute } from './day-column';
import { WideHeadings } from './day-headings';
import { MarkChip } from './mark-chip';
import { useOpening } from './use-opening';
import type { Visit } from './use-opening';
import { usePaints } from './use-paints';

type Props = BoardProps & { day: Day; visit: Visit };

export function ThreeDays({
  days,
  marks,
  room,
  accidents,
  day,
  visit,
  children,
}: Props): ReactNode {
  const layout = useMemo(() => roomyLayout(marks, STRETCH), [marks]);
  const view = room.height - calendarSize.headings;
  const { first, scroll } = useOpening({ layout, days, day, visit, view });
  const drawn = useDeferredValue(null, { from: first - STRETCH.mark, to: first + room.height });
  const styles = useStyles();
  const paints = usePaints();
  const empty = !marks.flat().some(({ event }) => event);
  const { chosen, narrowed } = useChosenCategories();
  return (
    <Board
      {...scroll}
      days={days}
      layout={layout}
      hourStep={1}
      accidents={accidents}
      headings={
        <>
          <WideHeadings days={days} marks={marks} />
          {empty && (
            <Text variant="note" tone="inkMuted" center maxScale={GRID_TEXT} style={styles.empty}>
              {narrowed
                ? 'Nothing in these categories. Choose All to see the rest.'
                : 'Nothing logged. Tap a past time to add an event.'}
            </Text>
          )}
        </>
      }
      columns={days.map((each, index) => (
        <Column
          key={index}
          day={each}
          axis={layout.axis}
          column={layout.columns[index]!}
          width={(room.width - calendarSize.gutter) / days.length}
          paints={paints}
          drawn={drawn}
          category={narrowed ? chosen[0]!.id : undefined}
        />
      ))}
    >
      <Text variant="note" tone="inkMuted">
        Tap an event to edit it, or an empty time to add one.
        {accidents && ' The amber hours are those in which accidents cluster.'}
      </Text>
      {children}
    </Board>
  );
}

type ColumnProps = BoardColumn & {
  /** In the first frame, the heights that are in view. The chips outside them get their faces after it. */
  drawn: { from: number; to: number } | null;
  /** For a new event: one that the filter shows, or it would seem to vanish. */
  category: string | undefined;
};

const Column = memo(function Column(props: ColumnProps): ReactNode {
  const { day, axis, column, width, paints, drawn, category } = props;
  const styles = useStyles();
  const add = (minute: number): void => {
    const at = slotAt(day, minute, Date.now(), useClock.getState().region.zone);
    if (at !== null) startEvent(category ? { at, category } : { at });
  };
  return (
    <DayColumn day={day} axis={axis} chips={column}>
      {/* Not for screen readers or the keyboard, which can't aim: the list has a button for each day. */}
      <Pressable
        testID="timeline-slots"
        aria-hidden
        tabIndex={-1}
        onPress={(event) => add(tappedMinute(axis, event))}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {column.map((placed) => (
        <MarkChip
          key={placed.mark.key}
          placed={placed}
          paint={paints[placed.mark.category.id]!}
          named={width * placed.width >= calendarSize.namedMark}
          blank={drawn !== null && (placed.top < drawn.from || placed.top > drawn.to)}
        />
      ))}
    </DayColumn>
  );
});

const useStyles = themed((palette) => ({
  pressed: { backgroundColor: palette.glow },
  empty: { padding: space.sm, backgroundColor: palette.well },
}));
