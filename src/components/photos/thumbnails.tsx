/** A row of small photos. A tap opens one full size. */
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, size, space, themed, usePalette } from '@/theme';

import { Button } from '../ui/button';
import { Overlay } from '../ui/overlay';
import { StoredImage } from '../ui/stored-image';
import type { Picture } from '../ui/stored-image';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

type Props = { pictures: Picture[]; onRemove?: (index: number) => void };

export function Thumbnails({ pictures, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { onFill } = usePalette();
  const [open, setOpen] = useState<Picture | null>(null);
  return (
    <View style={styles.row}>
      {pictures.map((picture, index) => (
        <View key={index}>
          <Tap aria-label={`View photo ${index + 1}`} onPress={() => setOpen(picture)}>
            <StoredImage
              testID="thumbnail"
              picture={picture}
              style={onRemove ? styles.removable : styles.thumbnail}
            />
          </Tap>
          {onRemove && (
            <Tap
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(index)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <X size={size.iconSmall} color={onFill} />
              </View>
            </Tap>
          )}
        </View>
      ))}
      {open !== null && <PhotoViewer picture={open} onClose={() => setOpen(null)} />}
    </View>
  );
}

export function PhotoViewer({
  picture,
  onClose,
}: {
  picture: Picture;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const missing = (
    <Text tone="inkMuted" center style={styles.close}>
      This photo’s file isn’t on this device. Exports don’t carry photos.
    </Text>
  );
  return (
    <Overlay label="Photo" onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <StoredImage
          picture={picture}
          label="The photo, full size"
          contentFit="contain"
          missing={missing}
          style={styles.viewer}
        />
        <Button kind="plain" label="Close" onPress={onClose} style={styles.close} />
      </View>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: corner.control },
  // Larger, so that the cross leaves most of the photo to tap.
  removable: { width: size.portrait, height: size.portrait, borderRadius: corner.control },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    padding: space.xs,
    borderRadius: corner.pill,
    borderWidth: size.ring,
    borderColor: palette.onFill,
    backgroundColor: palette.ink,
  },
  viewer: { flex: 1, backgroundColor: palette.page },
  close: { margin: space.lg },
}));
