import { normalizeSearchText } from '../searchText';
import { LATIN_CRISIS_PATTERNS, NATIVE_SCRIPT_CRISIS_PATTERNS } from './crisisPatterns';

// Apostrophes, and the nuktas of Devanagari, Bengali, Gurmukhi and Odia.
const OPTIONAL_CHARACTERS = /['‘’ʼ`]|\u093c|\u09bc|\u0a3c|\u0b3c/g;

/** Also reads chandrabindu as anusvara and Arabic heh as Urdu heh, because writers interchange them. */
function normalizeSpelling(text: string): string {
  return normalizeSearchText(text)
    .replace(OPTIONAL_CHARACTERS, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/\u0647/g, '\u06c1');
}

function joinPatterns(patternsByLanguage: Record<string, string[]>): string {
  return normalizeSpelling(Object.values(patternsByLanguage).flat().join('|'));
}

const LATIN_WORDING = new RegExp(`\\b(${joinPatterns(LATIN_CRISIS_PATTERNS)})\\b`);
const NATIVE_SCRIPT_WORDING = new RegExp(joinPatterns(NATIVE_SCRIPT_CRISIS_PATTERNS));

/** Whether `text` has wording of suicide or self-harm. It matches phrases, so it works offline and misses cases. */
export function containsCrisisWording(text: string): boolean {
  const normalizedText = normalizeSpelling(text).replace(/[\s-]+/g, ' ');
  return LATIN_WORDING.test(normalizedText) || NATIVE_SCRIPT_WORDING.test(normalizedText);
}
