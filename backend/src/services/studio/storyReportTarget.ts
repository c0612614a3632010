import type { ReportTarget } from '../reports/reportTarget';
import { getStory } from './story.service';

export const storyReportTarget: ReportTarget = {
  type: 'story',
  async getContent(context, reporterId, storyId) {
    return { authorId: null, text: (await getStory(context, reporterId, storyId)).text, mediaKeys: [] };
  },
  // Only the reporter can see a saved story, so there is no one to hide it from.
  hideContent: () => Promise.resolve(),
};
