/** Brings back a photo that was being taken when Android ended the app, in a new event. */
import { useEffect } from 'react';

import { takeStrandedPictures } from '@/lib/device/picture-picker';
import type { FreshPicture } from '@/lib/rules/types';
import { attempt, say } from '@/lib/store';

import { startEvent } from './open-editor';

let waiting: FreshPicture[] = [];

async function recover(): Promise<void> {
  waiting = await takeStrandedPictures();
  if (!waiting.length) return;
  startEvent();
  say(
    'Android closed the app while you chose it. Check the details and save.',
    'Your photo is here',
  );
}

/** Hands the pictures over once. */
export function claimStrandedPictures(): FreshPicture[] {
  return waiting.splice(0);
}

/** Mount once, with the tabs. */
export function StrandedPictureWatch(): null {
  useEffect(
    () => void attempt(recover(), 'Couldn’t bring back the photo that you were adding.'),
    [],
  );
  return null;
}
