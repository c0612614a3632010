import { MESSAGE_PAGE_SIZE, type ReceiptPositions } from '@saanjh/contracts/chat/messages';
import type { Pool } from 'pg';
import type { MemberKey } from '../conversations/membership.service';

// These statements run for every message that a member receives, so they are prepared.

export interface AdvancedPositions extends ReceiptPositions {
  isDirect: boolean;
  /** The other members who wrote the messages that the positions passed, within one page. */
  senderIds: string[];
}

/** Moves the member's positions forward, never past the last message. Returns undefined when neither moved. */
export async function advancePositions(
  pool: Pool,
  key: MemberKey,
  positions: ReceiptPositions,
): Promise<AdvancedPositions | undefined> {
  const { rows } = await pool.query<AdvancedPositions>({
    name: 'advance_receipt_positions',
    text: `
      update conversation_members member
      set delivered_sequence_number = greatest(member.delivered_sequence_number, least($3, last_sequence_number)),
          read_sequence_number = greatest(member.read_sequence_number, least($4, last_sequence_number))
      from conversations, conversation_members previous
      where member.conversation_id = $1 and member.user_id = $2
        and previous.conversation_id = $1 and previous.user_id = $2 and conversations.id = $1
        and (member.delivered_sequence_number < $3 or member.read_sequence_number < $4)
      returning member.delivered_sequence_number as "deliveredSequenceNumber",
        member.read_sequence_number as "openedSequenceNumber", type = 'direct' as "isDirect", array(
        select distinct sender_id from messages
        where conversation_id = $1 and sender_id <> $2 and sequence_number <= $3
          and sequence_number > greatest($3 - ${MESSAGE_PAGE_SIZE},
            case when $4 > 0 then previous.read_sequence_number else previous.delivered_sequence_number end)
      ) as "senderIds"`,
    values: [
      key.conversationId,
      key.userId,
      positions.deliveredSequenceNumber,
      positions.openedSequenceNumber,
    ],
  });
  return rows[0];
}

/** For each of `userIds` who is still a member, the positions that all the other members have reached. */
export async function listReceiptPositions(
  pool: Pool,
  conversationId: string,
  userIds: string[],
): Promise<(ReceiptPositions & { userId: string })[]> {
  const { rows } = await pool.query<ReceiptPositions & { userId: string }>({
    name: 'list_receipt_positions',
    text: `
      select sender.user_id as "userId", min(other.delivered_sequence_number) as "deliveredSequenceNumber",
             min(other.read_sequence_number) as "openedSequenceNumber"
      from conversation_members sender
      join conversation_members other on other.conversation_id = $1 and other.user_id <> sender.user_id
      where sender.conversation_id = $1 and sender.user_id = any($2)
      group by sender.user_id`,
    values: [conversationId, userIds],
  });
  return rows;
}
