/** Calendar: a month, or 3, 7 or 14 days. The address says which, so links and reloads keep the place. */
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock, useCurrentDay } from '@/lib/clock';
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

function go(place: Place): void {
  router.setParams(addressOf(place, useClock.getState().today));
}

export function CalendarScreen(address: Address): ReactNode {
  const today = useCurrentDay();
  const dog = useActiveDog();
  const place = placeAt(address, today);
  const { span, day } = place;
  const asList = useListChoice();
  const [visit, setVisit] = useState<Visit>({});
  const turn = (direction: -1 | 1): void => go(turned(place, direction, today));
  const openDay = useCallback((opened: Day, minute?: number): void => {
    setVisit({ day: opened, minute });
    go({ span: 3, day: opened });
  }, []);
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
