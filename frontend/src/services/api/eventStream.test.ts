import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { readEventStream } from './eventStream';
import { SHORT_INTERVAL_MS } from './streamUpdates';

vi.mock('./credentials', () => ({ runWithAccessToken: (send: (token: string) => unknown) => send('token') }));

class FakeRequest {
  static latest: FakeRequest;
  responseText = '';
  onprogress?(): void;
  onerror?(): void;
  open = vi.fn();
  setRequestHeader = vi.fn();
  abort = vi.fn();

  send(): void {
    FakeRequest.latest = this;
  }

  receiveToken(text: string): void {
    this.responseText += `data: ${JSON.stringify(text)}\n\n`;
    this.onprogress?.();
  }

  failConnection(): void {
    this.responseText = '';
    this.onerror?.();
  }
}

function startStream(): { request: FakeRequest; tokens: string[]; completion: Promise<void> } {
  const tokens: string[] = [];
  const completion = readEventStream({
    url: '/stories/stream',
    body: {},
    eventSchema: z.object({ data: z.string() }),
    onEvent: ({ data }) => tokens.push(data),
  });
  return { request: FakeRequest.latest, tokens, completion };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('XMLHttpRequest', FakeRequest);
  installTestPlatform();
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('delivers the events of one interval together', () => {
  const { request, tokens } = startStream();
  request.receiveToken('Once');
  vi.advanceTimersByTime(SHORT_INTERVAL_MS - 1);
  request.receiveToken('upon');
  expect(tokens).toEqual([]);

  vi.advanceTimersByTime(1);

  expect(tokens).toEqual(['Once', 'upon']);
});

it('delivers the events that arrived just before the connection failed', async () => {
  const { request, tokens, completion } = startStream();

  request.receiveToken('Once');
  request.failConnection();

  await expect(completion).rejects.toMatchObject({ code: 'unreachable' });
  expect(tokens).toEqual(['Once']);
});
