import { randomUUID } from 'node:crypto';
import { VIEW_ONCE_LIFETIME_MS } from '@saanjh/contracts/chat/messages';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  fetchConversations,
  fetchMessages,
  recordEvents,
  sendTestMessage,
  setUpGroup,
} from '../../../dev/testing/testChats';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import type { TestUser } from '../../../dev/testing/testUser';
import { listStoredKeys } from '../../../dev/testing/userData';
import { OPEN_VIEW_TIMEOUT_MS } from './viewOnce.service';

const backend = await startTestBackend();

function sendViewOncePhoto(sender: TestUser, groupId: string, mediaKey: string) {
  return sendTestMessage(sender, groupId, { kind: 'image', body: undefined, mediaKey, viewOnce: true });
}

async function setUpPhoto() {
  const group = await setUpGroup(backend);
  const { id } = await sendViewOncePhoto(group.owner, group.groupId, await uploadTestPhoto(group.owner));
  return { ...group, path: `/messages/${id}/view-once` };
}

async function viewPhoto(user: TestUser, path: string): Promise<void> {
  await user.get(path).expect(200);
  await user.post(`${path}/open`, { viewId: randomUUID() }).expect(204);
  await user.post(`${path}/close`).expect(204);
}

describe('a view-once photo', () => {
  it('has no media key or URL in any list, event or push', async () => {
    const { owner, member, groupId } = await setUpGroup(backend);
    const mediaKey = await uploadTestPhoto(owner);

    const events = await recordEvents(backend, member, () => sendViewOncePhoto(owner, groupId, mediaKey));

    const responses = JSON.stringify([
      events,
      await fetchMessages(member, groupId),
      await fetchConversations(member),
    ]);
    expect(responses).toContain('"viewOnceState":"unopened"');
    expect(responses).not.toMatch(new RegExp(`${mediaKey}|http`));
  });

  it('is served with caching forbidden', async () => {
    const { member, path } = await setUpPhoto();

    await member
      .get(path)
      .expect('Content-Type', /^image\//)
      .expect('Cache-Control', 'no-store');
  });

  it('gives each recipient one view', async () => {
    const { member, otherMember, path } = await setUpPhoto();

    await viewPhoto(member, path);

    await member.get(path).expect(410);
    await otherMember.get(path).expect(200);
  });

  it('gives the sender no view', async () => {
    const { owner, path } = await setUpPhoto();

    await owner.get(path).expect(410);
  });

  it('gives no view to a member who joined later', async () => {
    const { owner, groupId, path } = await setUpPhoto();
    const newMember = await backend.createUser();

    await owner.post(`/conversations/${groupId}/members`, { memberIds: [newMember.id] }).expect(204);

    await newMember.get(path).expect(404);
  });

  it('keeps the view when a download is never shown', async () => {
    const { member, path } = await setUpPhoto();

    await member.get(path).expect(200);

    await viewPhoto(member, path);
  });

  it('opens on only one of two devices', async () => {
    const { member, path } = await setUpPhoto();
    const viewId = randomUUID();

    await member.post(`${path}/open`, { viewId }).expect(204);

    await member.post(`${path}/open`, { viewId: randomUUID() }).expect(410);
  });

  it('accepts a retry from the device that opened it', async () => {
    const { member, path } = await setUpPhoto();
    const viewId = randomUUID();
    await member.post(`${path}/open`, { viewId }).expect(204);

    await member.post(`${path}/open`, { viewId }).expect(204);
  });

  it('is deleted when the last recipient closes it', async () => {
    const { owner, member, otherMember, groupId, path } = await setUpPhoto();

    await Promise.all([viewPhoto(member, path), viewPhoto(otherMember, path)]);

    expect(await listStoredKeys(backend, owner.id)).toEqual([]);
    expect(await fetchMessages(owner, groupId)).toMatchObject([{ viewOnceState: 'opened', photo: null }]);
  });

  it('is deleted when the last recipient kills the app while it is shown', async () => {
    const { owner, member, otherMember, path } = await setUpPhoto();
    await viewPhoto(member, path);
    await otherMember.post(`${path}/open`, { viewId: randomUUID() });

    await backend.advanceTime(OPEN_VIEW_TIMEOUT_MS);

    expect(await listStoredKeys(backend, owner.id)).toEqual([]);
  });

  it('is deleted after 14 days', async () => {
    const { owner, member, path } = await setUpPhoto();
    await viewPhoto(member, path);

    await backend.advanceTime(VIEW_ONCE_LIFETIME_MS);

    expect(await listStoredKeys(backend, owner.id)).toEqual([]);
  });

  it('expires only for the recipients who never opened it', async () => {
    const { member, otherMember, groupId, path } = await setUpPhoto();
    await viewPhoto(member, path);

    await backend.advanceTime(VIEW_ONCE_LIFETIME_MS);

    expect(await fetchMessages(member, groupId)).toMatchObject([{ viewOnceState: 'opened' }]);
    expect(await fetchMessages(otherMember, groupId)).toMatchObject([{ viewOnceState: 'expired' }]);
  });
});
