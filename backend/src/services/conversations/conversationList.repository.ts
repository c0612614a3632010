import type { CommunityRole } from '@saanjh/contracts/chat/communities';
import {
  MAX_UNREAD_COUNT,
  type Conversation,
  type NameFilterQuery,
} from '@saanjh/contracts/chat/conversations';
import type { Page } from '@saanjh/contracts/common';
import { sql, type RawBuilder } from 'kysely';
import { matchAnyId } from '../../db/idList';
import { selectNewestFirst } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { containsText } from '../../db/textFilter';
import { isVisibleTo } from '../users/visibility';
import { selectMemberRow } from './memberLookup';

export interface ConversationSummaryRow extends Omit<
  Conversation,
  'peer' | 'community' | 'canManage' | 'canModerate' | 'lastMessage'
> {
  peerId: string | null;
  communityId: string | null;
  communityName: string | null;
  communityRole: CommunityRole | null;
  lastMessageId: string | null;
}

const PEER_ID = sql<
  string | null
>`case when first_user_id = member.user_id then second_user_id else first_user_id end`;

const MEMBER_COUNT = sql<number>`(select count(*) from conversation_members where conversation_id = conversations.id)`;

const RECEIPTS = sql<Conversation['receipts']>`(
  select json_build_object(
    'deliveredSequenceNumber', coalesce(min(delivered_sequence_number), 0),
    'openedSequenceNumber', coalesce(min(read_sequence_number), 0))
  from conversation_members where conversation_id = conversations.id and user_id <> member.user_id
)`;

function isBlocked(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(conversations.type = 'direct' and not (${isVisibleTo(userId, PEER_ID)}))`;
}

function selectLastMessageId(userId: string): RawBuilder<string | null> {
  return sql`(
    select id from messages
    where conversation_id = conversations.id and sequence_number > member.history_start_sequence_number
      and ${isVisibleTo(userId, 'senderId')}
    order by sequence_number desc limit 1
  )`;
}

// A member's own messages are unread only in their chat with themselves, where they arrive as letters.
function selectUnreadMessages(userId: string): RawBuilder<unknown> {
  return sql`(
    select from messages
    where conversation_id = conversations.id
      and sequence_number > greatest(member.read_sequence_number, last_sequence_number - ${sql.lit(MAX_UNREAD_COUNT)})
      and sequence_number <= last_sequence_number
      and (sender_id <> member.user_id or first_user_id = second_user_id)
      and deleted_by is null and ${isVisibleTo(userId, 'senderId')}
  )`;
}

function selectConversationsOfUser(db: Database, userId: string) {
  return db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .where('member.userId', '=', userId);
}

/** Omits a direct chat with no message, which would reveal that a letter is scheduled. */
export function listConversationIds(
  db: Database,
  userId: string,
  { query, ...page }: NameFilterQuery,
): Promise<Page<{ id: string }>> {
  const conversations = selectConversationsOfUser(db, userId)
    .leftJoin('users as peer', (join) => join.on('peer.id', '=', PEER_ID))
    .select('conversations.id')
    .where((builder) => builder('type', '=', 'group').or('lastSequenceNumber', '>', 0))
    .where(({ not }) => not(isBlocked(userId)))
    .where(containsText(['conversations.name', 'peer.displayName', 'peer.handle'], query));
  return selectNewestFirst(
    conversations,
    { timeColumn: 'lastActivityAt', idColumn: 'conversations.id' },
    page,
  );
}

export function listConversationSummaries(
  db: Database,
  userId: string,
  conversationIds: string[],
): Promise<ConversationSummaryRow[]> {
  return db
    .selectFrom('conversations')
    .crossJoinLateral(selectMemberRow(userId, 'conversations.id').as('member'))
    .leftJoin('communities', 'communities.id', 'conversations.communityId')
    .leftJoin('communityMembers', (join) =>
      join
        .onRef('communityMembers.communityId', '=', 'communities.id')
        .on('communityMembers.userId', '=', userId),
    )
    .select(['conversations.id', 'type', 'conversations.name', 'conversations.communityId'])
    .select(['member.role', 'isMuted', 'deliveredSequenceNumber', 'readSequenceNumber'])
    .select(['communities.name as communityName', 'communityMembers.role as communityRole'])
    .select([PEER_ID.as('peerId'), MEMBER_COUNT.as('memberCount'), RECEIPTS.as('receipts')])
    .select(isBlocked(userId).as('isBlocked'))
    .select(selectLastMessageId(userId).as('lastMessageId'))
    .select(
      sql<number>`(select count(*) from ${selectUnreadMessages(userId)} unread_messages)`.as('unreadCount'),
    )
    .where('conversations.id', '=', matchAnyId(conversationIds))
    .orderBy('lastActivityAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .execute();
}

export async function countUnreadConversations(db: Database, userId: string): Promise<number> {
  const { conversationCount } = await selectConversationsOfUser(db, userId)
    .select(({ fn }) => fn.countAll<number>().as('conversationCount'))
    .where('isMuted', '=', false)
    .whereRef('readSequenceNumber', '<', 'lastSequenceNumber')
    .where(sql<boolean>`(select true from ${selectUnreadMessages(userId)} unread_messages limit 1)`)
    .executeTakeFirstOrThrow();
  return conversationCount;
}
