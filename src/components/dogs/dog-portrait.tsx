/** A dog's round photo, or a line drawing of a dog when there is none. */
import DogIcon from 'lucide-react-native/icons/dog';
import type { ReactNode } from 'react';

import { corner, size, themed, usePalette } from '@/theme';

import { StoredImage } from '../ui/stored-image';
import type { Picture } from '../ui/stored-image';

type Props = { photo: Picture | null; diameter?: number; ringed?: boolean };

export function DogPortrait({ photo, diameter = size.bubble, ringed }: Props): ReactNode {
  const styles = useStyles();
  return (
    <StoredImage
      picture={photo}
      missing={<DogIcon size={diameter / 2} color={usePalette().accent} />}
      style={[styles.round, ringed && styles.ring, { width: diameter, height: diameter }]}
    />
  );
}

const useStyles = themed((palette) => ({
  round: { borderRadius: corner.pill, backgroundColor: palette.wash },
  ring: { borderWidth: size.ring, borderColor: palette.panel },
}));
