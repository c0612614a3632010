import { DAY_MS } from '@saanjh/contracts/durations';
import type { DevControls } from '../startDevBackend';
import { CHAT_SEED_STEPS } from './chat/steps';
import { JOURNAL_SEED_STEPS } from './journal/steps';
import { seedPeople } from './people';
import { POSTS_SEED_STEPS } from './posts/steps';
import { markOldActivityRead } from './social/activity';
import { SOCIAL_SEED_STEPS } from './social/steps';
import { STUDIO_SEED_STEPS } from './studio/steps';
import { VIBE_SEED_STEPS } from './vibe/steps';

const SEED_STEPS = [
  ...SOCIAL_SEED_STEPS,
  ...POSTS_SEED_STEPS,
  markOldActivityRead,
  ...CHAT_SEED_STEPS,
  ...JOURNAL_SEED_STEPS,
  ...VIBE_SEED_STEPS,
  ...STUDIO_SEED_STEPS,
];
const ACCOUNT_AGE_MS = 180 * DAY_MS;

export async function seedIfEmpty(controls: DevControls): Promise<void> {
  const { context, clock, fakes } = controls;
  if (await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  const now = new Date();
  clock.setCurrentTime(new Date(now.getTime() - ACCOUNT_AGE_MS));
  const userIds = await seedPeople(context);
  for (const runStep of SEED_STEPS) {
    clock.setCurrentTime(now);
    await runStep({ ...controls, now, userIds });
    await context.backgroundTasks.waitUntilIdle();
  }
  clock.setCurrentTime(new Date());
  fakes.state.requests = [];
}
