// Older Malayalam keyboards write a chillu letter as consonant, virama and zero-width joiner.
const CHILLU_BY_CONSONANT: Record<string, string> = { ണ: 'ൺ', ന: 'ൻ', ര: 'ർ', ല: 'ൽ', ള: 'ൾ', ക: 'ൿ' };
const CHILLU_SEQUENCE = /([ണനരലളക])\u0d4d\u200d/g;

// Arabic keyboards have yeh and kaf at other code points than Urdu keyboards.
const URDU_LETTER_BY_ARABIC_LETTER: Record<string, string> = { '\u064a': '\u06cc', '\u0643': '\u06a9' };
const ARABIC_LETTERS = /[\u064a\u0643]/g;

const OPTIONAL_URDU_MARKS = /[\u064b-\u0652]|\u0670|\u0640/g;
const JOINERS = /\u200c|\u200d/g;

/** Gives equivalent spellings one form. Indic vowel signs stay, because they distinguish words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(CHILLU_SEQUENCE, (sequence, consonant: string) => CHILLU_BY_CONSONANT[consonant] ?? sequence)
    .replace(ARABIC_LETTERS, (letter) => URDU_LETTER_BY_ARABIC_LETTER[letter] ?? letter)
    .replace(OPTIONAL_URDU_MARKS, '')
    .replace(JOINERS, '');
}

/** The distinct normalized words of `text`. They contain only letters, marks and digits. */
export function extractSearchTerms(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,99}/gu))];
}
