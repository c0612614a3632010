import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { expect, it } from 'vitest';
import { lockTable } from '../../dev/testing/tableLocks';
import { startTestBackend } from '../../dev/testing/testBackend';
import { createTestPost, createUniqueWord, sendTestPost } from '../../dev/testing/testPosts';
import type { TestUser } from '../../dev/testing/testUser';

const backend = await startTestBackend();

/** Ends the database connection of `request` at its first write to `tableName`. Its earlier transactions stay. */
async function interruptAtTable(tableName: string, request: PromiseLike<unknown>): Promise<void> {
  const lock = await lockTable(backend.databaseUrl, tableName);
  await Promise.all([
    request,
    lock.waitForBlockedWriter().then(lock.terminateBlockedWriters).finally(lock.release),
  ]);
}

async function fetchActivityKinds(user: TestUser): Promise<string[]> {
  return (await user.get('/activity').expect(200)).body.items.map(({ kind }: { kind: string }) => kind);
}

it('tells the author of a quote on its retry', async () => {
  const [author, user] = await Promise.all([backend.createUser(), backend.createUser()]);
  const quote = { id: randomUUID(), quotedPostId: (await createTestPost(author)).id };
  await interruptAtTable('activities', sendTestPost(user, quote).expect(503));

  await createTestPost(user, quote);

  expect(await fetchActivityKinds(author)).toEqual(['quote']);
});

it('tells the author of a repost on its retry', async () => {
  const [author, user] = await Promise.all([backend.createUser(), backend.createUser()]);
  const path = `/posts/${(await createTestPost(author)).id}/repost`;
  await interruptAtTable('activities', user.put(path).expect(503));

  await user.put(path).expect(204);

  expect(await fetchActivityKinds(author)).toEqual(['repost']);
});

it('stores no display name that search cannot find', async () => {
  const user = await backend.createUser();
  const displayName = createUniqueWord();

  await interruptAtTable('user_search_vectors', user.patch('/me', { displayName }).expect(503));

  expect((await user.get('/me')).body.displayName).not.toBe(displayName);
});

it('tells a phone that reconnects during an interrupted deletion that its account is deleted', async () => {
  const user = await backend.createUser();
  await interruptAtTable('sessions', user.delete('/me'));
  const { waitForEvent } = await user.openSocket();

  await backend.advanceTime(MINUTE_MS);

  await waitForEvent('account.deleted');
});
