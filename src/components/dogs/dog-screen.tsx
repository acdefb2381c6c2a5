/** Adds a dog, or edits one. */
import { Redirect } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { saveDog } from '@/lib/actions/dogs';
import { usePremium } from '@/lib/queries/premium';
import { useRoster } from '@/lib/queries/roster';
import { isAllowed } from '@/lib/rules/free-tier';

import { FormPage } from '../ui/form-page';
import { DogFields, useDogForm } from './dog-fields';
import { useActiveDogCount } from './use-add-dog';

export function DogScreen({ id }: { id?: string }): ReactNode {
  const dog = useRoster().dogs.find((each) => each.id === id);
  const form = useDogForm(dog);
  // Settled as the page opens: saving the second dog must not turn it into the Paywall.
  const [hadRoom] = useState(isAllowed('dogs', useActiveDogCount() + 1, usePremium()));
  if (!dog && !hadRoom) return <Redirect href="/paywall?gate=dogs" />;
  return (
    <FormPage
      title={dog ? 'Edit dog' : 'Add a dog'}
      form={form}
      onSave={(draft) => saveDog(draft, dog?.id)}
    >
      <DogFields control={form.control} />
    </FormPage>
  );
}
