/** Submits a form exactly once, however fast the taps, and keeps the reason if saving fails. */
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { explain } from '@/lib/rules/refusal';

export type Submit = { submit: () => void; busy: boolean; failure: string | null };

export function useSubmit<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  save: (values: Valid) => Promise<unknown>,
): Submit {
  // Stays set after a save that worked: the page is still there while it slides away.
  const claimed = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  function submit(): void {
    if (claimed.current) return;
    claimed.current = true;
    setFailure(null);
    const release = (): void => void (claimed.current = false);
    form
      .handleSubmit((values) => save(values), release)()
      .catch((error: unknown) => {
        release();
        setFailure(explain(error));
      });
  }

  return { submit, busy: form.formState.isSubmitting, failure };
}
