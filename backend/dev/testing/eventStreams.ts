import { createParser } from 'eventsource-parser';

/** Parses the whole body of a server-sent event response. */
export function parseEventStream<Event extends { event: string; data: unknown }>(body: string): Event[] {
  const events: Event[] = [];
  createParser({
    onEvent: ({ event, data }) => events.push({ event, data: JSON.parse(data) } as Event),
  }).feed(body);
  return events;
}
