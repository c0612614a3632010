import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { findMarkerLocations } from '../../../../dev/testing/markerSearch';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  getJournalChanges,
  requestJournalReply,
  saveJournalMessage,
} from '../../../../dev/testing/testJournal';
import type { TestSocket } from '../../../../dev/testing/testSocket';
import type { TestUser } from '../../../../dev/testing/testUser';
import { runAsUser } from '../../../db/rowSecurity';
import { getUserKeyPrefix } from '../../../integrations/storage/objectStore';
import { sendPush } from '../../push/notification.service';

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
