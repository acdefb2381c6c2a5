/** A page that edits something: it saves once, shows a failed save, and asks before discarding. */
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/lib/store';
import type { Question } from '@/lib/store';
import { space } from '@/theme';

import { Button } from './button';
import { ErrorText } from './error-text';
import { leavePage, Page } from './page';
import { useBrowserExit } from './use-browser-exit';
import { usePageQuestion } from './use-page-question';
import { useSubmit } from './use-submit';

type Props<Values extends FieldValues, Valid> = {
  title: string;
  form: UseFormReturn<Values, unknown, Valid>;
  onSave: (values: Valid) => Promise<unknown>;
  /** Adds Delete, which asks first. */
  removal?: Pick<Question, 'title' | 'message'> & { run: () => Promise<unknown> };
  children: ReactNode;
};

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirm: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

export function FormPage<Values extends FieldValues, Valid>(
  props: Props<Values, Valid>,
): ReactNode {
  const { title, form, onSave, removal, children } = props;
  const navigation = useNavigation();
  const askHere = usePageQuestion();
  const settled = useRef(false);
  const finish = (): void => {
    settled.current = true;
    leavePage();
  };
  const { submit, busy, failure } = useSubmit(form, (values) => onSave(values).then(finish));

  const { isDirty } = form.formState;
  async function mayLeave(): Promise<boolean> {
    if (!settled.current && (await askHere(DISCARD))) settled.current = true;
    return settled.current;
  }
  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useBrowserExit({ holds: () => isDirty && !settled.current, mayLeave });

  async function remove({ run, ...question }: NonNullable<typeof removal>): Promise<void> {
    const confirmed = await askHere({ ...question, confirm: 'Delete', danger: true });
    if (confirmed && (await attempt(run()))) finish();
  }

  const footer = (
    <>
      <ErrorText text={failure} />
      <View style={styles.buttons}>
        {removal && <Button kind="danger" label="Delete" onPress={() => void remove(removal)} />}
        <Button label="Save" disabled={busy} onPress={submit} style={styles.save} />
      </View>
    </>
  );
  return (
    <Page title={title} closes footer={footer}>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  save: { flex: 1 },
});
