import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { deskActions } from './useDesk';

/** Keeps what is typed in a form while the operator looks at something else. `key` names its subject. */
export function useDraft<Values extends FieldValues, Parsed>(
  key: string,
  { reset, subscribe }: UseFormReturn<Values, unknown, Parsed>,
): void {
  useEffect(() => {
    const draft = deskActions.readDraft(key);
    if (draft) reset(draft as Values, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => deskActions.keepDraft(key, { ...values }),
    });
  }, [key, reset, subscribe]);
}
