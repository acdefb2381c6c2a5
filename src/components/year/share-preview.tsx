/** Shows the image before it leaves the app, then makes it and hands it over. */
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { feel } from '@/lib/device/feel';
import { viewImage } from '@/lib/device/view-image';
import { posterFileName, posterText } from '@/lib/rules/year/poster';
import { corner, size, space, themed, useColumnWidth } from '@/theme';
import { poster, PREVIEW_SHARE } from '@/theme/year-scales';

import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { PosterCapture } from './poster/poster-capture';
import { YearPoster } from './poster/year-poster';
import type { YearProps } from './year-hero';

const NOT_MADE = 'Couldn’t make the image. Nothing was shared.';
const NOT_SHARED = 'Couldn’t share the image. Check your free storage and try again.';

export function SharePreview({
  summary,
  dogs,
  onClose,
}: YearProps & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [step, setStep] = useState<'waiting' | 'capturing' | 'sharing'>('waiting');
  // Said inside the sheet, because on iOS the toast can't show over it.
  const [failure, setFailure] = useState<string | null>(null);
  const pixel = Math.min(
    (useColumnWidth() - 2 * (space.lg + size.line)) / poster.width,
    (screen.height * PREVIEW_SHARE) / poster.height,
  );

  function start(): void {
    setFailure(null);
    setStep('capturing');
  }

  function fail(reason: string): void {
    feel.failed();
    setFailure(reason);
    setStep('waiting');
  }

  function handOver(png: string | null): void {
    if (!png) return fail(NOT_MADE);
    setStep('sharing');
    // The sheet stays open: the system doesn't tell a share from a change of mind.
    viewImage.handOver(posterFileName(summary.year, dogs), png).then(
      () => setStep('waiting'),
      () => fail(NOT_SHARED),
    );
  }

  const label = failure ? 'Retry' : `${viewImage.verb} image`;
  return (
    <>
      <Sheet title="Share this year" onClose={onClose}>
        <View
          testID="year-preview"
          accessible
          role="img"
          aria-label={posterText(summary, dogs)}
          style={styles.preview}
        >
          <YearPoster summary={summary} dogs={dogs} pixel={pixel} />
        </View>
        <Text variant="note" tone="inkMuted" center>
          Made on this device, without your notes.
        </Text>
        <ErrorText text={failure} />
        <Button
          icon={Share}
          label={step === 'capturing' ? 'Making the image…' : label}
          disabled={step !== 'waiting'}
          onPress={start}
        />
      </Sheet>
      {step === 'capturing' && <PosterCapture summary={summary} dogs={dogs} onDone={handOver} />}
    </>
  );
}

const useStyles = themed((palette) => ({
  preview: {
    alignSelf: 'center',
    borderRadius: corner.card,
    borderWidth: size.line,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
}));
