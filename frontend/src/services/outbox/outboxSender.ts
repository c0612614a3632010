import { isOnline, subscribeToOnlineChange } from '../../store/deviceStatus';
import { getErrorCode, isTransientError } from '../api/requestError';
import { getBackoffDelayMs } from '../backoff';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import type { EncryptedStore } from '../storage/encryptedStore';
import { combineSubscriptions } from '../subscriptions';
import { useOutboxStore, type OutboxItem, type OutboxKind } from './outboxItem';
import { getOutboxItems, removeItem, saveItem } from './outboxStorage';

export interface OutboxSender {
  /** Resolves once no send is in progress, so that none continues under the next account. */
  stop(): Promise<void>;
}

/** Sends the first pending item of each queue, whenever the phone is online, until it is stopped. */
export function startOutboxSender(store: EncryptedStore, kinds: OutboxKind[]): OutboxSender {
  const activeSendsByQueue = new Map<string, Promise<void>>();
  const retryTimersByQueue = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCountsByQueue = new Map<string, number>();
  let isStopped = false;

  async function updateItem(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
    const item = getOutboxItems().find(({ id }) => id === itemId);
    if (item) await saveItem(store, { ...item, ...changes });
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const kind = kinds.find(({ name }) => name === item.kindName);
    if (!kind) throw new Error(`outbox kind ${item.kindName} is not registered`);
    const payload = kind.payloadSchema.parse(item.payload);
    await kind.sendItem({ ...item, payload }, (newPayload) => updateItem(item.id, { payload: newPayload }));
    failureCountsByQueue.delete(item.queueName);
    await removeItem(store, item.id);
    await kind.releasePayload?.(payload);
  }

  function scheduleRetry(queueName: string): void {
    const failureCount = failureCountsByQueue.get(queueName) ?? 0;
    failureCountsByQueue.set(queueName, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimersByQueue.delete(queueName);
      sendPendingItems();
    }, getBackoffDelayMs(failureCount));
    retryTimersByQueue.set(queueName, timer);
  }

  async function handleFailure(item: OutboxItem, error: unknown): Promise<void> {
    // The session ended during the send: the item stays pending until its account returns.
    if (isStopped) return;
    if (isTransientError(error)) return scheduleRetry(item.queueName);
    reportUnexpectedError(error);
    await updateItem(item.id, { errorCode: getErrorCode(error) }).catch(reportUnexpectedError);
  }

  function startSend(item: OutboxItem): void {
    // Deferred, so that the queue is marked active before sendItem can change the store and re-enter this function.
    const send = Promise.resolve(item)
      .then(sendItem)
      .catch((error: unknown) => handleFailure(item, error))
      .finally(() => {
        activeSendsByQueue.delete(item.queueName);
        sendPendingItems();
      });
    activeSendsByQueue.set(item.queueName, send);
  }

  function sendPendingItems(): void {
    if (isStopped || !isOnline()) return;
    for (const item of getOutboxItems()) {
      const isQueueBusy = activeSendsByQueue.has(item.queueName) || retryTimersByQueue.has(item.queueName);
      if (item.errorCode === null && !isQueueBusy) startSend(item);
    }
  }

  function cancelRetryTimers(): void {
    retryTimersByQueue.forEach((timer) => clearTimeout(timer));
    retryTimersByQueue.clear();
  }

  function retryImmediately(): void {
    cancelRetryTimers();
    sendPendingItems();
  }

  const unsubscribe = combineSubscriptions([
    useOutboxStore.subscribe(sendPendingItems),
    subscribeToOnlineChange(retryImmediately),
    subscribeToServerEvent('ready', retryImmediately),
  ]);
  sendPendingItems();

  return {
    async stop() {
      isStopped = true;
      unsubscribe();
      cancelRetryTimers();
      await Promise.all(activeSendsByQueue.values());
    },
  };
}
