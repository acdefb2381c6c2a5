/** One more active dog, if the free tier has room for it. */
import { router } from 'expo-router';

import { useGate } from '@/lib/queries/premium';
import { useRoster } from '@/lib/queries/roster';

export function useActiveDogCount(): number {
  return useRoster().dogs.filter(({ archived }) => !archived).length;
}

/** Gives a check that opens the Paywall when there is no room. */
export function useRoomForDog(): () => boolean {
  const count = useActiveDogCount();
  const allows = useGate('dogs');
  return () => allows(count + 1);
}

export function useAddDog(): () => void {
  const hasRoom = useRoomForDog();
  return () => {
    if (hasRoom()) router.push('/dog');
  };
}
