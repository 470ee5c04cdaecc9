import { type Language, LANGUAGES } from '@domain/language';
import { getCalendars, getLocales } from 'expo-localization';

/** The first of the phone's languages that we speak. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((ours) => ours === languageCode),
  );
  return spoken[0] ?? 'en';
}

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
