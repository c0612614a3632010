import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { NewStory, Story } from '@saanjh/contracts/studio/stories';
import type { Context } from '../../context';
import { runInUserScope } from '../../db/userScope';
import { ConflictError, NotFoundError } from '../../errors';
import type { ReportTarget } from '../reports/reportTarget';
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
    if (!story) throw new ConflictError('conflict', `story id ${storyId} is already in use`);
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

export const storyReportTarget: ReportTarget = {
  type: 'story',
  async getContent(context, reporterId, storyId) {
    return { authorId: null, text: (await getStory(context, reporterId, storyId)).text, mediaKeys: [] };
  },
  // Only the reporter can see a saved story, so there is no one to hide it from.
  hideContent: () => Promise.resolve(),
};
