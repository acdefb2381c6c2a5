/** A dog's name, birth date and photo: the same fields in onboarding and in the dog's own page. */
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { Control, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentDay } from '@/lib/clock';
import { addDays } from '@/lib/rules/days';
import { dogDraftRules } from '@/lib/rules/dog-draft';
import type { DogDraft } from '@/lib/rules/dog-draft';
import { dayAs } from '@/lib/rules/time-text';
import type { Dog } from '@/lib/rules/types';
import { size, space } from '@/theme';

import { PictureButtons } from '../photos/picture-buttons';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { DayPicker } from '../ui/day-picker';
import { Field } from '../ui/field';
import { FoldRow } from '../ui/fold-row';
import { TextField } from '../ui/text-field';
import { DogPortrait } from './dog-portrait';

/** Where the birth date picker starts: most puppies come home at eight weeks. */
const HOMECOMING_DAYS = 56;

export function useDogForm(dog?: Dog): UseFormReturn<DogDraft> {
  return useForm<DogDraft>({
    resolver: standardSchemaResolver(dogDraftRules(useCurrentDay())),
    defaultValues: {
      name: dog?.name ?? '',
      birthDate: dog?.birthDate ?? null,
      photo: dog?.photoUri ?? null,
    },
  });
}

type Props = { control: Control<DogDraft>; nameTestID?: string; onSubmit?: () => void };

export function DogFields({ control, nameTestID, onSubmit }: Props): ReactNode {
  const today = useCurrentDay();
  const name = useController({ control, name: 'name' });
  const birth = useController({ control, name: 'birthDate' });
  const { field: photo } = useController({ control, name: 'photo' });
  const born = birth.field.value;
  return (
    <>
      <TextField
        testID={nameTestID}
        label="Name"
        placeholder="Your dog’s name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={name.field.value}
        onChangeText={name.field.onChange}
        onSubmitEditing={onSubmit}
        error={name.fieldState.error?.message}
      />
      <Field label="Birth date (optional)" error={birth.fieldState.error?.message}>
        {born === null ? (
          <Button
            kind="plain"
            label="Add birth date"
            onPress={() => birth.field.onChange(addDays(today, -HOMECOMING_DAYS))}
          />
        ) : (
          <RowCard>
            <FoldRow
              label="Born"
              value={dayAs(born, 'MMM D, YYYY')}
              startOpen={birth.fieldState.isDirty}
            >
              <DayPicker day={born} onChange={birth.field.onChange} />
              <Button
                kind="link"
                label="Remove birth date"
                onPress={() => birth.field.onChange(null)}
              />
            </FoldRow>
          </RowCard>
        )}
      </Field>
      <Field label="Photo (optional)">
        <View style={styles.photo}>
          <DogPortrait photo={photo.value} diameter={size.thumbnail} />
          <View style={styles.buttons}>
            <PictureButtons limit={1} onPicked={([picture]) => photo.onChange(picture)}>
              {photo.value !== null && <Chip label="Remove" onPress={() => photo.onChange(null)} />}
            </PictureButtons>
          </View>
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { flex: 1 },
});
