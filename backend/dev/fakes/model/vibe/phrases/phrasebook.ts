import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import { BASIC_PHRASES } from './basicPhrases';
import { ENGLISH_PHRASES, HINDI_PHRASES, ROMANIZED_HINDI_PHRASES, TAMIL_PHRASES } from './completePhrases';
import type { Phrases } from './phraseTypes';

const PHRASES = { ...BASIC_PHRASES, en: ENGLISH_PHRASES, hi: HINDI_PHRASES, ta: TAMIL_PHRASES };

/** `description` starts with the English name of a language, as in `Hindi, in Latin script`. */
export function parseLanguage(description: string): LanguageCode {
  return LANGUAGE_CODES.find((code) => description.startsWith(LANGUAGES[code].englishName)) ?? 'en';
}

/** A phrase that the language lacks is given in English. */
export function getPhrases(replyLanguage: string): Phrases {
  const language = parseLanguage(replyLanguage);
  if (language === 'hi' && replyLanguage.includes('Latin')) return ROMANIZED_HINDI_PHRASES;
  return { ...ENGLISH_PHRASES, ...PHRASES[language] };
}
