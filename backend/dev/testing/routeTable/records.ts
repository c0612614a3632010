import { randomUUID } from 'node:crypto';
import type { LetterContent } from '@saanjh/contracts/chat/letters';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { TestUser } from '../testUser';

/** The text of every record that only the scenario's member and friend may read. */
export const PRIVATE_TEXT = 'Saffron heron';
/** The text of every record that any member may read, except one whom the scenario's member has blocked. */
export const PUBLIC_TEXT = 'Indigo kite';

export const NEW_STORY = {
  prompt: { tradition: 'folk', theme: 'Rain', characters: ['Nila'] },
  text: PRIVATE_TEXT,
};

export function createLetterContent(): LetterContent {
  return { body: PRIVATE_TEXT, deliverAt: new Date(Date.now() + 30 * DAY_MS).toISOString() };
}

export async function createLetter(sender: TestUser, recipient: TestUser): Promise<string> {
  const id = randomUUID();
  await sender.post('/letters', { id, recipientId: recipient.id, ...createLetterContent() }).expect(200);
  return id;
}

export async function createCommunity(admin: TestUser): Promise<string> {
  const id = randomUUID();
  await admin.post('/communities', { id, name: 'Lake walkers' }).expect(200);
  return id;
}

export async function createStory(author: TestUser): Promise<string> {
  const id = randomUUID();
  await author.put(`/stories/${id}`, NEW_STORY).expect(200);
  return id;
}

export async function createReport(reporter: TestUser, postId: string): Promise<string> {
  const id = randomUUID();
  await reporter.post('/reports', { id, targetType: 'post', targetId: postId, reason: 'spam' }).expect(200);
  return id;
}
