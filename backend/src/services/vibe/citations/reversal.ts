import { createPassage, getNormalizedWords } from '../sources/passages';
import { splitSentences } from '../sources/sentences';
import { containsNumbers, extractNumbers } from './numbers';
import { REVERSING_WORD_PATTERNS } from './reversingWords';
import { computeTrigramCoverage, getTrigrams } from './trigramCoverage';

const CLAUSE_SEPARATOR = /[,،](?!\d)|[;()—]| but /;
// The scope of a negation is this many words on each side of it, within its clause.
const SCOPE_WORD_COUNT = 2;
const MIN_REPETITION_COVERAGE = 0.8;
const MAX_REPLACED_WORD_COUNT = 2;
// English articles, and the auxiliaries that a negation adds or contracts with.
const FUNCTION_WORD = /^(?:an?|the|(?:is|are|do|does|did)n?)$/;

function getContentWords(text: string): string[] {
  return getNormalizedWords(text).filter((word) => !FUNCTION_WORD.test(word));
}

/** The content words of each clause of `text`. */
function splitClauses(text: string): string[][] {
  return splitSentences(text)
    .flatMap((sentence) => sentence.split(CLAUSE_SEPARATOR))
    .map(getContentWords);
}

function listNegatedScopes(clause: string[], negationPattern: RegExp): string[] {
  return clause.flatMap((word, index) => {
    if (!negationPattern.test(word)) return [];
    const wordsBefore = clause.slice(0, index).slice(-SCOPE_WORD_COUNT);
    const wordsAfter = clause.slice(index + 1, index + 1 + SCOPE_WORD_COUNT);
    return [...wordsBefore, ...wordsAfter].join(' ');
  });
}

function findRepeatingClause(text: string, clauses: string[][]): string[] | undefined {
  const trigrams = getTrigrams(text);
  const [closest] = clauses
    .map((clause) => ({ clause, coverage: computeTrigramCoverage(trigrams, ` ${clause.join(' ')}`) }))
    .sort((first, second) => second.coverage - first.coverage);
  return closest && closest.coverage >= MIN_REPETITION_COVERAGE ? closest.clause : undefined;
}

/** Whether one of `claim` and `quote` repeats, without the negation, words that the other negates. */
function hasDifferentNegation(claim: string, quote: string, negationPattern: RegExp): boolean {
  const isNegated = (clause: string[]): boolean => clause.some((word) => negationPattern.test(word));
  const isNegationDropped = (clauses: string[][], otherClauses: string[][]): boolean =>
    clauses
      .flatMap((clause) => listNegatedScopes(clause, negationPattern))
      .map((scope) => findRepeatingClause(scope, otherClauses))
      .some((clause) => clause && !isNegated(clause));

  const claimClauses = splitClauses(claim);
  const quoteClauses = splitClauses(quote);
  if (isNegationDropped(quoteClauses, claimClauses) || isNegationDropped(claimClauses, quoteClauses))
    return true;
  // A short claim can lie inside a negated clause without repeating the whole scope.
  const claimWords = claimClauses.flat();
  return !isNegated(claimWords) && isNegated(findRepeatingClause(claimWords.join(' '), quoteClauses) ?? []);
}

/** Whether `claim` copies `sentence` but for a few adjacent words, in whose position `sentence` has others. */
function hasReplacedWords(claim: string, sentence: string): boolean {
  const claimWords = getContentWords(claim);
  const sentenceWords = getContentWords(sentence);
  // One number has several spellings, such as 40 and 40.00.
  const hasEveryNumber = containsNumbers(createPassage(sentence), extractNumbers(claim));
  const isNewWord = (word: string): boolean =>
    !sentenceWords.includes(word) && !(hasEveryNumber && /^\d/.test(word));
  const firstIndex = claimWords.findIndex(isNewWord);
  const lastIndex = claimWords.findLastIndex(isNewWord);
  if (firstIndex === -1 || lastIndex - firstIndex >= MAX_REPLACED_WORD_COUNT) return false;

  const wordBefore = claimWords[firstIndex - 1];
  const wordAfter = claimWords[lastIndex + 1];
  return sentenceWords.some((word, index) => {
    if (claimWords.includes(word) || sentenceWords[index - 1] !== wordBefore) return false;
    const nextWords = sentenceWords.slice(index + 1, index + 1 + MAX_REPLACED_WORD_COUNT);
    return (
      wordAfter === undefined || nextWords.find((nextWord) => claimWords.includes(nextWord)) === wordAfter
    );
  });
}

/** Whether `claim` may say the opposite of `quote`, although they share most of their wording. */
export function mayReverseQuote(claim: string, quote: string): boolean {
  return (
    REVERSING_WORD_PATTERNS.some((pattern) => hasDifferentNegation(claim, quote, pattern)) ||
    splitSentences(quote).some((sentence) => hasReplacedWords(claim, sentence))
  );
}
