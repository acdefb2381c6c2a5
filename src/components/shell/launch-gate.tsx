/** Holds the app back until its data is open, and says why if it can't be. */
import { SplashScreen } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { startClock } from '@/lib/clock';
import { launch, retryLaunch, useLaunch } from '@/lib/queries/launch';
import { loadLettering } from '@/theme/lettering';

import { Blank, Trouble } from '../ui/blank';
import { Page } from '../ui/page';

export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const state = useLaunch();
  const waiting = state.phase === 'idle' || state.phase === 'opening';
  useEffect(() => {
    launch();
    // The system font serves if Inter fails to load.
    loadLettering().catch(() => {});
    return startClock();
  }, []);
  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  if (state.phase === 'ready') return children;
  return (
    <Page>
      {state.phase === 'failed' ? (
        <Trouble title="Couldn’t open your data" text={state.reason} onRetry={retryLaunch} />
      ) : (
        <Blank
          icon={AppWindow}
          title="Already open in another tab"
          text="Your data can be open in one tab at a time. Close the other one, and this one carries on by itself."
        />
      )}
    </Page>
  );
}
