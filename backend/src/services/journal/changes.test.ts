import { randomUUID } from 'node:crypto';
import { addDays } from '@saanjh/contracts/journal/calendarDays';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { getJournalChanges, saveJournalMessage } from '../../../dev/testing/testJournal';
import { CHANGES_PAGE_SIZE } from './changes.service';

const backend = await startTestBackend();

describe('GET /journal/changes', () => {
  it('returns only the days that changed after the given number', async () => {
    const user = await backend.createUser();
    await saveJournalMessage(user, { writtenAt: '2025-01-05T10:00:00Z' });
    const { changeNumber } = await getJournalChanges(user);

    await saveJournalMessage(user, { writtenAt: '2025-01-02T10:00:00Z' });

    expect((await getJournalChanges(user, changeNumber)).entries).toMatchObject([
      { localDate: '2025-01-02' },
    ]);
  });

  it('returns a deleted day as an empty entry', async () => {
    const user = await backend.createUser();
    const { id, entryId, localDate } = await saveJournalMessage(user);
    const { changeNumber } = await getJournalChanges(user);

    await user.delete(`/journal/messages/${id}`);

    expect((await getJournalChanges(user, changeNumber)).entries).toEqual([
      { id: entryId, localDate, mood: null, messages: [] },
    ]);
  });

  it('sets isReset for a phone that has not seen an erasure', async () => {
    const user = await backend.createUser();
    await saveJournalMessage(user);
    const { changeNumber } = await getJournalChanges(user);

    await user.put(`/journal/erasures/${randomUUID()}`);

    expect(await getJournalChanges(user, changeNumber)).toMatchObject({ isReset: true, entries: [] });
  });

  it('sends everything again to a phone that is ahead of the server', async () => {
    const user = await backend.createUser();
    const { entryId } = await saveJournalMessage(user);

    expect(await getJournalChanges(user, 99)).toMatchObject({ isReset: true, entries: [{ id: entryId }] });
  });

  it('splits more than CHANGES_PAGE_SIZE days into pages', async () => {
    const user = await backend.createUser();
    for (let index = 0; index <= CHANGES_PAGE_SIZE; index += 1) {
      await saveJournalMessage(user, { writtenAt: `${addDays('2020-01-01', index)}T10:00:00Z` });
    }

    const firstPage = await getJournalChanges(user);
    const secondPage = await getJournalChanges(user, firstPage.changeNumber);

    expect([firstPage, secondPage].map((page) => [page.entries.length, page.hasMore])).toEqual([
      [CHANGES_PAGE_SIZE, true],
      [1, false],
    ]);
  });
});
