import express from 'express';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { startHttpServer } from '../../../../backend/dev/httpServer';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { callApi } from './apiClient';
import { activateCredentials, loadCredentials } from './credentials';

const USER_ID = '11111111-1111-4111-8111-111111111111';
const handleRefresh = vi.fn();
const onRefreshRejected = vi.fn();
const receivedTokens: string[] = [];

const server = await startHttpServer(
  express()
    .post('/auth/refresh', (request, response) => handleRefresh(request, response))
    .get('/greeting', (request, response) => {
      receivedTokens.push(request.get('Authorization'));
      if (request.get('Authorization') === 'Bearer expired')
        response.status(401).json({ error: { code: 'unauthorized', message: '' } });
      else response.json({ text: 'hello' });
    }),
);
afterAll(server.stop);

beforeEach(() => {
  vi.resetAllMocks();
  receivedTokens.length = 0;
  handleRefresh.mockImplementation((_request, response) =>
    response.json({ accessToken: 'valid', refreshToken: 'r2' }),
  );
  installTestPlatform({ apiUrl: server.url });
  activateCredentials({ userId: USER_ID, accessToken: 'expired', refreshToken: 'r1' }, onRefreshRejected);
});

const fetchGreeting = () => callApi({ url: '/greeting' }, z.object({ text: z.string() }));

it('shares one refresh among five concurrent 401 responses', async () => {
  const results = await Promise.all(Array.from({ length: 5 }, fetchGreeting));

  expect(results).toEqual(Array(5).fill({ text: 'hello' }));
  expect(handleRefresh).toHaveBeenCalledOnce();
});

it('stores the rotated tokens in the keychain', async () => {
  await fetchGreeting();

  expect(await loadCredentials()).toEqual({ userId: USER_ID, accessToken: 'valid', refreshToken: 'r2' });
});

it.each([
  ['is lost', (request) => request.socket.destroy()],
  ['is a 503', (_request, response) => response.sendStatus(503)],
])('stays signed in when the refresh response %s', async (_description, failRefresh) => {
  handleRefresh.mockImplementationOnce(failRefresh);
  await expect(fetchGreeting()).rejects.toThrow();

  expect(await fetchGreeting()).toEqual({ text: 'hello' });
  expect(onRefreshRejected).not.toHaveBeenCalled();
});

it('ends the session when the server rejects the refresh token', async () => {
  handleRefresh.mockImplementation((_request, response) => response.sendStatus(401));

  await expect(fetchGreeting()).rejects.toMatchObject({ status: 401 });

  expect(onRefreshRejected).toHaveBeenCalledOnce();
});

it('never repeats a request of one account with the token of the next', async () => {
  const request = fetchGreeting();
  activateCredentials({ userId: 'other', accessToken: 'other', refreshToken: 'other' }, vi.fn());

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(receivedTokens).toEqual(['Bearer expired']);
});

it('rejects a response that does not match the schema', async () => {
  await expect(callApi({ url: '/greeting' }, z.object({ text: z.number() }))).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
