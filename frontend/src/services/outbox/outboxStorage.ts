import type { EncryptedStore } from '../storage/encryptedStore';
import { outboxItemSchema, useOutboxStore, type OutboxItem } from './outboxItem';

const NAME_PREFIX = 'outbox/';

function sortItems(items: OutboxItem[]): OutboxItem[] {
  return items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function getOutboxItems(): OutboxItem[] {
  return useOutboxStore.getState().items;
}

export async function loadOutbox(store: EncryptedStore): Promise<void> {
  const storedValues = [...(await store.listItems(NAME_PREFIX)).values()];
  useOutboxStore.setState({ items: sortItems(storedValues.map((value) => outboxItemSchema.parse(value))) });
}

export function unloadOutbox(): void {
  useOutboxStore.setState({ items: [] });
}

/** Adds or replaces `item` in memory at once, and resolves when it is on disk. */
export function saveItem(store: EncryptedStore, item: OutboxItem): Promise<void> {
  const write = store.setItem(NAME_PREFIX + item.id, item);
  useOutboxStore.setState({
    items: sortItems([...getOutboxItems().filter(({ id }) => id !== item.id), item]),
  });
  return write;
}

export function removeItem(store: EncryptedStore, itemId: string): Promise<void> {
  useOutboxStore.setState({ items: getOutboxItems().filter(({ id }) => id !== itemId) });
  return store.removeItems([NAME_PREFIX + itemId]);
}
