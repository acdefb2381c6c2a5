/** The same days as a list, newest first, for screen readers and very large text. */
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCurrentDay, useRegion } from '@/lib/clock';
import { clockChangeOn, summaryOfMarks, tallyText } from '@/lib/rules/calendar/day-facts';
import { comingText, markText } from '@/lib/rules/calendar/marks';
import type { Mark } from '@/lib/rules/calendar/marks';
import { instantAt } from '@/lib/rules/days';
import { dateText, relativeDayText } from '@/lib/rules/time-text';
import type { Day } from '@/lib/rules/types';
import { space } from '@/theme';

import { EventRow } from '../events/event-row';
import { startEvent } from '../events/open-editor';
import { RowCard } from '../ui/card';
import { GlyphButton } from '../ui/glyph-button';
import { useTabBarRoom } from '../ui/page';
import { Text } from '../ui/text';

/** The days that are drawn first. They reach to the day that was asked for; the rest follow. */
const FIRST_DAYS = 2;
const NOON = 12 * 60;

type Props = { days: Day[]; marks: Mark[][]; day: Day; children: ReactNode };

export function DayList({ days, marks, day, children }: Props): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const opened = useRef(false);
  const drawn = useDeferredValue(days.length, FIRST_DAYS);
  const newestFirst = days.map((each, index) => ({ each, index })).reverse();
  return (
    <ScrollView
      ref={scroll}
      testID="timeline-list"
      contentContainerStyle={[styles.list, { paddingBottom: useTabBarRoom() + space.lg }]}
    >
      {newestFirst.slice(0, drawn).map(({ each, index }) => (
        <View
          key={each}
          onLayout={({ nativeEvent: { layout } }) => {
            if (each !== day || opened.current) return;
            opened.current = true;
            scroll.current?.scrollTo({ y: layout.y, animated: false });
          }}
        >
          <ListedDay day={each} marks={marks[index]!} />
        </View>
      ))}
      {children}
    </ScrollView>
  );
}

const ListedDay = memo(function ListedDay({ day, marks }: { day: Day; marks: Mark[] }): ReactNode {
  const today = useCurrentDay();
  const clock = useRegion();
  const change = clockChangeOn(day, clock.zone);
  const logged = marks.filter(({ event }) => event).reverse();
  const coming = marks.flatMap((mark) => mark.coming ?? []);
  return (
    <View testID={`timeline-day-${day}`} style={styles.day}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text role="heading" variant="strong">
            {relativeDayText(day, today)}
          </Text>
          <Text variant="note" tone="inkMuted">
            {tallyText(summaryOfMarks(marks)) + (change ? `, ${change.hours}-hour day` : '')}
          </Text>
        </View>
        {day <= today && (
          <GlyphButton
            icon={Plus}
            tone="accent"
            label={`Add an event on ${dateText(day, today)}`}
            onPress={() =>
              startEvent(day === today ? {} : { at: instantAt(day, NOON, clock.zone) })
            }
          />
        )}
      </View>
      {coming.length > 0 && (
        <Text testID="timeline-reminders" variant="note" tone="inkMuted">
          Still to come: {comingText(coming, clock)}
        </Text>
      )}
      {logged.length > 0 && (
        <RowCard>
          {logged.map((mark) => (
            <View
              key={mark.key}
              testID="timeline-event"
              role="group"
              aria-label={markText(mark, clock)}
            >
              <EventRow testID="timeline-row" event={mark.event!} category={mark.category} />
            </View>
          ))}
        </RowCard>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, gap: space.lg },
  day: { gap: space.sm, paddingTop: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  words: { flex: 1 },
});
