import { languageCodeSchema, type LanguageCode } from '@saanjh/contracts/languages';

export function getSpeechLocale(language: LanguageCode): string {
  return `${language}-IN`;
}

/** Returns the language of a locale such as `hi-IN` or `pa_Guru_IN`, or null if the app does not have it. */
export function parseLocaleLanguage(locale: string): LanguageCode | null {
  return languageCodeSchema.safeParse(locale.split(/[-_]/)[0]).data ?? null;
}
