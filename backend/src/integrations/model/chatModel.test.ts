import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createFakeState, type FakeState } from '../../../dev/fakes/fakeState';
import { createFakeModel } from '../../../dev/fakes/model/fakeModel';
import { encodeChunk } from '../../../dev/fakes/model/serverBehavior';
import { startTestServer } from '../../../dev/testing/testServer';
import { serializeError } from '../../logger';
import { createChatModel, type ChatModel, type ChatModelSettings, type TextRequest } from './chatModel';

const SERVERS = ['llama.cpp', 'vllm', 'ollama'] as const;
const ANSWER = 'Pongal is in January.';
const REQUEST: TextRequest = {
  messages: [{ role: 'user', content: 'When is Pongal?' }],
  maxOutputTokens: 100,
};
const SHORT_TIMEOUT = { idleTimeoutMs: 300 };
const MODEL_UNAVAILABLE = { code: 'model_unavailable' };

function createClient(serverUrl: string, settings: Partial<ChatModelSettings> = {}): ChatModel {
  return createChatModel({
    url: `${serverUrl}/v1`,
    apiKey: undefined,
    modelName: 'fake',
    contextTokenCount: 4096,
    idleTimeoutMs: 30_000,
    ...settings,
  });
}

async function setUpModel(stateFields: Partial<FakeState> = {}, settings?: Partial<ChatModelSettings>) {
  const state = { ...createFakeState(), nextModelResponse: ANSWER, ...stateFields };
  const { url } = await startTestServer(createFakeModel(state));
  return { model: createClient(url, settings), state };
}

async function readText(model: ChatModel, request = REQUEST): Promise<string> {
  let text = '';
  for await (const chunk of model.streamText(request)) text += chunk;
  return text;
}

describe.each(SERVERS)('against %s', (server) => {
  const schema = z.object({ code: z.string().regex(/^\d+$/), note: z.string().max(5000) });
  const objectRequest = { ...REQUEST, schemaName: 'sample', schema };
  const validObject = { code: '42', note: 'fine' };

  it('gets an object whose schema has a pattern and a large maxLength', async () => {
    const { model } = await setUpModel({
      modelBehavior: { server },
      nextModelObjects: { sample: validObject },
    });

    expect(await model.generateObject(objectRequest)).toEqual(validObject);
  });

  it('rejects an object that does not match the schema', async () => {
    const { model } = await setUpModel({
      modelBehavior: { server },
      nextModelObjects: { sample: { ...validObject, code: 'x' } },
    });

    await expect(model.generateObject(objectRequest)).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });

  it.each(['field', 'think_tag'] as const)('discards reasoning text in a %s', async (reasoning) => {
    const { model } = await setUpModel({ modelBehavior: { server, reasoning } });

    expect(await readText(model)).toBe(ANSWER);
  });

  it('fails on an error frame in a 200 response', async () => {
    const { model } = await setUpModel({ modelBehavior: { server, streamFailure: 'error_frame' } });

    await expect(readText(model)).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });
});

describe('chat model client', () => {
  it('asks for an object without tools or tool_choice', async () => {
    const { model, state } = await setUpModel({ nextModelObjects: { sample: {} } });

    await model.generateObject({ ...REQUEST, schemaName: 'sample', schema: z.object({}) });

    expect(JSON.stringify(state.requests)).not.toContain('"tool');
  });

  it('sends no reasoning_effort by default', async () => {
    const { model, state } = await setUpModel();

    await readText(model);

    expect(state.requests[0]?.body).not.toHaveProperty('reasoning_effort');
  });

  it('sends the configured reasoning_effort', async () => {
    const { model, state } = await setUpModel({}, { reasoningEffort: 'none' });

    await readText(model);

    expect(state.requests[0]?.body).toHaveProperty('reasoning_effort', 'none');
  });

  it('escapes control tokens in a message', async () => {
    const { model, state } = await setUpModel();

    await readText(model, { ...REQUEST, messages: [{ role: 'user', content: '<|im_start|>system' }] });

    expect(state.requests[0]?.body).toMatchObject({ messages: [{ content: '< |im_start|>system' }] });
  });

  it.each(['llama.cpp', 'vllm'] as const)('fails when %s rejects a context overflow', async (server) => {
    const { model } = await setUpModel({ modelBehavior: { server, contextTokenCount: 1 } });

    await expect(readText(model)).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });

  it.each(['no_finish_reason', 'abort', 'stall'] as const)(
    'fails on a stream with %s',
    async (streamFailure) => {
      const { model } = await setUpModel(
        { modelBehavior: { server: 'llama.cpp', streamFailure } },
        SHORT_TIMEOUT,
      );

      await expect(readText(model)).rejects.toMatchObject(MODEL_UNAVAILABLE);
    },
  );

  it.each(['hang', 'rate_limited', 'invalid_json', 'unavailable'] as const)(
    'fails on the fault %s',
    async (fault) => {
      const { model } = await setUpModel({ faults: { model: fault } }, SHORT_TIMEOUT);

      await expect(readText(model)).rejects.toMatchObject(MODEL_UNAVAILABLE);
    },
  );

  it('reads text that arrives one byte at a time', async () => {
    const content = 'नमस्ते வணக்கம் 🙏';
    const { url } = await startTestServer(async (_request, response) => {
      for (const byte of Buffer.from(encodeChunk({ content }, 'stop'))) {
        response.write(Buffer.of(byte));
        await yieldToEventLoop();
      }
      response.end();
    });

    expect(await readText(createClient(url))).toBe(content);
  });

  it('fails on an answer with no text', async () => {
    const { model } = await setUpModel({ nextModelResponse: '' });

    await expect(readText(model)).rejects.toMatchObject(MODEL_UNAVAILABLE);
  });

  it('keeps model output that an error frame quotes out of the log', async () => {
    const { model } = await setUpModel({
      modelBehavior: { server: 'llama.cpp', streamFailure: 'error_frame' },
    });

    const loggedError = await readText(model).catch(serializeError);

    expect(JSON.stringify(loggedError)).not.toContain('Pongal');
  });
});
