/** Charts: the active dog's last 7, 30 or 90 days. */
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay } from '@/lib/clock';
import { useGate, usePremium } from '@/lib/queries/premium';
import { useActiveDog, useCategories } from '@/lib/queries/roster';
import { useDayCounts } from '@/lib/queries/trends';
import { addDays, daysIn } from '@/lib/rules/days';
import { isAllowed } from '@/lib/rules/free-tier';
import { CHART_RANGES, trendsOf } from '@/lib/rules/trends';
import { size, usePalette } from '@/theme';

import { Blank, Skeleton, Trouble } from '../ui/blank';
import { Chip, ChipSet } from '../ui/chip';
import { TabPage } from '../ui/page';
import { DailyCounts, useChartSelection } from './daily-counts';
import { PottyCard } from './potty-card';

export function ChartsScreen(): ReactNode {
  const premium = usePremium();
  const allows = useGate('chartDays');
  // A range that opened the Paywall stays wanted, and shows as soon as Premium is on.
  const [wanted, setWanted] = useState<number>(CHART_RANGES[0]);
  const range = isAllowed('chartDays', wanted, premium) ? wanted : CHART_RANGES[0];
  const today = useCurrentDay();
  const days = useMemo(() => daysIn(addDays(today, 1 - range), today), [today, range]);
  const categories = useCategories();
  const {
    data: rows,
    isError,
    isPending,
    refetch,
  } = useDayCounts(useActiveDog().id, days[0]!, today);
  const trends = useMemo(() => rows && trendsOf(rows, days, categories), [rows, days, categories]);
  const selection = useChartSelection(trends?.counts);
  const lock = <Lock size={size.iconSmall} color={usePalette().inkMuted} />;

  return (
    <TabPage title="Charts">
      <ChipSet label="Range">
        {CHART_RANGES.map((each) => {
          const locked = !isAllowed('chartDays', each, premium);
          return (
            <Chip
              key={each}
              label={`${each} days`}
              aria-label={`${each} days${locked ? ', needs Premium' : ''}`}
              lead={locked && lock}
              selected={each === range}
              onPress={() => {
                setWanted(each);
                allows(each);
              }}
            />
          );
        })}
      </ChipSet>
      {isPending && <Skeleton height={size.wheel} />}
      {isError && <Trouble text="Couldn’t read the events for these charts." onRetry={refetch} />}
      {trends?.counts.length === 0 && (
        <Blank icon={ChartLine} text="Log events for a few days to see trends." />
      )}
      {!!trends?.counts.length && (
        <>
          <PottyCard trends={trends} days={days} />
          <DailyCounts counts={trends.counts} days={days} {...selection} />
        </>
      )}
    </TabPage>
  );
}
