import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import pg from 'pg';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startBackendProcess } from '../../dev/testing/backendProcess';
import { startDatabaseProxy } from '../../dev/testing/databaseProxy';
import { lockTable } from '../../dev/testing/tableLocks';
import { startTestBackend } from '../../dev/testing/testBackend';
import { fetchMessages, postMessage, sendTestMessage, setUpDirectChat } from '../../dev/testing/testChats';
import { listJournalRecaps, saveJournalMessage } from '../../dev/testing/testJournal';
import { uploadTestPhoto } from '../../dev/testing/testMedia';
import { createTestPost, fetchPostIds, sendTestPost } from '../../dev/testing/testPosts';
import { openTestSocket } from '../../dev/testing/testSocket';
import { findUserData } from '../../dev/testing/userData';
import { convertToHttpError } from '../errorConversion';
import { SERVICE_RESTART } from '../realtime/socketServer';
import { sendToUsers } from '../realtime/userEvents';

const backend = await startTestBackend();

describe('after every database connection is cut during a send', () => {
  /** Resolves once the event listener has reconnected, which closes the recipient's socket. */
  async function interruptSend() {
    const chat = await setUpDirectChat(backend);
    const { socket } = await chat.recipient.openSocket();
    const id = randomUUID();
    const lock = await lockTable(backend.databaseUrl, 'messages');
    const [response, [closeCode]] = await Promise.all([
      postMessage(chat.sender, chat.chatId, { id }),
      once(socket, 'close'),
      lock.waitForBlockedWriter().then(lock.terminateOtherConnections).finally(lock.release),
    ]);
    return { ...chat, id, response, closeCode };
  }

  it('tells the sender to retry and the recipient to resync', async () => {
    const { response, closeCode } = await interruptSend();

    expect([response.status, closeCode]).toEqual([503, SERVICE_RESTART]);
  });

  it('delivers the retry once', async () => {
    const { sender, recipient, chatId, id } = await interruptSend();
    const { waitForEvent } = await recipient.openSocket();

    await sendTestMessage(sender, chatId, { id });

    await waitForEvent('message.new');
    expect(await fetchMessages(recipient, chatId)).toMatchObject([{ id, sequenceNumber: 1 }]);
  });
});

it('replaces database connections that stop responding, and tells phones to resync', async () => {
  const { accessToken } = (await backend.createUser()).session;
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const { apiUrl, kill } = await startBackendProcess({
    ...backend.environment,
    DATABASE_URL: proxy.databaseUrl,
    LOG_LEVEL: 'silent',
  });
  onTestFinished(kill);
  const { socket } = await openTestSocket(apiUrl, accessToken);

  proxy.stallConnections();
  const [response, [closeCode]] = await Promise.all([supertest(apiUrl).get('/ready'), once(socket, 'close')]);

  expect([response.status, closeCode]).toEqual([503, SERVICE_RESTART]);
  await supertest(apiUrl).get('/ready').expect(200);
});

it('publishes an event again after the pool had no connection for it', async () => {
  const user = await backend.createUser();
  const { waitForEvent } = await user.openSocket();
  const query = vi.spyOn(backend.context.pool, 'query');
  onTestFinished(() => query.mockRestore());
  query.mockRejectedValueOnce(new Error('timeout exceeded when trying to connect'));

  sendToUsers(backend.context.eventBus, [user.id], { type: 'journal.changed' });

  await waitForEvent('journal.changed');
});

it('answers 503 while the socket file of a restarting PostgreSQL is missing', async () => {
  const client = new pg.Client({ host: backend.storageDirectory });

  await expect(client.connect().catch(convertToHttpError)).resolves.toMatchObject({ status: 503 });
});

describe('a storage outage', () => {
  /** Replaces the storage directory with a file while `action` runs, so that every operation on it fails. */
  async function runWithoutStorage<Result>(action: () => PromiseLike<Result>): Promise<Result> {
    const { storageDirectory } = backend;
    await rename(storageDirectory, `${storageDirectory}.offline`);
    await writeFile(storageDirectory, '');
    try {
      return await action();
    } finally {
      await backend.context.backgroundTasks.waitUntilIdle();
      await rm(storageDirectory);
      await rename(`${storageDirectory}.offline`, storageDirectory);
    }
  }

  it('answers 503 to an upload', async () => {
    const user = await backend.createUser();

    await expect(runWithoutStorage(() => uploadTestPhoto(user))).rejects.toThrow('status 503');
  });

  it('publishes a photo post once, on its retry', async () => {
    const user = await backend.createUser();
    const post = { id: randomUUID(), photos: [{ key: await uploadTestPhoto(user) }] };
    await runWithoutStorage(() => sendTestPost(user, post).expect(503));

    await createTestPost(user, post);

    expect(await fetchPostIds(user, `/users/${user.id}/posts`)).toEqual([post.id]);
  });

  it('delays the removal of a deleted photo', async () => {
    const user = await backend.createUser();
    const { id } = await createTestPost(user, { photos: [{ key: await uploadTestPhoto(user) }] });
    await runWithoutStorage(async () => {
      await user.delete(`/posts/${id}`).expect(204);
      await backend.advanceTime(DAY_MS);
    });

    await backend.advanceTime(HOUR_MS);

    expect((await findUserData(backend, user.id)).fileKeys).toEqual([]);
  });

  it('delays the cover of a recap', async () => {
    const user = await backend.createUser();
    await saveJournalMessage(user);
    await runWithoutStorage(() => backend.advanceTime(8 * DAY_MS));

    await backend.advanceTime(HOUR_MS);

    expect(await listJournalRecaps(user)).toMatchObject([{ coverKey: expect.any(String) }]);
  });
});
