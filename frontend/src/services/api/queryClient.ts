import { DAY_MS, SECOND_MS } from '@saanjh/contracts/durations';
import { QueryClient, type QueryState } from '@tanstack/react-query';
import { showErrorToast } from '../../store/toasts';
import { isTransientError } from './requestError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps an encrypted copy of the query on the phone, for cold starts and offline reading. */
    queryMeta: { isPersisted?: boolean };
  }
}

const MAX_RETRY_COUNT = 1;
const RECOVERY_INTERVAL_MS = 15 * SECOND_MS;

/** A request can fail while the socket stays open, and then no `ready` event reloads the screen. */
function getRecoveryInterval({ state }: { state: QueryState }): number | false {
  // Fetching a list again after its next page failed would move the rows that are on screen.
  return isTransientError(state.error) && !state.fetchMeta?.fetchMore && RECOVERY_INTERVAL_MS;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      gcTime: 7 * DAY_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      refetchInterval: getRecoveryInterval,
    },
    // Only the outbox may delay a write; any other mutation fails at once while offline.
    mutations: { networkMode: 'always', onError: showErrorToast },
  },
});
