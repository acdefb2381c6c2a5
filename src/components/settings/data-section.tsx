/** Export and Restore in Settings. */
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { exportData } from '@/lib/actions/backup';
import { attempt, useFlag } from '@/lib/store';

import { RowCard } from '../ui/card';
import { Progress } from '../ui/progress';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { useRestore } from './use-restore';

export function DataSection(): ReactNode {
  const theme = useFlag('theme');
  const restore = useRestore();
  const [progress, setProgress] = useState<number | null>(null);
  const busy = restore.busy || progress !== null;

  async function startExport(): Promise<void> {
    setProgress(0);
    await attempt(
      exportData(theme, setProgress),
      'Couldn’t export. Check your free storage and try again.',
    );
    setProgress(null);
  }

  return (
    <Section title="Your data">
      <RowCard>
        <Row
          testID="export-data"
          icon={Download}
          title="Export as JSON"
          detail="Dogs, events and reminders. Photo files are not included."
          disabled={busy}
          onPress={() => void startExport()}
        />
        <Row
          testID="restore-data"
          icon={Upload}
          title="Restore from an export"
          detail={restore.report ?? 'Adds to what is here, and deletes nothing.'}
          disabled={busy}
          onPress={restore.start}
        />
      </RowCard>
      {progress !== null && <Progress label="Exporting" fraction={progress} />}
      {restore.status}
    </Section>
  );
}
