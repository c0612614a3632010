import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';

export interface DetectedLanguage {
  language: LanguageCode;
  /** An Indian language written in Latin letters. */
  isRomanized: boolean;
}

/** Letters and words that tell a language from the first language of the same script. */
const SHARED_SCRIPT_MARKERS: Partial<Record<LanguageCode, RegExp>> = {
  mr: /ळ|आहे|आहात|नाही|काय |कधी|कसा|कशी|मला|माझ|तुम्ही|यांना|बद्दल|कर की /,
  sa: /अस्ति|अस्मि|भवा[नम]्|भवती|किम्|किं |[यख]तु:|कथम्|कथं|अहम्|अहं |कदा|नमः|वादः|म्(?:[\s?।]|$)/,
  as: /[ৰৱ]|কেনে|আপুনি|মই /,
};

const ROMANIZED_WORDS: Partial<Record<LanguageCode, RegExp>> = {
  hi: /\b(hai|hain|hoon|ho|kya|kab|kaise|kaisa|kyun|kahan|mujhe|mera|meri|maine|nahi|aaj|kal|bahut|yaar|karo|batao|chahiye|aur|ka|ki|ke|ko|mein|bhejo|likho|shukriya|neend|aaye|hota|hoti|karun|accha|theek)\b/gi,
  ta: /\b(enna|eppadi|eppo|irukku|irukeenga|irukinga|vanakkam|naan|enakku|romba|illa|sollu|nandri)\b/gi,
};
const MIN_ROMANIZED_WORD_COUNT = 2;
// Indian-language messages often carry English names and terms, which are longer in letters.
const MIN_NATIVE_LETTER_SHARE = 0.25;

function countMatches(text: string, pattern: RegExp | undefined): number {
  return (pattern && text.match(pattern)?.length) ?? 0;
}

function countScriptLetters(text: string, language: LanguageCode): number {
  return countMatches(text, new RegExp(`\\p{Script=${LANGUAGES[language].script}}`, 'gu'));
}

export function detectLanguage(message: string): DetectedLanguage {
  const text = message.replace(/https?:\S+/g, '');
  const minLetterCount = countMatches(text, /[\p{L}\p{M}]/gu) * MIN_NATIVE_LETTER_SHARE;
  const candidates = LANGUAGE_CODES.filter(
    (code) => code !== 'en' && countScriptLetters(text, code) > minLetterCount,
  );
  const nativeLanguage = candidates.find((code) => SHARED_SCRIPT_MARKERS[code]?.test(text)) ?? candidates[0];
  if (nativeLanguage) return { language: nativeLanguage, isRomanized: false };

  const romanizedLanguage = LANGUAGE_CODES.find(
    (code) => countMatches(text, ROMANIZED_WORDS[code]) >= MIN_ROMANIZED_WORD_COUNT,
  );
  return { language: romanizedLanguage ?? 'en', isRomanized: romanizedLanguage !== undefined };
}
