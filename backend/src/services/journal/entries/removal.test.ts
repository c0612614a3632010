import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  getJournalChanges,
  listEntryTexts,
  requestJournalReply,
  saveJournalMessage,
} from '../../../../dev/testing/testJournal';

const backend = await startTestBackend();

describe('PATCH /journal/messages/{id}', () => {
  const edit = { text: 'Edited.', editedAt: '2025-01-05T12:00:00Z' };

  it('removes the reply to the old text', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await requestJournalReply(user, message.id);

    await user.patch(`/journal/messages/${message.id}`, edit);

    expect(await listEntryTexts(user, message.entryId)).toEqual(['Edited.']);
  });

  it('is not undone by a retry of the original save', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await user.patch(`/journal/messages/${message.id}`, edit);

    await user.put(`/journal/messages/${message.id}`, message).expect(200);

    expect(await listEntryTexts(user, message.entryId)).toEqual(['Edited.']);
  });

  it('ignores an edit that is older than the stored one', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await user.patch(`/journal/messages/${message.id}`, edit);

    await user.patch(`/journal/messages/${message.id}`, { text: 'Older.', editedAt: '2025-01-05T11:00:00Z' });

    expect(await listEntryTexts(user, message.entryId)).toEqual(['Edited.']);
  });
});

describe('DELETE /journal/messages/{id}', () => {
  it('is not undone when another phone retries the save', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await user.delete(`/journal/messages/${message.id}`);

    await user.put(`/journal/messages/${message.id}`, message).expect(200);

    expect((await user.get(`/journal/entries/${message.entryId}`)).status).toBe(404);
  });

  it('removes a later reply that had the message in its context', async () => {
    const user = await backend.createUser();
    const first = await saveJournalMessage(user, { text: 'First.', writtenAt: '2025-01-05T10:00:00Z' });
    const second = await saveJournalMessage(user, { text: 'Second.', writtenAt: '2025-01-05T11:00:00Z' });
    await requestJournalReply(user, second.id);

    await user.delete(`/journal/messages/${first.id}`);

    expect(await listEntryTexts(user, first.entryId)).toEqual(['Second.']);
  });
});

describe('DELETE /journal/days/{localDate}', () => {
  const path = '/journal/days/2025-01-05?writtenUntil=2025-01-05T10:30:00Z';

  it('removes the messages and the mood', async () => {
    const user = await backend.createUser();
    const { localDate, writtenAt } = await saveJournalMessage(user, { writtenAt: '2025-01-05T10:00:00Z' });
    await user.put(`/journal/moods/${randomUUID()}`, { localDate, mood: 3, chosenAt: writtenAt });

    await user.delete(path).expect(200);

    expect((await user.get('/journal/entries')).body.items).toEqual([]);
  });

  it('keeps a message written after writtenUntil', async () => {
    const user = await backend.createUser();
    await saveJournalMessage(user, { text: 'Seen.', writtenAt: '2025-01-05T10:00:00Z' });
    const { entryId } = await saveJournalMessage(user, { text: 'Later.', writtenAt: '2025-01-05T11:00:00Z' });

    await user.delete(path);

    expect(await listEntryTexts(user, entryId)).toEqual(['Later.']);
  });
});

describe('PUT /journal/erasures/{id}', () => {
  it('is not undone by a retry of an earlier save', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await user.put(`/journal/erasures/${randomUUID()}`).expect(200);

    await user.put(`/journal/messages/${message.id}`, message);

    expect((await getJournalChanges(user)).entries).toEqual([]);
  });

  it('keeps later text when the erasure is retried', async () => {
    const user = await backend.createUser();
    const path = `/journal/erasures/${randomUUID()}`;
    await user.put(path);
    const { entryId } = await saveJournalMessage(user, { text: 'A new start.' });

    await user.put(path).expect(200);

    expect(await listEntryTexts(user, entryId)).toEqual(['A new start.']);
  });

  it('leaves the journal of another user', async () => {
    const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
    const { entryId } = await saveJournalMessage(otherUser, { text: 'Mine.' });

    await user.put(`/journal/erasures/${randomUUID()}`);

    expect(await listEntryTexts(otherUser, entryId)).toEqual(['Mine.']);
  });
});
