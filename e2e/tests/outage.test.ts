import {
  PREVIEW_SERVER_COMMAND,
  startBackendProcess,
  type BackendProcess,
} from '../../backend/dev/testing/backendProcess';
import { lockTable } from '../../backend/dev/testing/tableLocks';
import { fetchMessages, sendTestMessage, setUpDirectChat } from '../../backend/dev/testing/testChats';
import { getJournalChanges } from '../../backend/dev/testing/testJournal';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { runAsUser } from '../../backend/src/db/rowSecurity';
import { getTextBubbles, openRoom, sendText } from '../support/chatActions';
import { expect, test as baseTest } from '../support/fixtures';
import { createJournalUser, getReplies, openCheckIn, sendCheckInMessage } from '../support/journal';
import { askVibeOnPhone, sendToVibe } from '../support/vibe';

// Covers the app's backoff, and the leases that the killed process held.
const RECOVERY_TIMEOUT = { timeout: 60_000 };

/** `server` is a second process on the data of `backend`, which a test can kill. */
const test = baseTest.extend<{ server: BackendProcess }>({
  async server({ backend }, provide) {
    const server = await startBackendProcess(backend.environment, PREVIEW_SERVER_COMMAND);
    await provide(server);
    await server.kill();
  },
});

async function listJournalRoles(user: TestUser) {
  return (await getJournalChanges(user)).entries.flatMap(({ messages }) => messages.map(({ role }) => role));
}

test('a check-in is pending while the backend is down, and is saved and answered after it restarts', async ({
  backend,
  server,
  openPhone,
}) => {
  const user = await createJournalUser(backend);
  const phone = await openPhone(user, { device: { apiUrl: server.apiUrl } });
  await openCheckIn(phone);
  await server.kill();
  await sendCheckInMessage(phone, 'I walked by the lake.');
  await expect(phone.getText('Pending')).toBeVisible();

  await server.restart();

  await expect(getReplies(phone)).toHaveCount(1, RECOVERY_TIMEOUT);
  await expect.poll(() => listJournalRoles(user)).toEqual(['member', 'companion']);
});

test('a chat sends and receives what it missed after the backend restarts', async ({
  backend,
  server,
  openPhone,
}) => {
  const { sender, recipient, chatId } = await setUpDirectChat(backend);
  const phone = await openRoom(await openPhone(sender, { device: { apiUrl: server.apiUrl } }), chatId);
  await server.kill();
  await sendTestMessage(recipient, chatId);
  await sendText(phone, 'On my way');
  await expect(phone.getText('Queued')).toBeVisible();

  await server.restart();

  await expect(phone.getText('Queued')).toBeHidden(RECOVERY_TIMEOUT);
  await expect(getTextBubbles(phone)).toHaveCount(2, RECOVERY_TIMEOUT);
  expect(await fetchMessages(recipient, chatId)).toHaveLength(2);
});

test('an answer that a killed backend left unfinished offers Retry, which replaces it', async ({
  backend,
  server,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createUser(), { device: { apiUrl: server.apiUrl } });
  Object.assign(backend.fakes.state, {
    nextModelResponse: 'The first answer. '.repeat(100),
    tokenDelayMs: 100,
  });
  await sendToVibe(phone, 'Hello');
  await expect(phone.getText('The first answer.')).toBeVisible();

  await server.restart();
  backend.fakes.state.nextModelResponse = 'The second answer.';
  await phone.getButton('Retry').click(RECOVERY_TIMEOUT);

  await expect(phone.getText('The second answer.')).toBeVisible();
  await expect(phone.getText('The first answer.')).toBeHidden();
});

test('a check-in that a restored database lacks is sent again', async ({ backend, openPhone }) => {
  const user = await createJournalUser(backend);
  const phone = await openPhone(user);
  await openCheckIn(phone);
  await sendCheckInMessage(phone, 'I walked by the lake.');
  await expect.poll(() => listJournalRoles(user)).toEqual(['member', 'companion']);

  await backend.context.pool.query(
    'delete from journal_entries; delete from journal_write_ids; delete from journals',
  );
  await phone.launchApp();

  await expect
    .poll(async () => (await getJournalChanges(user)).entries[0]?.messages[0]?.text)
    .toBe('I walked by the lake.');
});

test('a card whose confirm was killed offers Retry once its lease expires', async ({
  backend,
  server,
  openPhone,
}) => {
  const user = await backend.createUser();
  const phone = await openPhone(user, { device: { apiUrl: server.apiUrl } });
  await askVibeOnPhone(phone, 'Post that I finished a marathon');
  const postLock = await lockTable(backend.databaseUrl, 'posts');
  await phone.getButton('Confirm').click();
  await expect.poll(postLock.hasBlockedWriter).toBe(true);
  await server.restart();
  await postLock.release();
  await expect(phone.getButton('Cancel')).toBeDisabled(RECOVERY_TIMEOUT);

  await runAsUser(backend.context.db, user.id, (db) =>
    db
      .updateTable('vibeActions')
      .set({ leaseExpiresAt: new Date(0) })
      .execute(),
  );

  await expect(phone.getButton('Retry')).toBeEnabled();
  await expect(phone.getButton('Cancel')).toBeEnabled();
});
