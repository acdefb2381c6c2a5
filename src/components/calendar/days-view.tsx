/** Several days: reads them, and shows them as three columns, a whole week or two, or a list. */
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useComingToday, useFortnight } from '@/lib/queries/calendar';
import { marksByDay } from '@/lib/rules/calendar/marks';
import { PATTERN_DAYS } from '@/lib/rules/calendar/patterns';
import { daysEnding } from '@/lib/rules/calendar/place';
import { daysBetween } from '@/lib/rules/days';
import type { Day } from '@/lib/rules/types';
import { space, useColumnWidth } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { Skeleton, Trouble } from '../ui/blank';
import { TabPage, useTabBarRoom } from '../ui/page';
import { useChosenCategories } from './category-filter';
import { DayList } from './day-list';
import { PatternsSection, usePatterns } from './patterns-section';
import { ThreeDays } from './three-days';
import type { Visit } from './use-opening';
import { WholeDays } from './whole-days';

type Props = {
  span: 3 | 7 | 14;
  last: Day;
  /** The day that was asked for. */
  day: Day;
  asList: boolean;
  visit: Visit;
  onOpenDay: (day: Day, minute?: number) => void;
};

export function DaysView({ span, last, day, asList, visit, onOpenDay }: Props): ReactNode {
  const { data, isError, refetch } = useFortnight(last);
  const { chosen } = useChosenCategories();
  const coming = useComingToday();
  const found = usePatterns(data);
  // While new days are read, the two weeks at hand often hold them already. If not, the old ones stay.
  const back = data ? daysBetween(last, data.last) : 0;
  const end = !data || (back >= 0 && back + span <= PATTERN_DAYS) ? last : data.last;
  const shown = useMemo(() => {
    const days = daysEnding(end, span);
    return data && { days, marks: marksByDay(days, chosen, data.events, coming) };
  }, [data, end, span, chosen, coming]);

  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number | null>(null);
  const room = {
    width: useColumnWidth(),
    height: (measured ?? window.height - calendarSize.bars) - useTabBarRoom(),
  };

  const patterns = <PatternsSection found={found} />;
  return (
    <View
      style={styles.view}
      // A hidden tab measures nothing in a browser, and must come back as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout.height)}
    >
      {isError || !shown ? (
        <TabPage>
          {isError ? (
            <Trouble text="Couldn’t read these days." onRetry={refetch} />
          ) : (
            <Skeleton height={room.height - space.lg} />
          )}
        </TabPage>
      ) : asList ? (
        <DayList key={shown.days.join()} {...shown} day={day}>
          {patterns}
        </DayList>
      ) : span === 3 ? (
        <ThreeDays {...shown} room={room} accidents={found?.accidents} day={day} visit={visit}>
          {patterns}
        </ThreeDays>
      ) : (
        <WholeDays {...shown} room={room} accidents={found?.accidents} onOpenDay={onOpenDay}>
          {patterns}
        </WholeDays>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
