import { callApi } from '../api/apiClient';
import { startNewThread, useCurrentThread } from './currentThread';
import { removeLiveTurn } from './liveTurns';
import { refreshThreads, removeCachedThread } from './vibeQueries';

export async function renameThread(threadId: string, title: string): Promise<void> {
  await callApi({ method: 'patch', url: `/vibe/threads/${threadId}`, data: { title } });
  await refreshThreads();
}

export async function deleteThread(threadId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/vibe/threads/${threadId}` });
  if (useCurrentThread.getState().threadId === threadId) startNewThread();
  removeLiveTurn(threadId);
  removeCachedThread(threadId);
  await refreshThreads();
}
