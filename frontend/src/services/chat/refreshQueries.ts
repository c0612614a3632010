import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';

/** Reads the queries under each key again. A response in flight may predate the change, so another fetch follows it. */
export function refreshQueries(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    const invalidateQueries = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    void invalidateQueries().then(isFetching ? invalidateQueries : undefined);
  }
}
