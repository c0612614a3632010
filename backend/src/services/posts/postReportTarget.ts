import { deletePostActivities } from '../activity/activity.service';
import { releaseMedia } from '../media/mediaPurge.service';
import type { ReportTarget } from '../reports/reportTarget';
import { dismissPost } from './feedback.service';
import { findPoll } from './poll.repository';
import { findPost, listPostMediaKeys, markPostHidden } from './post.repository';
import { getTargetPost } from './postReading.service';

/** A report of a repost applies to its original. */
export const postReportTarget: ReportTarget = {
  type: 'post',

  async getContent(context, reporterId, postId) {
    const { id, authorId, text } = await getTargetPost(context, reporterId, postId);
    const pollOptions = (await findPoll(context.db, id))?.options ?? [];
    return {
      authorId,
      text: [text, ...pollOptions].join('\n'),
      mediaKeys: await listPostMediaKeys(context.db, id),
    };
  },

  hideFromReporter: (context, reporterId, postId) => dismissPost(context, reporterId, postId, 'report'),

  async hideContent(context, postId) {
    const post = await findPost(context.db, postId);
    const originalPostId = post?.kind === 'repost' ? post.quotedPostId : post?.id;
    if (!originalPostId) return;
    await context.db.transaction().execute(async (transaction) => {
      await markPostHidden(transaction, originalPostId);
      // The author still reads the post, and could pass on a signed URL of each photo.
      const mediaKeys = await listPostMediaKeys(transaction, originalPostId);
      await releaseMedia(transaction, mediaKeys, context.clock.getCurrentTime());
      await deletePostActivities(transaction, originalPostId);
    });
  },
};
