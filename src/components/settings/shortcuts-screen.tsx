/** Copies a log link for any dog and category, and says where to paste it. */
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { shortcuts } from '@/lib/device/shortcuts';
import { useActiveDog, useCategories } from '@/lib/queries/roster';
import { say, sayFailed } from '@/lib/store';

import { CategoryChoice } from '../categories/category-choice';
import { DogChoice } from '../dogs/dog-choice';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Field } from '../ui/field';
import { Page } from '../ui/page';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

const QUICK_ACTIONS =
  'Touch and hold this app’s icon to log one of the active dog’s first four tiles.';

const STEPS = Platform.select({
  ios: [
    'In the Shortcuts app, tap + and add the action Open URLs.',
    'Paste the link, and give the shortcut a name to say to Siri. It also works from a widget, the Action button or an NFC tag.',
    QUICK_ACTIONS,
  ],
  android: [
    'Paste the link into an automation app or write it to an NFC tag.',
    `${QUICK_ACTIONS} Drag one to the home screen to keep it there.`,
  ],
  default: [
    'Save the link as a bookmark in this browser.',
    'In the phone app, paste its link into the Open URLs action of the system’s Shortcuts app.',
  ],
});

export function ShortcutsScreen(): ReactNode {
  const [dogId, setDogId] = useState(useActiveDog().id);
  const [categoryId, setCategoryId] = useState(useCategories().find(({ hidden }) => !hidden)?.id);
  const link = categoryId && shortcuts.linkTo({ dogId, categoryId });

  async function copy(text: string): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) say('Link copied.');
    else sayFailed(null, 'Couldn’t copy. Select the link and copy it by hand.');
  }

  return (
    <Page
      title="Shortcuts"
      footer={
        link ? <Button icon={Copy} label="Copy link" onPress={() => void copy(link)} /> : undefined
      }
    >
      <Text tone="inkMuted">Opening a link logs its event at once, and shows Today with Undo.</Text>
      <DogChoice value={dogId} onChange={setDogId} />
      <CategoryChoice value={categoryId ?? ''} onChange={setCategoryId} />
      <Field label="Link">
        <Card>
          <Text testID="shortcut-link" variant="note" selectable>
            {link ?? 'Unhide a category to get a link.'}
          </Text>
        </Card>
      </Field>
      <Section title="How to use it">
        {STEPS.map((step) => (
          <Text key={step} tone="inkMuted">
            {step}
          </Text>
        ))}
      </Section>
    </Page>
  );
}
