/** The story under the cards. Each part shows only where the data supports it. */
import Cake from 'lucide-react-native/icons/cake';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay } from '@/lib/clock';
import { useCountBefore } from '@/lib/queries/year';
import type { YearScope } from '@/lib/queries/year';
import { basisText, rateText, successPercent } from '@/lib/rules/potty-rate';
import { countText } from '@/lib/rules/text';
import {
  agePassage,
  changePassage,
  cleanRunPassage,
  fullestMonth,
  monthName,
  runDates,
  trainingProgress,
} from '@/lib/rules/year/story';
import type { YearSummary } from '@/lib/rules/year/summary';
import { usePalette } from '@/theme';

import { Card, RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { HeatMap } from './heat-map';
import { MonthBars } from './month-bars';
import { PhotoMosaic } from './photo-mosaic';
import type { YearProps } from './year-hero';

type Props = YearProps & { scope: YearScope };

export function YearStory({ summary, dogs, scope }: Props): ReactNode {
  // It starts below a phone's screen, so the cards are painted without waiting for it.
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Section title="Day by day" aside={runDates({ from: summary.firstDay, to: summary.lastDay })}>
        <HeatMap summary={summary} />
      </Section>
      <EventsByMonth summary={summary} />
      <HouseTraining summary={summary} />
      <Milestones summary={summary} dogs={dogs} scope={scope} />
      {summary.photos > 0 && <PhotoMosaic scope={scope} count={summary.photos} />}
    </>
  );
}

function EventsByMonth({ summary }: { summary: YearSummary }): ReactNode {
  const { accent } = usePalette();
  const fullest = fullestMonth(summary);
  if (!fullest) return null;
  const bars = summary.months.map((month) => ({
    month,
    value: countText(month.count, 'event'),
    detail: `on ${countText(month.daysLogged, 'day')}`,
    fraction: month.count / fullest.count,
    named: month === fullest,
  }));
  const verb = summary.inProgress ? 'is the fullest so far' : 'was the fullest';
  return (
    <Section title="Month by month">
      <Card>
        <Text variant="strong">
          {`${monthName(fullest)} ${verb}, with ${countText(fullest.count, 'event')}`}
        </Text>
        <MonthBars title="Events by month" bars={bars} color={accent} />
      </Card>
    </Section>
  );
}

function HouseTraining({ summary }: { summary: YearSummary }): ReactNode {
  const { good } = usePalette();
  const progress = trainingProgress(summary);
  if (!progress) return null;
  const bars = summary.months.map((month) => {
    const percent = successPercent(month);
    return {
      month,
      value: rateText(month),
      detail: basisText(month),
      fraction: percent === null ? null : percent / 100,
      named: month === progress.first || month === progress.last,
    };
  });
  return (
    <Section title="House-training">
      <Card>
        <Text variant="strong">{progress.title}</Text>
        <Text variant="note" tone="inkMuted">
          {progress.detail}
        </Text>
        <MonthBars title="Potty success by month" bars={bars} color={good} />
      </Card>
    </Section>
  );
}

function Milestones({ summary, dogs, scope }: Props): ReactNode {
  const today = useCurrentDay();
  const age = dogs.length === 1 ? agePassage(summary, dogs[0]!, today) : null;
  const cleanRun = cleanRunPassage(summary);
  const change = changePassage(summary, useCountBefore(scope).data ?? 0, today);
  if (!age && !cleanRun && !change) return null;
  return (
    <Section title="Milestones">
      <RowCard>
        {age && <Row icon={Cake} {...age} />}
        {cleanRun && <Row icon={ShieldCheck} {...cleanRun} />}
        {change && <Row icon={ArrowLeftRight} {...change} />}
      </RowCard>
    </Section>
  );
}
