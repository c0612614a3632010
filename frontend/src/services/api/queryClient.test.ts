import { MINUTE_MS } from '@saanjh/contracts/durations';
import { environmentManager, InfiniteQueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { queryClient } from './queryClient';
import { RequestError } from './requestError';

const fetchPage = vi.fn();

/** Subscribes to a list as an open screen does, and lets its first attempts finish. */
async function openList() {
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['list'],
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: () => 1,
  });
  onTestFinished(observer.subscribe(vi.fn()));
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  return observer;
}

beforeEach(() => {
  vi.useFakeTimers();
  fetchPage.mockReset();
  environmentManager.setIsServer(() => false);
});
afterEach(() => {
  queryClient.clear();
  vi.useRealTimers();
});

it('loads an open screen by itself once the server answers again', async () => {
  fetchPage.mockRejectedValue(new RequestError('service_unavailable', 503));
  const observer = await openList();
  fetchPage.mockResolvedValue('page');

  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(observer.getCurrentResult().data?.pages).toEqual(['page']);
});

it('does not repeat a refused request', async () => {
  fetchPage.mockRejectedValue(new RequestError('not_found', 404));

  await openList();

  expect(fetchPage).toHaveBeenCalledOnce();
});

it('does not reload a list whose next page failed', async () => {
  fetchPage.mockResolvedValueOnce('page').mockRejectedValue(new RequestError('timeout'));
  void (await openList()).fetchNextPage();

  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(fetchPage.mock.calls.filter(([{ pageParam }]) => pageParam === 0)).toHaveLength(1);
});
