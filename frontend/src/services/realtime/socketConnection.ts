import {
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  serverEventSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientEvent,
} from '@saanjh/contracts/realtime';
import { getPlatform } from '../../platform/platformServices';
import { RequestError } from '../api/requestError';
import { dispatchServerEvent } from './serverEvents';

let readySocket: WebSocket | undefined;

/** Drops `event` while the socket is down. */
export function sendClientEvent(event: ClientEvent): void {
  readySocket?.send(JSON.stringify(event));
}

/** Holds one connection open, and settles when it closes: with a 401 error when the server refused the token. */
export function runSocketConnection(accessToken: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    const socket = new WebSocket(getPlatform().apiUrl.replace(/^http/, 'ws') + REALTIME_PATH);
    let hasReceivedFrame = false;

    // A socket that lost its network can stay open for minutes, so silence for one interval counts as a close.
    const heartbeatTimer = setInterval(() => {
      if (!hasReceivedFrame) return closeConnection();
      hasReceivedFrame = false;
      sendClientEvent({ type: 'ping' });
    }, HEARTBEAT_INTERVAL_MS);

    function closeConnection(closeCode?: number): void {
      clearInterval(heartbeatTimer);
      if (readySocket === socket) readySocket = undefined;
      // Android ignores close() on a socket that is still connecting, so that socket must not authenticate later.
      socket.onopen = null;
      socket.onmessage = null;
      socket.close();
      if (closeCode === UNAUTHORIZED_CLOSE_CODE) reject(new RequestError('unauthorized', 401));
      else resolve();
    }

    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', accessToken } satisfies ClientEvent));
    socket.onclose = ({ code }) => closeConnection(code);
    socket.onmessage = ({ data }) => {
      hasReceivedFrame = true;
      const event = serverEventSchema.safeParse(JSON.parse(data)).data;
      if (event?.type === 'ready') readySocket = socket;
      if (event) dispatchServerEvent(event);
    };
    signal.addEventListener('abort', () => closeConnection());
  });
}
