import type { Language } from '@domain/language';

/** One feature's words. Spanish and Portuguese must have exactly the keys that English has. */
export function defineText<Words>(text: {
  en: Words;
  es: NoInfer<Words>;
  pt: NoInfer<Words>;
}): Record<Language, Words> {
  return text;
}
