import { computeTrigramCoverage, getTrigrams, MIN_TRIGRAM_COVERAGE } from '../citations/trigramCoverage';
import { normalizeForMatching } from '../sources/passages';
import { splitSentences } from '../sources/sentences';
import type { StoredExchange } from './history';

/**
 * The posts that `history` cites and the new answer may repeat. Unlike the journal mark, they do not pass to every later
 * answer, because another member could then empty the rest of a thread by deleting one post.
 */
export function findRepeatedPostIds(
  history: StoredExchange[],
  { content, hasSources }: { content: string; hasSources: boolean },
): string[] {
  const postClaims = history.flatMap((exchange) => exchange.postClaims);
  if (postClaims.length === 0) return [];

  const sentences = splitSentences(content).map(normalizeForMatching);
  const repeatedClaims = postClaims.filter(({ claim }) => {
    const trigrams = getTrigrams(claim);
    return sentences.some((sentence) => computeTrigramCoverage(trigrams, sentence) >= MIN_TRIGRAM_COVERAGE);
  });
  // A direct follow-up can translate or summarize the previous answer with none of its wording.
  const previousClaims = hasSources ? [] : (history.at(-1)?.postClaims ?? []);
  return [...new Set([...repeatedClaims, ...previousClaims].map(({ postId }) => postId))];
}
