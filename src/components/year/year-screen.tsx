/** Year in Review: the pickers, the year that they choose, and Share. */
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Share from 'lucide-react-native/icons/share';
import { Fragment, useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { useCurrentDay } from '@/lib/clock';
import { useGate } from '@/lib/queries/premium';
import { useRoster } from '@/lib/queries/roster';
import { useYearView } from '@/lib/queries/year';
import { chosenDogs, chosenYear, namesText, offeredYears } from '@/lib/rules/year/choices';
import { yearOf } from '@/lib/rules/year/season';
import { summarizeYear } from '@/lib/rules/year/summary';
import { size } from '@/theme';

import { Blank, Skeleton, Trouble } from '../ui/blank';
import { Button } from '../ui/button';
import { goToToday, Page } from '../ui/page';
import { FigureCards } from './figure-cards';
import { SharePreview } from './share-preview';
import { YearHero } from './year-hero';
import { YearPickers } from './year-pickers';
import { YearStory } from './year-story';

/** `dog` is a dog's id, or `all`. */
export function YearScreen(params: { year?: string; dog?: string }): ReactNode {
  const today = useCurrentDay();
  const roster = useRoster();
  const mayShare = useGate('yearShares');
  const [previewing, setPreviewing] = useState(false);
  const year = chosenYear(params.year, today);
  const chosen = chosenDogs(params.dog, roster);
  const scope = { year, dogIds: chosen.map(({ id }) => id) };
  const { data, isError, isPlaceholderData, refetch } = useYearView(scope);
  // A placeholder keeps the pickers still, but its figures are another year's or dog's.
  const view = isPlaceholderData || isError ? undefined : data;
  const summary = useMemo(
    () => view && summarizeYear(view, roster.categories, today),
    [view, roster.categories, today],
  );
  const dogs = chosen.filter(({ id }) => view?.dogIds.includes(id));

  const share = <Button label="Share" icon={Share} onPress={() => setPreviewing(mayShare(1))} />;
  return (
    <>
      <Page title="Year in Review" footer={summary ? share : undefined}>
        <YearPickers
          years={offeredYears(data?.years ?? [], year, today)}
          year={year}
          chosen={chosen}
        />
        {isError && <Trouble text="Couldn’t read this year’s events." onRetry={refetch} />}
        {!view && !isError && <Skeleton height={size.dialog} />}
        {view && !summary && (
          <EmptyYear
            names={namesText(chosen)}
            year={year}
            current={year === yearOf(today)}
            years={view.years}
          />
        )}
        {summary && (
          <Fragment key={`${year} ${scope.dogIds}`}>
            <YearHero summary={summary} dogs={dogs} />
            <FigureCards summary={summary} dogs={dogs} />
            <YearStory summary={summary} dogs={dogs} scope={scope} />
          </Fragment>
        )}
      </Page>
      {previewing && summary && (
        <SharePreview summary={summary} dogs={dogs} onClose={() => setPreviewing(false)} />
      )}
    </>
  );
}

type EmptyProps = { names: string; year: number; current: boolean; years: number[] };

function EmptyYear({ names, year, current, years }: EmptyProps): ReactNode {
  const text = current
    ? `${names}’s ${year} fills in here as you log.`
    : `${names} had nothing logged in ${year}.`;
  return (
    <Blank icon={CalendarHeart} title="No events this year" text={text}>
      {current && <Button label="Log an event" onPress={goToToday} />}
      {years.includes(year - 1) && (
        <Button
          kind="plain"
          label={`See ${year - 1}`}
          onPress={() => router.setParams({ year: String(year - 1) })}
        />
      )}
    </Blank>
  );
}
