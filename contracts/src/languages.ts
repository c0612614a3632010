import { z } from 'zod';

// prettier-ignore
export const LANGUAGE_CODES = ['en', 'hi', 'te', 'ta', 'kn', 'ml', 'gu', 'bn', 'mr', 'pa', 'or', 'as', 'sa', 'ur'] as const;

export const languageCodeSchema = z.enum(LANGUAGE_CODES);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

export interface Language {
  englishName: string;
  nativeName: string;
  /** The Unicode script property value of the language's usual script. */
  script: string;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { englishName: 'English', nativeName: 'English', script: 'Latin' },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी', script: 'Devanagari' },
  te: { englishName: 'Telugu', nativeName: 'తెలుగు', script: 'Telugu' },
  ta: { englishName: 'Tamil', nativeName: 'தமிழ்', script: 'Tamil' },
  kn: { englishName: 'Kannada', nativeName: 'ಕನ್ನಡ', script: 'Kannada' },
  ml: { englishName: 'Malayalam', nativeName: 'മലയാളം', script: 'Malayalam' },
  gu: { englishName: 'Gujarati', nativeName: 'ગુજરાતી', script: 'Gujarati' },
  bn: { englishName: 'Bengali', nativeName: 'বাংলা', script: 'Bengali' },
  mr: { englishName: 'Marathi', nativeName: 'मराठी', script: 'Devanagari' },
  pa: { englishName: 'Punjabi', nativeName: 'ਪੰਜਾਬੀ', script: 'Gurmukhi' },
  or: { englishName: 'Odia', nativeName: 'ଓଡ଼ିଆ', script: 'Oriya' },
  as: { englishName: 'Assamese', nativeName: 'অসমীয়া', script: 'Bengali' },
  sa: { englishName: 'Sanskrit', nativeName: 'संस्कृतम्', script: 'Devanagari' },
  ur: { englishName: 'Urdu', nativeName: 'اردو', script: 'Arabic' },
};

export function isRightToLeftLanguage(language: LanguageCode): boolean {
  return LANGUAGES[language].script === 'Arabic';
}
