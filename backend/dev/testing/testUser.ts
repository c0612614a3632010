import { randomBytes } from 'node:crypto';
import type { SignInResponse } from '@saanjh/contracts/account/auth';
import supertest from 'supertest';
import type { DevBackend } from '../startDevBackend';
import { signInTestLogin, type TestLogin } from '../testLogins';
import { openTestSocket, type TestSocket } from './testSocket';

type SendRequest = (path: string, body?: object) => supertest.Test;

/** A signed-in member whose methods send authenticated requests. */
export interface TestUser extends Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest> {
  id: string;
  handle: string;
  session: SignInResponse;
  openSocket(): Promise<TestSocket>;
}

export async function createTestUser(
  { context, apiUrl }: DevBackend,
  login: Partial<TestLogin> = {},
): Promise<TestUser> {
  const handle = login.handle ?? `user_${randomBytes(5).toString('hex')}`;
  const session = await signInTestLogin(context, { ...login, handle });

  function createSender(method: 'get' | 'post' | 'put' | 'patch' | 'delete'): SendRequest {
    return (path, body) =>
      supertest(apiUrl)[method](path).auth(session.accessToken, { type: 'bearer' }).send(body);
  }

  return {
    id: session.userId,
    handle,
    session,
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
    openSocket: () => openTestSocket(apiUrl, session.accessToken),
  };
}
