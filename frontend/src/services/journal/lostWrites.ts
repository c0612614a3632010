import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { createEmptyEntry, type JournalWrite, type LocalEntry } from './journalWrite';

function listMessageWrites(message: JournalMessage, { localDate, messages }: LocalEntry): JournalWrite[] {
  const { id: messageId, text, writtenAt, timeZone, editedAt } = message;
  const serverMessage = messages.find(({ id }) => id === messageId);
  if (!serverMessage) return [{ type: 'saveMessage', messageId, localDate, text, writtenAt, timeZone }];
  const isEditLost = editedAt !== null && editedAt > (serverMessage.editedAt ?? '');
  return isEditLost ? [{ type: 'editMessage', messageId, localDate, text, editedAt }] : [];
}

/** The writes that give a server, which was restored from a backup, the member's text and moods that only this phone has. */
export function listLostWrites(
  phoneEntries: LocalEntry[],
  serverEntries: LocalEntry[],
  now: Date,
): JournalWrite[] {
  const serverEntriesByDate = new Map(serverEntries.map((entry) => [entry.localDate, entry]));
  return phoneEntries.flatMap(({ localDate, mood, messages }) => {
    const serverEntry = serverEntriesByDate.get(localDate) ?? createEmptyEntry(localDate);
    const writes = messages
      .filter(({ role }) => role === 'member')
      .flatMap((message) => listMessageWrites(message, serverEntry));
    if (mood !== null && serverEntry.mood === null)
      writes.push({ type: 'saveMood', localDate, mood, chosenAt: now.toISOString() });
    return writes;
  });
}
