import { EVERY_HOUR } from '../jobs/jobWorker';
import { createCommentRouter } from '../services/comments/comment.routes';
import { commentReportTarget } from '../services/comments/commentReportTarget';
import { createFeedRouter } from '../services/feed/feed.routes';
import { deleteExpiredSnapshots } from '../services/feed/feed.service';
import { createPostRouter } from '../services/posts/post.routes';
import { createPostListRouter } from '../services/posts/postList.routes';
import { postReportTarget } from '../services/posts/postReportTarget';
import { createSearchRouter } from '../services/search/search.routes';
import type { FeatureModule } from './featureModule';

export const postsModule: FeatureModule = {
  createRouters: (context) => [
    createFeedRouter(context),
    createPostRouter(context),
    createPostListRouter(context),
    createCommentRouter(context),
    createSearchRouter(context),
  ],
  reportTargets: [postReportTarget, commentReportTarget],
  scheduledJobs: [
    { name: 'delete_expired_feed_snapshots', cronSchedule: EVERY_HOUR, run: deleteExpiredSnapshots },
  ],
};
