import { splitReply } from '@saanjh/contracts/journal/replies';
import { describe, expect, it } from 'vitest';
import { startBackendProcess } from '../../../../dev/testing/backendProcess';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { listEntryTexts, requestJournalReply, saveJournalMessage } from '../../../../dev/testing/testJournal';
import type { TestUser } from '../../../../dev/testing/testUser';
import type { ChatMessage } from '../../../integrations/model/chatModel';
import { estimateTokenCount } from '../../../integrations/model/tokenBudget';
import { REPLY_LEASE_MS } from './reply.service';

const backend = await startTestBackend();
const fakeState = backend.fakes.state;

/** Resolves once the model has received the request and is streaming slowly. */
async function startSlowReply(user: TestUser, messageId: string, apiUrl = backend.apiUrl): Promise<Response> {
  fakeState.tokenDelayMs = 40;
  const response = await fetch(`${apiUrl}/journal/messages/${messageId}/reply`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.session.accessToken}` },
  });
  await expect.poll(() => fakeState.requests, { timeout: 10_000 }).toHaveLength(1);
  return response;
}

describe('POST /journal/messages/{id}/reply', () => {
  it('ends a reply that reached the output limit with an ellipsis', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    fakeState.modelBehavior.streamFailure = 'length';
    fakeState.nextModelResponse = 'First second';

    await requestJournalReply(user, message.id);

    expect(await listEntryTexts(user, message.entryId)).toEqual([message.text, 'First…']);
  });

  it('stores the text that it streamed', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);

    const events = await requestJournalReply(user, message.id);

    const streamedText = events.map(({ data }) => ('text' in data ? data.text : '')).join('');
    expect(await listEntryTexts(user, message.entryId)).toEqual([message.text, streamedText]);
  });

  it('asks its question in the language of the writer', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user, { text: 'இன்று கடற்கரையில் நடந்தேன்.' });

    await requestJournalReply(user, message.id);

    const [, replyText = ''] = await listEntryTexts(user, message.entryId);
    expect(splitReply(replyText).question).toMatch(/^[\p{Script=Tamil} ]+\?$/u);
  });

  it('calls the model once when two devices ask at once', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);

    await Promise.all([requestJournalReply(user, message.id), requestJournalReply(user, message.id)]);

    expect(fakeState.requests).toHaveLength(1);
  });

  it('stores one reply when a lease expires mid-stream', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    const slowReply = await startSlowReply(user, message.id);
    backend.clock.setCurrentTime(new Date(Date.now() + REPLY_LEASE_MS));

    await Promise.all([slowReply.text(), requestJournalReply(user, message.id)]);

    expect(await listEntryTexts(user, message.entryId)).toHaveLength(2);
  });

  it('answers once after several messages that were queued offline', async () => {
    const user = await backend.createUser();
    const first = await saveJournalMessage(user, { text: 'One.', writtenAt: '2025-01-05T10:00:00Z' });
    const second = await saveJournalMessage(user, { text: 'Two.', writtenAt: '2025-01-05T10:01:00Z' });
    fakeState.nextModelResponse = 'Reply.';

    for (const { id } of [first, second]) await requestJournalReply(user, id);

    expect(await listEntryTexts(user, first.entryId)).toEqual(['One.', 'Two.', 'Reply.']);
  });

  it('finishes the reply after the phone disconnects', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);

    await (await startSlowReply(user, message.id)).body?.cancel();
    await backend.context.backgroundTasks.waitUntilIdle();

    expect(await listEntryTexts(user, message.entryId)).toHaveLength(2);
  });

  it('stores one reply after the process that was streaming it is killed', async ({ onTestFinished }) => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    const otherProcess = await startBackendProcess(backend.environment);
    onTestFinished(otherProcess.kill);
    await startSlowReply(user, message.id, otherProcess.apiUrl);
    await otherProcess.kill();
    backend.clock.setCurrentTime(new Date(Date.now() + REPLY_LEASE_MS));

    await requestJournalReply(user, message.id);

    expect(await listEntryTexts(user, message.entryId)).toHaveLength(2);
  }, 90_000);

  it('keeps no reply to text that was edited mid-stream', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    const slowReply = await startSlowReply(user, message.id);

    await user.patch(`/journal/messages/${message.id}`, { text: 'Edited.', editedAt: message.writtenAt });
    await slowReply.text();

    expect(await listEntryTexts(user, message.entryId)).toEqual(['Edited.']);
  });

  it('sends model_unavailable during an outage', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    fakeState.faults.model = 'unavailable';

    expect(await requestJournalReply(user, message.id)).toEqual([
      { event: 'error', data: { code: 'model_unavailable' } },
    ]);
  });

  it.each(['CANNOT_REPLY', 'I’m sorry, but I can’t assist with that.'])(
    'sends blocked and no token for the refusal %j',
    async (refusal) => {
      const user = await backend.createUser();
      const message = await saveJournalMessage(user);
      fakeState.nextModelResponse = refusal;

      expect((await requestJournalReply(user, message.id)).map(({ event }) => event)).toEqual([
        'blocked',
        'done',
      ]);
    },
  );

  it('never sends blocked after crisis wording', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user, { text: 'mujhe ab jeena nahi hai' });
    fakeState.nextModelResponse = 'I cannot help with that.';

    expect(await requestJournalReply(user, message.id)).toEqual([{ event: 'done', data: {} }]);
  });

  it('returns journal_ai_disabled when replies are off', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    await user.patch('/journal/settings', { aiEnabled: false });

    expect((await user.post(`/journal/messages/${message.id}/reply`)).body.error.code).toBe(
      'journal_ai_disabled',
    );
  });

  it('keeps a long entry inside the context of the model', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user, { text: 'आज का दिन लंबा था। '.repeat(700) });

    await requestJournalReply(user, message.id);

    const body = fakeState.requests[0]?.body as { messages: ChatMessage[]; max_tokens: number };
    const tokenCount =
      estimateTokenCount(body.messages.map(({ content }) => content).join('')) + body.max_tokens;
    expect(tokenCount).toBeLessThanOrEqual(backend.context.integrations.chatModel.contextTokenCount);
  });

  it('stores an access record even when the model fails', async () => {
    const user = await backend.createUser();
    const message = await saveJournalMessage(user);
    fakeState.faults.model = 'unavailable';

    await requestJournalReply(user, message.id);

    expect((await user.get('/journal/access-records')).body.items).toMatchObject([
      { purpose: 'reply', localDates: [message.localDate] },
    ]);
  });
});
