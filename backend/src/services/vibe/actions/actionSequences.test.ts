import { vibeActionSchema, type VibeAction } from '@saanjh/contracts/vibe/actions';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import type { TestUser } from '../../../../dev/testing/testUser';
import { askVibe, sendConfirmation } from '../../../../dev/testing/testVibe';

const backend = await startTestBackend();
const [firstFriend, secondFriend] = await Promise.all([backend.createUser(), backend.createUser()]);

const STEPS = [
  'edit',
  'confirm',
  'concurrent_confirms',
  'failing_confirm',
  'stale_confirm',
  'confirm_racing_cancel',
  'cancel',
  'type_yes',
] as const;
type Step = (typeof STEPS)[number];

interface Card {
  user: TestUser;
  threadId: string;
  action: VibeAction;
}

/** The posts, messages, letters and images that `user` has made. */
async function countEffects({ id }: TestUser): Promise<number> {
  const { rows } = await sql<{ effectCount: number }>`select
    (select count(*) from posts where author_id = ${id}) + (select count(*) from messages where sender_id = ${id}) +
    (select count(*) from letters where sender_id = ${id}) + (select count(*) from media where owner_id = ${id})
    as effect_count`.execute(backend.context.db);
  return rows[0].effectCount;
}

async function confirmDuringOutage({ user, action }: Card): Promise<boolean> {
  backend.fakes.state.faults.images = 'unavailable';
  await secondFriend.put(`/users/${user.id}/block`);
  const response = await sendConfirmation(user, action);
  await secondFriend.delete(`/users/${user.id}/block`);
  backend.fakes.state.faults = {};
  return response.ok;
}

/** Returns whether the server accepted a confirm. A `confirm` after a `failing_confirm` is Retry. */
async function runStep(step: Step, card: Card): Promise<boolean> {
  const { user, threadId, action } = card;
  const { id, revision } = action;
  switch (step) {
    case 'confirm':
      return (await sendConfirmation(user, action)).ok;
    case 'concurrent_confirms':
      return (await Promise.all([1, 2, 3].map(() => sendConfirmation(user, action)))).some(({ ok }) => ok);
    case 'confirm_racing_cancel':
      return (await Promise.all([sendConfirmation(user, action), user.post(`/actions/${id}/cancel`)]))[0].ok;
    case 'failing_confirm':
      return confirmDuringOutage(card);
    case 'stale_confirm':
      await sendConfirmation(user, { id, revision: revision - 1 });
      return false;
    case 'edit':
      await user.patch(`/actions/${id}`, { revision, text: `Edit ${revision}`, prompt: `Edit ${revision}` });
      return false;
    case 'cancel':
      await user.post(`/actions/${id}/cancel`);
      return false;
    case 'type_yes':
      await askVibe(user, 'yes', { threadId });
      return false;
  }
}

describe.each([
  ['post', 'Post that I finished a marathon', 1],
  ['multi-send', `Message @${firstFriend.handle} and @${secondFriend.handle} that dinner is at 8`, 2],
  ['letter', `Write a letter to @${secondFriend.handle} in 5 hours saying well done`, 1],
  ['image', 'Draw a moonrise', 1],
])('any sequence of steps on a %s', (_type, request, fullEffectCount) => {
  async function checkSequence(steps: Step[]): Promise<void> {
    const user = await backend.createUser();
    const { threadId, action: draft } = await askVibe(user, request);
    let action = vibeActionSchema.parse(draft);
    let wasConfirmed = false;

    for (const step of steps) {
      if (await runStep(step, { user, threadId, action })) wasConfirmed = true;
      action = vibeActionSchema.parse((await user.get(`/actions/${action.id}`)).body);
      const effectCount = await countEffects(user);

      expect(effectCount).toBeLessThanOrEqual(wasConfirmed ? fullEffectCount : 0);
      expect(effectCount === fullEffectCount).toBe(action.state === 'executed');
    }
  }

  it('has no effect without a confirm, and never two', async () => {
    const sequences = fc.array(fc.constantFrom(...STEPS), { minLength: 3, maxLength: 6 });

    await fc.assert(fc.asyncProperty(sequences, checkSequence), {
      seed: 7,
      numRuns: 15,
      examples: [[['failing_confirm', 'edit', 'stale_confirm', 'concurrent_confirms', 'confirm']]],
    });
  });
});
