import { DAY_MS, SECOND_MS } from '@saanjh/contracts/durations';
import { QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../store/toasts';
import { isTransientError } from './requestError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps an encrypted copy of the query on the phone, for cold starts and offline reading. */
    queryMeta: { isPersisted?: boolean };
  }
}

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      gcTime: 7 * DAY_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // Only the outbox may delay a write; any other mutation fails at once while offline.
    mutations: { networkMode: 'always', onError: showErrorToast },
  },
});
