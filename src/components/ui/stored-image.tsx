/** A photo from the store, or one that was just picked. */
import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePhotoAddress } from '@/lib/queries/photo-address';
import type { FreshPicture } from '@/lib/rules/types';
import { size, themed, usePalette } from '@/theme';

/** A file's name in the photo store, or a fresh picture. */
export type Picture = string | FreshPicture;

type Props = Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> & {
  picture: Picture | null;
  /** Leave it out when a parent already describes the picture. */
  label?: string;
  /** Shown when the file is not on this device, as after a restore. */
  missing?: ReactNode;
  testID?: string;
  style: StyleProp<ViewStyle>;
};

export function StoredImage({
  picture,
  label = '',
  missing,
  testID,
  style,
  ...image
}: Props): ReactNode {
  const palette = usePalette();
  const stored = usePhotoAddress(typeof picture === 'string' ? picture : null);
  const uri = typeof picture === 'string' ? stored : (picture?.uri ?? null);
  return (
    <View style={[useStyles().frame, style]}>
      {uri === null && (missing ?? <ImageOff size={size.iconSmall} color={palette.inkFaint} />)}
      {typeof uri === 'string' && (
        // No disk cache: a copy there would outlive the deletion of its event.
        <Image
          testID={testID}
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          {...image}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
}));
