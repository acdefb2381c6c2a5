/** An address that leads nowhere leads to Today. */
import { useFocusEffect } from 'expo-router';

import { goToToday } from '@/components/ui/page';

export default function NotFound(): null {
  useFocusEffect(goToToday);
  return null;
}
