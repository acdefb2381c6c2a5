/** Three days side by side, every event a full target. A tap between them adds one at that time. */
import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { ScrollView } from 'react-native';

import { useClock } from '@/lib/clock';
import type { Axis } from '@/lib/rules/calendar/axis';
import { slotAt } from '@/lib/rules/calendar/day-facts';
import { roomyLayout } from '@/lib/rules/calendar/layout';
import type { Placed } from '@/lib/rules/calendar/layout';
import { openingOffset, showsAnEvent } from '@/lib/rules/calendar/opening';
import { minuteOf, momentAt } from '@/lib/rules/days';
import type { Day } from '@/lib/rules/types';
import { themed } from '@/theme';
import { calendarSize, STRETCH } from '@/theme/calendar-scales';

import { startEvent } from '../events/open-editor';
import { Text } from '../ui/text';
import { Board } from './board';
import type { BoardProps } from './board';
import { useChosenCategories } from './category-filter';
import { DayColumn, tappedMinute } from './day-column';
import { WideHeadings } from './day-headings';
import { MarkChip } from './mark-chip';

/** A request to bring a day into view, at `minute` if there is one. Each new object is a new request. */
export type Visit = { day?: Day; minute?: number };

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
  const scroll = useRef<ScrollView>(null);
  const seen = useRef<{ visit?: Visit; first?: Day; offset: number }>({ offset: 0 });
  const pending = useRef<number | null>(null);

  // Opens where the events are. After a turn of the page it stays put, so that the same hours can be
  // compared, unless that would show nothing. An edit never moves it.
  useLayoutEffect(() => {
    const before = seen.current;
    const column = days.indexOf(day);
    if (column < 0 || (before.visit === visit && before.first === days[0])) return;
    seen.current = { ...before, visit, first: days[0] };
    const height = room.height - calendarSize.headings;
    if (before.visit === visit && showsAnEvent(layout, before.offset, height)) return;
    const { now, today, region } = useClock.getState();
    const offset = openingOffset(layout, height, {
      column,
      minute: visit.day === day ? visit.minute : undefined,
      now: day === today ? minuteOf(momentAt(now, region.zone)) : undefined,
    });
    seen.current.offset = offset;
    pending.current = offset;
    scroll.current?.scrollTo({ y: offset, animated: false });
  }, [days, day, visit, layout, room.height]);

  const width = (room.width - calendarSize.gutter) / days.length;
  return (
    <Board
      ref={scroll}
      layout={layout}
      hourStep={1}
      accidents={accidents}
      onScroll={({ nativeEvent }) => {
        seen.current.offset = nativeEvent.contentOffset.y;
        pending.current = null;
      }}
      // A phone can't scroll before it has laid the content out.
      onContentSizeChange={() => {
        if (pending.current !== null)
          scroll.current?.scrollTo({ y: pending.current, animated: false });
      }}
      headings={<WideHeadings days={days} marks={marks} />}
      columns={days.map((each, index) => (
        <Column
          key={each}
          day={each}
          axis={layout.axis}
          placed={layout.columns[index]!}
          width={width}
        />
      ))}
    >
      <Text variant="note" tone="inkMuted">
        Tap an event to edit it, or an empty time to add one.
      </Text>
      {children}
    </Board>
  );
}

type ColumnProps = { day: Day; axis: Axis; placed: Placed[]; width: number };

const Column = memo(function Column({ day, axis, placed, width }: ColumnProps): ReactNode {
  const styles = useStyles();
  const { chosen, narrowed } = useChosenCategories();
  const add = (minute: number): void => {
    const at = slotAt(day, minute, Date.now(), useClock.getState().region.zone);
    // In a category that the filter shows, or the new event would seem to vanish.
    if (at !== null) startEvent(narrowed ? { at, category: chosen[0]!.id } : { at });
  };
  return (
    <DayColumn day={day} axis={axis} wide>
      {/* Not for screen readers or the keyboard, which can't aim: the list has a button for each day. */}
      <Pressable
        testID="timeline-slots"
        aria-hidden
        tabIndex={-1}
        onPress={(event) => add(tappedMinute(axis, event))}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {placed.map((each) => (
        <MarkChip
          key={each.mark.key}
          {...each}
          named={width / each.lanes >= calendarSize.namedMark}
        />
      ))}
    </DayColumn>
  );
});

const useStyles = themed((palette) => ({ pressed: { backgroundColor: palette.glow } }));
