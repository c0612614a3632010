import { SECOND_MS } from '@saanjh/contracts/durations';
import { MAX_VIEW_BATCH_SIZE } from '@saanjh/contracts/posts/signals';
import type { Unsubscribe } from '../../platform/device';
import { isOnline } from '../../store/deviceStatus';
import { callApi } from '../api/apiClient';
import { reportUnexpectedError } from '../errorReports';

const SEND_INTERVAL_MS = 10 * SECOND_MS;

const unsentPostIds = new Set<string>();

export function recordPostView(postId: string): void {
  unsentPostIds.add(postId);
}

async function sendViews(): Promise<void> {
  const postIds = [...unsentPostIds].slice(0, MAX_VIEW_BATCH_SIZE);
  if (postIds.length === 0 || !isOnline()) return;
  await callApi({ method: 'post', url: '/posts/views', data: { postIds } });
  for (const postId of postIds) unsentPostIds.delete(postId);
}

/** Sends views in batches. They are a weak signal, so those unsent when the app closes are dropped. */
export function startViewReporting(): Unsubscribe {
  const timer = setInterval(() => sendViews().catch(reportUnexpectedError), SEND_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    unsentPostIds.clear();
  };
}
