import { randomUUID } from 'node:crypto';
import { vibeActionSchema, type VibeAction } from '@saanjh/contracts/vibe/actions';
import {
  createEmptyAnswer,
  vibeMessagePageSchema,
  type VibeAnswer,
  type VibeMessage,
} from '@saanjh/contracts/vibe/messages';
import {
  applyStreamEvent,
  vibeStreamEventSchema,
  type VibeStreamEvent,
  type VibeStreamRequest,
} from '@saanjh/contracts/vibe/stream';
import type supertest from 'supertest';
import type { ChatMessage } from '../../src/integrations/model/chatModel';
import { indexPage } from '../fakes/search/pageIndex';
import { parseEventStream } from './eventStreams';
import type { TemporaryBackend } from './temporaryBackend';
import type { TestUser } from './testUser';

export type TestVibeRequest = VibeStreamRequest & { answerId: string };

export interface ModelRequest {
  messages: ChatMessage[];
  max_tokens: number;
  response_format?: { json_schema: { name: string } };
}

/** By default, the first message of a new thread. */
export function createVibeRequest(text: string, fields: Partial<VibeStreamRequest> = {}): TestVibeRequest {
  return {
    threadId: randomUUID(),
    messageId: randomUUID(),
    answerId: randomUUID(),
    mode: 'friend',
    text,
    ...fields,
  };
}

export async function fetchVibeEvents(
  user: TestUser,
  request: VibeStreamRequest,
): Promise<VibeStreamEvent[]> {
  const response = await user.post('/vibe/stream', request).expect(200);
  return parseEventStream(response.text).map((event) => vibeStreamEventSchema.parse(event));
}

/** Returns the answer as the app builds it from the stream. */
export async function askVibe(
  user: TestUser,
  text: string,
  fields?: Partial<VibeStreamRequest>,
): Promise<VibeAnswer> {
  const request = createVibeRequest(text, fields);
  const { answerId: id, threadId, messageId: questionId } = request;
  const emptyAnswer = createEmptyAnswer({ id, threadId, questionId, createdAt: new Date().toISOString() });
  return (await fetchVibeEvents(user, request)).reduce(applyStreamEvent, emptyAnswer);
}

/** Resolves at the first token, with a function that closes the connection. */
export async function streamUntilFirstToken(
  backend: TemporaryBackend,
  user: TestUser,
  path: string,
  body: object,
): Promise<() => Promise<void>> {
  const response = await fetch(backend.apiUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.session.accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const stream = response.body ?? new ReadableStream();
  for await (const chunk of stream.values({ preventCancel: true })) {
    if (Buffer.from(chunk).includes('event: token')) return () => stream.cancel();
  }
  throw new Error(`${path} ended with status ${response.status} and no token`);
}

/** Oldest first. */
export async function fetchThreadMessages(user: TestUser, threadId: string): Promise<VibeMessage[]> {
  const response = await user.get(`/vibe/threads/${threadId}/messages`).expect(200);
  return vibeMessagePageSchema.parse(response.body).items.reverse();
}

export async function draftTestAction(user: TestUser, text: string): Promise<VibeAction> {
  const { action, content } = await askVibe(user, text);
  if (!action) throw new Error(`expected an action for "${text}"; received the answer "${content}"`);
  return action;
}

export function sendConfirmation(
  user: TestUser,
  { id, revision }: Pick<VibeAction, 'id' | 'revision'>,
): supertest.Test {
  return user.post(`/actions/${id}/confirm`, { revision });
}

export async function confirmTestAction(user: TestUser, action: VibeAction): Promise<VibeAction> {
  return vibeActionSchema.parse((await sendConfirmation(user, action).expect(200)).body);
}

/** Replaces the fake search engine's pages with one page for each title. */
export function setSearchPages(backend: TemporaryBackend, bodyHtmlByTitle: Record<string, string>): void {
  backend.fakes.state.searchPages = Object.entries(bodyHtmlByTitle).map(([title, html]) =>
    indexPage({ title, html }),
  );
}

/** What the fake model received, optionally only the calls for one schema. */
export function listModelRequests(backend: TemporaryBackend, schemaName?: string): ModelRequest[] {
  const bodies = backend.fakes.state.requests
    .filter(({ service }) => service === 'model')
    .map(({ body }) => body as ModelRequest);
  return bodies.filter(
    (body) => schemaName === undefined || body.response_format?.json_schema.name === schemaName,
  );
}
