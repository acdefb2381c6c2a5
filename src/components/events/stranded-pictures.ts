/** Brings back a photo that was being taken when Android ended the app, in a new event. */
import { takeStrandedPictures } from '@/lib/device/picture-picker';
import type { FreshPicture } from '@/lib/rules/types';
import { say } from '@/lib/store';

import { startEvent } from './open-editor';

let waiting: FreshPicture[] = [];

export async function recoverStrandedPictures(): Promise<void> {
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
