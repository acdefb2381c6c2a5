/** The scrolling page of a timeline: day headings that stay in view, the hours, then the patterns. */
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import type { AccidentHours } from '@/lib/rules/calendar/accident-hours';
import type { Axis } from '@/lib/rules/calendar/axis';
import type { Layout, Placed } from '@/lib/rules/calendar/layout';
import type { Mark } from '@/lib/rules/calendar/marks';
import type { Day } from '@/lib/rules/types';
import { size, space, themed } from '@/theme';
import { calendarSize } from '@/theme/calendar-scales';

import { useTabBarRoom } from '../ui/page';
import { HourLines } from './hour-lines';
import { NowLine } from './now-line';
import type { Paints } from './use-paints';

/** What both timelines are given. `room` is what shows of them above the tab bar. */
export type BoardProps = {
  days: Day[];
  marks: Mark[][];
  room: { width: number; height: number };
  accidents: AccidentHours | null | undefined;
  children: ReactNode;
};

/** What a column of either timeline is given. */
export type BoardColumn = { day: Day; axis: Axis; column: Placed[]; width: number; paints: Paints };

type Props = Pick<BoardProps, 'days' | 'accidents' | 'children'> &
  Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
    ref?: Ref<ScrollView>;
    layout: Layout;
    /** Every how many hours there is a line. */
    hourStep: number;
    headings: ReactNode;
    columns: ReactNode;
  };

export function Board({
  days,
  layout,
  hourStep,
  accidents,
  headings,
  columns,
  children,
  ...scroll
}: Props): ReactNode {
  const styles = useStyles();
  const today = useCurrentDay();
  return (
    // Empty days hold nothing to focus, and a keyboard must still scroll them.
    <ScrollView
      testID="timeline"
      tabIndex={0}
      stickyHeaderIndices={[0]}
      scrollEventThrottle={100}
      {...scroll}
    >
      <View>{headings}</View>
      <View style={[styles.hours, { height: layout.height }]}>
        <HourLines axis={layout.axis} step={hourStep} accidents={accidents} />
        {days.includes(today) && <NowLine axis={layout.axis} faint />}
        {columns}
      </View>
      <View style={[styles.foot, { paddingBottom: useTabBarRoom() + space.lg }]}>{children}</View>
    </ScrollView>
  );
}

/** React Native puts a sticky header on layer 10. The foot slides over it. */
const OVER_HEADINGS = 11;

const useStyles = themed((palette) => ({
  hours: {
    flexDirection: 'row',
    paddingLeft: calendarSize.gutter,
    backgroundColor: palette.panel,
  },
  foot: {
    zIndex: OVER_HEADINGS,
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: size.line,
    borderTopColor: palette.hairline,
    backgroundColor: palette.page,
  },
}));
