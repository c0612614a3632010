import type { MessageState } from '@saanjh/contracts/chat/messages';
import { sql, type Selectable, type Updateable } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';
import { selectMemberRow } from '../conversations/memberLookup';
import type { MemberKey } from '../conversations/membership.service';
import { isVisibleTo } from '../users/visibility';

export type MessageRow = Selectable<Tables['messages']>;

/** A message as one member sees it. The content of a row that `isWithheld` must not reach that member. */
export type ViewedMessageRow = MessageRow & { state: MessageState; isWithheld?: boolean };

export interface Viewer {
  userId: string;
  /** Adds, as `isWithheld`, the messages of members who have a block with the viewer. */
  includeBlocked: boolean;
}

// The sender sees the state that every other member has reached; a recipient sees their own.
const MESSAGE_STATE = sql<MessageState>`case
  when sender_id <> viewer.user_id then
    case when sequence_number <= viewer.read_sequence_number then 'opened' else 'delivered' end
  else (
    select case
      when sequence_number <= min(read_sequence_number) then 'opened'
      when sequence_number <= min(delivered_sequence_number) then 'delivered'
      else 'sent' end
    from conversation_members where conversation_id = viewer.conversation_id and user_id <> viewer.user_id)
  end`;

// A member who joined after a view-once photo was sent has no row, and so no view.
const VIEW_ONCE_STATE = sql<MessageRow['viewOnceState']>`case
  when view_once_state is null or sender_id = viewer.user_id then view_once_state
  else coalesce((
    select case when opened_at is not null then 'opened' when view_once_state = 'unopened' then 'unopened' end
    from view_once_recipients where message_id = messages.id and user_id = viewer.user_id), 'expired')
  end`;

/** The messages that the viewer may read: in their conversations, within their history, and from no blocked member. */
function selectVisibleMessages(db: Database, { userId, includeBlocked }: Viewer) {
  const isSenderVisible = isVisibleTo(userId, 'senderId');
  return db
    .selectFrom('messages')
    .crossJoinLateral(selectMemberRow(userId, 'messages.conversationId').as('viewer'))
    .select(['id', 'messages.conversationId', 'sequenceNumber', 'senderId', 'kind', 'body', 'mediaKey'])
    .select(['waveform', 'writtenAt', 'deletedBy', 'revision', 'createdAt'])
    .select([MESSAGE_STATE.as('state'), VIEW_ONCE_STATE.as('viewOnceState')])
    .whereRef('sequenceNumber', '>', 'viewer.historyStartSequenceNumber')
    .$if(includeBlocked, (query) => query.select(sql<boolean>`not (${isSenderVisible})`.as('isWithheld')))
    .$if(!includeBlocked, (query) => query.where(isSenderVisible));
}

export function listMessagesById(
  db: Database,
  viewer: Viewer,
  messageIds: string[],
): Promise<ViewedMessageRow[]> {
  return selectVisibleMessages(db, viewer).where('id', '=', matchAnyId(messageIds)).execute();
}

/** Both bounds are exclusive. */
export interface SequenceRange {
  after: number;
  before: number;
  order: 'asc' | 'desc';
}

export function listMessagesInRange(
  db: Database,
  { conversationId, ...viewer }: MemberKey & Viewer,
  range: SequenceRange,
  limit: number,
): Promise<ViewedMessageRow[]> {
  return selectVisibleMessages(db, viewer)
    .where('messages.conversationId', '=', conversationId)
    .where('sequenceNumber', '>', range.after)
    .where('sequenceNumber', '<', range.before)
    .orderBy('sequenceNumber', range.order)
    .limit(limit)
    .execute();
}

export function listChangedMessages(
  db: Database,
  { conversationId, ...viewer }: MemberKey & Viewer,
  { afterRevision, limit }: { afterRevision: number; limit: number },
): Promise<ViewedMessageRow[]> {
  return selectVisibleMessages(db, viewer)
    .where('messages.conversationId', '=', conversationId)
    .where('revision', '>', afterRevision)
    .orderBy('revision')
    .limit(limit)
    .execute();
}

/** Applies no permission check. */
export function findMessage(db: Database, id: string): Promise<MessageRow | undefined> {
  return db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Changes a message that is not deleted, under its conversation's next revision, so that clients resync it. */
export async function reviseMessage(
  db: Database,
  { id, conversationId }: Pick<MessageRow, 'id' | 'conversationId'>,
  update: Updateable<Tables['messages']> = {},
): Promise<void> {
  await db
    .with('conversation', (query) =>
      query
        .updateTable('conversations')
        .set({ revision: sql`revision + 1` })
        .where('id', '=', conversationId)
        .returning('revision'),
    )
    .updateTable('messages')
    .set(({ selectFrom }) => ({
      ...update,
      revision: selectFrom('conversation').select('conversation.revision'),
    }))
    .where('id', '=', id)
    .where('deletedBy', 'is', null)
    .execute();
}

export interface MessageFilter {
  conversationId: string;
  senderId?: string;
}

/** Returns the media keys of the deleted rows. */
export async function deleteMessages(db: Database, filter: MessageFilter): Promise<string[]> {
  const rows = await db
    .with('deleted', (query) =>
      query
        .deleteFrom('messages')
        .where((builder) => builder.and(filter))
        .returning('mediaKey'),
    )
    .selectFrom('deleted')
    .select('mediaKey')
    .where('mediaKey', 'is not', null)
    .execute();
  return rows.flatMap((row) => row.mediaKey ?? []);
}
