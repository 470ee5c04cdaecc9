import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DriftForm } from './useDriftForm';

/** Clears the mutation's error when a form value changes, since the error describes the previous values. */
export function useClearErrorOnEdit(
  { subscribe }: DriftForm,
  { isError, reset }: Pick<UseMutationResult, 'isError' | 'reset'>,
): void {
  useEffect(() => {
    if (!isError) return;
    return subscribe({ formState: { values: true }, callback: () => reset() });
  }, [isError, reset, subscribe]);
}
