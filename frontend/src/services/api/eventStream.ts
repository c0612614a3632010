import { createParser } from 'eventsource-parser';
import type { z } from 'zod';
import { getPlatform } from '../../platform/platformServices';
import { isOnline, subscribeToOnlineChange } from '../../store/deviceStatus';
import { runWithAccessToken } from './credentials';
import { createResponseError, RequestError } from './requestError';

// The server sends a keep-alive comment every 10 seconds.
const IDLE_TIMEOUT_MS = 30_000;
// Tokens that arrive within this interval share one render, which limits the render rate for a fast model.
const PARSE_INTERVAL_MS = 100;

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
    let parseTimer: ReturnType<typeof setTimeout> | undefined;
    let parsedLength = 0;

    function endStream(error?: RequestError): void {
      clearTimeout(idleTimer);
      clearTimeout(parseTimer);
      unsubscribeFromNetwork();
      request.abort();
      if (error) reject(error);
      else resolve();
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => endStream(new RequestError('timeout')), IDLE_TIMEOUT_MS);
    }

    function parseNewText(): void {
      parseTimer = undefined;
      const newText = request.responseText.slice(parsedLength);
      parsedLength += newText.length;
      parser.feed(newText);
    }

    request.open('POST', getPlatform().apiUrl + url);
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    request.setRequestHeader('Content-Type', 'application/json');
    request.onprogress = () => {
      restartIdleTimer();
      parseTimer ??= setTimeout(parseNewText, PARSE_INTERVAL_MS);
    };
    request.onerror = () => endStream(new RequestError('unreachable'));
    request.onload = () => {
      if (request.status !== 200) return endStream(createStreamError(request));
      parseNewText();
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
