/** The Reminders tab: every dog's reminders, and templates for those that are not set up yet. */
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { reviewAlarmSetting } from '@/lib/actions/notifications';
import { useCurrentDay } from '@/lib/clock';
import { openAlarmSettings, systemNotifier } from '@/lib/device/notifications/system-notifier';
import { useGate } from '@/lib/queries/premium';
import { useNotificationState, useRemindersOnScreen } from '@/lib/queries/reminders';
import { useActiveDog, useCategories, useRoster } from '@/lib/queries/roster';
import { unusedTemplates } from '@/lib/rules/reminders/templates';
import type { Template } from '@/lib/rules/reminders/templates';
import type { Tracked } from '@/lib/rules/reminders/tracked';
import { attempt } from '@/lib/store';
import { size } from '@/theme';

import { CategoryBubble } from '../categories/category-icon';
import { Blank, Skeleton, Trouble } from '../ui/blank';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { TabPage } from '../ui/page';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { DeliveryBanner } from './delivery-banner';
import { ReminderRow } from './reminder-row';

type Add = (template?: Template['key']) => void;

export function RemindersScreen(): ReactNode {
  const { data, isError, refetch } = useRemindersOnScreen();
  // A row must not promise a time for the moment before the system says that it is blocked.
  const answered = useNotificationState(({ permission, failed }) => permission !== null || failed);
  const reminders = answered ? data : undefined;
  const allows = useGate('reminders');
  const add: Add = (template) => {
    if (!allows((data?.length ?? 0) + 1)) return;
    router.navigate({ pathname: '/reminder', params: template ? { template } : {} });
  };
  const addButton = (
    <Button
      kind="plain"
      label="Add"
      aria-label="Add a reminder"
      icon={Plus}
      onPress={() => add()}
    />
  );
  return (
    <TabPage title="Reminders" action={addButton}>
      <DeliveryBanner hasReminders={!!reminders?.length} />
      {isError && <Trouble text="Couldn’t read your reminders." onRetry={refetch} />}
      {!reminders && !isError && <Skeleton height={size.wheel} />}
      {reminders?.length === 0 && (
        <Blank
          icon={Bell}
          title="No reminders yet"
          text="A steady routine is the quickest way to a house-trained puppy. Pick a template, or add your own."
        />
      )}
      {reminders && <ByDog reminders={reminders} />}
      {reminders && <Templates reminders={reminders} onPick={add} />}
      {openAlarmSettings && !!reminders?.length && (
        <RowCard>
          <Row
            icon={AlarmClock}
            title="On-time alarms"
            detail="Android can be up to an hour late unless you allow alarms and reminders."
            onPress={() => void attempt(reviewAlarmSetting(), 'Couldn’t open that setting.')}
          />
        </RowCard>
      )}
      {systemNotifier.needsOpenPage && (
        <Text variant="note" tone="inkMuted" center>
          In a browser, reminders fire only while this page is open.
        </Text>
      )}
    </TabPage>
  );
}

/** The selected dog comes first. With one dog in the app, its name goes without saying. */
function ByDog({ reminders }: { reminders: Tracked[] }): ReactNode {
  const { dogs, categories, activeDogId } = useRoster();
  const ordered = [...dogs].sort(
    (one, other) => Number(other.id === activeDogId) - Number(one.id === activeDogId),
  );
  return ordered.map(({ id, name }) => {
    const rows = reminders.flatMap((reminder) => {
      const category = categories.find((each) => each.id === reminder.categoryId);
      if (!category || reminder.dogId !== id) return [];
      return <ReminderRow key={reminder.id} reminder={reminder} category={category} />;
    });
    if (!rows.length) return null;
    if (dogs.length === 1) return <RowCard key={id}>{rows}</RowCard>;
    return (
      <Section key={id} title={name}>
        <RowCard>{rows}</RowCard>
      </Section>
    );
  });
}

function Templates({ reminders, onPick }: { reminders: Tracked[]; onPick: Add }): ReactNode {
  const dog = useActiveDog();
  const templates = unusedTemplates(dog, useCategories(), useCurrentDay(), reminders);
  if (!templates.length) return null;
  return (
    <Section title={`Templates for ${dog.name}`}>
      <RowCard>
        {templates.map(({ key, name, detail, category }) => (
          <Row
            key={key}
            testID={`template-${key}`}
            lead={<CategoryBubble category={category} />}
            title={name}
            detail={detail}
            onPress={() => onPick(key)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
