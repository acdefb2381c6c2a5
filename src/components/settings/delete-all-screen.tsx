/** Delete all data, behind a typed word. */
import { useState } from 'react';
import type { ReactNode } from 'react';

import { deleteAllData } from '@/lib/queries/launch';
import { attempt } from '@/lib/store';

import { Button } from '../ui/button';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const WORD = 'DELETE';

export function DeleteAllScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function confirm(): void {
    if (typed.trim().toUpperCase() === WORD)
      void attempt(deleteAllData(), 'Couldn’t start deleting. Try again.');
    else setError(`That isn’t ${WORD}, so nothing was deleted.`);
  }

  return (
    <Page
      title="Delete all data"
      footer={<Button kind="danger" label="Delete everything" onPress={confirm} />}
    >
      <Text variant="body">
        This deletes every dog, event, photo, category and reminder from this device. It can’t be
        undone.
      </Text>
      <Text tone="inkMuted">
        It doesn’t reach files that you exported or your phone’s own backups. You can restore
        Premium afterwards.
      </Text>
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={error}
      />
    </Page>
  );
}
