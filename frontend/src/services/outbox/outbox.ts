import { t } from 'i18next';
import { useShallow } from 'zustand/react/shallow';
import { getPlatform } from '../../platform/platformServices';
import { getSession } from '../../store/session';
import { showToast } from '../../store/toasts';
import { reportUnexpectedError } from '../errorReports';
import { saveDraft } from '../storage/drafts';
import { isItemOfKind, OUTBOX_VERSION, useOutboxStore, type OutboxItem, type OutboxKind } from './outboxItem';
import { getOutboxItems, removeItem, saveItem } from './outboxStorage';

/**
 * Queues a write, which is sent now or on reconnect. `id` must be new. Clear the draft right after this call:
 * storage operations run in order, so the text is on disk in one of the two at every moment.
 */
export function enqueueItem<Payload>(
  kind: OutboxKind<Payload>,
  item: Pick<OutboxItem<Payload>, 'id' | 'queueName' | 'payload'>,
): void {
  saveItem(getSession().store, {
    ...item,
    version: OUTBOX_VERSION,
    kindName: kind.name,
    sequenceNumber: (getOutboxItems().at(-1)?.sequenceNumber ?? 0) + 1,
    createdAt: getPlatform().clock.getCurrentTime().toISOString(),
    errorCode: null,
  }).catch(() => showToast(t('common.draftNotSaved')));
}

export function retryItem(item: OutboxItem): void {
  saveItem(getSession().store, { ...item, errorCode: null }).catch(reportUnexpectedError);
}

export function discardItem<Payload>(kind: OutboxKind<Payload>, item: OutboxItem<Payload>): void {
  removeItem(getSession().store, item.id)
    .then(() => kind.releasePayload?.(item.payload))
    .catch(reportUnexpectedError);
}

/** Saves `draft` under `draftName` and removes the failed `item`. The files of its payload now belong to the draft. */
export function moveItemToDraft(item: OutboxItem, draftName: string, draft: unknown): void {
  saveDraft(draftName, draft);
  removeItem(getSession().store, item.id).catch(reportUnexpectedError);
}

/** The pending and failed items of `kind`, oldest first; with `queueName`, only those in that queue. */
export function useOutboxItems<Payload>(
  kind: OutboxKind<Payload>,
  queueName?: string,
): OutboxItem<Payload>[] {
  return useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter((item) => isItemOfKind(item, kind))
        .filter((item) => queueName === undefined || item.queueName === queueName),
    ),
  );
}
