import type { Citation } from '@saanjh/contracts/vibe/sources';
import { normalizeForMatching, type Passage } from '../sources/passages';
import { findSentenceRanges, type TextRange } from '../sources/sentences';
import { extractNumbers } from './numbers';
import { computeTrigramCoverage, getTrigrams } from './trigramCoverage';

const MAX_QUOTE_SENTENCE_COUNT = 3;
// One more sentence joins the quote only when it covers this much more of the claim.
const EXTRA_SENTENCE_PENALTY = 0.15;
const NUMBER_BONUS = 0.2;
// Unrelated sentences of one language share about this much by chance.
const MIN_QUOTE_SCORE = 0.25;

export type Excerpt = Pick<Citation, 'textBefore' | 'quote' | 'textAfter'>;

export const EMPTY_EXCERPT: Excerpt = { textBefore: '', quote: '', textAfter: '' };

/** Cuts `range` from `passage`, with one sentence of context on each side. */
export function cutExcerpt({ text }: Passage, { start, end }: TextRange): Excerpt {
  const sentences = findSentenceRanges(text);
  const previousSentence = sentences.findLast((sentence) => sentence.end <= start);
  const nextSentence = sentences.find((sentence) => sentence.start >= end);
  return {
    textBefore: text.slice(previousSentence?.start ?? start, start),
    quote: text.slice(start, end),
    textAfter: text.slice(end, nextSentence?.end ?? end),
  };
}

function scoreQuote(terms: { trigrams: string[]; numbers: number[] }, quote: string): number {
  const quoteNumbers = extractNumbers(quote);
  const sharedNumberCount = terms.numbers.filter((number) => quoteNumbers.includes(number)).length;
  return (
    computeTrigramCoverage(terms.trigrams, normalizeForMatching(quote)) + sharedNumberCount * NUMBER_BONUS
  );
}

/** The run of sentences in `passage` that is closest to `claim`. Empty when none resembles it. */
export function findClosestExcerpt(claim: string, passage: Passage): Excerpt {
  const terms = { trigrams: getTrigrams(claim), numbers: extractNumbers(claim) };
  const sentences = findSentenceRanges(passage.text);
  const [best] = sentences
    .flatMap(({ start }, firstIndex) =>
      sentences
        .slice(firstIndex, firstIndex + MAX_QUOTE_SENTENCE_COUNT)
        .map(({ end }, extraSentenceCount) => ({
          range: { start, end },
          score:
            scoreQuote(terms, passage.text.slice(start, end)) - extraSentenceCount * EXTRA_SENTENCE_PENALTY,
        })),
    )
    .sort((first, second) => second.score - first.score);
  return best && best.score >= MIN_QUOTE_SCORE ? cutExcerpt(passage, best.range) : EMPTY_EXCERPT;
}
