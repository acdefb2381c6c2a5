/** Opens a day of the review in the calendar, which shows the active dog only. */
import { router } from 'expo-router';

import { selectDog } from '@/lib/actions/dogs';
import { fetchBusiestDog } from '@/lib/queries/year';
import type { Day, Dog } from '@/lib/rules/types';
import { ask, say } from '@/lib/store';

export async function openDay(day: Day, dogs: Dog[], activeDogId: string): Promise<void> {
  const busiestId = await fetchBusiestDog(
    dogs.map(({ id }) => id),
    day,
  );
  const dog = dogs.find(({ id }) => id === busiestId);
  if (!dog) {
    const toDogs = await ask({
      title: 'This day is an archived dog’s',
      message: 'The calendar shows active dogs. Unarchive the dog to see the day there.',
      confirm: 'Open Dogs',
    });
    if (toDogs) router.push('/dogs');
    return;
  }
  if (dog.id !== activeDogId) {
    await selectDog(dog.id);
    // The next tap on a tile logs for this dog, so the switch must not go unnoticed.
    say(`Switched to ${dog.name}.`);
  }
  router.dismissTo({ pathname: '/calendar', params: { day } });
}
