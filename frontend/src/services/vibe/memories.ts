import { memorySchema, type Memory } from '@saanjh/contracts/vibe/memories';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { refreshMessages } from './vibeQueries';

const MEMORIES_KEY = ['vibe', 'memories'];
const MEMORIES_URL = '/vibe/memories';

export function useMemoriesQuery(): PagedQuery<Memory> {
  // Any answer can add a memory, so the list is read on every visit.
  return usePagedQuery({ queryKey: MEMORIES_KEY, url: MEMORIES_URL, itemSchema: memorySchema, staleTime: 0 });
}

function refreshMemories(): Promise<void> {
  // Answers show the memories that they saved.
  refreshMessages();
  return queryClient.invalidateQueries({ queryKey: MEMORIES_KEY });
}

export async function deleteMemory(memoryId: string): Promise<void> {
  await callApi({ method: 'delete', url: `${MEMORIES_URL}/${memoryId}` });
  await refreshMemories();
}

export async function clearMemories(): Promise<void> {
  await callApi({ method: 'delete', url: MEMORIES_URL });
  await refreshMemories();
}
