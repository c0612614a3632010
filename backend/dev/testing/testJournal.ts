import { randomUUID } from 'node:crypto';
import type { JournalChanges } from '@saanjh/contracts/journal/changes';
import type { JournalEntry, MessageSave } from '@saanjh/contracts/journal/entries';
import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import type { TextStreamEvent } from '@saanjh/contracts/textStream';
import { getLocalTime } from '../../src/localTime';
import { parseEventStream } from './eventStreams';
import type { TestUser } from './testUser';

export interface TestJournalMessage extends MessageSave {
  id: string;
  entryId: string;
}

/** By default, a message written now in Asia/Kolkata. */
export function createMessageSave(fields: Partial<MessageSave> = {}): MessageSave {
  const {
    text = 'I walked by the lake.',
    timeZone = 'Asia/Kolkata',
    writtenAt = new Date().toISOString(),
  } = fields;
  return {
    text,
    timeZone,
    writtenAt,
    localDate: fields.localDate ?? getLocalTime(new Date(writtenAt), timeZone).localDate,
  };
}

export async function saveJournalMessage(
  user: TestUser,
  fields?: Partial<MessageSave>,
): Promise<TestJournalMessage> {
  const id = randomUUID();
  const message = createMessageSave(fields);
  const response = await user.put(`/journal/messages/${id}`, message).expect(200);
  return { ...message, id, entryId: response.body.entryId };
}

export async function requestJournalReply(user: TestUser, messageId: string): Promise<TextStreamEvent[]> {
  return parseEventStream((await user.post(`/journal/messages/${messageId}/reply`).expect(200)).text);
}

export async function getJournalEntry(user: TestUser, entryId: string): Promise<JournalEntry> {
  return (await user.get(`/journal/entries/${entryId}`).expect(200)).body;
}

export async function listEntryTexts(user: TestUser, entryId: string): Promise<string[]> {
  return (await getJournalEntry(user, entryId)).messages.map((message) => message.text);
}

export async function getJournalChanges(user: TestUser, after = 0): Promise<JournalChanges> {
  return (await user.get(`/journal/changes?after=${after}`).expect(200)).body;
}

export async function listJournalRecaps(user: TestUser): Promise<WeeklyRecap[]> {
  return (await user.get('/journal/recaps').expect(200)).body.items;
}
