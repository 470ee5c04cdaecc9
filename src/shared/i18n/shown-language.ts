import { type Language, languageSchema } from '@domain/language';

import { keychain } from '@/shared/device/keychain';
import { warn } from '@/shared/warn';

import { i18n } from '.';

// Beside the sign-in rather than in SQLite, because the console and the sign-in screen need it too.
const KEY = 'vigiamar.language';

export function showLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  keychain.write(KEY, language).catch(warn('The language was not saved'));
}

export async function restoreLanguage(): Promise<void> {
  const { data } = languageSchema.safeParse(
    await keychain.read(KEY).catch(warn('The language was not read')),
  );
  if (data) await i18n.changeLanguage(data);
}
