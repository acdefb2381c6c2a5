/** Asks a question that goes when its page does: a browser's Back works while the dialog is open. */
import { useEffect, useRef } from 'react';

import { ask, useAppStore } from '@/lib/store';
import type { Question } from '@/lib/store';

export function usePageQuestion(): (question: Question) => Promise<boolean> {
  const asked = useRef<unknown>(null);
  useEffect(
    () => () => {
      const { dialog } = useAppStore.getState();
      if (dialog === asked.current) dialog?.answer(false);
    },
    [],
  );
  return (question) => {
    const answer = ask(question);
    asked.current = useAppStore.getState().dialog;
    return answer;
  };
}
