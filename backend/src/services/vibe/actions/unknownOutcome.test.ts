import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { fetchPostIds } from '../../../../dev/testing/testPosts';
import type { TestUser } from '../../../../dev/testing/testUser';
import { confirmTestAction, draftTestAction } from '../../../../dev/testing/testVibe';
import { runAsUser } from '../../../db/rowSecurity';

const POST_REQUEST = 'Post that I finished a marathon';
const REQUESTS = [
  POST_REQUEST,
  'Tell @tara that I am late',
  'Write a letter to @tara for tomorrow saying good luck',
];

const backend = await startTestBackend();
await backend.createUser({ handle: 'tara' });

/** Leaves the member's action as a process does that is killed before it records the outcome. */
function discardOutcome(user: TestUser): Promise<void> {
  return runAsUser(backend.context.db, user.id, async (db) => {
    await db
      .updateTable('vibeActions')
      .set({ state: 'confirmed', leaseExpiresAt: new Date(0) })
      .execute();
    await db.updateTable('vibeActionRecipients').set({ conversationId: null, errorCode: null }).execute();
  });
}

async function setUpAppliedAction(request: string) {
  const user = await backend.createUser();
  const action = await confirmTestAction(user, await draftTestAction(user, request));
  await discardOutcome(user);
  return { user, action };
}

async function fetchAction(user: TestUser, { id }: VibeAction): Promise<VibeAction> {
  return (await user.get(`/actions/${id}`).expect(200)).body;
}

describe('an action that a crash interrupted after it was applied', () => {
  it.each(REQUESTS)('reads as executed for "%s"', async (request) => {
    const { user, action } = await setUpAppliedAction(request);

    expect(await fetchAction(user, action)).toEqual({ ...action, state: 'executed' });
  });

  it('cannot be cancelled', async () => {
    const { user, action } = await setUpAppliedAction(POST_REQUEST);

    const response = await user.post(`/actions/${action.id}/cancel`);

    expect(response.body.error.code).toBe('action_closed');
  });

  it('is not applied again by a second confirm', async () => {
    const { user, action } = await setUpAppliedAction(POST_REQUEST);

    const { postId } = await confirmTestAction(user, action);

    expect(await fetchPostIds(user, `/users/${user.id}/posts`)).toEqual([postId]);
  });
});

describe('an action that a crash interrupted before it was applied', () => {
  it.each(REQUESTS)('reads as failed for "%s"', async (request) => {
    const user = await backend.createUser();
    const action = await draftTestAction(user, request);

    await discardOutcome(user);

    expect(await fetchAction(user, action)).toMatchObject({ state: 'failed' });
  });
});
