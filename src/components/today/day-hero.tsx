/** The top of Today: the date, a greeting, the dog, and what is next. */
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClock, useCurrentDay } from '@/lib/clock';
import { minuteOf, momentAt } from '@/lib/rules/days';
import { ageText, dayAs, salutation } from '@/lib/rules/time-text';
import type { Dog } from '@/lib/rules/types';
import { size, space, useLargeText } from '@/theme';

import { DogPortrait } from '../dogs/dog-portrait';
import { UpNext } from '../reminders/up-next';
import { GradientPanel } from '../ui/gradient-panel';
import { Text } from '../ui/text';

export const DayHero = memo(function DayHero({ dog }: { dog: Dog }): ReactNode {
  const today = useCurrentDay();
  const greeting = useClock(({ now, region }) => salutation(minuteOf(momentAt(now, region.zone))));
  const roomForPortrait = !useLargeText();
  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="tag" tone="accent">
            {dayAs(today, 'dddd · MMM D')}
          </Text>
          <Text role="heading" variant="heading">{`${greeting}, ${dog.name}.`}</Text>
          {dog.birthDate !== null && (
            <Text variant="note" tone="inkMuted">{`${ageText(dog.birthDate, today)} old`}</Text>
          )}
        </View>
        {roomForPortrait && <DogPortrait photo={dog.photoUri} diameter={size.tabBar} ringed />}
      </View>
      <UpNext dogId={dog.id} />
    </GradientPanel>
  );
});

const styles = StyleSheet.create({
  panel: { paddingTop: space.lg, paddingBottom: space.sm, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.hair },
});
