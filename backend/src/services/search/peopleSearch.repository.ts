import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { createSearchVector, matchesAllOperands } from '../../db/textSearch';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/userSummaries';
import { isVisibleTo } from '../users/visibility';

export interface PersonRow extends UserSummaryRow {
  bio: string;
  isFollowing: boolean;
}

interface PeopleFilter {
  /** An empty list selects the accounts that the viewer follows. */
  operands: string[];
  exactHandle: string;
}

/** Bounds the rows that a short prefix reads. A longer query finds the accounts beyond it. */
export const MAX_MATCH_COUNT = 500;

const positionSchema = z.tuple([z.int(), z.string()]);

export async function upsertUserSearchVector(db: Database, userId: string, text: string): Promise<void> {
  const searchVector = createSearchVector(text);
  await db
    .insertInto('userSearchVectors')
    .values({ userId, searchVector })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ searchVector }))
    .execute();
}

/** The ids of the exact handle, of every followed account that matches, and of the first other matches. */
function selectMatchingUserIds(
  viewerId: string,
  { operands, exactHandle }: PeopleFilter,
): RawBuilder<string> {
  const followeeIds = sql<string>`select followee_id from follows where follower_id = ${viewerId}`;
  if (operands.length === 0) return followeeIds;
  // `materialized` hides the limit from the planner, which would otherwise scan the table for a rare name.
  return sql`
    with matches as materialized (select user_id from user_search_vectors where ${matchesAllOperands(operands)}),
    first_matches as (select user_id from matches limit ${sql.lit(MAX_MATCH_COUNT)})
    select user_id from first_matches
    union all
    select id from users where handle = ${exactHandle}
    union all
    ${followeeIds} and (select count(*) from first_matches) = ${sql.lit(MAX_MATCH_COUNT)}
      and (select ${matchesAllOperands(operands)} from user_search_vectors where user_id = followee_id)`;
}

/** The exact handle comes first, then followed accounts, then the rest, each by handle. */
export async function searchPersonRows(
  db: Database,
  viewerId: string,
  filter: PeopleFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonRow>> {
  const [cursorRank, cursorHandle] = cursor ? decodeCursor(cursor, positionSchema) : [0, ''];
  const isFollowing = sql<boolean>`users.id in (select followee_id from follows where follower_id = ${viewerId})`;
  const rank = sql<number>`case when handle = ${filter.exactHandle} then 0 when is_following then 1 else 2 end`;
  // `offset 0` keeps the subquery separate, so that the viewer's follows are read once.
  const people = db
    .selectFrom('users')
    .select([...USER_SUMMARY_COLUMNS, 'bio', isFollowing.as('isFollowing')])
    .where('id', '=', sql<string>`any(array(${selectMatchingUserIds(viewerId, filter)}))`)
    .where('handle', 'is not', null)
    .where(isVisibleTo(viewerId, 'users.id'))
    .offset(sql.lit(0));

  const rows = await db
    .selectFrom(people.as('people'))
    .selectAll()
    .select(rank.as('rank'))
    .where(sql<SqlBool>`(${rank}, handle) > (${cursorRank}, ${cursorHandle})`)
    .orderBy('rank')
    .orderBy('handle')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.rank, row.handle]);
}
