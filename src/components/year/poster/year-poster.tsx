/** The image that is shared. It is always light, and follows neither the screen nor the text size. */
import { LinearGradient } from 'expo-linear-gradient';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { Fragment, use } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { headlines } from '@/lib/rules/year/poster';
import { SchemeContext, themed, usePalette } from '@/theme';
import { poster } from '@/theme/year-scales';

import { PixelContext, PosterText, useScaled } from './measure';
import { PosterHeat, PosterTop } from './poster-days';
import { PosterHead } from './poster-head';
import type { PosterHeadProps } from './poster-head';

type Props = PosterHeadProps & {
  /** The layout length of one pixel of the image. */
  pixel: number;
  ref?: Ref<View>;
};

const { width, height, margin, gap, padding, corner, type } = poster;

export function YearPoster({ pixel, ref, ...content }: Props): ReactNode {
  return (
    <SchemeContext value="light">
      <PixelContext value={pixel}>
        {/* Android drops a view that draws nothing itself, and then can't capture it. */}
        <View
          ref={ref}
          collapsable={false}
          style={{ width: width * pixel, height: height * pixel }}
        >
          <Design {...content} />
        </View>
      </PixelContext>
    </SchemeContext>
  );
}

function Design(props: PosterHeadProps): ReactNode {
  const { summary } = props;
  const styles = useStyles();
  const scaled = useScaled();
  const pixel = use(PixelContext);
  const { wash, well, accent } = usePalette();
  const panel = [styles.panel, scaled({ borderRadius: corner })];
  return (
    <View style={[styles.ground, scaled({ padding: margin, paddingBottom: gap, gap })]}>
      <LinearGradient colors={[wash, well]} style={StyleSheet.absoluteFill} />
      {poster.discs.map((disc) => (
        <View
          key={disc.top}
          style={[
            styles.disc,
            scaled({ ...disc, height: disc.width, borderRadius: disc.width / 2 }),
          ]}
        />
      ))}
      <PosterHead {...props} />
      <View style={[panel, scaled(poster.figures)]}>
        {headlines(summary).map(({ value, label, detail }, index) => (
          <Fragment key={label}>
            {index > 0 && (
              <View
                style={[styles.rule, scaled({ width: poster.rule, marginTop: poster.tight })]}
              />
            )}
            <View style={[styles.figure, scaled({ paddingHorizontal: poster.tight })]}>
              <PosterText size={type.figure} variant="title" center>
                {value}
              </PosterText>
              <PosterText size={type.label} variant="tag" tone="accent" center>
                {label}
              </PosterText>
              <PosterText size={type.detail} variant="note" tone="inkMuted" center>
                {detail.replace(', ', '\n')}
              </PosterText>
            </View>
          </Fragment>
        ))}
      </View>
      <View style={[panel, scaled({ padding, gap: padding })]}>
        <PosterHeat summary={summary} />
        <PosterTop top={summary.top} />
      </View>
      <View style={[styles.brand, scaled({ gap: poster.tight })]}>
        <PawPrint size={poster.icon * pixel} color={accent} />
        <PosterText size={type.brand} variant="tag" tone="accent">
          Puppy Schedule Tracker
        </PosterText>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: palette.well },
  disc: { position: 'absolute', backgroundColor: palette.glow },
  panel: { flexDirection: 'row', backgroundColor: palette.panel },
  figure: { flex: 1 },
  rule: { backgroundColor: palette.hairline },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
