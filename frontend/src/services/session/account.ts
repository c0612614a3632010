import {
  accountSchema,
  handleAvailabilitySchema,
  type Account,
  type AccountUpdate,
} from '@saanjh/contracts/account/users';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';

export const ACCOUNT_QUERY = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => callApi({ url: '/me', signal }, accountSchema),
  meta: { isPersisted: true },
});

export async function cacheAccount(account: Account): Promise<void> {
  // A read that started before the change would otherwise restore the previous account.
  await queryClient.cancelQueries(ACCOUNT_QUERY);
  queryClient.setQueryData(ACCOUNT_QUERY.queryKey, account);
}

export async function updateAccount(update: AccountUpdate): Promise<void> {
  await cacheAccount(await callApi({ method: 'patch', url: '/me', data: update }, accountSchema));
}

export async function isHandleAvailable(handle: string, signal: AbortSignal): Promise<boolean> {
  return (await callApi({ url: `/handles/${handle}`, signal }, handleAvailabilitySchema)).isAvailable;
}
