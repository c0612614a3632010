import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/schema';
import { searchSegments } from '../../db/segmentSearch';
import { isPostVisible } from '../posts/postVisibility';

/** Newest first. A repost has no terms, so it never matches. */
export function searchPostIds(
  db: Database,
  viewerId: string,
  operands: string[],
  pageQuery: PageQuery,
): Promise<Page<{ id: string }>> {
  const condition = sql<SqlBool>`state = 'published' and ${isPostVisible(viewerId)}`;
  return searchSegments(db, { tableName: 'posts', operands, condition }, pageQuery);
}
