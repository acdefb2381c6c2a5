/** A dog's photo on the image. It tells when there is nothing more to wait for. */
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePhotoAddress } from '@/lib/queries/photo-address';
import type { Dog } from '@/lib/rules/types';

import { DogPortrait } from '../../dogs/dog-portrait';

type Props = { dog: Dog; diameter: number; onSettled?: (dogId: string) => void };

export function PosterPortrait({ dog, diameter, onSettled }: Props): ReactNode {
  const uri = usePhotoAddress(dog.photoUri);
  /** The photo's width over its height, once it has loaded. */
  const [shape, setShape] = useState<number | 'unreadable' | null>(null);
  const settled = uri === null || shape !== null;
  useEffect(() => {
    if (settled) onSettled?.(dog.id);
  }, [settled, onSettled, dog.id]);

  if (uri === null || shape === 'unreadable')
    return <DogPortrait photo={null} diameter={diameter} />;
  // A browser's capture stretches a photo to its box, so there the box takes the photo's shape.
  const ratio = Platform.OS === 'web' ? (shape ?? 1) : 1;
  return (
    <View
      style={[styles.window, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}
    >
      {uri !== undefined && (
        // Not a StoredImage, which a browser never loads while it is off the screen.
        <Image
          testID="poster-photo"
          source={{ uri }}
          alt=""
          loading="eager"
          cachePolicy="memory"
          onLoad={({ source }) => setShape(source.width / source.height)}
          onError={() => setShape('unreadable')}
          style={{ width: diameter * Math.max(1, ratio), height: diameter / Math.min(1, ratio) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
