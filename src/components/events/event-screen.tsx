/** The Event Editor: finds the draft to start from. It reads its own row, so a cold link works. */
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { EVENT_GONE } from '@/lib/actions/log-event';
import { readZone } from '@/lib/device/region';
import { useStoredEvent } from '@/lib/queries/events';
import { useActiveDog, useCategories } from '@/lib/queries/roster';
import { momentAt } from '@/lib/rules/days';
import type { EventDraft } from '@/lib/rules/event-draft';
import { size } from '@/theme';

import { Blank, Skeleton, Trouble } from '../ui/blank';
import { Page } from '../ui/page';
import { EventForm } from './event-form';
import { claimStrandedPictures } from './stranded-pictures';

type Props = { id?: string; category?: string; at?: string };

export function EventScreen({ id, category, at }: Props): ReactNode {
  return id ? <StoredEvent key={id} id={id} /> : <NewEvent category={category} at={at} />;
}

function NewEvent({ category, at }: Props): ReactNode {
  const dog = useActiveDog();
  const offered = useCategories().filter(({ hidden }) => !hidden);
  const [start] = useState((): EventDraft => {
    const now = Date.now();
    const asked = Math.floor(Number(at));
    return {
      dogId: dog.id,
      categoryId: (offered.find(({ id }) => id === category) ?? offered[0])?.id ?? '',
      when: momentAt(asked > 0 && asked < now ? asked : now, readZone()),
      note: '',
      outcome: null,
      photos: claimStrandedPictures(),
    };
  });
  return <EventForm start={start} />;
}

function StoredEvent({ id }: { id: string }): ReactNode {
  const { data: event, isPending, isError, refetch } = useStoredEvent(id);
  if (event) {
    const { dogId, categoryId, occurredAt, tzOffsetMin, note, outcome, photos } = event;
    const when = { occurredAt, tzOffsetMin };
    return (
      <EventForm id={id} start={{ dogId, categoryId, when, note: note ?? '', outcome, photos }} />
    );
  }
  return (
    <Page title="Edit event" closes>
      {isPending && <Skeleton height={size.wheel} />}
      {isError && <Trouble text="Couldn’t read this event." onRetry={refetch} />}
      {event === null && <Blank icon={CircleOff} text={EVENT_GONE} />}
    </Page>
  );
}
