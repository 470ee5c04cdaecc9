import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfile } from '@/features/account';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { warn } from '@/shared/warn';

import { deleteAccount, eraseFromPhone, isAccountGone } from '../service/delete-account';

export function useDeletion(): UseMutationResult<void, Error, void> {
  const accountId = useAccountId();
  return useMutation({ mutationFn: () => deleteAccount(accountId) });
}

export function useEraseLocalData(): UseMutationResult<void, Error, void> {
  const accountId = useAccountId();
  return useMutation({ mutationFn: () => eraseFromPhone(accountId) });
}

/** Finishes a deletion that was made on another device, or cut short on this one. */
export function useDeletionWatch(): void {
  const accountId = useAccountId();
  const { error } = useProfile();
  useEffect(() => {
    if (isAccountGone(error)) eraseFromPhone(accountId).catch(warn('Could not erase the deleted account'));
  }, [error, accountId]);
}
