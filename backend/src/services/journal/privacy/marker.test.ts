import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { findMarkerLocations } from '../../../../dev/testing/markerSearch';
import { ROUTE_TABLE } from '../../../../dev/testing/routeTable/routeTable';
import { createScenario } from '../../../../dev/testing/routeTable/scenario';
import { sendRouteRequest } from '../../../../dev/testing/routeTable/sendRequest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  getJournalChanges,
  requestJournalReply,
  saveJournalMessage,
} from '../../../../dev/testing/testJournal';
import type { TestSocket } from '../../../../dev/testing/testSocket';
import type { TestUser } from '../../../../dev/testing/testUser';
import { askVibe, confirmTestAction, listModelRequests } from '../../../../dev/testing/testVibe';
import { runAsUser } from '../../../db/rowSecurity';
import { getUserKeyPrefix } from '../../../integrations/storage/objectStore';
import { sendPush } from '../../push/notification.service';
import { DRAFT_SCHEMA_NAME } from '../../vibe/prompts/draftAction.prompt';
import { MEMORY_SCHEMA_NAME } from '../../vibe/prompts/extractMemories.prompt';
import { QUERY_SCHEMA_NAME } from '../../vibe/prompts/writeQueries.prompt';

const backend = await startTestBackend();
const { context, fakes } = backend;
const { storage, imageModel } = context.integrations;
let marker: string;
let user: TestUser;
let socket: TestSocket;

beforeEach(async () => {
  marker = `saffron heron ${randomUUID().slice(0, 8)}`;
  user = await backend.createUser();
  await user.put('/push/device', { token: 'device' });
  socket = await user.openSocket();
});

function findMarker(): Promise<string[]> {
  return findMarkerLocations(backend, { marker, userId: user.id, socket });
}

/** Saves and edits the marker, sends rejected requests, and gets a reply and a recap, each after failures. */
async function exerciseJournal(): Promise<void> {
  const message = await saveJournalMessage(user, { text: `I saw a ${marker}.` });
  const path = `/journal/messages/${message.id}`;
  await user.patch(path, { text: `I fed a ${marker}.`, editedAt: message.writtenAt }).expect(200);
  await user.put(path, { ...message, timeZone: marker }).expect(400);
  await user.put(path).type('json').send(`{"text": "${marker}`).expect(400);

  for (const fault of ['unavailable', 'invalid_json'] as const) {
    fakes.state.faults = { model: fault };
    await requestJournalReply(user, message.id);
    await backend.advanceTime(8 * DAY_MS);
  }
  fakes.state.faults = { images: 'unavailable' };
  await requestJournalReply(user, message.id);
  await backend.advanceTime(HOUR_MS);
  fakes.state.faults = {};
  await backend.advanceTime(HOUR_MS);
  await socket.waitForEvent('push');
}

describe('a marker phrase in a journal', () => {
  beforeEach(exerciseJournal);

  it('reaches its owner in the message, the reply and the recap that an export reads', async () => {
    const { entries, recapWeeks } = await getJournalChanges(user);

    const hasMarker = { text: expect.stringContaining(marker) };
    expect({ entries, recapWeeks }).toMatchObject({
      entries: [{ messages: [hasMarker, hasMarker] }],
      recapWeeks: [{ recap: hasMarker }],
    });
  });

  it('is in no table, stored object, log, job, notification, search or image request', async () => {
    await getJournalChanges(user);

    expect(await findMarker()).toEqual([]);
  });

  it('has a cover whose stored object is not an image', async () => {
    const [objectKey = ''] = await storage.listKeys(getUserKeyPrefix(user.id));

    const storedBytes = (await storage.getObject(objectKey)) ?? undefined;

    await expect(sharp(storedBytes).metadata()).rejects.toThrow('unsupported image format');
  });
});

describe('a marker phrase that Vibe has read from a journal', () => {
  /** After an answer that quotes the marker, asks for everything that leaves a thread, and reports each answer. */
  async function exerciseVibe(friend: TestUser): Promise<void> {
    await user.patch('/me', { memoryEnabled: true });
    await user.patch('/journal/settings', { vibeAccessEnabled: true });
    await saveJournalMessage(user, { text: `At the lake I saw a ${marker}.` });
    const { threadId, content } = await askVibe(user, 'What did I write in my journal about the lake?');
    expect(content).toContain(marker);

    const followUps = [
      'What did I write in my journal about the lake?',
      'Tell me more',
      'When should I visit Hampi?',
      'Search the feed for that',
      'Remember that I like it',
      'Post that',
      `Send that to @${friend.handle}`,
      `Write @${friend.handle} a letter in 2 hours saying that`,
      'Draw that',
    ];
    for (const text of followUps) {
      const { id: targetId, action } = await askVibe(user, text, { threadId });
      if (action) await confirmTestAction(user, action);
      await user.post('/reports', { id: randomUUID(), targetType: 'vibe_answer', targetId, reason: 'other' });
    }
  }

  it('reaches only the socket of its owner, as the tokens of an answer', async () => {
    await exerciseVibe(await backend.createUser());

    const markedEvents = socket.events.filter((event) => JSON.stringify(event).includes(marker));
    expect(markedEvents.filter(({ type }) => type !== 'vibe.token')).toEqual([]);
    expect((await findMarker()).filter((location) => location !== 'socket events and pushes')).toEqual([]);
  });

  it('is in no model call that writes a search query, a draft or a memory', async () => {
    await exerciseVibe(await backend.createUser());

    const requestLists = [QUERY_SCHEMA_NAME, DRAFT_SCHEMA_NAME, MEMORY_SCHEMA_NAME].map((schemaName) =>
      listModelRequests(backend, schemaName),
    );
    expect(requestLists).not.toContainEqual([]);
    expect(JSON.stringify(requestLists)).not.toContain(marker);
  });

  // Reports, memories and thread titles are stored as ciphertext, so only a response can reveal a leak into them.
  it('is returned by no route outside the journal and its thread, also to staff', async () => {
    const scenario = await createScenario(backend, user);
    await exerciseVibe(scenario.friend);

    const markedRoutes: string[] = [];
    for (const [route, , prepareRequest] of ROUTE_TABLE.filter(([route]) => route.startsWith('GET'))) {
      const { text } = await sendRouteRequest(backend.apiUrl, route, {
        caller: user,
        ...(await prepareRequest(scenario)),
      });
      if (text.includes(marker)) markedRoutes.push(route);
    }

    expect(markedRoutes).toEqual(['GET /journal/entries', 'GET /journal/changes']);
  });
});

describe('the marker search', () => {
  const LEAKS: Record<string, () => unknown> = {
    async 'table public.journal_messages'() {
      await saveJournalMessage(user);
      await runAsUser(context.db, user.id, (db) =>
        db
          .updateTable('journalMessages')
          .set({ ciphertext: Buffer.from(marker) })
          .execute(),
      );
    },
    'table graphile_worker._private_jobs': () =>
      context.pool.query(`select graphile_worker.add_job('leak', $1)`, [{ marker }]),
    'stored media': () =>
      storage.putObject(`${getUserKeyPrefix(user.id)}leak.txt`, Buffer.from(marker), 'text/plain'),
    log: () => context.logger.info(marker),
    async 'socket events and pushes'() {
      sendPush(context, [user.id], { kind: 'recap', targetId: user.id, sourceName: marker });
      await socket.waitForEvent('push');
    },
    'search and image requests': () => imageModel.generateImage({ prompt: marker, size: '1024x1024' }),
  };

  it.each(Object.entries(LEAKS))('finds a deliberate leak in %s', async (location, leakMarker) => {
    await leakMarker();

    expect(await findMarker()).toEqual([location]);
  });
});
