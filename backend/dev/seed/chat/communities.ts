import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import {
  createCommunity,
  createCommunityGroup,
  joinCommunityGroup,
} from '../../../src/services/communities/community.service';
import {
  decideJoinRequest,
  requestToJoin,
  setCommunityRole,
} from '../../../src/services/communities/communityMember.service';
import { leaveGroup } from '../../../src/services/conversations/group.service';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';
import { seedTranscript, type TranscriptLine } from './transcript';

interface SeedCommunity {
  name: string;
  description: string;
  admin: SeedHandle;
  moderator: SeedHandle;
  members: SeedHandle[];
  applicants: SeedHandle[];
  /** By group name. A group's members are those who wrote in it. */
  transcripts: Record<string, TranscriptLine[]>;
}

const COMMUNITIES: SeedCommunity[] = [
  {
    name: 'Slow Travel India',
    description: 'Sleeper trains, state buses and the places between the famous ones.',
    admin: 'kavya',
    moderator: 'harleen',
    members: ['zoya', 'anjali', 'priya_das'],
    applicants: [],
    transcripts: {
      'Train routes': [['kavya', 'The Konkan line in July. That is the whole message.']],
      Homestays: [['harleen', 'Any leads for Spiti in June?']],
    },
  },
  {
    name: 'शाम-ए-शायरी',
    description: 'हर शाम एक शेर, किसी भी ज़बान में।',
    admin: 'sana_01',
    moderator: 'devshah',
    members: ['karthik', 'ira_sen'],
    applicants: ['meera'],
    transcripts: { 'आज का शेर': [['sana_01', 'آج کا موضوع: بارش']] },
  },
  {
    name: 'Home Cooks’ Table',
    description: 'Family recipes, measured by eye and written down at last.',
    admin: 'vikram',
    moderator: 'priya_menon',
    members: ['meera', 'devshah', 'harleen', 'anjali'],
    applicants: [],
    transcripts: {
      'What’s for dinner': [['vikram', 'Bagara baingan, if the peanuts survive the roasting.']],
      'Sunday baking': [['priya_menon', 'Cardamom buns this week.']],
    },
  },
  {
    name: 'Bengaluru Lake Walkers',
    description: 'We walk one lake every weekend, count its birds and leave it cleaner than we found it.',
    admin: 'meera',
    moderator: 'arjun_rao',
    members: ['zoya', 'kavya', 'priya_menon', 'karthik', 'devshah'],
    applicants: ['harleen', 'vikram'],
    transcripts: {
      'Weekend walks': [
        ['priya_menon', 'Which lake is next?'],
        ['arjun_rao', 'Jakkur gets my vote. The pelicans are back.'],
        ['meera', 'Jakkur it is. Saturday, 6:30'],
      ],
      'Bird sightings': [
        ['kavya', 'Two painted storks by the east inlet'],
        ['karthik', 'And a kingfisher on the fence!'],
      ],
      'Clean-up crew': [['zoya', 'I have twenty pairs of gloves for next time.']],
    },
  },
];

async function seedCommunity(seedContext: SeedContext, community: SeedCommunity): Promise<void> {
  const { context, userIds } = seedContext;
  const { name, description, admin, moderator, members, applicants, transcripts } = community;
  const communityId = randomUUID();
  const getKey = (handle: SeedHandle) => ({ communityId, userId: userIds[handle] });

  rewindClock(seedContext, 90 * DAY_MS);
  await createCommunity(context, userIds[admin], { id: communityId, name, description });
  for (const handle of [moderator, ...members]) {
    await requestToJoin(context, getKey(handle));
    await decideJoinRequest(context, getKey(admin), userIds[handle], 'approved');
  }
  await setCommunityRole(context, getKey(admin), userIds[moderator], 'moderator');

  for (const [groupName, lines] of Object.entries(transcripts)) {
    const groupId = randomUUID();
    await createCommunityGroup(context, getKey(admin), { id: groupId, name: groupName });
    await leaveGroup(context, { conversationId: groupId, userId: userIds[admin] });
    for (const [sender] of lines) await joinCommunityGroup(context, getKey(sender), groupId);
    await seedTranscript(seedContext, groupId, 9 * DAY_MS, lines);
  }

  for (const [index, handle] of applicants.entries()) {
    rewindClock(seedContext, (2 + 7 * index) * HOUR_MS);
    await requestToJoin(context, getKey(handle));
  }
}

export async function seedCommunities(seedContext: SeedContext): Promise<void> {
  for (const community of COMMUNITIES) await seedCommunity(seedContext, community);
}
