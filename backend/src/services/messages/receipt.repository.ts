import { MESSAGE_PAGE_SIZE, type ReceiptPositions } from '@saanjh/contracts/chat/messages';
import { sql } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database } from '../../db/schema';
import type { MemberKey } from '../conversations/membership.service';

export interface AdvancedPositions extends ReceiptPositions {
  isDirect: boolean;
  /** The other members who wrote the messages that the positions passed, within one page. */
  senderIds: string[];
}

/** Moves the member's positions forward, never past the last message. Returns undefined when neither moved. */
export async function advancePositions(
  db: Database,
  { conversationId, userId }: MemberKey,
  { deliveredSequenceNumber: delivered, openedSequenceNumber: opened }: ReceiptPositions,
): Promise<AdvancedPositions | undefined> {
  const { rows } = await sql<AdvancedPositions>`
    update conversation_members member
    set delivered_sequence_number = greatest(member.delivered_sequence_number, least(${delivered}, last_sequence_number)),
        read_sequence_number = greatest(member.read_sequence_number, least(${opened}, last_sequence_number))
    from conversations, conversation_members previous
    where member.conversation_id = ${conversationId} and member.user_id = ${userId}
      and previous.conversation_id = ${conversationId} and previous.user_id = ${userId}
      and conversations.id = ${conversationId}
      and (member.delivered_sequence_number < ${delivered} or member.read_sequence_number < ${opened})
    returning member.delivered_sequence_number, member.read_sequence_number as opened_sequence_number,
      type = 'direct' as is_direct, array(
        select distinct sender_id from messages
        where conversation_id = ${conversationId} and sender_id <> ${userId} and sequence_number <= ${delivered}
          and sequence_number > greatest(${delivered - MESSAGE_PAGE_SIZE},
            case when ${opened > 0} then previous.read_sequence_number else previous.delivered_sequence_number end)
      ) as sender_ids`.execute(db);
  return rows[0];
}

/** For each of `userIds` who is still a member, the positions that all the other members have reached. */
export async function listReceiptPositions(
  db: Database,
  conversationId: string,
  userIds: string[],
): Promise<(ReceiptPositions & { userId: string })[]> {
  const { rows } = await sql<ReceiptPositions & { userId: string }>`
    select sender.user_id, min(other.delivered_sequence_number) as delivered_sequence_number,
           min(other.read_sequence_number) as opened_sequence_number
    from conversation_members sender
    join conversation_members other on other.conversation_id = sender.conversation_id and other.user_id <> sender.user_id
    where sender.conversation_id = ${conversationId} and sender.user_id = ${matchAnyId(userIds)}
    group by sender.user_id`.execute(db);
  return rows;
}
