import { joinMemberText } from '@saanjh/contracts/journal/entries';
import { extractSearchTerms, normalizeSearchText } from '@saanjh/contracts/searchText';
import type { LocalEntry } from './journalWrite';

const WORDS_BEFORE_MATCH = 5;
const EXCERPT_WORD_COUNT = 40;

// An entry object is replaced when it changes, so each is normalised once.
const normalizedTexts = new WeakMap<LocalEntry, string>();

function getNormalizedText(entry: LocalEntry): string {
  const text = normalizedTexts.get(entry) ?? normalizeSearchText(joinMemberText(entry));
  normalizedTexts.set(entry, text);
  return text;
}

/** The entries whose own text contains every word of `query`, also inside longer words. */
export function searchEntries(entries: LocalEntry[], query: string): LocalEntry[] {
  const terms = extractSearchTerms(query);
  if (terms.length === 0) return [];
  return entries.filter((entry) => terms.every((term) => getNormalizedText(entry).includes(term)));
}

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** The words around the first match of `query`, or the first words. Whole words, so that no conjunct is split. */
export function createExcerpt(text: string, query: string): ExcerptWord[] {
  const terms = extractSearchTerms(query);
  const isMatch = (word: string): boolean => terms.some((term) => normalizeSearchText(word).includes(term));
  const words = text.split(/\s+/);
  const startIndex = Math.max(0, words.findIndex(isMatch) - WORDS_BEFORE_MATCH);
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .map((word) => ({ text: word, isMatch: isMatch(word) }));
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerpt] : excerpt;
}
