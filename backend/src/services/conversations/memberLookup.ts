import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../../db/schema';

/**
 * For a lateral join: the row of `userId` in the conversation of `conversationIdColumn`. The limit forces one lookup
 * for each conversation, where a plain join may read all of the member's conversations.
 */
export function selectMemberRow(
  userId: string,
  conversationIdColumn: string,
): RawBuilder<Tables['conversationMembers']> {
  return sql`(
    select * from conversation_members
    where conversation_id = ${sql.ref(conversationIdColumn)} and user_id = ${userId} limit 1
  )`;
}
