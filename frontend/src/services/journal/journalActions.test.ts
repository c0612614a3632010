import { beforeEach, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import type { PlatformServices } from '../../platform/platformServices';
import { useSessionStore } from '../../store/session';
import { callApi } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { unloadOutbox } from '../outbox/outboxStorage';
import { openEncryptedStore } from '../storage/encryptedStore';
import { editMessage, eraseJournal, retryWrite, saveMessage } from './journalActions';
import { startJournalView, useJournalStore } from './journalStore';
import { journalWriteSchema, type JournalWrite } from './journalWrite';

vi.mock('../api/apiClient');

const CORRECT_TIME = '2025-01-05T10:00:00.000Z';
const FUTURE_TIME = '2026-01-05T10:00:00.000Z';

let phoneTime: string;

/** As the outbox sends them. */
function listQueuedWrites(): JournalWrite[] {
  return useJournalStore.getState().outboxItems.map(({ payload }) => journalWriteSchema.parse(payload));
}

function editFirstMessage(text: string): void {
  const [{ localDate, messages }] = useJournalStore.getState().entries;
  editMessage(localDate, messages[0].id, text);
}

function saveAndEditUnderWrongClock(): void {
  phoneTime = FUTURE_TIME;
  saveMessage('I saw pelicans.');
  editFirstMessage('I saw herons.');
  phoneTime = CORRECT_TIME;
}

beforeEach(async () => {
  phoneTime = CORRECT_TIME;
  installTestPlatform({
    clock: { getCurrentTime: () => new Date(phoneTime) },
    device: { getTimeZone: () => 'UTC' } as PlatformServices['device'],
  });
  useSessionStore.setState({ session: { userId: 'user', store: await openEncryptedStore('user') } });
  unloadOutbox();
  return startJournalView();
});

it('keeps the edited text when Retry moves a message out of the future', () => {
  saveAndEditUnderWrongClock();

  retryWrite(useJournalStore.getState().outboxItems[0], vi.fn());

  expect(listQueuedWrites()).toMatchObject([{ text: 'I saw herons.', writtenAt: CORRECT_TIME }]);
});

it('dates an edit after the previous edit, also when that one is in the future', () => {
  saveAndEditUnderWrongClock();

  editFirstMessage('I saw storks.');

  expect(listQueuedWrites().at(-1)).toMatchObject({ editedAt: '2026-01-05T10:00:00.001Z' });
});

it('keeps unsent text when the erasure fails', async () => {
  saveMessage('I saw pelicans.');
  vi.mocked(callApi).mockRejectedValue(new RequestError('timeout'));

  await expect(eraseJournal()).rejects.toThrow();

  expect(listQueuedWrites()).toMatchObject([{ text: 'I saw pelicans.' }]);
});

it('sends text without the NUL characters and lone surrogates that the API refuses', () => {
  saveMessage('Calm\0 day 🙏\ud83d');

  expect(listQueuedWrites()).toMatchObject([{ text: 'Calm day 🙏' }]);
});
