import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Express, type Response } from 'express';
import type { ChatMessage } from '../../../src/integrations/model/chatModel';
import { recordAndApplyFault, type FakeState } from '../fakeState';
import { JOURNAL_RESPONDERS } from './journal/responders';
import {
  DONE_FRAME,
  dropOverflowingMessages,
  encodeChunk,
  encodeErrorFrame,
  encodeReasoning,
  findRequestError,
} from './serverBehavior';
import { STUDIO_RESPONDERS } from './studio/responders';
import { VIBE_RESPONDERS } from './vibe/responders';

const RESPONDERS = [...JOURNAL_RESPONDERS, ...VIBE_RESPONDERS, ...STUDIO_RESPONDERS];

function createObjectJson(state: FakeState, schemaName: string, messages: ChatMessage[]): string {
  const nextObject = state.nextModelObjects[schemaName];
  state.nextModelObjects[schemaName] = undefined;
  if (nextObject !== undefined) return JSON.stringify(nextObject);

  for (const responder of RESPONDERS) {
    if ('schemaName' in responder && responder.schemaName === schemaName)
      return JSON.stringify(responder.createObject(messages));
  }
  throw new Error(`the fake model has no responder for schema ${schemaName}`);
}

function createText(state: FakeState, messages: ChatMessage[]): string {
  const { nextModelResponse } = state;
  state.nextModelResponse = undefined;
  if (nextModelResponse !== undefined) return nextModelResponse;

  const systemPrompt = messages[0]?.content ?? '';
  for (const responder of RESPONDERS) {
    if ('systemPromptPrefix' in responder && systemPrompt.startsWith(responder.systemPromptPrefix))
      return responder.createText(messages);
  }
  throw new Error(`the fake model has no responder for system prompt "${systemPrompt.slice(0, 60)}"`);
}

async function streamChunks(state: FakeState, chunks: string[], response: Response): Promise<void> {
  const { modelBehavior, tokenDelayMs } = state;
  const failure = chunks.length > 1 ? modelBehavior.streamFailure : undefined;
  response.type('text/event-stream').write(encodeReasoning(modelBehavior));
  for (const content of failure ? chunks.slice(0, 1) : chunks) {
    if (tokenDelayMs > 0) await sleep(tokenDelayMs);
    if (response.destroyed) return;
    response.write(encodeChunk({ content }));
  }

  if (failure === undefined) response.end(encodeChunk({}, 'stop') + DONE_FRAME);
  else if (failure === 'error_frame') response.end(encodeErrorFrame(modelBehavior, chunks.join('')));
  else if (failure === 'abort' || failure === 'length') response.end(encodeChunk({}, failure) + DONE_FRAME);
  else if (failure === 'no_finish_reason') response.end();
}

/** Streams chat completions in the OpenAI-compatible protocol. */
export function createFakeModel(state: FakeState): Express {
  const app = express().use(express.json({ limit: '5mb' }), recordAndApplyFault(state, 'model'));

  app.post('/v1/chat/completions', async (request, response) => {
    const body = request.body as {
      messages: ChatMessage[];
      response_format?: { json_schema: { name: string } };
    };
    const errorMessage = findRequestError(state.modelBehavior, body.messages, body.response_format);
    if (errorMessage) {
      response.status(400).json({ error: { message: errorMessage } });
      return;
    }

    const messages = dropOverflowingMessages(state.modelBehavior, body.messages);
    const chunks = body.response_format
      ? [createObjectJson(state, body.response_format.json_schema.name, messages)]
      : createText(state, messages).split(/(?=\s)/);
    response.on('close', () => {
      if (!response.writableEnded) state.cancelledModelResponseCount += 1;
    });
    await streamChunks(state, chunks, response);
  });

  return app;
}
