import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import type supertest from 'supertest';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startBackendProcess } from '../../dev/testing/backendProcess';
import { lockTable, WAIT_OPTIONS, type TableLock } from '../../dev/testing/tableLocks';
import { startTestBackend } from '../../dev/testing/testBackend';
import { fetchMessages, postMessage, setUpDirectChat } from '../../dev/testing/testChats';
import {
  createMessageSave,
  listEntryTexts,
  listJournalRecaps,
  saveJournalMessage,
} from '../../dev/testing/testJournal';
import { fetchPostIds } from '../../dev/testing/testPosts';
import { createTestUser, type TestUser } from '../../dev/testing/testUser';
import {
  askVibe,
  confirmTestAction,
  createVibeRequest,
  draftTestAction,
  fetchThreadMessages,
  sendConfirmation,
  streamUntilFirstToken,
} from '../../dev/testing/testVibe';
import { runAsUser } from '../db/rowSecurity';

const APPLICATION_NAME = 'killed_backend';

const backend = await startTestBackend();
const { context, databaseUrl, fakes } = backend;
const { sender: user, recipient, chatId } = await setUpDirectChat(backend);
const acknowledgedMessage = createMessageSave({ text: 'Acknowledged', writtenAt: '2001-01-01T06:00:00Z' });
const interruptedMessage = createMessageSave({ text: 'Interrupted', writtenAt: '2001-01-01T07:00:00Z' });
const interruptedMessagePath = `/journal/messages/${randomUUID()}`;
const question = createVibeRequest('Hello');
let entryId: string;
let action: VibeAction;

/** The request fails when its process is killed. */
function sendWithoutWaiting(request: supertest.Test): void {
  void Promise.allSettled([request]);
}

/** Lets the writer that `lock` blocks continue until its next write to `tableName`. */
async function advanceWriter(lock: TableLock, tableName: string): Promise<TableLock> {
  const nextLock = await lockTable(databaseUrl, tableName);
  await lock.release();
  await nextLock.waitForBlockedWriter();
  return nextLock;
}

async function startStream(apiUrl: string): Promise<void> {
  fakes.state.modelBehavior.streamFailure = 'stall';
  await streamUntilFirstToken({ ...backend, apiUrl }, user, '/vibe/stream', question);
}

/** Resolves once the week is claimed and its text has gone to the model. */
async function startRecap(client: TestUser): Promise<void> {
  Object.assign(fakes.state, { faults: { model: 'hang' }, requests: [] });
  await saveJournalMessage(user, { writtenAt: backend.clock.getCurrentTime().toISOString() });
  const week = await context.db.selectFrom('journalRecapWeeks').select('id').executeTakeFirstOrThrow();
  await client.post(`/journal/recaps/${week.id}/retry`).expect(200);
  await vi.waitUntil(() => fakes.state.requests.length > 0, WAIT_OPTIONS);
}

/** Holds the save after its message is inserted and before it commits. */
async function startSave(client: TestUser): Promise<TableLock> {
  ({ entryId } = await saveJournalMessage(client, acknowledgedMessage));
  const lock = await lockTable(databaseUrl, 'journal_recap_weeks');
  sendWithoutWaiting(client.put(interruptedMessagePath, interruptedMessage));
  await lock.waitForBlockedWriter();
  return lock;
}

/** Holds the confirm after its post is published and before the action records that. */
async function startConfirm(client: TestUser): Promise<TableLock> {
  const postLock = await lockTable(databaseUrl, 'posts');
  sendWithoutWaiting(sendConfirmation(client, action));
  await postLock.waitForBlockedWriter();
  return advanceWriter(postLock, 'vibe_actions');
}

/** Holds the delivery after its message is inserted and before it commits. */
async function startLetterDelivery(): Promise<TableLock> {
  const messageLock = await lockTable(databaseUrl, 'messages');
  await postMessage(user, chatId, { kind: 'letter', deliverAt: new Date(Date.now() - DAY_MS) }).expect(200);
  // Either process can take a job, so jobs are added until the other one has.
  await vi.waitUntil(async () => {
    await context.pool.query(`select graphile_worker.add_job('deliver_due_letters')`);
    return messageLock.hasBlockedWriter();
  }, WAIT_OPTIONS);
  return advanceWriter(messageLock, 'letters');
}

async function hasNoKilledConnection(): Promise<boolean> {
  const { rowCount } = await context.pool.query(
    'select from pg_stat_activity where datname = current_database() and application_name = $1',
    [APPLICATION_NAME],
  );
  return rowCount === 0;
}

/** These leases run in real time, which the test clock does not move. */
async function expireLeases(tableName: 'vibeMessages' | 'vibeActions'): Promise<void> {
  await runAsUser(context.db, user.id, (db) =>
    db
      .updateTable(tableName)
      .set({ leaseExpiresAt: new Date(0) })
      .execute(),
  );
}

// One process is killed with all five operations in flight, because starting a process takes seconds.
beforeAll(async () => {
  // With this process's clock in the past, the letter and the recap are due only for the other process.
  backend.clock.setCurrentTime(new Date(Date.now() - 9 * DAY_MS));
  action = await draftTestAction(user, 'Post that I finished a marathon');
  const otherProcess = await startBackendProcess({ ...backend.environment, PGAPPNAME: APPLICATION_NAME });
  const locks: TableLock[] = [];
  try {
    const client = await createTestUser({ ...backend, apiUrl: otherProcess.apiUrl }, { handle: user.handle });
    await startStream(otherProcess.apiUrl);
    await startRecap(client);
    locks.push(await startLetterDelivery());
    locks.push(await startSave(client));
    locks.push(await startConfirm(client));
  } finally {
    await otherProcess.kill();
    for (const lock of locks) await lock.release();
  }
  await vi.waitUntil(hasNoKilledConnection, WAIT_OPTIONS);
});

describe('after a backend process is killed', () => {
  it('keeps the save that it acknowledged', async () => {
    expect(await listEntryTexts(user, entryId)).toContain('Acknowledged');
  });

  it('stores the retry of its unfinished save once', async () => {
    await user.put(interruptedMessagePath, interruptedMessage).expect(200);

    expect(await listEntryTexts(user, entryId)).toEqual(['Acknowledged', 'Interrupted']);
  });

  it('replaces its unfinished answer on Retry', async () => {
    await expireLeases('vibeMessages');

    await askVibe(user, question.text, { ...question, answerId: undefined });

    expect(await fetchThreadMessages(user, question.threadId)).toMatchObject([
      { id: question.messageId },
      { state: 'complete' },
    ]);
  });

  it('has one post after its unfinished confirm is retried', async () => {
    await expireLeases('vibeActions');

    const { postId } = await confirmTestAction(user, action);

    expect(await fetchPostIds(user, `/users/${user.id}/posts`)).toEqual([postId]);
  });

  it('delivers its unfinished letter once', async () => {
    await backend.advanceTime(0);

    expect(await fetchMessages(recipient, chatId)).toMatchObject([{ kind: 'letter', sequenceNumber: 1 }]);
  });

  it('writes its unfinished recap an hour later', async () => {
    await backend.advanceTime(HOUR_MS);

    expect(await listJournalRecaps(user)).toMatchObject([{ coverKey: expect.any(String) }]);
  });
});
