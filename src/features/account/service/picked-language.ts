import type { Language } from '@domain/language';

import { showLanguage } from '@/shared/i18n/shown-language';

let picked: Language | undefined;

/** A choice made before there is a profile to keep it in. */
export function pickLanguage(language: Language): void {
  picked = language;
  showLanguage(language);
}

export function takePickedLanguage(): Language | undefined {
  const language = picked;
  picked = undefined;
  return language;
}
