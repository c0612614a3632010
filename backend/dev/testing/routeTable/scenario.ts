import { DAY_MS } from '@saanjh/contracts/durations';
import type { TemporaryBackend } from '../temporaryBackend';
import { createTestChat, createTestGroup, sendTestMessage } from '../testChats';
import { listJournalRecaps, saveJournalMessage } from '../testJournal';
import { uploadTestPhoto } from '../testMedia';
import { createTestComment, createTestPost } from '../testPosts';
import { createTestStatus } from '../testStatuses';
import type { TestUser } from '../testUser';
import { askVibe } from '../testVibe';
import {
  createCommunity,
  createLetter,
  createReport,
  createStory,
  PRIVATE_TEXT,
  PUBLIC_TEXT,
} from './records';

/** A member with a friend and one record of each kind. Rows read these records, and create those that they consume. */
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Text of last week gets its recap at the next 06:00. */
async function createJournalRecords(backend: TemporaryBackend, member: TestUser) {
  const writtenAt = new Date(Date.now() - 6 * DAY_MS).toISOString();
  const { entryId, localDate } = await saveJournalMessage(member, { text: PRIVATE_TEXT, writtenAt });
  await backend.advanceTime(2 * DAY_MS);
  backend.clock.setCurrentTime(new Date());
  const [recap] = await listJournalRecaps(member);
  return { entryId, localDate, recapId: String(recap?.id) };
}

async function createSocialRecords(member: TestUser, friend: TestUser) {
  await member.patch('/me', { bio: PUBLIC_TEXT });
  await member.put(`/users/${friend.id}/follow`);
  await friend.put(`/users/${member.id}/follow`);
  const photoKey = await uploadTestPhoto(member);
  const post = await createTestPost(member, { text: `${PUBLIC_TEXT} #kites`, photos: [{ key: photoKey }] });
  await createTestComment(member, post, PUBLIC_TEXT);
  await member.put(`/posts/${post.id}/bookmark`);
  const status = await createTestStatus(member, { text: PUBLIC_TEXT, highlighted: true });
  return { post, photoKey, statusId: status.id, reportId: await createReport(friend, post.id) };
}

async function createChatRecords(member: TestUser, friend: TestUser) {
  const chatId = await createTestChat(member, friend);
  return {
    chatId,
    messageId: (await sendTestMessage(member, chatId, { body: PRIVATE_TEXT })).id,
    groupId: await createTestGroup(member, [friend], PRIVATE_TEXT),
    letterId: await createLetter(member, friend),
    communityId: await createCommunity(member),
  };
}

async function createVibeRecords(member: TestUser) {
  await member.patch('/me', { memoryEnabled: true });
  const { threadId } = await askVibe(member, PRIVATE_TEXT);
  const answer = await askVibe(member, 'When should I visit Hampi?', { threadId });
  return { threadId, answer, storyId: await createStory(member) };
}

/** `member` also becomes staff. */
export async function createScenario(backend: TemporaryBackend, member: TestUser) {
  const friend = await backend.createUser();
  backend.context.settings.staffUserIds.push(member.id);
  return {
    backend,
    member,
    friend,
    ...(await createJournalRecords(backend, member)),
    ...(await createSocialRecords(member, friend)),
    ...(await createChatRecords(member, friend)),
    ...(await createVibeRecords(member)),
  };
}
