/** What Premium adds, offered at the moment that a free limit is met. */
import { useNavigation } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dog from 'lucide-react-native/icons/dog';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { usePremium } from '@/lib/queries/premium';
import { FREE_LIMITS } from '@/lib/rules/free-tier';

import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { ErrorText } from '../ui/error-text';
import { GradientPanel } from '../ui/gradient-panel';
import { leavePage, Page } from '../ui/page';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { useStoreRequest } from './use-store-request';

const BENEFITS = [
  {
    gate: 'dogs',
    icon: Dog,
    title: 'Unlimited dogs',
    detail: `Free: ${FREE_LIMITS.dogs} active dogs`,
    pitch: 'Room for every dog',
  },
  {
    gate: 'reminders',
    icon: Bell,
    title: 'Unlimited reminders',
    detail: `Free: ${FREE_LIMITS.reminders} reminders`,
    pitch: 'A reminder for everything',
  },
  {
    gate: 'chartDays',
    icon: ChartLine,
    title: '30 and 90 day charts',
    detail: `Free: ${FREE_LIMITS.chartDays} days`,
    pitch: 'See the longer trend',
  },
  {
    gate: 'yearShares',
    icon: Share,
    title: 'Share Year in Review',
    detail: 'Free: view it in the app',
    pitch: 'Share your dog’s year',
  },
];

export function PaywallScreen({ gate }: { gate?: string }): ReactNode {
  const premium = usePremium();
  const navigation = useNavigation();
  // A slow store may answer after the owner has closed this page.
  const { buy, restore, busy, failure } = useStoreRequest(
    () => navigation.isFocused() && leavePage(),
  );
  const pitch = BENEFITS.find((benefit) => benefit.gate === gate)?.pitch ?? 'More of everything';
  const footer = (
    <>
      <ErrorText text={failure} />
      <Button label={busy ? 'Asking the store…' : 'Buy'} disabled={busy} onPress={buy} />
      <Button kind="link" label="Restore" disabled={busy} onPress={restore} />
    </>
  );
  return (
    <Page title="Premium" closes footer={premium ? undefined : footer}>
      <GradientPanel>
        <Text testID="paywall" role="heading" variant="title" maxScale={1.5}>
          {premium ? 'Premium is on' : pitch}
        </Text>
        <Text tone="inkMuted">
          This is a test purchase. It charges nothing, because the app isn’t connected to a store.
        </Text>
      </GradientPanel>
      {/* Nothing else here takes the focus, and a keyboard needs it to scroll the page. */}
      <RowCard role="group" aria-label="What Premium adds" tabIndex={0}>
        {BENEFITS.map(({ icon, title, detail }) => (
          <Row key={title} icon={icon} title={title} detail={detail} />
        ))}
      </RowCard>
      <Text variant="note" tone="inkMuted">
        Logging, the calendar, photos and categories are always free.
      </Text>
    </Page>
  );
}
