import { createParser } from 'eventsource-parser';
import type { z } from 'zod';
import { getPlatform } from '../../platform/platformServices';
import { isOnline, subscribeToOnlineChange } from '../../store/deviceStatus';
import { runWithAccessToken } from './credentials';
import { createResponseError, RequestError } from './requestError';
import { flushStreamUpdates, queueStreamUpdate } from './streamUpdates';

// The server sends a keep-alive comment every 10 seconds.
const IDLE_TIMEOUT_MS = 30_000;

export interface EventStreamRequest<Event> {
  url: string;
  body: unknown;
  /** Parses `{event, data}`. An event that it rejects is skipped, since a newer server may add event types. */
  eventSchema: z.ZodType<Event>;
  onEvent(event: Event): void;
  signal?: AbortSignal;
}

function createStreamError(request: XMLHttpRequest): RequestError {
  const isJson = request.getResponseHeader('Content-Type')?.startsWith('application/json');
  return createResponseError(request.status, isJson ? JSON.parse(request.responseText) : undefined);
}

// XMLHttpRequest is used directly because axios throttles progress events to three a second.
function sendStreamRequest<Event>(
  { url, body, eventSchema, onEvent, signal }: EventStreamRequest<Event>,
  accessToken: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const parser = createParser({
      onEvent({ event, data }) {
        const result = eventSchema.safeParse({ event, data: JSON.parse(data) });
        if (result.success) onEvent(result.data);
      },
    });
    const unsubscribeFromNetwork = subscribeToOnlineChange(() => endStream(new RequestError('offline')));
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    let queuedLength = 0;

    function endStream(error?: RequestError): void {
      clearTimeout(idleTimer);
      unsubscribeFromNetwork();
      request.abort();
      flushStreamUpdates();
      if (error) reject(error);
      else resolve();
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => endStream(new RequestError('timeout')), IDLE_TIMEOUT_MS);
    }

    // The text is read now, because `responseText` is empty once the connection has failed.
    function queueNewText(): void {
      const newText = request.responseText.slice(queuedLength);
      queuedLength += newText.length;
      queueStreamUpdate(() => parser.feed(newText));
    }

    request.open('POST', getPlatform().apiUrl + url);
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    request.setRequestHeader('Content-Type', 'application/json');
    request.onprogress = () => {
      restartIdleTimer();
      queueNewText();
    };
    request.onerror = () => endStream(new RequestError('unreachable'));
    request.onload = () => {
      if (request.status !== 200) return endStream(createStreamError(request));
      queueNewText();
      endStream();
    };
    signal?.addEventListener('abort', () => endStream());
    restartIdleTimer();
    request.send(JSON.stringify(body));
  });
}

/** POSTs `body` and reads server-sent events. Resolves when the server ends the stream or `signal` aborts. */
export function readEventStream<Event>(request: EventStreamRequest<Event>): Promise<void> {
  return runWithAccessToken(async (accessToken) => {
    if (!isOnline()) throw new RequestError('offline');
    if (!request.signal?.aborted) await sendStreamRequest(request, accessToken);
  });
}
