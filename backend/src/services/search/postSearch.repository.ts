import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { isPostVisible } from '../posts/postVisibility';

const RECENT_POST_COUNT = 10_000;

const ORDER_COLUMNS = { timeColumn: 'posts.createdAt', idColumn: 'posts.id' } as const;
const IS_SEARCHABLE = sql<SqlBool>`state = 'published' and kind <> 'repost'`;

/**
 * Newest first. The planner cannot estimate how common a prefix is, so the choice of plan is made here. A common
 * term fills the page from the newest posts. A term that does not is rare enough to read all its index entries.
 */
export async function searchPostIds(
  db: Database,
  viewerId: string,
  textQuery: RawBuilder<string>,
  pageQuery: PageQuery,
): Promise<Page<{ id: string }>> {
  const posts = db.selectFrom('posts').select(['id', 'authorId', 'kind', 'state', 'createdAt']);
  const isMatch = sql<SqlBool>`search_vector @@ ${textQuery}`;

  const recentPosts = posts
    .select('searchVector')
    .where(IS_SEARCHABLE)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_POST_COUNT);
  const recentMatches = db
    .selectFrom(recentPosts.as('posts'))
    .select('id')
    .where(isMatch)
    .where(isPostVisible(viewerId));
  const recentPage = await selectNewestFirst(recentMatches, ORDER_COLUMNS, pageQuery);
  if (recentPage.nextCursor) return recentPage;

  // `offset 0` keeps the subquery separate, so that it uses the search index and not the time index.
  const matches = posts.where(isMatch).offset(sql.lit(0));
  const allMatches = db
    .selectFrom(matches.as('posts'))
    .select('id')
    .where(IS_SEARCHABLE)
    .where(isPostVisible(viewerId));
  return selectNewestFirst(allMatches, ORDER_COLUMNS, pageQuery);
}
