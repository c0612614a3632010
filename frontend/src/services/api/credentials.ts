import { signInResponseSchema, tokenPairSchema } from '@saanjh/contracts/account/auth';
import type { z } from 'zod';
import { getPlatform } from '../../platform/platformServices';
import { sendRequest } from './httpClient';
import { RequestError } from './requestError';

const SECRET_NAME = 'credentials';

const credentialsSchema = signInResponseSchema.omit({ isNew: true });
export type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialHolder {
  credentials: Credentials;
  activeRefresh?: Promise<void>;
  onRefreshRejected(): void;
}

let currentHolder: CredentialHolder | undefined;

export async function loadCredentials(): Promise<Credentials | null> {
  const json = await getPlatform().secretStore.getSecret(SECRET_NAME);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function saveCredentials(credentials: Credentials): Promise<void> {
  return getPlatform().secretStore.setSecret(SECRET_NAME, JSON.stringify(credentials));
}

export function activateCredentials(credentials: Credentials, onRefreshRejected: () => void): void {
  currentHolder = { credentials, onRefreshRejected };
}

export function getRefreshToken(): string | undefined {
  return currentHolder?.credentials.refreshToken;
}

export function deleteCredentials(): Promise<void> {
  currentHolder = undefined;
  return getPlatform().secretStore.deleteSecret(SECRET_NAME);
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof RequestError && error.status === 401;
}

/** Keeps work that began under one account from continuing under the next. */
function assertCurrent(holder: CredentialHolder | undefined): asserts holder is CredentialHolder {
  if (!holder || holder !== currentHolder) throw new RequestError('unauthorized', 401);
}

async function refreshTokens(holder: CredentialHolder): Promise<void> {
  try {
    const { refreshToken } = holder.credentials;
    const tokens = await sendRequest(
      { method: 'post', url: '/auth/refresh', data: { refreshToken } },
      tokenPairSchema,
    );
    assertCurrent(holder);
    holder.credentials = { ...holder.credentials, ...tokens };
    await saveCredentials(holder.credentials);
  } catch (error) {
    // A timeout or a server fault says nothing about the session, so only a 401 ends it.
    if (isUnauthorized(error) && holder === currentHolder) holder.onRefreshRejected();
    throw error;
  } finally {
    holder.activeRefresh = undefined;
  }
}

/** Calls `send` with the access token. After a 401 it joins the one shared refresh, and calls `send` once more. */
export async function runWithAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const holder = currentHolder;
  assertCurrent(holder);
  const { accessToken } = holder.credentials;
  const result = await send(accessToken).catch(async (error: unknown) => {
    if (!isUnauthorized(error)) throw error;
    assertCurrent(holder);
    if (holder.credentials.accessToken === accessToken)
      await (holder.activeRefresh ??= refreshTokens(holder));
    return send(holder.credentials.accessToken);
  });
  assertCurrent(holder);
  return result;
}
