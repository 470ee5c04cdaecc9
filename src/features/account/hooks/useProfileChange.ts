import type { ProfileChanges } from '@domain/profile';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { replaceAnswer } from '@/shared/hooks/useSavedQuery';
import { showLanguage } from '@/shared/i18n/shown-language';

import { queueProfileChanges } from '../service/profile-queue';
import { PROFILE_QUERY, useProfile } from './useProfile';

/** A change shows at once, and reaches the server when there is signal. */
export function useProfileChange(): UseMutationResult<void, Error, ProfileChanges> {
  const accountId = useAccountId();
  const profile = useProfile().data;
  return useMutation({
    mutationFn: async (changes) => {
      await queueProfileChanges(accountId, changes);
      if (profile) await replaceAnswer(PROFILE_QUERY, accountId, { ...profile, ...changes });
      if (changes.language) showLanguage(changes.language);
    },
  });
}
