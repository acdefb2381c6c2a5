/** The root of every screen. */
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';

import { Frame } from '@/components/shell/frame';
import { LaunchGate } from '@/components/shell/launch-gate';
import { ScreenStack } from '@/components/shell/screen-stack';
import { ShortcutListener } from '@/components/shell/shortcut-listener';
import { cache } from '@/lib/queries/cache';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

/** A page opened by a link has the tabs under it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function Root(): ReactNode {
  return (
    <QueryClientProvider client={cache}>
      <Frame>
        <LaunchGate>
          <ScreenStack />
          <ShortcutListener />
        </LaunchGate>
      </Frame>
    </QueryClientProvider>
  );
}
