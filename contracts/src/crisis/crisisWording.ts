import { LATIN_CRISIS_PATTERNS, NATIVE_SCRIPT_CRISIS_PATTERNS } from './crisisPatterns';

// Apostrophes, joiners, Urdu vowel marks, and the nuktas of Devanagari, Bengali, Gurmukhi and Odia.
const OPTIONAL_CHARACTERS = /['‘’ʼ`]|\u200c|\u200d|[\u064b-\u0652]|\u093c|\u09bc|\u0a3c|\u0b3c/g;

/** Spellings that keyboards produce for the same letter: Malayalam chillus, chandrabindu, and Arabic for Urdu. */
const LETTER_VARIANTS: [variant: RegExp, letter: string][] = [
  [/ന്\u200d/g, 'ൻ'],
  [/ല്\u200d/g, 'ൽ'],
  [/\u0901/g, '\u0902'],
  [/\u064a/g, '\u06cc'],
  [/\u0643/g, '\u06a9'],
  [/\u0647/g, '\u06c1'],
];

function normalizeSpelling(text: string): string {
  return LETTER_VARIANTS.reduce(
    (result, [variant, letter]) => result.replace(variant, letter),
    text.normalize('NFKC'),
  ).replace(OPTIONAL_CHARACTERS, '');
}

function joinPatterns(patternsByLanguage: Record<string, string[]>): string {
  return normalizeSpelling(Object.values(patternsByLanguage).flat().join('|'));
}

const LATIN_WORDING = new RegExp(`\\b(${joinPatterns(LATIN_CRISIS_PATTERNS)})\\b`);
const NATIVE_SCRIPT_WORDING = new RegExp(joinPatterns(NATIVE_SCRIPT_CRISIS_PATTERNS));

/** Whether `text` has wording of suicide or self-harm. It matches phrases, so it works offline and misses cases. */
export function containsCrisisWording(text: string): boolean {
  const normalizedText = normalizeSpelling(text)
    .toLowerCase()
    .replace(/[\s-]+/g, ' ');
  return LATIN_WORDING.test(normalizedText) || NATIVE_SCRIPT_WORDING.test(normalizedText);
}
