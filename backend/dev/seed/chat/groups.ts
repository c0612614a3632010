import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { createGroup, setGroupMemberRole } from '../../../src/services/conversations/group.service';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';
import { seedTranscript } from './transcript';

export async function seedGroups(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;

  async function seedGroup(name: string, owner: SeedHandle, members: SeedHandle[]): Promise<string> {
    const id = randomUUID();
    rewindClock(seedContext, 60 * DAY_MS);
    await createGroup(context, userIds[owner], {
      id,
      type: 'group',
      name,
      memberIds: members.map((handle) => userIds[handle]),
    });
    return id;
  }

  const bookCircleId = await seedGroup('Book Circle', 'ira_sen', ['meera', 'priya_menon', 'anjali']);
  await seedTranscript(seedContext, bookCircleId, 3 * DAY_MS, [
    ['ira_sen', 'How far has everyone got?'],
    ['anjali', 'काल रात्रीच संपवलं. शेवट अप्रतिम आहे!'],
    ['priya_menon', 'Halfway. Exam papers are winning this week.'],
    ['meera', 'Chapter nine, no spoilers'],
  ]);

  const runnersId = await seedGroup('Sunday Runners', 'meera', ['arjun_rao', 'zoya', 'devshah', 'karthik']);
  await setGroupMemberRole(
    context,
    { conversationId: runnersId, userId: userIds.meera },
    userIds.arjun_rao,
    'admin',
  );
  await seedTranscript(seedContext, runnersId, DAY_MS, [
    ['meera', 'An easy 10K this week? My legs have asked politely.'],
  ]);
  await seedTranscript(seedContext, runnersId, 95 * MINUTE_MS, [
    ['arjun_rao', 'The lake path is open again'],
    ['arjun_rao', { scene: 'the lake at dawn' }],
    ['karthik', 'நானும் வருகிறேன்'],
    ['devshah', 'Only if it ends at the dosa place'],
    ['zoya', '6 am at the lake gate?'],
  ]);
}
