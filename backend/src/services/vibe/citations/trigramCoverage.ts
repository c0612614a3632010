import { getCharacterGrams, getNormalizedWords } from '../sources/passages';

/** From this coverage on, a text counts as sharing the wording of another. */
export const MIN_TRIGRAM_COVERAGE = 0.6;

/**
 * The distinct trigrams of the words of `text`. A word's start is padded, so its first letter counts too. Its end is
 * not, because inflection changes it.
 */
export function getTrigrams(text: string): string[] {
  const trigrams = getNormalizedWords(text).flatMap((word) => [
    ` ${word.charAt(0)}`,
    ...getCharacterGrams(` ${word}`, 3),
  ]);
  return [...new Set(trigrams)];
}

export function computeTrigramCoverage(trigrams: string[], normalizedText: string): number {
  return trigrams.filter((trigram) => normalizedText.includes(trigram)).length / (trigrams.length || 1);
}
