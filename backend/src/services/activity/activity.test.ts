import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { ActivityItem } from '@saanjh/contracts/social/activity';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestFollower, createTestPost } from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';
import { MAX_UNREAD_COUNT } from './activity.repository';
import { recordActivity } from './activity.service';

const backend = await startTestBackend();

async function createFollowedUser(): Promise<{ user: TestUser; follower: TestUser }> {
  const user = await backend.createUser();
  return { user, follower: await createTestFollower(backend, user) };
}

async function listActivity(user: TestUser): Promise<ActivityItem[]> {
  return (await user.get('/activity')).body.items;
}

describe('GET /activity', () => {
  it('lists a new follower', async () => {
    const { user, follower } = await createFollowedUser();

    expect(await listActivity(user)).toMatchObject([
      { kind: 'follow', actor: { id: follower.id }, isRead: false },
    ]);
  });

  it('previews the post of a like', async () => {
    const [author, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
    const post = await createTestPost(author, { text: 'First rain' });

    await reader.put(`/posts/${post.id}/like`);

    expect(await listActivity(author)).toMatchObject([
      { kind: 'like', postId: post.id, previewText: 'First rain' },
    ]);
  });

  it('previews the text of a comment', async () => {
    const [author, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
    const post = await createTestPost(author, { text: 'First rain' });

    await reader.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: 'Pakoras?' });

    expect(await listActivity(author)).toMatchObject([{ kind: 'comment', previewText: 'Pakoras?' }]);
  });

  it('omits a member’s own like', async () => {
    const author = await backend.createUser();
    const post = await createTestPost(author, { text: 'First rain' });

    await author.put(`/posts/${post.id}/like`);

    expect(await listActivity(author)).toEqual([]);
  });

  it('omits an undone follow', async () => {
    const { user, follower } = await createFollowedUser();

    await follower.delete(`/users/${user.id}/follow`);

    expect(await listActivity(user)).toEqual([]);
  });

  it('omits the like of a member who was blocked afterwards', async () => {
    const [author, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
    const post = await createTestPost(author, { text: 'First rain' });
    await reader.put(`/posts/${post.id}/like`);

    await author.put(`/users/${reader.id}/block`);

    expect(await listActivity(author)).toEqual([]);
  });
});

describe('unread activity', () => {
  it('is announced on the socket', async () => {
    const [user, follower] = await Promise.all([backend.createUser(), backend.createUser()]);
    const socket = await user.openSocket();

    await follower.put(`/users/${user.id}/follow`);

    expect(await socket.waitForEvent('activity.new')).toEqual({ type: 'activity.new' });
  });

  it('includes an item that arrived after the list was read', async () => {
    const { user } = await createFollowedUser();
    const [shownItem] = await listActivity(user);
    await backend.advanceTime(MINUTE_MS);
    await (await backend.createUser()).put(`/users/${user.id}/follow`);

    const response = await user.put('/activity/read', { until: shownItem?.createdAt });

    expect(response.body).toEqual({ unreadCount: 1 });
  });

  it('stops at the count that the badge shows as 99+', async () => {
    const { user, follower } = await createFollowedUser();
    for (let index = 0; index < MAX_UNREAD_COUNT; index += 1) {
      const like = {
        kind: 'like',
        actorId: follower.id,
        recipientId: user.id,
        targetId: randomUUID(),
      } as const;
      await recordActivity(backend.context, like);
    }

    expect((await user.get('/activity/unread')).body).toEqual({ unreadCount: MAX_UNREAD_COUNT });
  });

  it('does not grow when a follow is undone and repeated', async () => {
    const { user, follower } = await createFollowedUser();
    await user.put('/activity/read', { until: backend.clock.getCurrentTime() });

    await follower.delete(`/users/${user.id}/follow`);
    await follower.put(`/users/${user.id}/follow`);

    expect((await user.get('/activity/unread')).body).toEqual({ unreadCount: 0 });
  });
});
