import type { AxiosRequestConfig } from 'axios';
import { getPlatform } from '../../platform/platformServices';
import { callApi } from '../api/apiClient';
import { createId } from '../ids';
import { discardItem, enqueueItem } from '../outbox/outbox';
import type { OutboxKind } from '../outbox/outboxItem';
import { useJournalStore } from './journalStore';
import { syncJournal } from './journalSync';
import {
  JOURNAL_OUTBOX_NAME,
  journalWriteSchema,
  type JournalOutboxItem,
  type JournalWrite,
  type LocalEntry,
} from './journalWrite';
import { listLostWrites } from './lostWrites';

function createRequest({ id, payload: write }: JournalOutboxItem): AxiosRequestConfig {
  switch (write.type) {
    case 'saveMessage':
      return { method: 'put', url: `/journal/messages/${write.messageId}`, data: write };
    case 'editMessage':
      return { method: 'patch', url: `/journal/messages/${write.messageId}`, data: write };
    case 'deleteMessage':
      return { method: 'delete', url: `/journal/messages/${write.messageId}` };
    case 'saveMood':
      return { method: 'put', url: `/journal/moods/${id}`, data: write };
    case 'deleteEntry':
      return {
        method: 'delete',
        url: `/journal/days/${write.localDate}`,
        params: { writtenUntil: write.writtenUntil },
      };
    case 'updateSettings':
      return { method: 'patch', url: '/journal/settings', data: write.settings };
  }
}

export const JOURNAL_OUTBOX_KIND: OutboxKind<JournalWrite> = {
  name: JOURNAL_OUTBOX_NAME,
  payloadSchema: journalWriteSchema,
  async sendItem(item) {
    await callApi(createRequest(item));
    await syncJournal();
  },
};

export function enqueueWrite(write: JournalWrite): void {
  enqueueItem(JOURNAL_OUTBOX_KIND, { id: createId(), queueName: JOURNAL_OUTBOX_NAME, payload: write });
}

export function resendLostWrites(serverEntries: LocalEntry[]): void {
  const now = getPlatform().clock.getCurrentTime();
  for (const write of listLostWrites(useJournalStore.getState().entries, serverEntries, now))
    enqueueWrite(write);
}

/** Returns the items that it discarded. */
export function discardWrites(isObsolete: (write: JournalWrite) => boolean): JournalOutboxItem[] {
  const items = useJournalStore.getState().outboxItems.filter((item) => isObsolete(item.payload));
  for (const item of items) discardItem(JOURNAL_OUTBOX_KIND, item);
  return items;
}
