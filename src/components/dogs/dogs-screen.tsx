/** Every dog, active and archived. */
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { setDogArchived } from '@/lib/actions/dogs';
import { useCurrentDay } from '@/lib/clock';
import { useRoster } from '@/lib/queries/roster';
import { ageText } from '@/lib/rules/time-text';
import type { Dog } from '@/lib/rules/types';
import { attempt } from '@/lib/store';

import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { GlyphButton } from '../ui/glyph-button';
import { Page } from '../ui/page';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { DogPortrait } from './dog-portrait';
import { useAddDog, useRoomForDog } from './use-add-dog';

export function DogsScreen(): ReactNode {
  const { dogs } = useRoster();
  const addDog = useAddDog();
  const rows = (archived: boolean): ReactNode[] =>
    dogs.filter((dog) => dog.archived === archived).map((dog) => <DogRow key={dog.id} dog={dog} />);
  return (
    <Page title="Dogs" footer={<Button label="Add a dog" icon={Plus} onPress={addDog} />}>
      <RowCard>{rows(false)}</RowCard>
      {dogs.some(({ archived }) => archived) && (
        <Section
          title="Archived"
          footnote="An archived dog keeps its history, and its reminders pause."
        >
          <RowCard>{rows(true)}</RowCard>
        </Section>
      )}
    </Page>
  );
}

function DogRow({ dog: { id, name, birthDate, photoUri, archived } }: { dog: Dog }): ReactNode {
  const today = useCurrentDay();
  const hasRoom = useRoomForDog();
  function toggle(): void {
    if (!archived || hasRoom()) void attempt(setDogArchived(id, !archived));
  }
  return (
    <Row
      title={name}
      detail={birthDate ? `${ageText(birthDate, today)} old` : undefined}
      lead={<DogPortrait photo={photoUri} />}
      accessibilityHint="Edits this dog"
      onPress={() => router.push({ pathname: '/dog', params: { id } })}
      controls={
        <GlyphButton
          icon={archived ? ArchiveRestore : Archive}
          tone="inkMuted"
          label={`${archived ? 'Unarchive' : 'Archive'} ${name}`}
          onPress={toggle}
        />
      }
    />
  );
}
