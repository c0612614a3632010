import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type SqlBool } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { matchesAllOperands } from '../../db/textSearch';
import { isPostVisible } from '../posts/postVisibility';

// The planner cannot estimate how common a prefix is, so this file chooses the plan.

const RECENT_POST_COUNT = 10_000;
const FREQUENCY_SAMPLE_SIZE = 2000;
/** About how many entries of the search index can be read in the time of one table row. */
const INDEX_ENTRIES_PER_ROW = 40;

const ORDER_COLUMNS = { timeColumn: 'posts.createdAt', idColumn: 'posts.id' } as const;
const IS_SEARCHABLE = sql<SqlBool>`state = 'published' and kind <> 'repost'`;

function selectPosts(db: Database) {
  return db.selectFrom('posts').select(['id', 'authorId', 'kind', 'state', 'createdAt', 'searchVector']);
}

type PostsQuery = ReturnType<typeof selectPosts>;

function selectNewestPosts(db: Database, postCount: number): PostsQuery {
  return selectPosts(db)
    .where(IS_SEARCHABLE)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(postCount);
}

/** Leaves out each operand so common that its index entries cost more than the rows of the rarest operand. */
async function findSelectiveOperands(db: Database, operands: string[]): Promise<string[]> {
  if (operands.length === 1) return operands;
  const { rows } = await sql<{ operand: string; matchCount: number }>`
    select operand, count(*) filter (where search_vector @@ query) as match_count
    from ${selectNewestPosts(db, FREQUENCY_SAMPLE_SIZE).as('posts')},
      unnest(${operands}::text[], ${operands}::tsquery[]) as operands (operand, query)
    group by operand
  `.execute(db);
  const lowestMatchCount = Math.max(Math.min(...rows.map((row) => row.matchCount)), 1);
  const commonRows = rows.filter((row) => row.matchCount > lowestMatchCount * INDEX_ENTRIES_PER_ROW);
  return operands.filter((operand) => !commonRows.some((row) => row.operand === operand));
}

/** Newest first. A common query fills the page from the newest posts; any other is rare enough for the index. */
export async function searchPostIds(
  db: Database,
  viewerId: string,
  operands: string[],
  pageQuery: PageQuery,
): Promise<Page<{ id: string }>> {
  function selectMatches(candidates: PostsQuery): Promise<Page<{ id: string }>> {
    const matches = db
      .selectFrom(candidates.as('posts'))
      .select('id')
      .where(matchesAllOperands(operands))
      .where(IS_SEARCHABLE)
      .where(isPostVisible(viewerId));
    return selectNewestFirst(matches, ORDER_COLUMNS, pageQuery);
  }

  const recentPage = await selectMatches(selectNewestPosts(db, RECENT_POST_COUNT));
  if (recentPage.nextCursor) return recentPage;

  const isIndexMatch = matchesAllOperands(await findSelectiveOperands(db, operands));
  // `offset 0` keeps the subquery separate, so that it uses the search index and not the time index.
  return selectMatches(selectPosts(db).where(isIndexMatch).offset(sql.lit(0)));
}
