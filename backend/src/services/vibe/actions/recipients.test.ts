import { HOUR_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { fetchConversations, fetchMessages, recordEvents } from '../../../../dev/testing/testChats';
import type { TestUser } from '../../../../dev/testing/testUser';
import {
  askVibe,
  confirmTestAction,
  draftTestAction,
  sendConfirmation,
} from '../../../../dev/testing/testVibe';

const backend = await startTestBackend();
const priyaMenon = await backend.createUser({ handle: 'priya', displayName: 'Priya Menon' });
const priyaDas = await backend.createUser({ displayName: 'Priya Das' });
const arjun = await backend.createUser({ displayName: 'Arjun Rao' });

function createUsers(userCount: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: userCount }, () => backend.createUser()));
}

function listHandles(users: TestUser[]): string {
  return users.map(({ handle }) => `@${handle}`).join(', ');
}

async function fetchReceivedBodies(user: TestUser): Promise<(string | null)[]> {
  const messageLists = await Promise.all(
    (await fetchConversations(user)).map(({ id }) => fetchMessages(user, id)),
  );
  return messageLists.flat().map(({ body }) => body);
}

describe('names', () => {
  it.each([
    ['Arjun', arjun],
    ['Priya Das', priyaDas],
    ['@priya', priyaMenon],
  ])('resolves %s to one account', async (name, expectedUser) => {
    const { payload } = await draftTestAction(await backend.createUser(), `Tell ${name} that I am late`);

    expect(payload).toMatchObject({ recipients: [{ user: { id: expectedUser.id }, candidates: [] }] });
  });

  it.each([
    ['Priya', [priyaMenon, priyaDas]],
    ['Arj', [arjun]],
  ])('lets the member pick for %s', async (name, expectedUsers) => {
    const { payload } = await draftTestAction(await backend.createUser(), `Tell ${name} that I am late`);

    expect(payload).toMatchObject({
      recipients: [{ user: null, candidates: expectedUsers.map(({ id }) => ({ id })) }],
    });
  });

  it('refuses Confirm until the member has picked', async () => {
    const user = await backend.createUser();

    const response = await sendConfirmation(user, await draftTestAction(user, 'Tell Priya that I am late'));

    expect(response.body.error.code).toBe('recipient_required');
  });

  it('sends only to the candidate that the member picked', async () => {
    const user = await backend.createUser();
    const { id } = await draftTestAction(user, 'Tell Priya that I am late');
    const { body: editedAction } = await user.patch(`/actions/${id}`, {
      revision: 1,
      selectedCandidateId: priyaDas.id,
    });

    await confirmTestAction(user, editedAction);

    expect([await fetchReceivedBodies(priyaDas), await fetchReceivedBodies(priyaMenon)]).toEqual([
      ['I am late.'],
      [],
    ]);
  });

  it('says so when a name matches no one', async () => {
    const answer = await askVibe(await backend.createUser(), 'Tell Bartholomew that I am late');

    expect(answer).toMatchObject({
      action: null,
      notice: 'recipient_not_found',
      content: expect.stringContaining('Bartholomew'),
    });
  });

  it('does not match someone who has blocked the member', async () => {
    const [user, blocker] = await createUsers(2);
    await blocker.put(`/users/${user.id}/block`);

    expect((await askVibe(user, `Tell @${blocker.handle} that I am late`)).notice).toBe(
      'recipient_not_found',
    );
  });
});

describe('a multi-send', () => {
  /** A confirmed multi-send that reached `friend` and failed for `blocker`, who has since lifted the block. */
  async function setUpPartialFailure() {
    const [user, friend, blocker] = await createUsers(3);
    const action = await draftTestAction(
      user,
      `Message ${listHandles([friend, blocker])} that dinner is at 8`,
    );
    await blocker.put(`/users/${user.id}/block`);
    const failedAction = await confirmTestAction(user, action);
    await blocker.delete(`/users/${user.id}/block`);
    return { user, friend, blocker, failedAction };
  }

  it('goes to ten separate chats', async () => {
    const [user, ...friends] = await createUsers(11);

    await confirmTestAction(
      user,
      await draftTestAction(user, `Message ${listHandles(friends)} that dinner is at 8`),
    );

    expect((await fetchConversations(user)).map(({ type }) => type)).toEqual(friends.map(() => 'direct'));
  });

  it('is not drafted for eleven recipients', async () => {
    const [user, ...friends] = await createUsers(12);

    expect(await askVibe(user, `Message ${listHandles(friends)} that dinner is at 8`)).toMatchObject({
      action: null,
      notice: 'too_many_recipients',
    });
  });

  it('refuses an edit to eleven recipients', async () => {
    const [user, ...friends] = await createUsers(12);
    const { id } = await draftTestAction(user, 'Tell Arjun that dinner is at 8');

    const response = await user.patch(`/actions/${id}`, {
      revision: 1,
      recipientIds: friends.map((friend) => friend.id),
    });

    expect(response.body.error.code).toBe('too_many_recipients');
  });

  it('is what a message becomes when it gains a recipient', async () => {
    const user = await backend.createUser();
    const { id } = await draftTestAction(user, 'Tell Arjun that dinner is at 8');

    const response = await user.patch(`/actions/${id}`, {
      revision: 1,
      recipientIds: [arjun.id, priyaDas.id],
    });

    expect(response.body.type).toBe('multi_send');
  });

  it('reports the outcome for each recipient', async () => {
    const { failedAction } = await setUpPartialFailure();

    expect(failedAction).toMatchObject({
      state: 'failed',
      payload: {
        recipients: [
          { conversationId: expect.any(String), errorCode: null },
          { conversationId: null, errorCode: 'user_blocked' },
        ],
      },
    });
  });

  it('retries only the failures', async () => {
    const { user, friend, blocker, failedAction } = await setUpPartialFailure();

    await confirmTestAction(user, failedAction);

    expect([await fetchReceivedBodies(friend), await fetchReceivedBodies(blocker)]).toEqual([
      ['Dinner is at 8.'],
      ['Dinner is at 8.'],
    ]);
  });
});

describe('a letter', () => {
  async function setUpLetterDraft() {
    const [user, friend] = await createUsers(2);
    const action = await draftTestAction(
      user,
      `Write a letter to @${friend.handle} in 2 hours saying well done`,
    );
    return { user, friend, action };
  }

  it('is invisible to the recipient until its time', async () => {
    const { user, friend, action } = await setUpLetterDraft();
    await confirmTestAction(user, action);

    await backend.advanceTime(HOUR_MS);

    expect(await fetchConversations(friend)).toEqual([]);
  });

  it('arrives with a push at its time', async () => {
    const { user, friend, action } = await setUpLetterDraft();
    await confirmTestAction(user, action);

    const events = await recordEvents(backend, friend, () => backend.advanceTime(2 * HOUR_MS));

    expect(await fetchReceivedBodies(friend)).toEqual([expect.stringContaining('Well done')]);
    expect(events).toContainEqual({ type: 'push', message: expect.objectContaining({ kind: 'letter' }) });
  });

  it('fails when its time is less than an hour ahead at Confirm', async () => {
    const { user, action } = await setUpLetterDraft();
    await backend.advanceTime(1.5 * HOUR_MS);

    expect(await confirmTestAction(user, action)).toMatchObject({
      state: 'failed',
      errorCode: 'letter_time_out_of_range',
    });
  });

  it('reads its date in the time zone of the member, across a change of offset', async () => {
    const user = await backend.createUser({ timeZone: 'Europe/London' });
    backend.clock.setCurrentTime(new Date('2027-03-27T12:00:00Z'));

    const { payload } = await draftTestAction(
      user,
      'Write Arjun a letter for 08:00 tomorrow saying good morning',
    );

    expect(payload).toMatchObject({ deliverAt: '2027-03-28T07:00:00.000Z' });
  });

  it('keeps its time when only its text is revised', async () => {
    const user = await backend.createUser();
    const { action, threadId } = await askVibe(user, 'Write Arjun a letter in 5 hours saying well done');

    const { action: revisedAction } = await askVibe(user, 'Make it shorter', { threadId });

    expect(revisedAction?.payload).toEqual({ ...action?.payload, text: 'Well done.' });
  });
});
