import type { CommunityMemberQuery } from '@saanjh/contracts/chat/communities';
import { idSchema, timestampSchema, type Page } from '@saanjh/contracts/common';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/userSummaries';
import { isVisibleTo } from '../users/visibility';

export type CommunityMemberRow = Tables['communityMembers'];
export type CommunityMemberKey = Pick<CommunityMemberRow, 'communityId' | 'userId'>;

const ROLE_RANK = sql<number>`array_position(array['admin', 'moderator', 'member'], role)`;
const MEMBER_ORDER = sql`${ROLE_RANK}, status_changed_at, user_id`;
const positionSchema = z.tuple([z.int(), timestampSchema, idSchema]);

export function findMember(db: Database, key: CommunityMemberKey): Promise<CommunityMemberRow | undefined> {
  return db
    .selectFrom('communityMembers')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

/** Admins first, then moderators, then members, each from the longest-standing. */
export async function listMembers(
  db: Database,
  viewer: CommunityMemberKey,
  { status, includeBlocked, cursor, limit }: CommunityMemberQuery & { includeBlocked: boolean },
): Promise<Page<UserSummaryRow & Pick<CommunityMemberRow, 'role' | 'statusChangedAt'>>> {
  const position = cursor === undefined ? undefined : decodeCursor(cursor, positionSchema);
  const rows = await db
    .selectFrom('communityMembers')
    .innerJoin('users', 'users.id', 'communityMembers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'role', 'statusChangedAt', ROLE_RANK.as('roleRank')])
    .where('communityId', '=', viewer.communityId)
    .where('status', '=', status)
    .$if(!includeBlocked, (query) => query.where(isVisibleTo(viewer.userId, 'users.id')))
    .where(position ? sql<SqlBool>`(${MEMBER_ORDER}) > (${sql.join(position)})` : sql.lit(true))
    .orderBy(MEMBER_ORDER)
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.roleRank, row.statusChangedAt, row.id]);
}

/** With `viewerId`, omits the admins who have a block with that user. */
export async function listAdminIds(db: Database, communityId: string, viewerId?: string): Promise<string[]> {
  const rows = await db
    .selectFrom('communityMembers')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('role', '=', sql.lit('admin'))
    .where(viewerId ? isVisibleTo(viewerId, 'userId') : sql.lit(true))
    .execute();
  return rows.map((row) => row.userId);
}

/** The longest-standing admin other than `userId` or, if there is none, the longest-standing other member. */
export async function findSuccessorId(
  db: Database,
  { communityId, userId }: CommunityMemberKey,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('communityMembers')
    .select('userId')
    .where('communityId', '=', communityId)
    .where('status', '=', 'approved')
    .where('userId', '<>', userId)
    .orderBy(sql`role = 'admin'`, 'desc')
    .orderBy('statusChangedAt')
    .limit(1)
    .executeTakeFirst();
  return row?.userId;
}

export async function listAdministeredCommunityIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('communityMembers')
    .select('communityId')
    .where('userId', '=', userId)
    .where('role', '=', 'admin')
    .execute();
  return rows.map((row) => row.communityId);
}

export async function upsertMember(db: Database, member: CommunityMemberRow): Promise<void> {
  await db
    .insertInto('communityMembers')
    .values(member)
    .onConflict((conflict) => conflict.columns(['communityId', 'userId']).doUpdateSet(member))
    .execute();
}

export async function updateMemberRole(
  db: Database,
  key: CommunityMemberKey,
  role: CommunityMemberRow['role'],
): Promise<void> {
  await db
    .updateTable('communityMembers')
    .set({ role })
    .where((builder) => builder.and(key))
    .execute();
}

export async function deleteMember(
  db: Database,
  filter: CommunityMemberKey & Pick<CommunityMemberRow, 'status'>,
): Promise<void> {
  await db
    .deleteFrom('communityMembers')
    .where((builder) => builder.and(filter))
    .execute();
}
