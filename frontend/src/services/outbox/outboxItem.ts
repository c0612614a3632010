import { z } from 'zod';
import { create } from 'zustand';
import type { AppErrorCode } from '../api/requestError';

export const OUTBOX_VERSION = 1;

export const outboxItemSchema = z.object({
  version: z.literal(OUTBOX_VERSION),
  id: z.string(),
  kindName: z.string(),
  /** Items in one queue are sent in order; different queues do not wait for each other. */
  queueName: z.string(),
  sequenceNumber: z.number(),
  createdAt: z.string(),
  payload: z.unknown(),
  /** Set when the server refused the item, which then waits for Retry or Discard. Null while it is pending. */
  errorCode: z.custom<AppErrorCode>().nullable(),
});

export interface OutboxItem<Payload = unknown> extends z.infer<typeof outboxItemSchema> {
  payload: Payload;
}

/** One type of queued write. */
export interface OutboxKind<Payload = unknown> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** Must keep accepting every payload that a released version stored. */
  payloadSchema: z.ZodType<Payload>;
  /**
   * Must be idempotent, and should put the server's response into the cache before it resolves, because the item
   * leaves the outbox then. `savePayload` records progress, such as an upload, for the next attempt.
   */
  sendItem(item: OutboxItem<Payload>, savePayload: (payload: Payload) => Promise<void>): Promise<void>;
  /** Releases what the payload refers to, such as local files, after it was sent or discarded. */
  releasePayload?(payload: Payload): Promise<void>;
}

/** The signed-in account's unsent writes, oldest first. */
export const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

export function isItemOfKind<Payload>(
  item: OutboxItem,
  kind: OutboxKind<Payload>,
): item is OutboxItem<Payload> {
  return item.kindName === kind.name;
}
