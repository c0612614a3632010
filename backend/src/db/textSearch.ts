import { extractSearchTerms } from '@saanjh/contracts/searchText';
import { sql, type RawBuilder } from 'kysely';

// PostgreSQL's own parser splits words of Indian scripts, differently in each locale. So terms are made here,
// and reach PostgreSQL through `array_to_tsvector` and a cast to `tsquery`, which do not parse.

const MAX_QUERY_TERM_COUNT = 12;

export function createSearchVector(text: string): RawBuilder<string> {
  return sql<string>`array_to_tsvector(${extractSearchTerms(text)}::text[])`;
}

/** One `tsquery` operand for each term of `text`. A term shorter than `minPrefixLength` matches only a whole word. */
export function createQueryOperands(text: string, minPrefixLength: number): string[] {
  const terms = extractSearchTerms(text).slice(0, MAX_QUERY_TERM_COUNT);
  return terms.map((term) => (term.length >= minPrefixLength ? `'${term}':*` : `'${term}'`));
}

export function matchesAllOperands(operands: string[]): RawBuilder<boolean> {
  return sql<boolean>`search_vector @@ ${operands.join(' & ')}::tsquery`;
}
