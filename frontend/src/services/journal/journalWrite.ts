import { idSchema, localDateSchema } from '@saanjh/contracts/common';
import {
  entryDeletionSchema,
  isEntryEmpty,
  messageEditSchema,
  messageSaveSchema,
  moodSaveSchema,
  type JournalEntry,
  type JournalMessage,
} from '@saanjh/contracts/journal/entries';
import { journalSettingsUpdateSchema, type JournalSettings } from '@saanjh/contracts/journal/privacy';
import { z } from 'zod';
import type { OutboxItem } from '../outbox/outboxItem';

/** The name of both the outbox kind and its one queue, which keeps every journal write in order. */
export const JOURNAL_OUTBOX_NAME = 'journal';

const messageReference = { messageId: idSchema, localDate: localDateSchema };

export const journalWriteSchema = z.discriminatedUnion('type', [
  // Hermes can reject a zone name that the phone itself reports, so only the server checks it.
  messageSaveSchema.extend({ type: z.literal('saveMessage'), messageId: idSchema, timeZone: z.string() }),
  messageEditSchema.extend({ type: z.literal('editMessage'), ...messageReference }),
  z.object({ type: z.literal('deleteMessage'), ...messageReference }),
  moodSaveSchema.extend({ type: z.literal('saveMood') }),
  entryDeletionSchema.extend({ type: z.literal('deleteEntry') }),
  z.object({ type: z.literal('updateSettings'), settings: journalSettingsUpdateSchema }),
]);
export type JournalWrite = z.infer<typeof journalWriteSchema>;
export type JournalOutboxItem = OutboxItem<JournalWrite>;

type EntryWrite = Exclude<JournalWrite, { type: 'updateSettings' }>;

/** An entry as the member sees it. It has no id, because the server may not have it yet. */
export type LocalEntry = Omit<JournalEntry, 'id'>;

export function isJournalItem(item: OutboxItem): item is JournalOutboxItem {
  return item.kindName === JOURNAL_OUTBOX_NAME;
}

/** The day that `write` changes, or undefined for a change of settings. */
export function getWriteDate(write: JournalWrite): string | undefined {
  return write.type === 'updateSettings' ? undefined : write.localDate;
}

export function createEmptyEntry(localDate: string): LocalEntry {
  return { localDate, mood: null, messages: [] };
}

/** The server deletes these replies with an edit or deletion, because they may quote the message. */
function removeRepliesSince(messages: JournalMessage[], messageId: string): JournalMessage[] {
  const messageIndex = messages.findIndex(({ id }) => id === messageId);
  return messageIndex === -1
    ? messages
    : messages.filter(({ role }, index) => role === 'member' || index < messageIndex);
}

function applyToEntry(entry: LocalEntry, write: EntryWrite): LocalEntry {
  const { messages } = entry;
  switch (write.type) {
    case 'saveMessage': {
      const { messageId: id, text, writtenAt, timeZone } = write;
      if (messages.some((message) => message.id === id)) return entry;
      return {
        ...entry,
        messages: [...messages, { id, role: 'member', text, writtenAt, timeZone, editedAt: null }],
      };
    }
    case 'editMessage': {
      const { messageId, text, editedAt } = write;
      return {
        ...entry,
        messages: removeRepliesSince(messages, messageId).map((message) =>
          message.id === messageId ? { ...message, text, editedAt } : message,
        ),
      };
    }
    case 'deleteMessage':
      return {
        ...entry,
        messages: removeRepliesSince(messages, write.messageId).filter(({ id }) => id !== write.messageId),
      };
    case 'saveMood':
      return { ...entry, mood: write.mood };
    case 'deleteEntry':
      return {
        ...entry,
        mood: null,
        messages: messages.filter(({ writtenAt }) => writtenAt > write.writtenUntil),
      };
  }
}

export function applyWritesToEntries(
  entriesByDate: ReadonlyMap<string, LocalEntry>,
  writes: JournalWrite[],
): ReadonlyMap<string, LocalEntry> {
  if (writes.length === 0) return entriesByDate;
  const newEntries = new Map(entriesByDate);
  for (const write of writes.filter((candidate) => candidate.type !== 'updateSettings')) {
    const entry = applyToEntry(newEntries.get(write.localDate) ?? createEmptyEntry(write.localDate), write);
    if (isEntryEmpty(entry)) newEntries.delete(write.localDate);
    else newEntries.set(write.localDate, entry);
  }
  return newEntries;
}

export function applyWritesToSettings(settings: JournalSettings, writes: JournalWrite[]): JournalSettings {
  return writes.reduce(
    (result, write) => (write.type === 'updateSettings' ? { ...result, ...write.settings } : result),
    settings,
  );
}
