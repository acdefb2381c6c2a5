/** The top of the review: whose year it is, and a line about it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@/lib/rules/types';
import { namesText } from '@/lib/rules/year/choices';
import { openingLine, yearTitle } from '@/lib/rules/year/story';
import type { YearSummary } from '@/lib/rules/year/summary';
import { size, space } from '@/theme';
import { poster, PORTRAIT_OVERLAP } from '@/theme/year-scales';

import { DogPortrait } from '../dogs/dog-portrait';
import { GradientPanel } from '../ui/gradient-panel';
import { Rising } from '../ui/motion';
import { Text } from '../ui/text';

/** A year with events, and the dogs that they belong to. */
export type YearProps = { summary: YearSummary; dogs: Dog[] };

/** As many dogs as there is room to picture, those with a photo first. */
export function picturedDogs(dogs: Dog[]): Dog[] {
  return [...dogs]
    .sort((one, other) => Number(!one.photoUri) - Number(!other.photoUri))
    .slice(0, poster.portraits.length);
}

export function YearHero({ summary, dogs }: YearProps): ReactNode {
  return (
    <Rising>
      <GradientPanel>
        <View style={styles.portraits}>
          {picturedDogs(dogs).map(({ id, photoUri }, index, all) => (
            <View key={id} style={[styles.portrait, { zIndex: all.length - index }]}>
              <DogPortrait photo={photoUri} diameter={size.portrait} ringed />
            </View>
          ))}
        </View>
        <View style={styles.words}>
          <Text variant="label" tone="accent" center>
            {yearTitle(summary)}
          </Text>
          <Text role="heading" variant="title" maxScale={1.5} center>
            {namesText(dogs)}
          </Text>
          <Text tone="inkMuted" center>
            {openingLine(summary)}
          </Text>
        </View>
      </GradientPanel>
    </Rising>
  );
}

const styles = StyleSheet.create({
  portraits: { flexDirection: 'row', justifyContent: 'center' },
  portrait: { marginHorizontal: (-size.portrait * PORTRAIT_OVERLAP) / 2 },
  words: { gap: space.xs },
});
