import type { Language } from '@domain/language';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sendProfileChanges, takePickedLanguage, useServerProfile } from '@/features/account';
import { showLanguage } from '@/shared/i18n/shown-language';

/** Shows a language at once, and saves it in the profile so that the operator's mail follows. */
export function useLanguageChange(): UseMutationResult<unknown, Error, Language> {
  return useMutation({
    scope: { id: 'language' },
    onMutate: showLanguage,
    mutationFn: (language: Language) => sendProfileChanges({ language }),
  });
}

/** The console speaks the profile's language, unless another was picked on the way in. */
export function useOperatorLanguage(): void {
  const saved = useServerProfile().data?.language;
  const { mutate: change } = useLanguageChange();
  useEffect(() => {
    if (!saved) return;
    const picked = takePickedLanguage();
    if (picked) change(picked);
    else showLanguage(saved);
  }, [saved, change]);
}
