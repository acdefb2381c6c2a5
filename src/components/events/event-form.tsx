/** The Event Editor's form, for a new event or a stored one. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { deleteEvent } from '@/lib/actions/log-event';
import { createEvent, updateEvent } from '@/lib/actions/save-event';
import { announceLogged } from '@/lib/queries/logging';
import { useCategories } from '@/lib/queries/roster';
import { eventDraftRules } from '@/lib/rules/event-draft';
import type { EventDraft } from '@/lib/rules/event-draft';
import { NOTE_LIMIT, visibleLength } from '@/lib/rules/fields';
import { MAX_PHOTOS, OUTCOME_NAMES } from '@/lib/rules/logging';

import { CategoryChoice } from '../categories/category-choice';
import { DogChoice } from '../dogs/dog-choice';
import { PictureButtons } from '../photos/picture-buttons';
import { Thumbnails } from '../photos/thumbnails';
import { Chip, ChipSet } from '../ui/chip';
import { Field } from '../ui/field';
import { FormPage } from '../ui/form-page';
import { TextField } from '../ui/text-field';
import { WhenField } from './when-field';

const OUTCOMES = ['success', 'accident', null] as const;

/** The count of characters shows only once the limit is near. */
const COUNT_FROM = 0.8 * NOTE_LIMIT;

export function EventForm({ id, start }: { id?: string; start: EventDraft }): ReactNode {
  const form = useForm<EventDraft>({
    defaultValues: start,
    resolver: standardSchemaResolver(eventDraftRules(start.when, Date.now)),
  });
  const { control, formState } = form;
  const { errors } = formState;
  const { field: dog } = useController({ control, name: 'dogId' });
  const { field: category } = useController({ control, name: 'categoryId' });
  const { field: when } = useController({ control, name: 'when' });
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: note } = useController({ control, name: 'note' });
  const { field: photos } = useController({ control, name: 'photos' });
  const isPotty = useCategories().some((each) => each.id === category.value && each.isPotty);
  const noteLength = visibleLength(note.value);
  const room = MAX_PHOTOS - photos.value.length;

  return (
    <FormPage
      title={id ? 'Edit event' : 'Log an event'}
      form={form}
      onSave={(draft) => (id ? updateEvent(id, draft) : createEvent(draft).then(announceLogged))}
      removal={
        id === undefined
          ? undefined
          : {
              title: 'Delete this event?',
              message: 'Its note and photos go with it. This can’t be undone.',
              run: () => deleteEvent(id),
            }
      }
    >
      <DogChoice value={dog.value} onChange={dog.onChange} />
      <CategoryChoice
        value={category.value}
        onChange={category.onChange}
        error={errors.categoryId?.message}
      />
      <WhenField value={when.value} onChange={when.onChange} error={errors.when?.message} />
      {isPotty && (
        <Field label="Outcome">
          <ChipSet label="Outcome">
            {OUTCOMES.map((each) => (
              <Chip
                key={each}
                label={each ? OUTCOME_NAMES[each] : 'Not rated'}
                selected={each === outcome.value}
                onPress={() => outcome.onChange(each)}
              />
            ))}
          </ChipSet>
        </Field>
      )}
      <TextField
        label="Note"
        placeholder="Anything worth remembering"
        multiline
        value={note.value}
        onChangeText={note.onChange}
        error={errors.note?.message}
        hint={noteLength >= COUNT_FROM ? `${noteLength} of ${NOTE_LIMIT} characters` : undefined}
      />
      <Field label={`Photos (up to ${MAX_PHOTOS})`} error={errors.photos?.message}>
        {photos.value.length > 0 && (
          <Thumbnails
            pictures={photos.value.map((photo) => ('id' in photo ? photo.localUri : photo))}
            onRemove={(removed) =>
              photos.onChange(photos.value.filter((_, index) => index !== removed))
            }
          />
        )}
        {room > 0 && (
          <PictureButtons
            limit={room}
            onPicked={(picked) => photos.onChange([...form.getValues('photos'), ...picked])}
          />
        )}
      </Field>
    </FormPage>
  );
}
