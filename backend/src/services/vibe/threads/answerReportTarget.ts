import { ForbiddenError } from '../../../errors';
import type { ReportTarget } from '../../reports/reportTarget';
import { getAnswer } from './answer.service';

export const answerReportTarget: ReportTarget = {
  type: 'vibe_answer',
  async getContent(context, reporterId, answerId) {
    const { content, containsJournalContent } = await getAnswer(context, reporterId, answerId);
    if (containsJournalContent) throw new ForbiddenError(`answer ${answerId} contains journal content`);
    return { authorId: null, text: content, mediaKeys: [] };
  },
  // Only the reporter can see an answer, so there is no one to hide it from.
  hideContent: () => Promise.resolve(),
};
