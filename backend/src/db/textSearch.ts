import { extractSearchTerms } from '@saanjh/contracts/posts/searchText';
import { sql, type RawBuilder } from 'kysely';

// PostgreSQL's own parser splits words of Indian scripts, differently in each locale. So terms are made here,
// and reach PostgreSQL through `array_to_tsvector` and a cast to `tsquery`, which do not parse.

const MAX_QUERY_TERM_COUNT = 12;

export function createSearchVector(text: string): RawBuilder<string> {
  return sql<string>`array_to_tsvector(${extractSearchTerms(text)}::text[])`;
}

/**
 * A `tsquery` that requires every term of `text`, or null when it has none. A term of at least `minPrefixLength`
 * code units matches as a prefix; a shorter one matches a whole word.
 */
export function createTextQuery(text: string, minPrefixLength: number): RawBuilder<string> | null {
  const terms = extractSearchTerms(text).slice(0, MAX_QUERY_TERM_COUNT);
  if (terms.length === 0) return null;
  const operands = terms.map((term) => (term.length >= minPrefixLength ? `'${term}':*` : `'${term}'`));
  return sql<string>`${operands.join(' & ')}::tsquery`;
}
