import { sql, type RawBuilder } from 'kysely';

/**
 * The right side of `column = …` for a list of UUIDs, which may be empty. The statement's text does not depend on the
 * length of `ids`, and the subquery hides that length from the planner, so one prepared plan serves every call.
 */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any((select ${ids}::uuid[])::uuid[])`;
}
