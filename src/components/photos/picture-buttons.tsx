/** The Camera and Library buttons, and what the owner is told when they don't work. */
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { pickPictures } from '@/lib/device/picture-picker';
import type { PictureSource } from '@/lib/device/picture-picker';
import { openSystemSettings } from '@/lib/device/system-settings';
import type { FreshPicture } from '@/lib/rules/types';
import { ask, attempt } from '@/lib/store';
import { size, usePalette } from '@/theme';

import { Chip, ChipSet } from '../ui/chip';

type Props = { limit: number; onPicked: (pictures: FreshPicture[]) => void; children?: ReactNode };

export function PictureButtons({ limit, onPicked, children }: Props): ReactNode {
  const look = { size: size.iconSmall, color: usePalette().accent };

  async function pick(source: PictureSource): Promise<void> {
    const pictures = await pickPictures(source, limit);
    if (pictures !== 'denied') return void (pictures.length && onPicked(pictures));
    const wantsSettings = await ask({
      title: 'The camera is off for this app',
      message:
        'To take a photo, allow the camera in Settings. You can still pick one from your library.',
      confirm: 'Open Settings',
      cancel: 'Not now',
    });
    if (wantsSettings) await openSystemSettings?.();
  }
  const start = (source: PictureSource): void =>
    void attempt(pick(source), 'Couldn’t read that picture. Try another one.');

  return (
    <ChipSet>
      <Chip label="Camera" lead={<Camera {...look} />} onPress={() => start('camera')} />
      <Chip label="Library" lead={<Images {...look} />} onPress={() => start('library')} />
      {children}
    </ChipSet>
  );
}
