import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { NewStory, Story } from '@saanjh/contracts/studio/stories';
import type { Context } from '../../context';
import { runInUserScope } from '../../db/userScope';
import { IdConflictError, NotFoundError } from '../../errors';
import * as storyRepository from './story.repository';

/** Idempotent on `storyId`. */
export function saveStory(
  context: Context,
  userId: string,
  storyId: string,
  newStory: NewStory,
): Promise<Story> {
  return runInUserScope(context, userId, async (scope) => {
    await storyRepository.insertStory(scope, storyId, newStory, context.clock.getCurrentTime());
    const story = await storyRepository.findStory(scope, storyId);
    if (!story) throw new IdConflictError(storyId);
    return story;
  });
}

export async function getStory(context: Context, userId: string, storyId: string): Promise<Story> {
  const story = await runInUserScope(context, userId, (scope) => storyRepository.findStory(scope, storyId));
  if (!story) throw new NotFoundError('story', storyId);
  return story;
}

export function listStories(context: Context, userId: string, query: PageQuery): Promise<Page<Story>> {
  return runInUserScope(context, userId, (scope) => storyRepository.listStories(scope, query));
}

export function deleteStory(context: Context, userId: string, storyId: string): Promise<void> {
  return runInUserScope(context, userId, (scope) => storyRepository.deleteStory(scope, storyId));
}
