import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/userSummaries';

/** Serializes the transactions that change the relationship of two users. */
export async function lockUserPair(transaction: Database, userIds: [string, string]): Promise<void> {
  const lockName = `relationship:${userIds.toSorted().join(':')}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

export async function insertFollow(db: Database, follow: Tables['follows']): Promise<void> {
  await db
    .insertInto('follows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFollow(db: Database, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((builder) => builder.and({ followerId, followeeId }))
    .execute();
}

export async function insertBlock(db: Database, block: Tables['blocks']): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Database, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((builder) => builder.and({ blockerId, blockedId }))
    .execute();
}

export function listBlockedUsers(
  db: Database,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<UserSummaryRow>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(USER_SUMMARY_COLUMNS)
    .where('blocks.blockerId', '=', blockerId);
  return selectNewestFirst(
    query,
    { timeColumn: 'blocks.createdAt', idColumn: 'blocks.blockedId' },
    pageQuery,
  );
}
