import {
  appConfigSchema,
  signInResponseSchema,
  type AppConfig,
  type AuthProvider,
} from '@saanjh/contracts/account/auth';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPlatform } from '../../platform/platformServices';
import { isOnline } from '../../store/deviceStatus';
import { getRefreshToken, loadCredentials, saveCredentials } from '../api/credentials';
import { sendRequest } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import { reportUnexpectedError } from '../errorReports';
import { closeSession, openSession } from './sessionLifecycle';

export function useAppConfigQuery(): UseQueryResult<AppConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => sendRequest({ url: '/config', signal }, appConfigSchema),
  });
}

export async function restoreSession(): Promise<void> {
  const credentials = await loadCredentials();
  if (credentials) await openSession(credentials);
}

/** Does nothing when the member closes the provider's page. */
export async function signIn(provider: AuthProvider): Promise<void> {
  if (!isOnline()) throw new RequestError('offline');
  const authorization = await getPlatform()
    .authBrowser.authorize(provider)
    .catch(() => {
      throw new RequestError('sign_in_rejected');
    });
  if (!authorization) return;

  const { userId, accessToken, refreshToken } = await sendRequest(
    { method: 'post', url: `/auth/${provider.id}`, data: authorization },
    signInResponseSchema,
  );
  const credentials = { userId, accessToken, refreshToken };
  await saveCredentials(credentials);
  await openSession(credentials);
}

/** Erases the account's data from this phone, unsent text included. It does not wait for the server. */
export function signOut(): Promise<void> {
  sendRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken: getRefreshToken() } }).catch(
    reportUnexpectedError,
  );
  return closeSession('signed_out');
}
