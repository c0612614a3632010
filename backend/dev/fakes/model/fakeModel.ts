import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Express } from 'express';
import type { ChatMessage } from '../../../src/integrations/model/chatModel';
import { recordAndApplyFault, type FakeState } from '../fakeState';
import { JOURNAL_RESPONDERS } from './journal/responders';
import { STUDIO_RESPONDERS } from './studio/responders';
import { VIBE_RESPONDERS } from './vibe/responders';

const RESPONDERS = [...JOURNAL_RESPONDERS, ...VIBE_RESPONDERS, ...STUDIO_RESPONDERS];

function createObjectJson(schemaName: string, messages: ChatMessage[]): string {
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

/** Streams chat completions in the OpenAI-compatible protocol. */
export function createFakeModel(state: FakeState): Express {
  const app = express().use(express.json({ limit: '5mb' }), recordAndApplyFault(state, 'model'));

  app.post('/v1/chat/completions', async (request, response) => {
    const { messages, response_format } = request.body as {
      messages: ChatMessage[];
      response_format?: { json_schema: { name: string } };
    };
    const chunks = response_format
      ? [createObjectJson(response_format.json_schema.name, messages)]
      : createText(state, messages).split(/(?=\s)/);

    function writeChoice(choice: object): void {
      response.write(
        `data: ${JSON.stringify({ object: 'chat.completion.chunk', choices: [{ index: 0, ...choice }] })}\n\n`,
      );
    }

    response.type('text/event-stream');
    for (const content of chunks) {
      if (state.tokenDelayMs > 0) await sleep(state.tokenDelayMs);
      if (response.destroyed) return;
      writeChoice({ delta: { content }, finish_reason: null });
    }
    writeChoice({ delta: {}, finish_reason: 'stop' });
    response.end('data: [DONE]\n\n');
  });

  return app;
}
