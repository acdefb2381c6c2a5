/** The six cards: total, streak, busiest day, potty success, photos and the top categories. */
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveDog } from '@/lib/queries/roster';
import { basisText, rateText } from '@/lib/rules/potty-rate';
import { countText, numberText } from '@/lib/rules/text';
import { dayAs, shortDate } from '@/lib/rules/time-text';
import { runDates } from '@/lib/rules/year/story';
import type { YearSummary } from '@/lib/rules/year/summary';
import { attempt } from '@/lib/store';
import { size, space, useCategoryColor, useColumnWidth, usePalette, useTextScale } from '@/theme';
import { yearSize } from '@/theme/year-scales';

import { CategoryBubble } from '../categories/category-icon';
import { Card } from '../ui/card';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { BarRow } from './bar-row';
import { openDay } from './open-day';
import type { YearProps } from './year-hero';

export function FigureCards({ summary, dogs }: YearProps): ReactNode {
  const { total, days, streak, busiest, potty, photos, inProgress } = summary;
  const activeDogId = useActiveDog().id;
  const openBusiest = (): void =>
    void attempt(openDay(busiest.day, dogs, activeDogId), 'Couldn’t open that day.');
  const average =
    days.length > 1 ? `, about ${numberText(Math.round(total / days.length))} a day` : '';
  return (
    <View style={styles.cards}>
      <Figure
        testID="year-total"
        icon={PawPrint}
        label={inProgress ? 'Total events so far' : 'Total events'}
        value={numberText(total)}
        detail={`On ${countText(days.length, 'day')}${average}`}
      />
      <Pair>
        <Figure
          testID="year-streak"
          icon={Flame}
          label="Longest streak"
          value={countText(streak.length, 'day')}
          detail={runDates(streak)}
        />
        <Tap
          accessibilityHint="Opens this day in the calendar"
          onPress={openBusiest}
          style={styles.tappable}
        >
          <Figure
            testID="year-busiest"
            icon={CalendarDays}
            label="Busiest day"
            value={shortDate(busiest.day)}
            detail={`${dayAs(busiest.day, 'ddd')}, ${countText(busiest.count, 'event')}`}
            opens
          />
        </Tap>
      </Pair>
      <Pair>
        <Figure
          testID="year-success"
          icon={CircleCheck}
          label="Potty success"
          value={rateText(potty)}
          detail={basisText(potty)}
        />
        <Figure
          testID="year-photos"
          icon={Camera}
          label="Photos"
          value={numberText(photos)}
          detail={photos ? 'Kept with your events' : 'Add one to any event'}
        />
      </Pair>
      <TopCategories top={summary.top} />
    </View>
  );
}

/** Two cards, side by side where their figures fit. */
function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const room = useColumnWidth() - 2 * space.lg - space.sm;
  const sideBySide = room >= 2 * yearSize.figure * useTextScale();
  return (
    <View style={sideBySide ? styles.pair : styles.cards}>
      {children.map((card, index) => (
        <View key={index} style={sideBySide && styles.half}>
          {card}
        </View>
      ))}
    </View>
  );
}

function CardLabel({ icon: Icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon size={size.iconSmall} color={usePalette().accent} />
      <Text variant="tag" tone="inkMuted" style={styles.half}>
        {label}
      </Text>
    </View>
  );
}

type FigureProps = {
  testID: string;
  icon: LucideIcon;
  label: string;
  value: string;
  detail: string;
  opens?: boolean;
};

function Figure({ testID, icon, label, value, detail, opens }: FigureProps): ReactNode {
  const { inkFaint } = usePalette();
  return (
    <Card accessible={!opens} style={styles.figure}>
      <CardLabel icon={icon} label={label} />
      <Text testID={testID} variant="title">
        {value}
      </Text>
      <View style={styles.line}>
        <Text variant="note" tone="inkMuted" style={styles.half}>
          {detail}
        </Text>
        {opens && <ChevronRight size={size.iconSmall} color={inkFaint} />}
      </View>
    </Card>
  );
}

function TopCategories({ top }: Pick<YearSummary, 'top'>): ReactNode {
  const colorOf = useCategoryColor();
  return (
    <Card style={styles.top}>
      <CardLabel icon={Trophy} label="Top categories" />
      <View testID="year-top" style={styles.top}>
        {top.map(({ category, count }) => (
          <BarRow
            key={category.id}
            lead={<CategoryBubble category={category} />}
            label={category.name}
            value={numberText(count)}
            fraction={count / top[0]!.count}
            color={colorOf(category.color)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
  tappable: { flexGrow: 1 },
  figure: { flexGrow: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  top: { gap: space.md },
});
