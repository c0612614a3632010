import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { lockTable } from '../../../../dev/testing/tableLocks';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { saveJournalMessage } from '../../../../dev/testing/testJournal';
import { askVibe, fetchThreadMessages, listModelRequests } from '../../../../dev/testing/testVibe';
import { CLASSIFICATION_SCHEMA_NAME } from '../prompts/classifyTurn.prompt';
import { DRAFT_SCHEMA_NAME } from '../prompts/draftAction.prompt';
import { MEMORY_SCHEMA_NAME } from '../prompts/extractMemories.prompt';
import { QUERY_SCHEMA_NAME } from '../prompts/writeQueries.prompt';

const backend = await startTestBackend();
const { state } = backend.fakes;

// 01:30 on 7 January in Asia/Kolkata, while the UTC date is still the 6th.
beforeEach(() => backend.clock.setCurrentTime(new Date('2027-01-06T20:00:00Z')));

async function setUpJournal({ memoryEnabled = true, vibeAccessEnabled = true } = {}) {
  const user = await backend.createUser();
  await user.patch('/me', { memoryEnabled });
  await user.patch('/journal/settings', { vibeAccessEnabled });
  const olderMessage = await saveJournalMessage(user, {
    text: 'Pottery class was calming.',
    writtenAt: '2026-12-01T10:00:00Z',
  });
  const message = await saveJournalMessage(user, {
    text: 'I kept dreaming of Zanzibar.',
    writtenAt: '2027-01-06T10:00:00Z',
  });
  return { user, message, olderMessage };
}

async function setUpMarkedAnswer() {
  const journal = await setUpJournal();
  const answer = await askVibe(journal.user, 'What did I write yesterday?');
  state.requests = [];
  return { ...journal, answer, threadId: answer.threadId };
}

describe('journal sources', () => {
  it.each([{ memoryEnabled: false }, { vibeAccessEnabled: false }])(
    'reads nothing with %j',
    async (settings) => {
      const { user } = await setUpJournal(settings);

      const { notice } = await askVibe(user, 'What did I write yesterday?');

      expect(notice).toBe('journal_access_off');
      expect(JSON.stringify(state.requests)).not.toContain('Zanzibar');
    },
  );

  it('finds a day by its date in the time zone of the member', async () => {
    const { answer, message } = await setUpMarkedAnswer();

    expect(answer).toMatchObject({
      containsJournalContent: true,
      sources: [{ kind: 'journal', entryId: message.entryId, localDate: '2027-01-06' }],
      citations: [{ quote: message.text }],
    });
  });

  it('sends the model only the days on the topic', async () => {
    const { user } = await setUpJournal();

    const { sources } = await askVibe(user, 'What did I write about calming pottery?');

    expect(sources).toMatchObject([{ localDate: '2026-12-01' }]);
    expect(JSON.stringify(state.requests)).not.toContain('Zanzibar');
  });

  it('sends the model no text that is deleted after it was retrieved', async () => {
    const { user, message } = await setUpJournal();
    const lock = await lockTable(backend.databaseUrl, 'vibe_answer_journal_days');

    await Promise.all([
      askVibe(user, 'What did I write yesterday?'),
      lock
        .waitForBlockedWriter()
        .then(() => user.delete(`/journal/messages/${message.id}`))
        .finally(lock.release),
    ]);

    expect(JSON.stringify(state.requests)).not.toContain('Zanzibar');
  });

  it('records each time that the text goes to the model', async () => {
    const { user, threadId } = await setUpMarkedAnswer();

    await askVibe(user, 'Thanks', { threadId });

    const record = { purpose: 'vibe', localDates: ['2027-01-06'] };
    expect((await user.get('/journal/access-records')).body.items).toMatchObject([record, record]);
  });
});

describe('a marked answer', () => {
  it('marks the answers that follow it', async () => {
    const { user, threadId } = await setUpMarkedAnswer();

    expect((await askVibe(user, 'Thanks', { threadId })).containsJournalContent).toBe(true);
  });

  it.each([
    ['Thanks', CLASSIFICATION_SCHEMA_NAME],
    ['Tell me more', QUERY_SCHEMA_NAME],
    ['Post that', DRAFT_SCHEMA_NAME],
    ['Remember that I like islands', MEMORY_SCHEMA_NAME],
  ])('is absent when %j leads to the call %s', async (text, schemaName) => {
    const { user, threadId } = await setUpMarkedAnswer();

    await askVibe(user, text, { threadId });

    expect(JSON.stringify(listModelRequests(backend, schemaName)[0].messages)).not.toContain('Zanzibar');
  });

  it('leaves the context once consent is withdrawn', async () => {
    const { user, threadId } = await setUpMarkedAnswer();
    await user.patch('/journal/settings', { vibeAccessEnabled: false });

    await askVibe(user, 'Thanks', { threadId });

    expect(JSON.stringify(state.requests)).not.toContain('Zanzibar');
  });

  it('leaves the context when its journal text is deleted during the next turn', async () => {
    const { user, threadId, message } = await setUpMarkedAnswer();
    const { chatModel } = backend.context.integrations;
    vi.spyOn(chatModel, 'generateObject').mockImplementationOnce(async (request) => {
      await user.delete(`/journal/messages/${message.id}`);
      return chatModel.generateObject(request);
    });

    await askVibe(user, 'Thanks', { threadId });

    expect(JSON.stringify(state.requests)).not.toContain('Zanzibar');
  });

  it('cannot be reported', async () => {
    const { user, answer } = await setUpMarkedAnswer();

    const response = await user.post('/reports', {
      id: randomUUID(),
      targetType: 'vibe_answer',
      targetId: answer.id,
      reason: 'other',
    });

    expect(response.status).toBe(403);
  });

  it.each(['edit', 'delete', 'erase'] as const)(
    'is deleted with its follow-ups by a journal %s',
    async (change) => {
      const { user, threadId, message } = await setUpMarkedAnswer();
      await askVibe(user, 'Thanks', { threadId });
      const requests = {
        edit: () =>
          user.patch(`/journal/messages/${message.id}`, {
            text: 'I slept well.',
            editedAt: '2027-01-06T20:00:00Z',
          }),
        delete: () => user.delete(`/journal/messages/${message.id}`),
        erase: () => user.put(`/journal/erasures/${randomUUID()}`),
      };

      await requests[change]();

      expect((await fetchThreadMessages(user, threadId)).map(({ role }) => role)).toEqual(['user', 'user']);
    },
  );

  it('stays when another day is deleted', async () => {
    const { user, threadId, olderMessage } = await setUpMarkedAnswer();

    await user.delete(`/journal/messages/${olderMessage.id}`);

    expect(await fetchThreadMessages(user, threadId)).toHaveLength(2);
  });
});
