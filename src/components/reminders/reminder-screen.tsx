/** Adds a reminder or edits one: finds the draft to start from. A cold link works too. */
import { Redirect } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { REMINDER_GONE } from '@/lib/actions/reminders';
import { useCurrentDay } from '@/lib/clock';
import { usePremium } from '@/lib/queries/premium';
import { useRemindersOnScreen } from '@/lib/queries/reminders';
import { useActiveDog, useCategories } from '@/lib/queries/roster';
import { isAllowed } from '@/lib/rules/free-tier';
import { blankDraft, draftOf } from '@/lib/rules/reminders/draft';
import { templatesFor } from '@/lib/rules/reminders/templates';
import type { Tracked } from '@/lib/rules/reminders/tracked';
import { size } from '@/theme';

import { Blank, Skeleton, Trouble } from '../ui/blank';
import { Page } from '../ui/page';
import { ReminderForm } from './reminder-form';

type Props = { id?: string; template?: string };

export function ReminderScreen(props: Props): ReactNode {
  const { data: reminders, isError, refetch } = useRemindersOnScreen();
  if (reminders) return <Opened key={props.id} {...props} reminders={reminders} />;
  return (
    <Page title="Reminder" closes>
      {isError ? (
        <Trouble text="Couldn’t read your reminders." onRetry={refetch} />
      ) : (
        <Skeleton height={size.wheel} />
      )}
    </Page>
  );
}

function Opened({ id, template: key, reminders }: Props & { reminders: Tracked[] }): ReactNode {
  const dog = useActiveDog();
  const categories = useCategories();
  const template = templatesFor(dog, categories, useCurrentDay()).find((each) => each.key === key);
  // Settled as the page opens: saving the third reminder must not turn it into the Paywall.
  const [hadRoom] = useState(isAllowed('reminders', reminders.length + 1, usePremium()));
  const [stored] = useState(reminders.find((each) => each.id === id));

  if (stored) return <ReminderForm id={id} start={draftOf(stored)} />;
  if (id) {
    return (
      <Page title="Edit reminder" closes>
        <Blank icon={CircleOff} text={REMINDER_GONE} />
      </Page>
    );
  }
  if (!hadRoom) return <Redirect href="/paywall?gate=reminders" />;
  const first = categories.find(({ hidden }) => !hidden);
  return (
    <ReminderForm start={template?.draft ?? blankDraft(dog.id, first)} advice={template?.advice} />
  );
}
