import { getCharacterGrams, getPaddedWords, type Passage } from '../sources/passages';
import { containsNumbers, extractNumbers } from './numbers';

const MIN_TRIGRAM_COVERAGE = 0.6;

/** What the check compares: the character trigrams and the numbers of a claim. */
export interface ClaimTerms {
  trigrams: string[];
  numbers: number[];
}

export interface LexicalResult {
  /** `undecided` means that the wording differs, which only the model check can judge. */
  verdict: 'match' | 'number_absent' | 'undecided';
  /** The passage that matched, or else the closest one. */
  passage: Passage | undefined;
}

export function getClaimTerms(claim: string): ClaimTerms {
  return {
    trigrams: getPaddedWords(claim).flatMap((word) => getCharacterGrams(word, 3)),
    numbers: extractNumbers(claim),
  };
}

export function computeTrigramCoverage({ trigrams }: ClaimTerms, normalizedText: string): number {
  return trigrams.filter((trigram) => normalizedText.includes(trigram)).length / (trigrams.length || 1);
}

/** Compares `claim` with the passages of the source that it cites. */
export function checkClaimLexically(claim: string, passages: Passage[]): LexicalResult {
  const terms = getClaimTerms(claim);
  const candidates = passages
    .map((passage) => ({ passage, coverage: computeTrigramCoverage(terms, passage.normalizedText) }))
    .sort((first, second) => second.coverage - first.coverage);

  const match = candidates.find(
    ({ passage, coverage }) => coverage >= MIN_TRIGRAM_COVERAGE && containsNumbers(passage, terms.numbers),
  );
  if (match) return { verdict: 'match', passage: match.passage };

  const hasEveryNumber = terms.numbers.every((number) =>
    candidates.some(({ passage }) => containsNumbers(passage, [number])),
  );
  return { verdict: hasEveryNumber ? 'undecided' : 'number_absent', passage: candidates[0]?.passage };
}
