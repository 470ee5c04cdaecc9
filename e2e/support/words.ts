import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Language } from '@domain/language';
import { createInstance } from 'i18next';

import { PROJECT_ROOT } from '../../tools/command-line';

const FOLDER = join(PROJECT_ROOT, 'src/shared/i18n/text');
const load = createRequire(__filename);

// Read from the folder, since the catalogue leaves out the text that is loaded on demand.
const subjects = readdirSync(FOLDER)
  .filter((file) => /^[\w-]+\.ts$/.test(file))
  .flatMap((file) => Object.entries<Record<Language, object>>(load(join(FOLDER, file))));

export const SUBJECT_NAMES = subjects.map(([name]) => name);

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** The app's own words in one language. An unknown key fails at once. */
export function wordsIn(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      [language]: { translation: Object.fromEntries(subjects.map(([name, text]) => [name, text[language]])) },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The app has no text for ${key}.`);
    },
  });
  return i18n.t as Translate;
}
