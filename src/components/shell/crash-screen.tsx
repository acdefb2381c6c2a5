/** Stands in for a screen that threw while it was drawn. */
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Trouble } from '../ui/blank';
import { Page } from '../ui/page';
import { Frame } from './frame';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Frame>
      <Page>
        <Trouble
          title="Something went wrong"
          text={`What you logged is safe. ${error.message}`}
          onRetry={retry}
        />
      </Page>
    </Frame>
  );
}
