import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { FollowListKind } from '@saanjh/contracts/social/profiles';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/userSummaries';
import { isVisibleTo } from '../users/visibility';

export interface ProfileSummaryRow extends UserSummaryRow {
  bio: string;
  isFollowing: boolean;
  isFollower: boolean;
}

export interface ProfileRow extends ProfileSummaryRow {
  followerCount: number;
  followingCount: number;
  isBlocked: boolean;
}

const FOLLOW_LIST_COLUMNS = {
  followers: { ownerColumn: 'follows.followeeId', idColumn: 'follows.followerId' },
  following: { ownerColumn: 'follows.followerId', idColumn: 'follows.followeeId' },
} as const;

function selectProfileSummaries(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'users', ProfileSummaryRow> {
  return db
    .selectFrom('users')
    .select([
      ...USER_SUMMARY_COLUMNS,
      'users.bio',
      // With `exists`, the planner may hash all of the viewer's follows instead of looking up one row.
      sql<boolean>`(select true from follows where follower_id = ${viewerId} and followee_id = users.id) is true`.as(
        'isFollowing',
      ),
      sql<boolean>`(select true from follows where follower_id = users.id and followee_id = ${viewerId}) is true`.as(
        'isFollower',
      ),
    ])
    .where('users.handle', 'is not', null);
}

export function findProfile(db: Database, viewerId: string, userId: string): Promise<ProfileRow | undefined> {
  return selectProfileSummaries(db, viewerId)
    .leftJoin('followCounts', 'followCounts.userId', 'users.id')
    .select([
      sql<number>`coalesce(follower_count, 0)`.as('followerCount'),
      sql<number>`coalesce(following_count, 0)`.as('followingCount'),
      sql<boolean>`exists (select from blocks where blocker_id = ${viewerId} and blocked_id = users.id)`.as(
        'isBlocked',
      ),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

export function listFollows(
  db: Database,
  viewerId: string,
  { userId, kind }: { userId: string; kind: FollowListKind },
  pageQuery: PageQuery,
): Promise<Page<ProfileSummaryRow>> {
  const { ownerColumn, idColumn } = FOLLOW_LIST_COLUMNS[kind];
  const query = selectProfileSummaries(db, viewerId)
    .innerJoin('follows', idColumn, 'users.id')
    .where(ownerColumn, '=', userId)
    .where(isVisibleTo(viewerId, idColumn));
  return selectNewestFirst(query, { timeColumn: 'follows.createdAt', idColumn }, pageQuery);
}

export async function lockAvatarKey(transaction: Database, userId: string): Promise<string | null> {
  const user = await transaction
    .selectFrom('users')
    .select('avatarKey')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user?.avatarKey ?? null;
}

export async function setAvatarKey(db: Database, userId: string, avatarKey: string | null): Promise<void> {
  await db.updateTable('users').set({ avatarKey }).where('id', '=', userId).execute();
}

export function clearProfileText(db: Database, userId: string): Promise<UserSummaryRow | undefined> {
  return db
    .updateTable('users')
    .set({ displayName: sql`handle`, bio: '' })
    .where('id', '=', userId)
    .returning(USER_SUMMARY_COLUMNS)
    .executeTakeFirst();
}
