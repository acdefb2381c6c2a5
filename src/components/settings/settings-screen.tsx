/** Settings. */
import Constants from 'expo-constants';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { usePremium } from '@/lib/queries/premium';
import { THEME_CHOICES } from '@/lib/rules/types';
import { setFlags, useFlag } from '@/lib/store';

import { NotificationRow } from '../reminders/notification-row';
import { RowCard } from '../ui/card';
import { Chip, ChipSet } from '../ui/chip';
import { ErrorText } from '../ui/error-text';
import { Page } from '../ui/page';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { DataSection } from './data-section';
import { useStoreRequest } from './use-store-request';

const THEME_NAMES = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen(): ReactNode {
  const theme = useFlag('theme');
  const premium = usePremium();
  const store = useStoreRequest();
  return (
    <Page title="Settings">
      <Section title="Theme">
        <ChipSet label="Theme">
          {THEME_CHOICES.map((each) => (
            <Chip
              key={each}
              label={THEME_NAMES[each]}
              selected={each === theme}
              onPress={() => setFlags({ theme: each })}
            />
          ))}
        </ChipSet>
      </Section>
      <Section title="App">
        <RowCard>
          <NotificationRow />
          <Row icon={Sparkles} title="Year in Review" onPress={() => router.push('/year')} />
          <Row
            icon={Zap}
            title="Shortcuts"
            detail="Log from a link or the home screen"
            onPress={() => router.push('/shortcuts')}
          />
        </RowCard>
      </Section>
      <DataSection />
      <Section title="Premium">
        <RowCard>
          <Row
            icon={Star}
            title={premium ? 'Premium is on' : 'Get Premium'}
            detail="More dogs, reminders and chart ranges"
            onPress={() => router.push('/paywall')}
          />
          <Row
            icon={RotateCcw}
            title="Restore purchase"
            trail={null}
            disabled={store.busy}
            onPress={store.restore}
          />
        </RowCard>
        <ErrorText text={store.failure} />
      </Section>
      <Section title="Danger zone">
        <RowCard>
          <Row
            danger
            icon={Trash}
            title="Delete all data"
            onPress={() => router.push('/delete-all')}
          />
        </RowCard>
      </Section>
      <Text variant="note" tone="inkMuted" center>
        {`Puppy Schedule Tracker ${Constants.expoConfig?.version}`}
      </Text>
    </Page>
  );
}
