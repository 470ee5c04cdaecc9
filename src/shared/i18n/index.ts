import { type Language, LANGUAGES } from '@domain/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceLanguage } from '@/shared/device/locale';

import * as catalogue from './catalogue';

/** The keys that `t` accepts. A part that is loaded on demand adds its own to this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Vocabulary extends Bundled {}
type Bundled = { [Subject in keyof typeof catalogue]: (typeof catalogue)[Subject]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Vocabulary };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  supportedLngs: LANGUAGES,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React never reads a string as markup.
  interpolation: { escapeValue: false },
});

export function addText(subjects: Record<string, Record<Language, object>>): void {
  for (const [subject, text] of Object.entries(subjects)) {
    for (const language of LANGUAGES)
      i18n.addResourceBundle(language, 'translation', { [subject]: text[language] });
  }
}

addText(catalogue);
