/** Mount it to make the image: it draws a full-size copy off the screen and captures that. */
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { viewImage } from '@/lib/device/view-image';
import { poster } from '@/theme/year-scales';

import { picturedDogs } from '../year-hero';
import type { YearProps } from '../year-hero';
import { YearPoster } from './year-poster';

/** A photo or a capture that takes longer than this has failed. */
export const CAPTURE_PATIENCE_MS = 20_000;

const nextFrame = (): Promise<number> => new Promise((resolve) => requestAnimationFrame(resolve));

/** `onDone` gets the PNG in base64, or null when it couldn't be made. */
type Props = YearProps & { onDone: (png: string | null) => void };

export function PosterCapture({ summary, dogs, onDone }: Props): ReactNode {
  const view = useRef<View>(null);
  const [settledIds, setSettledIds] = useState<string[]>([]);
  const settle = useCallback((id: string) => setSettledIds((ids) => [...ids, id]), []);
  const ready = picturedDogs(dogs).every(({ id }) => settledIds.includes(id));
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    const timer = setTimeout(() => finish(null), CAPTURE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!ready) return;
    let wanted = true;
    // A photo that has loaded is on its view a frame later.
    void nextFrame()
      .then(nextFrame)
      .then(() => view.current && viewImage.capture(view.current, poster))
      .catch(() => null)
      .then((png) => wanted && finish(png));
    return () => void (wanted = false);
  }, [ready]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <YearPoster
        ref={view}
        summary={summary}
        dogs={dogs}
        pixel={viewImage.pixel()}
        onPortraitSettled={settle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: -2 * poster.height, left: 0, pointerEvents: 'none' },
});
