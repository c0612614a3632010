import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@saanjh/contracts/durations';
import { storeCover } from '../../src/services/journal/recaps/coverStorage';
import { drawLandscape } from '../illustrations';
import type { TemporaryBackend } from './temporaryBackend';
import { createTestChat, createTestGroup, postMessage } from './testChats';
import { requestJournalReply, saveJournalMessage } from './testJournal';
import { TEST_PIN } from './testLock';
import { uploadTestPhoto } from './testMedia';
import { createTestComment, createTestPost } from './testPosts';
import { createTestPhotoStatus } from './testStatuses';
import type { TestUser } from './testUser';
import { askVibe, draftTestAction } from './testVibe';

const RECAP_DUE_DELAY_MS = 8 * DAY_MS;

async function addJournalData(backend: TemporaryBackend, user: TestUser): Promise<void> {
  const message = await saveJournalMessage(user, { writtenAt: backend.clock.getCurrentTime().toISOString() });
  await requestJournalReply(user, message.id);
  await user
    .put(`/journal/moods/${randomUUID()}`, {
      localDate: message.localDate,
      mood: 4,
      chosenAt: message.writtenAt,
    })
    .expect(200);
  await backend.advanceTime(RECAP_DUE_DELAY_MS);
  await storeCover(backend.context, user.id, await drawLandscape('A cover that awaits its purge'));
}

async function addVibeData(user: TestUser, friend: TestUser): Promise<void> {
  await user.patch('/me', { memoryEnabled: true });
  await user.patch('/journal/settings', { vibeAccessEnabled: true });
  await askVibe(user, 'I am vegetarian');
  await askVibe(user, 'What did I write in my journal about the lake?');
  await askVibe(user, `Find @${friend.handle}`);
  await draftTestAction(user, `Tell ${friend.handle} I am late`);
  await user.post('/images/generate', { prompt: 'A moonrise' });
  await user.put(`/stories/${randomUUID()}`, {
    prompt: { tradition: 'folk' },
    text: 'Once, a kite flew away.',
  });
}

async function addSocialData(user: TestUser, friend: TestUser): Promise<void> {
  await user.put(`/users/${friend.id}/follow`);
  await createTestPost(user, {
    text: `With @${friend.handle}`,
    photos: [{ key: await uploadTestPhoto(user) }],
  });
  const poll = await createTestPost(friend, {
    text: '#chai or coffee?',
    poll: { options: ['Chai', 'Coffee'], durationDays: 1 },
  });
  await user.put(`/posts/${poll.id}/vote`, { optionIndex: 0 });
  for (const reaction of ['like', 'repost', 'bookmark']) await user.put(`/posts/${poll.id}/${reaction}`);
  const comment = await createTestComment(user, poll);
  await friend.post('/reports', {
    id: randomUUID(),
    targetType: 'comment',
    targetId: comment.id,
    reason: 'spam',
  });
  await user.put(`/statuses/${(await createTestPhotoStatus(friend)).id}/view`);
  const friendComment = await createTestComment(friend, poll);
  await user.post('/reports', {
    id: randomUUID(),
    targetType: 'comment',
    targetId: friendComment.id,
    reason: 'spam',
  });
  await user.post('/reports', { id: randomUUID(), targetType: 'user', targetId: friend.id, reason: 'spam' });
  await user.get('/feed?limit=1');
}

async function addChatData(backend: TemporaryBackend, user: TestUser, friend: TestUser): Promise<void> {
  const chatId = await createTestChat(user, friend);
  const deliverAt = new Date(backend.clock.getCurrentTime().getTime() + DAY_MS).toISOString();
  await postMessage(user, chatId, { kind: 'letter', deliverAt });
  await postMessage(user, chatId, {
    kind: 'image',
    body: undefined,
    mediaKey: await uploadTestPhoto(user),
    viewOnce: true,
  });
  await postMessage(user, await createTestGroup(user, [friend]));
  await user.post('/communities', { id: randomUUID(), name: 'Lake walkers' });
}

/** Creates two friends who have used every feature with each other, and returns the first. Its PIN is `TEST_PIN`. */
export async function createCompleteAccount(backend: TemporaryBackend): Promise<TestUser> {
  const nila = await backend.createUser({ handle: 'nila' });
  const tara = await backend.createUser({ handle: 'tara' });
  await addJournalData(backend, nila);
  for (const [user, friend] of [
    [nila, tara],
    [tara, nila],
  ] as const) {
    await addSocialData(user, friend);
    await addChatData(backend, user, friend);
    await addVibeData(user, friend);
  }
  await nila.put(`/users/${(await backend.createUser()).id}/block`);
  await nila.put('/push/device', { token: 'device-token' });
  await nila.put('/lock', { pin: TEST_PIN });
  await backend.context.backgroundTasks.waitUntilIdle();
  return nila;
}
