/** Scrolls three days to where the events are when they open, and otherwise leaves them be. */
import { useLayoutEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useClock } from '@/lib/clock';
import type { Layout } from '@/lib/rules/calendar/layout';
import { openingOffset, showsAnEvent } from '@/lib/rules/calendar/opening';
import { minuteOf, momentAt } from '@/lib/rules/days';
import type { Day } from '@/lib/rules/types';

/** A request to bring a day into view, at `minute` if there is one. Each new object is a new request. */
export type Visit = { day?: Day; minute?: number };

type Scene = { layout: Layout; days: Day[]; day: Day; visit: Visit; view: number };

function offsetFor({ layout, days, day, visit, view }: Scene): number {
  const { now, today, region } = useClock.getState();
  return openingOffset(layout, view, {
    column: days.indexOf(day),
    minute: visit.day === day ? visit.minute : undefined,
    now: day === today ? minuteOf(momentAt(now, region.zone)) : undefined,
  });
}

type Opening = {
  /** The offset of the first frame. */
  first: number;
  scroll: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollView | null>;
  };
};

/**
 * After a turn of the page the view stays put, so that the same hours can be compared, unless it
 * would then show nothing. An edit never moves it.
 */
export function useOpening(scene: Scene): Opening {
  const [first] = useState(() => offsetFor(scene));
  const ref = useRef<ScrollView>(null);
  const seen = useRef<{ visit?: Visit; start?: Day }>({});
  const position = useRef({ offset: first, reached: false });
  const reach = (): void => {
    const { offset, reached } = position.current;
    if (!reached) ref.current?.scrollTo({ y: offset, animated: false });
  };

  useLayoutEffect(() => {
    const { layout, days, day, visit, view } = scene;
    const asked = seen.current.visit !== visit;
    // While a new day is being read, the days in view are still the old ones.
    if (!days.includes(day) || (!asked && seen.current.start === days[0])) return;
    seen.current = { visit, start: days[0] };
    if (!asked && showsAnEvent(layout, position.current.offset, view)) return;
    position.current = { offset: offsetFor(scene), reached: false };
    reach();
  });

  return {
    first,
    scroll: {
      ref,
      onScroll: ({ nativeEvent }) => {
        position.current = { offset: nativeEvent.contentOffset.y, reached: true };
      },
      // A phone can't scroll before it has laid the content out.
      onContentSizeChange: reach,
    },
  };
}
