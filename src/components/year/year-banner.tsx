/** Today's invitation to the review, in December and January, until it is dismissed. */
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import type { ReactNode } from 'react';

import { useClock } from '@/lib/clock';
import { useYearHasEvents } from '@/lib/queries/year-banner';
import type { Dog } from '@/lib/rules/types';
import { seasonYear } from '@/lib/rules/year/season';
import { setFlags, useFlag } from '@/lib/store';
import { themed } from '@/theme';

import { RowCard } from '../ui/card';
import { GlyphButton } from '../ui/glyph-button';
import { Row } from '../ui/row';

export const YearBanner = memo(function YearBanner({ dog }: { dog: Dog }): ReactNode {
  const year = useClock(({ today }) => seasonYear(today));
  const dismissed = useFlag('yearBannerDismissed');
  return year !== null && year !== dismissed && <Invitation dog={dog} year={year} />;
});

function Invitation({ dog, year }: { dog: Dog; year: number }): ReactNode {
  const styles = useStyles();
  if (!useYearHasEvents(dog.id, year)) return null;
  return (
    <RowCard testID="year-banner" style={styles.banner}>
      <Row
        icon={Sparkles}
        title={`${year} in review`}
        detail={`Look back on ${dog.name}’s year`}
        onPress={() => router.push({ pathname: '/year', params: { year } })}
        controls={
          <GlyphButton
            icon={X}
            label="Dismiss for this season"
            tone="inkMuted"
            onPress={() => setFlags({ yearBannerDismissed: year })}
          />
        }
      />
    </RowCard>
  );
}

const useStyles = themed((palette) => ({ banner: { backgroundColor: palette.wash } }));
