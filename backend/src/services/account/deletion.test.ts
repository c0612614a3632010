import { once } from 'node:events';
import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { UNAUTHORIZED_CLOSE_CODE } from '@saanjh/contracts/realtime';
import { afterEach, expect, it, vi } from 'vitest';
import { TEST_PROVIDER } from '../../../dev/fakes/startFakes';
import { createCompleteAccount } from '../../../dev/testing/completeAccount';
import { lockTable } from '../../../dev/testing/tableLocks';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { setUpGroup } from '../../../dev/testing/testChats';
import { saveJournalMessage } from '../../../dev/testing/testJournal';
import { createLockedUser, TEST_PIN, WRONG_PIN } from '../../../dev/testing/testLock';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { createTestFollower, createTestPost } from '../../../dev/testing/testPosts';
import type { TestUser } from '../../../dev/testing/testUser';
import { findUserData } from '../../../dev/testing/userData';
import { chatModule } from '../../modules/chat.module';
import { signInIdentity } from '../auth/signIn.service';

const NO_DATA = { tables: [], fileKeys: [] };

const backend = await startTestBackend();
afterEach(() => void vi.restoreAllMocks());

async function createUserWithPhoto(): Promise<TestUser> {
  const user = await backend.createUser();
  await createTestPost(user, { photos: [{ key: await uploadTestPhoto(user) }] });
  return user;
}

function failNextPreparation(): void {
  vi.spyOn(chatModule, 'prepareAccountDeletion').mockRejectedValueOnce(new Error('injected fault'));
}

async function listTablesReferringToUsers(): Promise<string[]> {
  const { rows } = await backend.context.pool.query<{ name: string }>(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  return rows.map(({ name }) => `table public.${name}`);
}

it('leaves the id of a user of every feature in no table, and none of their files', async () => {
  const user = await createCompleteAccount(backend);
  const { tables, fileKeys } = await findUserData(backend, user.id);
  const unusedTables = (await listTablesReferringToUsers()).filter((table) => !tables.includes(table));
  expect(unusedTables, 'createCompleteAccount must add a row to each of these').toEqual([]);
  expect(fileKeys).not.toEqual([]);

  await user.delete('/me', { currentPin: TEST_PIN }).expect(204);

  expect(await findUserData(backend, user.id)).toEqual(NO_DATA);
});

it('lets two attempts remove the same account from a group at once', async () => {
  const { member } = await setUpGroup(backend);
  const prepareDeletion = () => chatModule.prepareAccountDeletion?.(backend.context, member.id);

  await expect(Promise.all([prepareDeletion(), prepareDeletion()])).resolves.toBeDefined();
});

it('revokes the tokens of every session', async () => {
  const user = await backend.createUser();
  const otherSession = await backend.createUser({ handle: user.handle });

  await user.delete('/me').expect(204);

  await otherSession.get('/me').expect(401);
  await otherSession.post('/auth/refresh', { refreshToken: otherSession.session.refreshToken }).expect(401);
});

it('tells each socket of the deletion, and then closes it', async () => {
  const user = await backend.createUser();
  const { socket, events } = await user.openSocket();

  const [[closeCode]] = await Promise.all([once(socket, 'close'), user.delete('/me')]);

  expect(events).toContainEqual({ type: 'account.deleted' });
  expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

it('keeps the data of other users', async () => {
  const [user, otherUser] = await Promise.all([createUserWithPhoto(), createUserWithPhoto()]);
  const expectedData = await findUserData(backend, otherUser.id);

  await user.delete('/me').expect(204);

  expect(await findUserData(backend, otherUser.id)).toEqual(expectedData);
});

it("holds no lock on another member's counters while it deletes the journal", async () => {
  const [followee, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  const user = await createTestFollower(backend, followee);
  await saveJournalMessage(user);
  const lock = await lockTable(backend.databaseUrl, 'journal_reply_leases');

  const [response] = await Promise.all([
    lock
      .waitForBlockedWriter()
      .then(() => otherUser.put(`/users/${followee.id}/follow`))
      .finally(lock.release),
    user.delete('/me'),
  ]);

  expect(response.status).toBe(204);
});

it.each([undefined, WRONG_PIN])('keeps a locked account when currentPin is %s', async (currentPin) => {
  const user = await createLockedUser(backend);

  await user.delete('/me', { currentPin }).expect(403);

  await user.get('/me').expect(200);
});

it('deletes the rows at once and the files later when storage fails', async () => {
  const user = await createUserWithPhoto();
  vi.spyOn(backend.context.integrations.storage, 'deleteObjects').mockRejectedValueOnce(
    new Error('injected fault'),
  );

  await user.delete('/me').expect(204);
  expect((await findUserData(backend, user.id)).tables).toEqual(['table public.account_deletions']);

  await backend.advanceTime(MINUTE_MS);
  expect(await findUserData(backend, user.id)).toEqual(NO_DATA);
});

it('finishes later when a module fails to prepare', async () => {
  const user = await createUserWithPhoto();
  failNextPreparation();
  await user.delete('/me').expect(204);

  await backend.advanceTime(MINUTE_MS);

  expect(await findUserData(backend, user.id)).toEqual(NO_DATA);
});

it('gives the same identity a new account while its deletion is unfinished', async () => {
  const user = await backend.createUser();
  failNextPreparation();
  await user.delete('/me').expect(204);

  const session = await signInIdentity(backend.context, TEST_PROVIDER.id, {
    subject: user.handle,
    name: 'Nila',
  });

  expect(session.userId).not.toBe(user.id);
});

it('deletes a file whose upload ends after the deletion', async () => {
  const user = await backend.createUser();
  const { body: upload } = await user.post('/media/upload-url', { contentType: 'image/jpeg', byteLength: 4 });
  await user.delete('/me').expect(204);
  await fetch(upload.url, { method: 'PUT', headers: upload.headers, body: new Uint8Array(4) });

  await backend.advanceTime(HOUR_MS);

  expect(await findUserData(backend, user.id)).toEqual(NO_DATA);
});
