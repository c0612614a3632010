import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { VibeMessage } from '@saanjh/contracts/vibe/messages';
import type { VibeThread } from '@saanjh/contracts/vibe/threads';
import { z } from 'zod';
import type { Context } from '../../../context';
import { createPage, decodeCursor } from '../../../db/pagination';
import { runInUserScope } from '../../../db/userScope';
import { NotFoundError } from '../../../errors';
import * as messageRepository from './message.repository';
import { createMessageResponses } from './messageResponses';
import * as threadRepository from './thread.repository';
import { publishStop, publishThreadChange } from './threadEvents';

export function listThreads(context: Context, userId: string, query: PageQuery): Promise<Page<VibeThread>> {
  return runInUserScope(context, userId, (scope) => threadRepository.listThreads(scope, query));
}

export async function getThread(context: Context, userId: string, threadId: string): Promise<VibeThread> {
  const thread = await runInUserScope(context, userId, (scope) =>
    threadRepository.findThread(scope, threadId),
  );
  if (!thread) throw new NotFoundError('thread', threadId);
  return thread;
}

export async function listThreadMessages(
  context: Context,
  userId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<VibeMessage>> {
  await getThread(context, userId, threadId);
  const beforePosition = cursor === undefined ? undefined : decodeCursor(cursor, z.int32());
  const storedMessages = await runInUserScope(context, userId, (scope) =>
    messageRepository.listMessages(scope, { threadId, beforePosition, limit: limit + 1 }),
  );
  const { items, nextCursor } = createPage(storedMessages, limit, ({ position }) => position);
  return { items: await createMessageResponses(context, userId, items), nextCursor };
}

export async function renameThread(
  context: Context,
  userId: string,
  threadId: string,
  title: string,
): Promise<VibeThread> {
  const thread = await runInUserScope(context, userId, (scope) =>
    threadRepository.updateTitle(scope, threadId, title),
  );
  if (!thread) throw new NotFoundError('thread', threadId);
  publishThreadChange(context, userId, threadId);
  return thread;
}

/** Idempotent. Memories that the thread produced stay, because Settings lists and deletes those. */
export async function deleteThread(context: Context, userId: string, threadId: string): Promise<void> {
  await runInUserScope(context, userId, (scope) => threadRepository.deleteThread(scope, threadId));
  publishStop(context, userId, threadId);
  publishThreadChange(context, userId, threadId);
}
