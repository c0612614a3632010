import { sql } from 'kysely';
import type { Context } from '../../context';

/** Reads all of `commentIds` in one query. Deleted and hidden comments are absent. The caller checks access. */
export async function getCommentTextsById(
  context: Context,
  commentIds: string[],
): Promise<Map<string, string>> {
  if (commentIds.length === 0) return new Map();
  const rows = await context.db
    .selectFrom('comments')
    .select(['id', 'text'])
    .where('id', '=', sql<string>`any(${commentIds}::uuid[])`)
    .where('state', '=', 'published')
    .execute();
  return new Map(rows.map((row) => [row.id, row.text]));
}
