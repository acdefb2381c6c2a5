/** One or two weeks with all 24 hours in view, so that a routine shows as bands. A tap zooms in. */
import { memo, useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDay, useRegion } from '@/lib/clock';
import { summaryOfMarks, summaryText } from '@/lib/rules/calendar/day-facts';
import { fittedLayout } from '@/lib/rules/calendar/layout';
import { markText } from '@/lib/rules/calendar/marks';
import type { Day } from '@/lib/rules/types';
import { corner, size, space } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { AccidentSign } from './accident-sign';
import { Board } from './board';
import type { BoardColumn, BoardProps } from './board';
import { DayColumn, tappedMinute } from './day-column';
import { NarrowHeadings } from './day-headings';
import { Legend } from './legend';
import { usePaints } from './use-paints';

type OpenDay = (day: Day, minute?: number) => void;
type Props = BoardProps & { onOpenDay: OpenDay };

export function WholeDays({ days, marks, room, accidents, onOpenDay, children }: Props): ReactNode {
  // Where the screen is tall enough, the legend stays in view too.
  const free = room.height - calendarSize.headings;
  const { wholeDay, wholeDayLeast } = calendarSize;
  const height = Math.max(wholeDayLeast, Math.min(wholeDay, free), free - size.row);
  const layout = useMemo(() => {
    const { dash, accident } = calendarSize;
    return fittedLayout(marks, { height, margin: space.md, mark: dash, accident });
  }, [marks, height]);
  const paints = usePaints();
  const width = (room.width - calendarSize.gutter) / days.length - size.line;
  return (
    <Board
      days={days}
      layout={layout}
      hourStep={3}
      accidents={accidents}
      headings={<NarrowHeadings days={days} />}
      columns={days.map((day, index) => (
        <Column
          key={days.length - index}
          day={day}
          axis={layout.axis}
          paints={paints}
          column={layout.columns[index]!}
          width={width}
          onOpenDay={onOpenDay}
        />
      ))}
    >
      {marks.flat().some(({ event }) => event) ? (
        <Legend accidentHours={!!accidents} />
      ) : (
        <Text variant="note" tone="inkMuted">
          No events in these days. Tap a day to open its timeline and add one.
        </Text>
      )}
      {children}
    </Board>
  );
}

type ColumnProps = BoardColumn & {
  onOpenDay: OpenDay;
};

/** A mark here is one bare view, since two weeks hold some 400 of them. */
const Column = memo(function Column(props: ColumnProps): ReactNode {
  const { day, axis, column, width, paints, onOpenDay } = props;
  const clock = useRegion();
  const summary = summaryOfMarks(column.map(({ mark }) => mark));
  const margin = width > size.bubble ? space.hair : 0;
  const inside = width - 2 * margin;
  return (
    <DayColumn day={day} axis={axis}>
      <Tap
        aria-label={summaryText(day, useCurrentDay(), summary)}
        accessibilityHint="Opens this day’s timeline"
        // A key press has no place, and comes out as minute 0.
        onPress={(event) => onOpenDay(day, tappedMinute(axis, event) || undefined)}
        style={StyleSheet.absoluteFill}
      >
        {column.map((placed) => {
          const { mark, top } = placed;
          const lane = placed.width * inside;
          const drawn = mark.accident
            ? Math.min(lane, calendarSize.accidentBase)
            : lane - Math.min(size.line, lane / 4);
          const left = margin + placed.left * inside + (lane - drawn) / 2;
          const about = {
            testID: mark.coming ? 'timeline-reminder' : 'timeline-event',
            role: 'img',
            'aria-label': markText(mark, clock),
          } as const;
          const paint = paints[mark.category.id]![mark.coming ? 'hollow' : 'solid'];
          return mark.accident ? (
            <AccidentSign
              key={mark.key}
              {...about}
              width={drawn}
              style={[styles.mark, { top, left }]}
            />
          ) : (
            <View
              key={mark.key}
              {...about}
              style={[styles.mark, styles.dash, paint, { top, left, width: drawn }]}
            />
          );
        })}
      </Tap>
    </DayColumn>
  );
});

const styles = StyleSheet.create({
  // A tap must report its place in the column, not in the mark.
  mark: { position: 'absolute', pointerEvents: 'none' },
  dash: { height: calendarSize.dash, borderRadius: corner.pill },
});
