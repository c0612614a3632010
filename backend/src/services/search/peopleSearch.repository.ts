import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type SqlBool } from 'kysely';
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

const positionSchema = z.tuple([z.int(), z.string()]);

export async function upsertUserSearchVector(db: Database, userId: string, text: string): Promise<void> {
  const searchVector = createSearchVector(text);
  await db
    .insertInto('userSearchVectors')
    .values({ userId, searchVector })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ searchVector }))
    .execute();
}

/** The exact handle comes first, then followed accounts, then the rest, each by handle. */
export async function searchPersonRows(
  db: Database,
  viewerId: string,
  { operands, exactHandle }: PeopleFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonRow>> {
  const [cursorRank, cursorHandle] = cursor ? decodeCursor(cursor, positionSchema) : [0, ''];
  const isFollowing = sql<boolean>`users.id in (select followee_id from follows where follower_id = ${viewerId})`;
  const isMatch =
    operands.length > 0
      ? sql<boolean>`users.id in (select user_id from user_search_vectors where ${matchesAllOperands(operands)})`
      : isFollowing;
  const rank = sql<number>`case when handle = ${exactHandle} then 0 when ${isFollowing} then 1 else 2 end`;

  const rows = await db
    .selectFrom('users')
    .select([...USER_SUMMARY_COLUMNS, 'bio', isFollowing.as('isFollowing'), rank.as('rank')])
    .where('handle', 'is not', null)
    .where(isMatch)
    .where(isVisibleTo(viewerId, 'users.id'))
    .where(sql<SqlBool>`(${rank}, handle) > (${cursorRank}, ${cursorHandle})`)
    .orderBy('rank')
    .orderBy('handle')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.rank, row.handle]);
}
