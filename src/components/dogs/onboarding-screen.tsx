/** The first screen of an empty app: the first dog, or a history from another phone. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { saveDog } from '@/lib/actions/dogs';
import { setFlags } from '@/lib/store';
import { space } from '@/theme';

import { useRestore } from '../settings/use-restore';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-text';
import { GradientPanel } from '../ui/gradient-panel';
import { Page } from '../ui/page';
import { Text } from '../ui/text';
import { useSubmit } from '../ui/use-submit';
import { DogFields, useDogForm } from './dog-fields';

export function OnboardingScreen(): ReactNode {
  const form = useDogForm();
  const restore = useRestore();
  const { submit, busy, failure } = useSubmit(form, async (draft) => {
    await saveDog(draft);
    setFlags({ onboardingDone: true });
  });
  const footer = (
    <>
      <ErrorText text={failure} />
      <Button
        testID="onboarding-done"
        label="Start logging"
        disabled={busy || restore.busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <GradientPanel style={styles.welcome}>
        <Text variant="tiny" tone="accent">
          PUPPY SCHEDULE TRACKER
        </Text>
        <Text role="heading" variant="title" maxScale={1.5}>
          Who are we looking after?
        </Text>
        <Text tone="inkMuted">
          Log potty breaks, meals and doses in one tap. No account: it all stays on this device.
        </Text>
      </GradientPanel>
      <DogFields control={form.control} nameTestID="onboarding-name" onSubmit={submit} />
      <Button
        testID="restore-data"
        kind="link"
        label="Restore from an export"
        disabled={restore.busy}
        onPress={restore.start}
      />
      {restore.status}
    </Page>
  );
}

const styles = StyleSheet.create({ welcome: { marginTop: space.lg } });
