import { NotFoundError } from '../../errors';
import { withdrawActivity } from '../activity/activity.service';
import { getTargetPost } from '../posts/postReading.service';
import type { ReportTarget } from '../reports/reportTarget';
import { findComment, insertDismissal, updateComment } from './comment.repository';

export const commentReportTarget: ReportTarget = {
  type: 'comment',

  async getContent(context, reporterId, commentId) {
    const comment = await findComment(context.db, commentId);
    if (comment?.state !== 'published') throw new NotFoundError('comment', commentId);
    await getTargetPost(context, reporterId, comment.postId);
    return { authorId: comment.authorId, text: comment.text, mediaKeys: [] };
  },

  hideFromReporter: ({ db }, userId, commentId) => insertDismissal(db, { commentId, userId }),

  async hideContent(context, commentId) {
    const comment = await findComment(context.db, commentId);
    if (!comment) return;
    await updateComment(context.db, commentId, { state: 'hidden_by_mod' });
    await withdrawActivity(context, { kind: 'comment', actorId: comment.authorId, targetId: commentId });
  },
};
