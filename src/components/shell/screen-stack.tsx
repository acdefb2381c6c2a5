/** The screens, and which of them are open: onboarding while there is no dog, the rest after. */
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { startBackgroundWork } from '@/lib/queries/background';
import { useRoster } from '@/lib/queries/roster';
import { usePalette } from '@/theme';

import { PageBanner } from '../reminders/page-banner';
import { goToToday } from '../ui/page';
import { DialogHost } from './dialog-host';
import { loadLaterParts } from './later';
import { ToastHost } from './toast-host';

const PAGES = ['year', 'dogs', 'categories', 'settings', 'shortcuts', 'delete-all'];

/** Not native modals: on iOS those would cover the toast and the dialog. */
const FORMS = ['event', 'dog', 'category', 'reminder', 'paywall'];
const RISE = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** In a browser the first second belongs to the first taps. A phone has the code at hand. */
const LOAD_REST_AFTER_MS = Platform.OS === 'web' ? 1000 : 0;

export function ScreenStack(): ReactNode {
  const hasDog = useRoster().dogs.length > 0;
  const contentStyle = { backgroundColor: usePalette().page };
  useEffect(() => startBackgroundWork(goToToday), []);
  useEffect(() => {
    const timer = setTimeout(loadLaterParts, LOAD_REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Protected guard={hasDog}>
          <Stack.Screen name="(tabs)" />
          {PAGES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {FORMS.map((name) => (
            <Stack.Screen key={name} name={name} options={RISE} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasDog}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <PageBanner />
      <ToastHost />
      <DialogHost />
    </>
  );
}
