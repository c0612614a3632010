import { randomUUID } from 'node:crypto';
import { communitySchema, type Community, type CommunityRole } from '@saanjh/contracts/chat/communities';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  fetchMessages,
  postMessage,
  recordEvents,
  sendTestMessage,
  setUpGroup,
} from '../../../dev/testing/testChats';
import type { TestUser } from '../../../dev/testing/testUser';
import { transferCommunities } from './communityDeletion.service';

const backend = await startTestBackend();

async function setUpCommunity() {
  const admin = await backend.createUser();
  const [communityId, groupId] = [randomUUID(), randomUUID()];
  const path = `/communities/${communityId}`;
  await admin.post('/communities', { id: communityId, name: `Walkers of ${admin.handle}` }).expect(200);
  await admin.post(`${path}/groups`, { id: groupId, name: 'General' }).expect(204);

  async function addApplicant(): Promise<TestUser> {
    const user = await backend.createUser();
    await user.put(`${path}/join-request`).expect(204);
    return user;
  }

  async function addMember(role: CommunityRole = 'member'): Promise<TestUser> {
    const user = await addApplicant();
    await admin.put(`${path}/members/${user.id}/status`, { status: 'approved' }).expect(204);
    await admin.put(`${path}/members/${user.id}/role`, { role }).expect(204);
    await user.put(`${path}/groups/${groupId}/membership`).expect(204);
    return user;
  }

  async function fetchCommunity(user: TestUser): Promise<Community> {
    return communitySchema.parse((await user.get(path).expect(200)).body);
  }

  return { admin, communityId, groupId, path, addApplicant, addMember, fetchCommunity };
}

describe('a join request', () => {
  it('notifies the admin', async () => {
    const { admin, addApplicant } = await setUpCommunity();

    const events = await recordEvents(backend, admin, addApplicant);

    expect(events).toMatchObject([
      { type: 'community.changed' },
      { type: 'push', message: { communityEvent: 'join_requested' } },
    ]);
  });

  it('is listed for the admin as pending', async () => {
    const { admin, path, addApplicant } = await setUpCommunity();

    await addApplicant();

    expect((await admin.get(`${path}/members?status=pending`)).body.items).toHaveLength(1);
  });

  it('sends no push to an admin who blocked the applicant', async () => {
    const { admin, path } = await setUpCommunity();
    const applicant = await backend.createUser();
    await admin.put(`/users/${applicant.id}/block`);

    const events = await recordEvents(backend, admin, () =>
      applicant.put(`${path}/join-request`).expect(204),
    );

    expect(events).toMatchObject([{ type: 'community.changed' }]);
  });

  it('cannot be approved after it was withdrawn', async () => {
    const { admin, path, addApplicant } = await setUpCommunity();
    const applicant = await addApplicant();

    await applicant.delete(`${path}/join-request`).expect(204);

    await admin.put(`${path}/members/${applicant.id}/status`, { status: 'approved' }).expect(404);
  });

  it.each([
    ['approved', 'member'],
    ['rejected', null],
  ])('can be %s by an admin', async (status, role) => {
    const { admin, path, addApplicant, fetchCommunity } = await setUpCommunity();
    const applicant = await addApplicant();

    await admin.put(`${path}/members/${applicant.id}/status`, { status }).expect(204);

    expect(await fetchCommunity(applicant)).toMatchObject({ status, role });
  });
});

describe('an applicant', () => {
  it('finds the community by name', async () => {
    const { admin, communityId, addApplicant } = await setUpCommunity();
    const applicant = await addApplicant();

    const { body } = await applicant.get(`/communities?scope=other&query=${admin.handle}`);

    expect(body.items).toMatchObject([
      { id: communityId, status: 'pending', memberCount: 1, pendingRequestCount: 0 },
    ]);
  });

  it('gets 403 from every route for members', async () => {
    const { admin, path, groupId, addApplicant } = await setUpCommunity();
    const applicant = await addApplicant();

    await applicant.get(`${path}/groups`).expect(403);
    await applicant.get(`${path}/members`).expect(403);
    await applicant.put(`${path}/groups/${groupId}/membership`).expect(403);
    await applicant.put(`${path}/members/${applicant.id}/status`, { status: 'approved' }).expect(403);
    await applicant.delete(`${path}/members/${admin.id}`).expect(403);
    await applicant.delete(path).expect(403);
  });
});

describe("a community's groups", () => {
  it('can be left and joined again, with their history', async () => {
    const { admin, path, groupId, addMember } = await setUpCommunity();
    const member = await addMember();
    await member.delete(`/conversations/${groupId}/members/${member.id}`).expect(204);
    await sendTestMessage(admin, groupId, { body: 'While you were away' });

    await member.put(`${path}/groups/${groupId}/membership`).expect(204);

    expect(await fetchMessages(member, groupId)).toMatchObject([{ body: 'While you were away' }]);
  });

  it('cannot be given members from outside the community', async () => {
    const { admin, groupId, addApplicant } = await setUpCommunity();

    await admin
      .post(`/conversations/${groupId}/members`, { memberIds: [(await addApplicant()).id] })
      .expect(403);
  });

  it('give no access to a private group through its id', async () => {
    const { admin, path } = await setUpCommunity();
    const { groupId } = await setUpGroup(backend);

    await admin.post(`${path}/groups`, { id: groupId, name: 'Taken' }).expect(404);
    await admin.put(`${path}/groups/${groupId}/membership`).expect(404);
  });

  it('send no messages to a removed member', async () => {
    const { admin, path, groupId, addMember } = await setUpCommunity();
    const member = await addMember();

    const events = await recordEvents(backend, member, async () => {
      await admin.delete(`${path}/members/${member.id}`).expect(204);
      await sendTestMessage(admin, groupId);
    });

    expect(events).toMatchObject([{ type: 'community.changed' }, { type: 'conversation.changed' }]);
  });

  it('answer 404 to a removed member', async () => {
    const { admin, path, groupId, addMember } = await setUpCommunity();
    const member = await addMember();

    await admin.delete(`${path}/members/${member.id}`).expect(204);

    await postMessage(member, groupId).expect(404);
    await member.get(`/conversations/${groupId}/messages`).expect(404);
  });
});

describe('the member list', () => {
  it('pages from admins to moderators to members', async () => {
    const { admin, path, addMember } = await setUpCommunity();
    await addMember();
    await addMember('moderator');

    const { body: firstPage } = await admin.get(`${path}/members?limit=2`);
    const { body: secondPage } = await admin.get(`${path}/members?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items].map((member) => member.role)).toEqual([
      'admin',
      'moderator',
      'member',
    ]);
  });
});

describe('a moderator', () => {
  it('removes messages', async () => {
    const { groupId, addMember } = await setUpCommunity();
    const { id } = await sendTestMessage(await addMember(), groupId);

    await (await addMember('moderator')).delete(`/messages/${id}`).expect(204);
  });

  it('gets 403 from every route for admins', async () => {
    const { admin, path, addApplicant, addMember } = await setUpCommunity();
    const [moderator, applicant] = [await addMember('moderator'), await addApplicant()];

    await moderator.get(`${path}/members?status=pending`).expect(403);
    await moderator.put(`${path}/members/${applicant.id}/status`, { status: 'approved' }).expect(403);
    await moderator.put(`${path}/members/${moderator.id}/role`, { role: 'admin' }).expect(403);
    await moderator.delete(`${path}/members/${admin.id}`).expect(403);
    await moderator.post(`${path}/groups`, { id: randomUUID(), name: 'New' }).expect(403);
    await moderator.put(path, { name: 'Renamed' }).expect(403);
  });
});

describe('the last admin', () => {
  it('can neither leave nor be demoted', async () => {
    const { admin, path } = await setUpCommunity();

    await admin.delete(`${path}/members/${admin.id}`).expect(409, /last_admin/);
    await admin.put(`${path}/members/${admin.id}/role`, { role: 'member' }).expect(409, /last_admin/);
  });

  it('remains when one of two admins leaves while the other is demoted', async () => {
    const { admin, path, addMember } = await setUpCommunity();
    const otherAdmin = await addMember('admin');

    const responses = await Promise.all([
      admin.delete(`${path}/members/${admin.id}`),
      otherAdmin.put(`${path}/members/${otherAdmin.id}/role`, { role: 'member' }),
    ]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([204, 409]);
  });

  it('can delete the community only when no other member remains', async () => {
    const { admin, path, addMember } = await setUpCommunity();
    const member = await addMember();
    await admin.delete(path).expect(409);

    await member.delete(`${path}/members/${member.id}`).expect(204);

    await admin.delete(path).expect(204);
  });

  it('is succeeded by the longest-standing member when their account is deleted', async () => {
    const { admin, addMember, fetchCommunity } = await setUpCommunity();
    const firstMember = await addMember();
    await addMember('moderator');

    await transferCommunities(backend.context, admin.id);

    expect(await fetchCommunity(firstMember)).toMatchObject({ role: 'admin' });
  });
});
