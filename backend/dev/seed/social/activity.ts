import { HOUR_MS } from '@saanjh/contracts/durations';
import { markActivityRead } from '../../../src/services/activity/activityList.service';
import type { SeedContext } from '../seedContext';

const UNREAD_PERIOD_MS = 36 * HOUR_MS;

/** Runs after the steps that create follows, likes and comments. */
export async function markOldActivityRead({ context, now, userIds }: SeedContext): Promise<void> {
  const until = new Date(now.getTime() - UNREAD_PERIOD_MS);
  await Promise.all(Object.values(userIds).map((userId) => markActivityRead(context, userId, until)));
}
