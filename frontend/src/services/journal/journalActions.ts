import type { JournalMessage, Mood } from '@saanjh/contracts/journal/entries';
import type { JournalSettingsUpdate } from '@saanjh/contracts/journal/privacy';
import { t } from 'i18next';
import { getPlatform } from '../../platform/platformServices';
import { getSession, useSessionStore } from '../../store/session';
import { showToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { createId } from '../ids';
import { retryItem } from '../outbox/outbox';
import { saveDraft, useDraftStore } from '../storage/drafts';
import { discardWrites, enqueueWrite } from './journalOutbox';
import { useJournalStore } from './journalStore';
import { syncJournal } from './journalSync';
import { getWriteDate, type JournalOutboxItem, type LocalEntry } from './journalWrite';
import { getLocalDate } from './localDates';

const DRAFT_PREFIX = 'journal/';
/** One draft for every day, so that midnight does not replace what is being typed. */
export const CHECK_IN_DRAFT_NAME = `${DRAFT_PREFIX}check-in`;

export function getEditDraftName(messageId: string): string {
  return `${DRAFT_PREFIX}edit/${messageId}`;
}

function getCurrentTimestamp(): string {
  return getPlatform().clock.getCurrentTime().toISOString();
}

/** The message as the member sees it, with its queued edits applied. */
function findMessage(localDate: string, messageId: string): JournalMessage | undefined {
  const entry = useJournalStore.getState().entriesByDate.get(localDate);
  return entry?.messages.find(({ id }) => id === messageId);
}

function discardMessageWrites(messageId: string): void {
  discardWrites((write) => 'messageId' in write && write.messageId === messageId);
  saveDraft(getEditDraftName(messageId), undefined);
}

/** Returns the day that the message was stamped with. */
export function saveMessage(text: string): string {
  const { clock, device } = getPlatform();
  const now = clock.getCurrentTime();
  const localDate = getLocalDate(now);
  enqueueWrite({
    type: 'saveMessage',
    messageId: createId(),
    text,
    localDate,
    timeZone: device.getTimeZone(),
    writtenAt: now.toISOString(),
  });
  return localDate;
}

/**
 * A message that a wrong clock dated in the future would be refused again, so it takes the corrected time.
 * `onMoved` then receives its new day.
 */
export function retryWrite(item: JournalOutboxItem, onMoved: (localDate: string) => void): void {
  const write = item.payload;
  if (write.type !== 'saveMessage' || write.writtenAt <= getCurrentTimestamp()) return retryItem(item);
  onMoved(saveMessage(findMessage(write.localDate, write.messageId)?.text ?? write.text));
  discardMessageWrites(write.messageId);
  showToast(t('journal.entry.movedToToday'));
}

export function saveMood(localDate: string, mood: Mood | null): void {
  enqueueWrite({ type: 'saveMood', localDate, mood, chosenAt: getCurrentTimestamp() });
}

export function editMessage(localDate: string, messageId: string, text: string): void {
  // The server keeps the later edit, and the previous one may come from a clock that was ahead.
  const previousEditMs = new Date(findMessage(localDate, messageId)?.editedAt ?? 0).getTime();
  const editMs = Math.max(getPlatform().clock.getCurrentTime().getTime(), previousEditMs + 1);
  enqueueWrite({ type: 'editMessage', localDate, messageId, text, editedAt: new Date(editMs).toISOString() });
}

/** Text that is still in the outbox never leaves the phone. */
export function deleteMessage(localDate: string, messageId: string): void {
  discardMessageWrites(messageId);
  enqueueWrite({ type: 'deleteMessage', localDate, messageId });
}

export function deleteEntry({ localDate, messages }: LocalEntry): void {
  // A message from a phone whose clock is ahead can be later than now.
  const writtenUntil = messages.reduce(
    (latest, { writtenAt }) => (writtenAt > latest ? writtenAt : latest),
    getCurrentTimestamp(),
  );
  discardWrites((write) => getWriteDate(write) === localDate);
  for (const { id } of messages) saveDraft(getEditDraftName(id), undefined);
  enqueueWrite({ type: 'deleteEntry', localDate, writtenUntil });
}

export function updateJournalSettings(settings: JournalSettingsUpdate): void {
  enqueueWrite({ type: 'updateSettings', settings });
}

export async function retryRecap(recapId: string): Promise<void> {
  await callApi({ method: 'post', url: `/journal/recaps/${recapId}/retry` });
  await syncJournal();
}

/** Not queued: a delayed erasure would also remove what another phone wrote in the meantime. */
export async function eraseJournal(): Promise<void> {
  const { store } = getSession();
  // Discarded first, so that none is saved after the erasure.
  const discardedItems = discardWrites((write) => write.type !== 'updateSettings');
  try {
    await callApi({ method: 'put', url: `/journal/erasures/${createId()}` });
  } catch (error) {
    if (useSessionStore.getState().session?.store === store) discardedItems.forEach(retryItem);
    throw error;
  }
  for (const name of Object.keys(useDraftStore.getState())) {
    if (name.startsWith(DRAFT_PREFIX)) saveDraft(name, undefined);
  }
  await syncJournal();
  await queryClient.resetQueries({ queryKey: ['journal'] });
}
