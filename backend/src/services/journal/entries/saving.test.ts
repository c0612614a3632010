import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  createMessageSave,
  getJournalEntry,
  listEntryTexts,
  saveJournalMessage,
} from '../../../../dev/testing/testJournal';
import type { TestUser } from '../../../../dev/testing/testUser';

const backend = await startTestBackend();

async function createUserWithMessages(localTimes: string[]): Promise<TestUser> {
  const user = await backend.createUser();
  for (const localTime of localTimes) await saveJournalMessage(user, { writtenAt: `${localTime}:00+05:30` });
  return user;
}

async function getStreak(user: TestUser, today: string): Promise<unknown> {
  return (await user.get(`/journal/streak?today=${today}`)).body;
}

async function saveMood(user: TestUser, mood: number, chosenAt: string): Promise<void> {
  await user.put(`/journal/moods/${randomUUID()}`, { localDate: '2025-01-05', mood, chosenAt }).expect(200);
}

describe('PUT /journal/messages/{id}', () => {
  it('stores one message when the same save is sent twice at once', async () => {
    const user = await backend.createUser();
    const path = `/journal/messages/${randomUUID()}`;
    const message = createMessageSave({ text: 'Once.' });

    const [, response] = await Promise.all([
      user.put(path, message).expect(200),
      user.put(path, message).expect(200),
    ]);

    expect(await listEntryTexts(user, response.body.entryId)).toEqual(['Once.']);
  });

  it('orders the messages of two devices by writtenAt', async () => {
    const user = await backend.createUser();
    await saveJournalMessage(user, { text: 'Online, later.', writtenAt: '2025-01-05T20:00:00+05:30' });

    const { entryId } = await saveJournalMessage(user, {
      text: 'Offline, earlier.',
      writtenAt: '2025-01-05T09:00:00+05:30',
    });

    expect(await listEntryTexts(user, entryId)).toEqual(['Offline, earlier.', 'Online, later.']);
  });

  it('keeps the day of a message written at 23:50 and synced at 08:00', async () => {
    const user = await backend.createUser();
    backend.clock.setCurrentTime(new Date('2025-01-06T08:00:00+05:30'));

    const { entryId } = await saveJournalMessage(user, { writtenAt: '2025-01-05T23:50:00+05:30' });

    expect((await getJournalEntry(user, entryId)).localDate).toBe('2025-01-05');
  });

  it('notifies the open sockets of the owner', async () => {
    const user = await backend.createUser();
    const socket = await user.openSocket();

    await saveJournalMessage(user);

    expect(await socket.waitForEvent('journal.changed')).toEqual({ type: 'journal.changed' });
  });

  it('files the message under localDate, whichever past time writtenAt is', async () => {
    const user = await backend.createUser();

    await user.put(`/journal/messages/${randomUUID()}`, { ...createMessageSave(), localDate: '2020-01-01' });

    expect((await user.get('/journal/entries')).body.items).toMatchObject([{ localDate: '2020-01-01' }]);
  });

  it.each([
    ['the year 0, which PostgreSQL lacks', { localDate: '0000-01-01' }],
    ['blank text', { text: '  ' }],
    ['an unknown timeZone', { timeZone: 'Asia/Nowhere' }],
    ['a future localDate', { localDate: '2999-01-01' }],
    ['a future writtenAt', { writtenAt: '2999-01-01T00:00:00Z' }],
  ])('rejects %s', async (_description, fields) => {
    const user = await backend.createUser();

    const response = await user.put(`/journal/messages/${randomUUID()}`, {
      ...createMessageSave(),
      ...fields,
    });

    expect(response.status).toBe(400);
  });
});

describe('GET /journal/streak', () => {
  it('counts local dates, not UTC dates', async () => {
    const user = await createUserWithMessages(['2025-01-04T22:00', '2025-01-05T00:30', '2025-01-06T22:00']);

    expect(await getStreak(user, '2025-01-06')).toEqual({ currentDays: 3, longestDays: 3 });
  });

  it('counts one day for 05:00 in Asia/Kolkata and 06:00 in Asia/Calcutta', async () => {
    const user = await createUserWithMessages(['2025-01-05T05:00']);
    await saveJournalMessage(user, { writtenAt: '2025-01-05T06:00:00+05:30', timeZone: 'Asia/Calcutta' });

    expect(await getStreak(user, '2025-01-05')).toEqual({ currentDays: 1, longestDays: 1 });
  });

  it('does not count a day that has only a mood', async () => {
    const user = await backend.createUser();
    await saveMood(user, 4, '2025-01-05T10:00:00Z');

    expect(await getStreak(user, '2025-01-05')).toEqual({ currentDays: 0, longestDays: 0 });
  });
});

describe('GET /journal/months/{month}', () => {
  it('lists only the days of that month', async () => {
    const user = await createUserWithMessages([
      '2024-01-31T20:00',
      '2024-02-01T20:00',
      '2024-02-29T20:00',
      '2024-03-01T20:00',
    ]);

    const response = await user.get('/journal/months/2024-02');

    expect(response.body.items).toMatchObject([{ localDate: '2024-02-01' }, { localDate: '2024-02-29' }]);
  });

  it('has the mood with the later chosenAt, whichever arrived last', async () => {
    const user = await backend.createUser();
    await saveMood(user, 5, '2025-01-05T12:00:00Z');
    await saveMood(user, 2, '2025-01-05T10:00:00Z');

    expect((await user.get('/journal/months/2025-01')).body.items).toMatchObject([{ mood: 5 }]);
  });

  it('replaces a mood that came from a clock that was ahead', async () => {
    const user = await backend.createUser();
    await saveMood(user, 5, new Date(backend.clock.getCurrentTime().getTime() + HOUR_MS).toISOString());
    await saveMood(user, 2, backend.clock.getCurrentTime().toISOString());

    expect((await user.get('/journal/months/2025-01')).body.items).toMatchObject([{ mood: 2 }]);
  });
});

describe('GET /journal/entries', () => {
  it('continues from nextCursor, newest first', async () => {
    const user = await createUserWithMessages(['2025-01-04T20:00', '2025-01-05T20:00', '2025-01-06T20:00']);
    const { nextCursor } = (await user.get('/journal/entries?limit=2')).body;

    const response = await user.get(`/journal/entries?limit=2&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ localDate: '2025-01-04' }], nextCursor: null });
  });
});
