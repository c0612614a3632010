import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../db/databaseErrors';
import type { OpenDatabase } from '../db/openDatabase';
import { deriveKey } from '../encryption/envelope';
import { createFragmentDecoder, encodeFragments } from './notificationCodec';

const CHANNEL = 'saanjh_events';
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** Emitted in one process after its listener reconnects: events published in between did not reach it. */
export const BUS_RECONNECTED_TOPIC = 'bus.reconnected';

/**
 * Delivers JSON payloads to every backend process, in the order that one process published them. A lost connection
 * can drop a payload, or repeat it.
 */
export interface EventBus {
  /** Call this after the transaction has committed. */
  publish(topic: string, payload: unknown): void;
  /** Resolves once the events published so far have left this process, so that a crash cannot lose them. */
  waitUntilPublished(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe<Payload>(topic: string, listener: (payload: Payload) => void): () => void;
  stop(): Promise<void>;
}

type Batch = [topic: string, payload: unknown][];

export async function startEventBus(
  { pool, destroySockets }: OpenDatabase,
  secret: string,
  logger: Logger,
): Promise<EventBus> {
  const key = deriveKey(secret, 'event-bus');
  const emitter = new EventEmitter().setMaxListeners(0);
  const pendingEvents: Batch = [];
  let latestFlush = Promise.resolve();
  let listenerClient: pg.Client | undefined;
  let isStopped = false;

  // After a failover the connections stay open and never answer, and TCP takes 15 minutes or more to notice.
  async function waitForResponse(query: Promise<unknown>): Promise<void> {
    const timer = setTimeout(() => {
      logger.error('Database did not respond, so every connection is replaced');
      destroySockets();
    }, RESPONSE_TIMEOUT_MS);
    await query.finally(() => clearTimeout(timer));
  }

  async function sendFragments(fragments: string[]): Promise<void> {
    try {
      await waitForResponse(
        pool.query('select pg_notify($1, fragment) from unnest($2::text[]) as fragment', [
          CHANNEL,
          fragments,
        ]),
      );
    } catch (error) {
      logger.warn({ err: error }, 'Publishing events failed');
      if (isStopped || !isTransientDatabaseError(error)) return;
      // The listeners may still be connected, and then no phone would resync.
      await sleep(RECONNECT_DELAY_MS);
      await sendFragments(fragments);
    }
  }

  // One NOTIFY statement is in flight at a time; events published meanwhile form the next batch.
  async function flushPendingEvents(): Promise<void> {
    await sendFragments(encodeFragments(key, pendingEvents.splice(0)));
  }

  /** Rejects once `client` has lost its connection. */
  async function runHeartbeat(client: pg.Client): Promise<void> {
    for (;;) {
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
      await waitForResponse(client.query('select 1'));
    }
  }

  async function connectListener(): Promise<void> {
    const decodeFragment = createFragmentDecoder<Batch>(key, (batch) => {
      for (const [topic, payload] of batch) emitter.emit(topic, payload);
    });
    const client = new pg.Client(pool.options);
    listenerClient = client;
    client.on('error', (error) => logger.warn({ err: error }, 'Event listener connection failed'));
    client.on('notification', ({ payload = '' }) => {
      try {
        decodeFragment(payload);
      } catch (error) {
        logger.error({ err: error }, 'Handling an event batch failed');
      }
    });
    await client.connect();
    await waitForResponse(client.query(`listen ${CHANNEL}`));
    client.once('end', scheduleReconnect);
    runHeartbeat(client).catch(() => client.end());
  }

  function scheduleReconnect(): void {
    setTimeout(() => {
      if (!isStopped) connectListener().then(() => emitter.emit(BUS_RECONNECTED_TOPIC), scheduleReconnect);
    }, RECONNECT_DELAY_MS).unref();
  }

  await connectListener();

  return {
    publish(topic, payload) {
      pendingEvents.push([topic, payload]);
      if (pendingEvents.length === 1) latestFlush = latestFlush.then(flushPendingEvents);
    },
    waitUntilPublished: () => latestFlush,
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    async stop() {
      isStopped = true;
      await latestFlush;
      await listenerClient?.end();
    },
  };
}
