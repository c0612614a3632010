import type { Response } from 'express';

const KEEP_ALIVE_INTERVAL_MS = 10_000;

export interface EventStream<Event extends { event: string; data: unknown }> {
  /** Does nothing once the client has disconnected. */
  sendEvent(event: Event): void;
  close(): void;
}

/** Answers with server-sent events. Validate the request first: the status cannot change afterwards. */
export function openEventStream<Event extends { event: string; data: unknown }>(
  response: Response,
): EventStream<Event> {
  response.set({ 'Content-Type': 'text/event-stream; charset=utf-8', 'X-Accel-Buffering': 'no' });
  response.flushHeaders();

  function writeFrame(frame: string): void {
    if (!response.destroyed && !response.writableEnded) response.write(`${frame}\n\n`);
  }

  const keepAliveTimer = setInterval(() => writeFrame(': keep-alive'), KEEP_ALIVE_INTERVAL_MS);
  response.on('close', () => clearInterval(keepAliveTimer));

  return {
    sendEvent: ({ event, data }) => writeFrame(`event: ${event}\ndata: ${JSON.stringify(data)}`),
    close() {
      clearInterval(keepAliveTimer);
      response.end();
    },
  };
}
