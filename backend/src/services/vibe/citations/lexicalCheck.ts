import type { Passage } from '../sources/passages';
import { containsNumbers, extractNumbers } from './numbers';
import { findClosestExcerpt } from './quotes';
import { mayReverseQuote } from './reversal';
import { computeTrigramCoverage, getTrigrams, MIN_TRIGRAM_COVERAGE } from './trigramCoverage';

export interface LexicalResult {
  /** `undecided` means that the wording differs or may reverse the source, which only the model check can judge. */
  verdict: 'match' | 'number_absent' | 'undecided';
  /** The passage that matched, or else the closest one. */
  passage: Passage | undefined;
}

/** Compares `claim` with the passages of the source that it cites. */
export function checkClaimLexically(claim: string, passages: Passage[]): LexicalResult {
  const trigrams = getTrigrams(claim);
  const numbers = extractNumbers(claim);
  const candidates = passages
    .map((passage) => ({ passage, coverage: computeTrigramCoverage(trigrams, passage.normalizedText) }))
    .sort((first, second) => second.coverage - first.coverage);

  const match = candidates.find(
    ({ passage, coverage }) => coverage >= MIN_TRIGRAM_COVERAGE && containsNumbers(passage, numbers),
  );
  if (match) {
    const { quote } = findClosestExcerpt(claim, match.passage);
    return { verdict: mayReverseQuote(claim, quote) ? 'undecided' : 'match', passage: match.passage };
  }

  const hasEveryNumber = numbers.every((number) =>
    candidates.some(({ passage }) => containsNumbers(passage, [number])),
  );
  return { verdict: hasEveryNumber ? 'undecided' : 'number_absent', passage: candidates[0]?.passage };
}
