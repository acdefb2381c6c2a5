/** The dates over a timeline's columns. Three days have room for their counts too. */
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentDay, useRegion } from '@/lib/clock';
import { clockNotes, summaryOfMarks, summaryText } from '@/lib/rules/calendar/day-facts';
import type { Mark } from '@/lib/rules/calendar/marks';
import { countText } from '@/lib/rules/text';
import { dayAs } from '@/lib/rules/time-text';
import type { Day } from '@/lib/rules/types';
import { size, space, themed } from '@/theme';
import { calendarSize, GRID_TEXT } from '@/theme/calendar-scales';

import { Text } from '../ui/text';
import { AccidentSign } from './accident-sign';
import { DateNumber } from './date-number';

type Props = { days: Day[]; marks: Mark[][] };

export const WideHeadings = memo(function WideHeadings({ days, marks }: Props): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  const { zone } = useRegion();
  const small = { variant: 'tiny', tone: 'inkMuted', maxScale: 1 } as const;
  return (
    <View style={styles.row}>
      {days.map((day, index) => {
        const summary = summaryOfMarks(marks[index]!);
        const notes = clockNotes(day, marks[index]!, zone);
        return (
          <View
            key={index}
            accessible
            role="heading"
            aria-label={[summaryText(day, today, summary), ...notes].join('. ')}
            style={styles.heading}
          >
            <View style={styles.line}>
              <Text variant="label" maxScale={GRID_TEXT}>
                {dayAs(day, 'ddd')}
              </Text>
              <DateNumber day={day} today={today} />
            </View>
            <View style={styles.line}>
              <Text {...small}>
                {summary.events ? countText(summary.events, 'event') : 'No events'}
              </Text>
              {summary.accidents > 0 && <AccidentSign />}
              {summary.accidents > 0 && <Text {...small}>{summary.accidents}</Text>}
            </View>
            {notes.map((note) => (
              <Text key={note} {...small}>
                {note}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
});

/** Hidden from screen readers: each column under them is a button that names its day. */
export const NarrowHeadings = memo(function NarrowHeadings({
  days,
}: Pick<Props, 'days'>): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  const small = days.length > 7;
  return (
    <View aria-hidden style={styles.row}>
      {days.map((day, index) => (
        <View key={index} style={[styles.heading, styles.narrow]}>
          <Text variant="tiny" tone="inkFaint" maxScale={1}>
            {dayAs(day, 'ddd').slice(0, small ? 1 : 3)}
          </Text>
          <DateNumber day={day} today={today} small={small} />
        </View>
      ))}
    </View>
  );
});

const useStyles = themed((palette) => ({
  row: {
    minHeight: calendarSize.headings,
    flexDirection: 'row',
    paddingLeft: calendarSize.gutter,
    borderTopWidth: size.line,
    borderBottomWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  heading: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  narrow: { justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
