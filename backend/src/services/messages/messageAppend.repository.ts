import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db/schema';
import type { UserSummaryRow } from '../users/userSummaries';

export type NewMessageRow = Omit<Selectable<Tables['messages']>, 'sequenceNumber' | 'deletedBy' | 'revision'>;

export interface AppendedMessage {
  sequenceNumber: number;
  groupName: string | null;
  sender: UserSummaryRow;
  /** Members with no block with the sender. The sender is among them only in their chat with themselves. */
  recipients: { userId: string; isMuted: boolean }[];
}

/**
 * Stores `row` under the conversation's next sequence number. Returns undefined, and stores nothing, when the id
 * exists, the sender is not a member, or a block exists in a direct chat.
 */
export async function appendMessage(db: Database, row: NewMessageRow): Promise<AppendedMessage | undefined> {
  const { id, conversationId, senderId, createdAt } = row;
  // The update holds the conversation's row lock until commit, so messages become visible in sequence order.
  const { rows } = await sql<AppendedMessage>`
    with recipients as (
      select user_id, is_muted
      from conversation_members join conversations on conversations.id = conversation_id
      where conversation_id = ${conversationId} and (user_id <> ${senderId} or first_user_id = second_user_id)
        and user_id not in (select other_user_id from blocked_pairs where blocked_pairs.user_id = ${senderId})
    ), conversation as (
      update conversations set last_sequence_number = last_sequence_number + 1, last_activity_at = ${createdAt}
      where id = ${conversationId}
        and exists (select from conversation_members where conversation_id = ${conversationId} and user_id = ${senderId})
        and (type = 'group' or exists (select from recipients))
        and not exists (select from messages where id = ${id})
      returning id, last_sequence_number, name
    ), message as (
      insert into messages (id, conversation_id, sender_id, kind, body, media_key, waveform, view_once_state,
                            written_at, created_at, sequence_number)
      select ${id}, conversation.id, ${senderId}, ${row.kind}, ${row.body}, ${row.mediaKey}, ${row.waveform},
        ${row.viewOnceState}, ${row.writtenAt}, ${createdAt}, last_sequence_number
      from conversation
    )
    select last_sequence_number as sequence_number, name as group_name,
      (select json_build_object('id', id, 'handle', handle, 'display_name', display_name, 'avatar_key', avatar_key)
       from users where id = ${senderId}) as sender,
      (select coalesce(json_agg(recipients), '[]') from recipients) as recipients
    from conversation`.execute(db);
  return rows[0];
}
