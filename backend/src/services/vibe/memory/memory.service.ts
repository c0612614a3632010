import { randomUUID } from 'node:crypto';
import type { Account } from '@saanjh/contracts/account/users';
import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Memory } from '@saanjh/contracts/vibe/memories';
import type { Context } from '../../../context';
import { runInUserScope } from '../../../db/userScope';
import { getAccount } from '../../account/account.service';
import * as memoryRepository from './memory.repository';

const MAX_MEMORY_COUNT = 100;

export function listMemories(context: Context, userId: string, query: PageQuery): Promise<Page<Memory>> {
  return runInUserScope(context, userId, (scope) => memoryRepository.listMemories(scope, query));
}

/** What the model may see, newest first: nothing while memory is off. */
export async function listMemoriesForModel(context: Context, account: Account): Promise<Memory[]> {
  if (!account.memoryEnabled) return [];
  return (await listMemories(context, account.id, { limit: MAX_MEMORY_COUNT })).items;
}

/** Returns what it stored: nothing when the member turned memory off while the answer was being written. */
export async function saveMemories(
  context: Context,
  userId: string,
  { answerId, texts, outdatedIds }: { answerId: string; texts: string[]; outdatedIds: string[] },
): Promise<Memory[]> {
  if (texts.length === 0 || !(await getAccount(context, userId)).memoryEnabled) return [];

  const createdAt = context.clock.getCurrentTime().toISOString();
  const memories = texts.map((text) => ({ id: randomUUID(), text, createdAt }));
  await runInUserScope(context, userId, async (scope) => {
    await memoryRepository.deleteMemories(scope, outdatedIds);
    await memoryRepository.insertMemories(scope, answerId, memories);
    await memoryRepository.deleteOldestMemories(scope, MAX_MEMORY_COUNT);
  });
  return memories;
}

export function deleteMemory(context: Context, userId: string, memoryId: string): Promise<void> {
  return runInUserScope(context, userId, (scope) => memoryRepository.deleteMemories(scope, [memoryId]));
}

export function clearMemories(context: Context, userId: string): Promise<void> {
  return runInUserScope(context, userId, (scope) => memoryRepository.deleteOldestMemories(scope, 0));
}
