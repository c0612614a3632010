import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { recordEvents, setUpGroup } from '../../../dev/testing/testChats';
import type { TestUser } from '../../../dev/testing/testUser';
import { publishTyping } from './membership.service';

const backend = await startTestBackend();
const { owner, member, otherMember, groupId } = await setUpGroup(backend);

function recordTyping(sender: TestUser, receiver: TestUser): Promise<unknown[]> {
  return recordEvents(backend, receiver, () =>
    publishTyping(backend.context, { conversationId: groupId, userId: sender.id }),
  );
}

describe('typing in a group', () => {
  it('reaches another member', async () => {
    expect(await recordTyping(owner, member)).toMatchObject([{ type: 'typing', userId: owner.id }]);
  });

  it('does not return to the sender', async () => {
    expect(await recordTyping(owner, owner)).toEqual([]);
  });

  it('does not reach a member who blocked the sender', async () => {
    await otherMember.put(`/users/${owner.id}/block`);

    expect(await recordTyping(owner, otherMember)).toEqual([]);
  });

  it('is ignored from a non-member', async () => {
    expect(await recordTyping(await backend.createUser(), member)).toEqual([]);
  });
});
