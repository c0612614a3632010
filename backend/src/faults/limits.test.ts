import { once } from 'node:events';
import { MAX_UPLOAD_BYTES } from '@saanjh/contracts/media/media';
import { REALTIME_PATH, UNAUTHORIZED_CLOSE_CODE } from '@saanjh/contracts/realtime';
import { MAX_UTTERANCE_BYTES } from '@saanjh/contracts/vibe/transcription';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { startTestBackend } from '../../dev/testing/testBackend';
import type { TestUser } from '../../dev/testing/testUser';
import {
  MAX_FRAME_BYTES,
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_SOCKETS_PER_USER,
  POLICY_VIOLATION,
} from '../realtime/socketServer';

const REQUEST_LIMIT = 3;
const MESSAGE_TOO_BIG = 1009;
const PING_FRAME = '{"type":"ping"}';

const backend = await startTestBackend({
  environment: {
    REQUESTS_PER_MINUTE: String(REQUEST_LIMIT),
    ANONYMOUS_REQUESTS_PER_MINUTE: String(REQUEST_LIMIT),
  },
});

describe('the rate limit', () => {
  async function exhaustLimit(user: TestUser, method: 'get' | 'put', path: string): Promise<void> {
    for (let index = 0; index < REQUEST_LIMIT; index += 1) await user[method](path);
  }

  it.each([
    ['get', '/me'],
    ['get', '/config'],
    ['put', '/files/upload'],
    ['get', '/vibe/images/files/image'],
  ] as const)('applies to %s %s', async (method, path) => {
    const user = await backend.createUser();
    await exhaustLimit(user, method, path);

    const { status, headers } = await user[method](path);

    expect({ status, headers }).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
    });
  });

  it('of one member does not affect another', async () => {
    await exhaustLimit(await backend.createUser(), 'get', '/me');

    expect((await (await backend.createUser()).get('/me')).status).toBe(200);
  });
});

describe('the size limit', () => {
  it('applies to an upload URL', async () => {
    const user = await backend.createUser();

    const response = await user.post('/media/upload-url', {
      contentType: 'image/jpeg',
      byteLength: MAX_UPLOAD_BYTES + 1,
    });

    expect(response.status).toBe(400);
  });

  it('applies to an utterance', async () => {
    const user = await backend.createUser();

    const response = await user
      .post('/vibe/transcriptions')
      .type('audio/wav')
      .send(Buffer.alloc(MAX_UTTERANCE_BYTES + 1));

    expect(response.status).toBe(413);
  });
});

describe('a socket', () => {
  async function getCloseCode(socket: WebSocket, frames: string[]): Promise<number> {
    for (const frame of frames) socket.send(frame);
    return (await once(socket, 'close'))[0];
  }

  async function openAnonymousSocket(): Promise<WebSocket> {
    const socket = new WebSocket(backend.apiUrl + REALTIME_PATH);
    await once(socket, 'open');
    return socket;
  }

  it.each([
    ['an oversized frame', ['x'.repeat(MAX_FRAME_BYTES + 1)], MESSAGE_TOO_BIG],
    ['a frame that is not JSON', ['{'], POLICY_VIOLATION],
    ['a malformed id', ['{"type":"typing","conversationId":"\\u0000"}'], POLICY_VIOLATION],
    // Twice the limit, because a heartbeat in between resets the count.
    ['too many frames', Array(2 * MAX_FRAMES_PER_HEARTBEAT + 1).fill(PING_FRAME), POLICY_VIOLATION],
  ])('is closed after %s', async (_name, frames, expectedCode) => {
    const { socket } = await (await backend.createUser()).openSocket();

    expect(await getCloseCode(socket, frames)).toBe(expectedCode);
  });

  it('is closed when its first frame has no token', async () => {
    expect(await getCloseCode(await openAnonymousSocket(), [PING_FRAME])).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it('is closed when its member has too many others', async () => {
    const user = await backend.createUser();
    await Promise.all(Array.from({ length: MAX_SOCKETS_PER_USER }, user.openSocket));
    const authFrame = JSON.stringify({ type: 'auth', accessToken: user.session.accessToken });

    expect(await getCloseCode(await openAnonymousSocket(), [authFrame])).toBe(POLICY_VIOLATION);
  });
});
