import { once } from 'node:events';
import {
  REALTIME_PATH,
  serverEventSchema,
  type ClientEvent,
  type ServerEvent,
  type ServerEventOfType,
} from '@saanjh/contracts/realtime';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

export interface TestSocket {
  socket: WebSocket;
  /** Every event received so far. */
  events: ServerEvent[];
  sendEvent(event: ClientEvent): void;
  /** Resolves with the first event of `type`, which may already have arrived. */
  waitForEvent<Type extends ServerEvent['type']>(type: Type): Promise<ServerEventOfType<Type>>;
}

/** Resolves once the socket is authenticated. */
export async function openTestSocket(apiUrl: string, accessToken: string): Promise<TestSocket> {
  const socket = new WebSocket(apiUrl + REALTIME_PATH);
  const events: ServerEvent[] = [];
  socket.on('message', (frame) => events.push(serverEventSchema.parse(JSON.parse(frame.toString()))));

  function sendEvent(event: ClientEvent): void {
    socket.send(JSON.stringify(event));
  }

  async function waitForEvent<Type extends ServerEvent['type']>(
    type: Type,
  ): Promise<ServerEventOfType<Type>> {
    const event = events.find((candidate): candidate is ServerEventOfType<Type> => candidate.type === type);
    if (event) return event;
    await once(socket, 'message', { signal: AbortSignal.timeout(EVENT_TIMEOUT_MS) });
    return waitForEvent(type);
  }

  await once(socket, 'open');
  sendEvent({ type: 'auth', accessToken });
  await waitForEvent('ready');
  return { socket, events, sendEvent, waitForEvent };
}
