import type { Context } from '../../context';
import { listPublishedCommentTexts } from './comment.repository';

/** Reads all of `commentIds` in one query. Deleted and hidden comments are absent. The caller checks access. */
export async function getCommentTextsById(
  context: Context,
  commentIds: string[],
): Promise<Map<string, string>> {
  if (commentIds.length === 0) return new Map();
  const rows = await listPublishedCommentTexts(context.db, commentIds);
  return new Map(rows.map((row) => [row.id, row.text]));
}
