import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import { followUser } from '../../../src/services/relationships/relationship.service';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';

const NEWEST_FOLLOW_AGE_MS = 3 * HOUR_MS;
const FOLLOW_INTERVAL_MS = 4 * DAY_MS;

/** Newest first. Meera does not follow priya_das, harleen, vikram or anjali, so their posts fill her For You. */
const FOLLOWS: [follower: SeedHandle, followees: SeedHandle[]][] = [
  ['harleen', ['meera', 'zoya', 'vikram', 'anjali']],
  ['priya_das', ['meera', 'ira_sen', 'anjali']],
  ['vikram', ['arjun_rao', 'devshah', 'harleen', 'karthik']],
  ['anjali', ['kavya', 'devshah', 'priya_das', 'sana_01']],
  ['sana_01', ['meera', 'zoya', 'ira_sen', 'harleen']],
  ['karthik', ['meera', 'kavya', 'vikram']],
  ['priya_menon', ['meera', 'kavya', 'arjun_rao']],
  ['ira_sen', ['meera', 'zoya', 'sana_01', 'priya_das']],
  ['zoya', ['meera', 'arjun_rao', 'ira_sen', 'sana_01', 'harleen']],
  ['devshah', ['meera', 'arjun_rao', 'vikram', 'anjali']],
  ['kavya', ['meera', 'arjun_rao', 'priya_menon', 'karthik']],
  ['arjun_rao', ['meera', 'kavya', 'devshah', 'zoya', 'vikram']],
  ['meera', ['arjun_rao', 'kavya', 'devshah', 'zoya', 'ira_sen', 'priya_menon', 'karthik', 'sana_01']],
];

export async function seedFollows(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;
  for (const [index, [follower, followees]] of FOLLOWS.entries()) {
    rewindClock(seedContext, NEWEST_FOLLOW_AGE_MS + index * FOLLOW_INTERVAL_MS);
    await Promise.all(followees.map((followee) => followUser(context, userIds[follower], userIds[followee])));
  }
}
