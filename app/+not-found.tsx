/** An address that leads nowhere leads to Today. */
import { router, useFocusEffect } from 'expo-router';

const leave = (): void => router.dismissTo('/');

export default function NotFound(): null {
  useFocusEffect(leave);
  return null;
}
