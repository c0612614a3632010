import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { SECOND_MS } from '@saanjh/contracts/durations';
import { joinMemberText, type JournalEntry } from '@saanjh/contracts/journal/entries';
import type { TextStreamEvent } from '@saanjh/contracts/textStream';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { convertToHttpError } from '../../../errorConversion';
import { NotFoundError } from '../../../errors';
import { OutputLimitError } from '../../../integrations/model/chatModel';
import { isRefusal, REFUSAL_PREFIX_LENGTH } from '../../../integrations/model/refusal';
import type { EventStream } from '../../../realtime/eventStream';
import { consumeAiQuota } from '../../aiQuota/aiQuota.service';
import { refreshEntry } from '../entries/entry.repository';
import { listEntries } from '../entries/entryList.repository';
import { findMessage, insertReply, listMessages } from '../entries/message.repository';
import { getJournal } from '../journal.repository';
import { assertOwner, claimWriteId, writeJournal, type JournalWriteScope } from '../journalScope';
import { recordAccess } from '../privacy/accessRecord.service';
import { assertAiEnabled } from '../privacy/settings.service';
import { createReplyRequest } from './reply.prompt';
import { acquireLease, releaseLease } from './replyLease.repository';

// The lease only avoids a second model call. `storeReply` is what guarantees one reply, so it may expire early.
export const REPLY_LEASE_MS = 30 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 400;

type ReplyStream = EventStream<TextStreamEvent>;

/** The entry of `messageId` while that is its last message and the member's, else null. Throws when no reply is allowed. */
export function findUnansweredEntry(
  context: Context,
  userId: string,
  messageId: string,
): Promise<JournalEntry | null> {
  return runInUserScope(context, userId, async (scope) => {
    await assertOwner(scope, 'journalWriteIds', messageId);
    assertAiEnabled(await getJournal(scope.db, userId));
    const message = await findMessage(scope, messageId);
    if (!message) throw new NotFoundError('journal message', messageId);
    const [entry] = await listEntries(scope, { entryId: message.entryId });
    return message.role === 'member' && entry?.messages.at(-1)?.id === messageId ? entry : null;
  });
}

/** Stores nothing when the last message of `sourceEntry` has a reply already, or any of its text has changed. */
async function storeReply(scope: JournalWriteScope, sourceEntry: JournalEntry, text: string): Promise<void> {
  const messages = await listMessages(scope, sourceEntry.id);
  const textsById = new Map(messages.map((message) => [message.id, message.text]));
  if (sourceEntry.messages.some((message) => textsById.get(message.id) !== message.text)) return;

  const answeredIndex = messages.findIndex((message) => message.id === sourceEntry.messages.at(-1)?.id);
  const answeredMessage = messages[answeredIndex];
  if (!answeredMessage || messages[answeredIndex + 1]?.role === 'companion') return;

  const id = randomUUID();
  await claimWriteId(scope, id);
  await insertReply(scope, id, text, answeredMessage);
  await refreshEntry(scope, sourceEntry.id);
}

/** Buffers the first characters until they are known not to be a refusal. Returns null for a refusal. */
async function streamModelText(
  context: Context,
  entry: JournalEntry,
  stream: ReplyStream,
): Promise<string | null> {
  const { chatModel } = context.integrations;
  let text = '';
  let sentLength = 0;
  function sendUnsentText(): void {
    stream.sendEvent({ event: 'token', data: { text: text.slice(sentLength) } });
    sentLength = text.length;
  }

  try {
    for await (const token of chatModel.streamText(createReplyRequest(entry, chatModel.contextTokenCount))) {
      text += token;
      if (isRefusal(text)) return null;
      if (text.length >= REFUSAL_PREFIX_LENGTH) sendUnsentText();
    }
  } catch (error) {
    // A retry would probably reach the limit again, so the reply is kept, visibly unfinished.
    if (!(error instanceof OutputLimitError)) throw error;
    text += '…';
  }
  if (sentLength < text.length) sendUnsentText();
  return text.trim();
}

async function generateReply(
  context: Context,
  userId: string,
  messageId: string,
  stream: ReplyStream,
): Promise<void> {
  const entry = await findUnansweredEntry(context, userId, messageId);
  if (!entry) return;
  await consumeAiQuota(context, userId, 'text');
  await recordAccess(context, userId, 'reply', [entry.localDate]);

  const text = await streamModelText(context, entry, stream);
  if (text !== null) {
    await writeJournal(context, userId, (scope) => storeReply(scope, entry, text));
  } else if (!containsCrisisWording(joinMemberText(entry))) {
    // After crisis wording the app shows the helpline card alone, never a refusal.
    stream.sendEvent({ event: 'blocked', data: { blocked: true } });
  }
}

/** Waits while another request, from any phone or process, is answering `messageId`. Returns the lease's expiry. */
async function waitForLease({ db, clock }: Context, messageId: string): Promise<Date> {
  for (;;) {
    const now = clock.getCurrentTime();
    const expiresAt = new Date(now.getTime() + REPLY_LEASE_MS);
    if (await acquireLease(db, messageId, now, expiresAt)) return expiresAt;
    await sleep(LEASE_POLL_INTERVAL_MS);
  }
}

/** Answers `messageId` unless it has a reply or a later message. It finishes even when the phone disconnects. */
export async function streamReply(
  context: Context,
  userId: string,
  messageId: string,
  stream: ReplyStream,
): Promise<void> {
  try {
    const leaseExpiry = await waitForLease(context, messageId);
    await generateReply(context, userId, messageId, stream).finally(() =>
      releaseLease(context.db, messageId, leaseExpiry),
    );
    stream.sendEvent({ event: 'done', data: {} });
  } catch (error) {
    context.logger.warn({ err: error }, 'Journal reply failed');
    stream.sendEvent({ event: 'error', data: { code: convertToHttpError(error).code } });
  } finally {
    stream.close();
  }
}
