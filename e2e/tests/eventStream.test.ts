import { setTimeout as sleep } from 'node:timers/promises';
import type { VibeStreamEvent } from '@saanjh/contracts/vibe/stream';
import express from 'express';
import { startHttpServer } from '../../backend/dev/httpServer';
import { expect, test } from '../support/fixtures';
import { sendToVibe } from '../support/vibe';

const TEXT = 'नमस्ते வணக்கம் 🙏';
// XMLHttpRequest reports progress at most every 50 ms, so a longer delay gives each byte an event of its own.
const BYTE_DELAY_MS = 60;

/** The response stays open, so the screen shows the streamed text and never a stored answer. */
function createByteStreamApp({ event, data }: VibeStreamEvent): express.Express {
  return express().use(async (_request, response) => {
    response.set('Access-Control-Allow-Origin', '*').type('text/event-stream');
    for (const byte of Buffer.from(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`)) {
      response.write(Buffer.of(byte));
      await sleep(BYTE_DELAY_MS);
    }
  });
}

test('a stream that is split at every byte shows identical text', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser());
  const server = await startHttpServer(
    createByteStreamApp({ event: 'token', data: { text: TEXT, offset: 0 } }),
  );
  try {
    await phone.page.route('**/vibe/stream', (route) => route.continue({ url: server.url }));

    await sendToVibe(phone, 'Hello');

    await expect(phone.page.getByText(TEXT, { exact: true })).toBeVisible({ timeout: 30_000 });
  } finally {
    await server.stop();
  }
});
