import type { CommunityRole } from '@saanjh/contracts/chat/communities';
import type { ConversationType, MemberRole } from '@saanjh/contracts/chat/conversations';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/schema';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/userSummaries';
import { isVisibleTo } from '../users/visibility';

export interface MemberKey {
  conversationId: string;
  userId: string;
}

/** A member's row, with the columns of the conversation that decide what they may do in it. */
export interface Membership extends MemberKey {
  type: ConversationType;
  communityId: string | null;
  role: MemberRole;
  communityRole: CommunityRole | null;
  historyStartSequenceNumber: number;
  lastSequenceNumber: number;
  revision: number;
  resetRevision: number;
}

const ROLE_RANK = sql`array_position(array['owner', 'admin', 'member'], role)`;

export function findMembership(
  db: Database,
  { conversationId, userId }: MemberKey,
): Promise<Membership | undefined> {
  return db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .leftJoin('communityMembers', (join) =>
      join
        .onRef('communityMembers.communityId', '=', 'conversations.communityId')
        .onRef('communityMembers.userId', '=', 'member.userId'),
    )
    .select(['member.conversationId', 'member.userId', 'member.role', 'member.historyStartSequenceNumber'])
    .select(['type', 'conversations.communityId', 'lastSequenceNumber', 'revision', 'resetRevision'])
    .select('communityMembers.role as communityRole')
    .where('member.conversationId', '=', conversationId)
    .where('member.userId', '=', userId)
    .executeTakeFirst();
}

/** Ordered by role and then by seniority, which is also the order of succession to the owner. */
export async function listMemberIds(db: Database, conversationId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .orderBy(ROLE_RANK)
    .orderBy('joinedAt')
    .execute();
  return rows.map((row) => row.userId);
}

export function listMembers(
  db: Database,
  viewer: MemberKey,
  { includeBlocked }: { includeBlocked: boolean },
): Promise<(UserSummaryRow & { role: MemberRole })[]> {
  return db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'conversationMembers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'role'])
    .where('conversationId', '=', viewer.conversationId)
    .$if(!includeBlocked, (query) => query.where(isVisibleTo(viewer.userId, 'users.id')))
    .orderBy(ROLE_RANK)
    .orderBy('displayName')
    .execute();
}

/** The sender's name, and the other members who have no block with them. Undefined for a non-member. */
export function findTypingAudience(
  db: Database,
  { conversationId, userId }: MemberKey,
): Promise<{ displayName: string; recipientIds: string[] } | undefined> {
  const recipientIds = sql<string[]>`to_json(array(
    select user_id from conversation_members
    where conversation_id = ${conversationId} and user_id <> ${userId} and ${isVisibleTo(userId, 'userId')}
  ))`;
  return db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['displayName', recipientIds.as('recipientIds')])
    .where((builder) => builder.and({ conversationId, userId }))
    .executeTakeFirst();
}

export function listConversationsOfUser(
  db: Database,
  userId: string,
): Promise<{ id: string; type: ConversationType }[]> {
  return db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .select(['id', 'type'])
    .where('userId', '=', userId)
    .execute();
}

export async function insertMembers(
  db: Database,
  members: Insertable<Tables['conversationMembers']>[],
): Promise<void> {
  await db
    .insertInto('conversationMembers')
    .values(members)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateMember(
  db: Database,
  { conversationId, userId }: MemberKey,
  update: Updateable<Tables['conversationMembers']>,
): Promise<void> {
  await db
    .updateTable('conversationMembers')
    .set(update)
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteMember(db: Database, { conversationId, userId }: MemberKey): Promise<void> {
  await db
    .deleteFrom('conversationMembers')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}

/** Returns the ids of the groups that `userId` was in. */
export async function deleteMemberFromCommunityGroups(
  db: Database,
  communityId: string,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .deleteFrom('conversationMembers')
    .where('userId', '=', userId)
    .where(
      'conversationId',
      'in',
      db.selectFrom('conversations').select('id').where('communityId', '=', communityId),
    )
    .returning('conversationId')
    .execute();
  return rows.map((row) => row.conversationId);
}
