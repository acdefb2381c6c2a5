/** Calendar: a month, or 3, 7 or 14 days. The address says which, so links and reloads keep the place. */
import { useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import { loadFortnight } from '@/lib/queries/calendar';
import { useActiveDog } from '@/lib/queries/roster';
import { addressOf, lastDayOf, placeAt, turned, withSpan } from '@/lib/rules/calendar/place';
import type { Address, Place } from '@/lib/rules/calendar/place';
import type { Day } from '@/lib/rules/types';

import { CategoryFilter } from './category-filter';
import { DaysView } from './days-view';
import { MonthView } from './month-view';
import { PeriodBar } from './period-bar';
import { SpanSwitch } from './span-switch';
import { SwipeArea } from './swipe-area';
import { useBackToMonth } from './use-back-to-month';
import { useListChoice } from './use-list-choice';
import type { Visit } from './use-opening';

export function CalendarScreen(address: Address): ReactNode {
  const today = useCurrentDay();
  const dog = useActiveDog();
  const place = placeAt(address, today);
  const { span, day } = place;
  const asList = useListChoice();
  const [visit, setVisit] = useState<Visit>({});
  // This tab's own address, even if another screen has opened while a day was being read.
  const navigation = useNavigation<{ setParams: (address: Address) => void }>();
  const go = useCallback(
    (next: Place) => navigation.setParams(addressOf(next, today)),
    [navigation, today],
  );
  const turn = (direction: -1 | 1): void => go(turned(place, direction, today));
  const openDay = useCallback(
    (opened: Day, minute?: number): void => {
      const days: Place = { span: 3, day: opened };
      // The read takes less time than drawing a skeleton to wait for it in.
      void loadFortnight(dog.id, lastDayOf(days, today)).then(() => {
        setVisit({ day: opened, minute });
        go(days);
      });
    },
    [dog.id, today, go],
  );
  useBackToMonth(span === 'month' ? null : () => go({ span: 'month', day }));

  return (
    <View style={styles.screen}>
      <PeriodBar
        place={place}
        onTurn={turn}
        onToday={() => (span === 3 ? openDay(today) : go({ span, day: today }))}
      />
      <SpanSwitch
        span={span}
        asList={asList}
        onChange={(next) => go(withSpan(place, next, today))}
      />
      <CategoryFilter />
      <SwipeArea key={dog.id} onSwipe={turn}>
        {span === 'month' ? (
          <MonthView last={lastDayOf(place, today)} onOpenDay={openDay} />
        ) : (
          <DaysView
            span={span}
            last={lastDayOf(place, today)}
            day={day}
            asList={asList}
            visit={visit}
            onOpenDay={openDay}
          />
        )}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
