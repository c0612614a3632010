import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../dev/testing/testServer';
import { UpstreamError } from '../errors';
import { createImageModel } from './images/imageModel';
import { createChatModel } from './model/chatModel';
import type { ModelServer } from './openAiProtocol';
import { createTranscriber } from './transcription/transcriber';

const SHORT_TIMEOUT_MS = 300;
const LONG_TIMEOUT_MS = 30_000;

const SENDERS_BY_CLIENT_NAME: Record<string, (server: ModelServer, timeoutMs: number) => Promise<unknown>> = {
  chat: (server, idleTimeoutMs) =>
    createChatModel({ ...server, modelName: 'fake', contextTokenCount: 4096, idleTimeoutMs })
      .streamText({ messages: [], maxOutputTokens: 1 })
      .next(),
  image: (server, timeoutMs) =>
    createImageModel(server, 'fake', timeoutMs).generateImage({ prompt: 'A lake', size: '1024x1024' }),
  transcription: (server, timeoutMs) =>
    createTranscriber(server, 'fake', timeoutMs).transcribeAudio(Buffer.from('Hello'), 'audio/wav'),
};

describe.each(Object.entries(SENDERS_BY_CLIENT_NAME))('%s client', (_clientName, sendRequest) => {
  function expectFailure(url: string, timeoutMs = SHORT_TIMEOUT_MS): Promise<void> {
    return expect(sendRequest({ url, apiKey: undefined }, timeoutMs)).rejects.toThrow(UpstreamError);
  }

  it('times out when the response body stalls', async () => {
    const { url } = await startTestServer((_request, response) =>
      response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
    );

    await expectFailure(url);
  });

  it('times out during a Retry-After of an hour', async () => {
    const { url } = await startTestServer((_request, response) =>
      response.writeHead(429, { 'Retry-After': '3600' }).end(),
    );

    await expectFailure(url);
  });

  it('does not retry a request that timed out', async () => {
    const { url, requestedPaths } = await startTestServer(() => undefined);

    await expectFailure(url);

    expect(requestedPaths.length).toBeLessThan(2);
  });

  it('retries once after a 503', async () => {
    const { url, requestedPaths } = await startTestServer((_request, response) =>
      response.writeHead(503, { 'Retry-After-Ms': '1' }).end(),
    );

    await expectFailure(url, LONG_TIMEOUT_MS);

    expect(requestedPaths).toHaveLength(2);
  });
});
