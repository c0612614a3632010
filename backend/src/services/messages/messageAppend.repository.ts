import { CompiledQuery, type Selectable } from 'kysely';
import type { Pool } from 'pg';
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

// The update holds the conversation's row lock until commit, so messages become visible in sequence order.
const APPEND_MESSAGE_SQL = `
  with recipients as (
    select user_id as "userId", is_muted as "isMuted"
    from conversation_members join conversations on conversations.id = conversation_id
    where conversation_id = $2 and (user_id <> $3 or first_user_id = second_user_id)
      and user_id not in (select other_user_id from blocked_pairs where blocked_pairs.user_id = $3)
  ), conversation as (
    update conversations set last_sequence_number = last_sequence_number + 1, last_activity_at = $10
    where id = $2
      and exists (select from conversation_members where conversation_id = $2 and user_id = $3)
      and (type = 'group' or exists (select from recipients))
      and not exists (select from messages where id = $1)
    returning last_sequence_number, name
  ), message as (
    insert into messages (id, conversation_id, sender_id, kind, body, media_key, waveform, view_once_state,
                          written_at, created_at, sequence_number)
    select $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, last_sequence_number from conversation
  )
  select last_sequence_number as "sequenceNumber", name as "groupName",
    (select json_build_object('id', id, 'handle', handle, 'displayName', display_name, 'avatarKey', avatar_key)
     from users where id = $3) as sender,
    (select coalesce(json_agg(recipients), '[]') from recipients) as recipients
  from conversation`;

function getParameters(row: NewMessageRow): unknown[] {
  const {
    id,
    conversationId,
    senderId,
    kind,
    body,
    mediaKey,
    waveform,
    viewOnceState,
    writtenAt,
    createdAt,
  } = row;
  return [id, conversationId, senderId, kind, body, mediaKey, waveform, viewOnceState, writtenAt, createdAt];
}

/**
 * Stores `row` under the conversation's next sequence number. Returns undefined, and stores nothing, when the id
 * exists, the sender is not a member, or a block exists in a direct chat.
 */
export async function appendMessage(
  transaction: Database,
  row: NewMessageRow,
): Promise<AppendedMessage | undefined> {
  const { rows } = await transaction.executeQuery<AppendedMessage>(
    CompiledQuery.raw(APPEND_MESSAGE_SQL, getParameters(row)),
  );
  return rows[0];
}

/** `appendMessage` as a prepared statement with no enclosing transaction: planning it costs more than running it. */
export async function appendMessagePrepared(
  pool: Pool,
  row: NewMessageRow,
): Promise<AppendedMessage | undefined> {
  const { rows } = await pool.query<AppendedMessage>({
    name: 'append_message',
    text: APPEND_MESSAGE_SQL,
    values: getParameters(row),
  });
  return rows[0];
}
