/** Restore as a screen offers it: the file chooser, the progress, and what came of it. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { restoreData } from '@/lib/actions/backup';
import { documents } from '@/lib/device/documents';
import { reportText } from '@/lib/rules/backup/report';
import { explain } from '@/lib/rules/refusal';
import { say, setFlags } from '@/lib/store';

import { ErrorText } from '../ui/error-text';
import { Progress } from '../ui/progress';

type Restore = {
  start: () => void;
  busy: boolean;
  /** The progress bar or the error. */
  status: ReactNode;
  /** What the last restore added. */
  report: string | null;
};

export function useRestore(): Restore {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [report, setReport] = useState<string | null>(null);

  async function run(): Promise<void> {
    const file = await documents.choose();
    if (!file) return;
    setFailure(null);
    setReport(null);
    setProgress(0);
    const restored = await restoreData(file, setProgress);
    setFlags({ onboardingDone: true, ...(restored.theme && { theme: restored.theme }) });
    setReport(reportText(restored));
    say(reportText(restored), 'Restored');
  }

  function start(): void {
    run()
      .catch((error: unknown) =>
        setFailure(
          `Nothing was restored. ${explain(error, 'Check your free storage and try again.')}`,
        ),
      )
      .finally(() => setProgress(null));
  }

  const busy = progress !== null;
  const status = busy ? (
    <Progress label="Restoring" fraction={progress} />
  ) : (
    <ErrorText testID="restore-error" text={failure} />
  );
  return { start, busy, status, report };
}
