import { EVERY_HOUR } from '../jobs/jobWorker';
import { registerCommentRoutes } from '../services/comments/comment.routes';
import { commentReportTarget } from '../services/comments/commentReportTarget';
import { registerFeedRoutes } from '../services/feed/feed.routes';
import { deleteExpiredSnapshots } from '../services/feed/feed.service';
import { registerPostRoutes } from '../services/posts/post.routes';
import { registerPostListRoutes } from '../services/posts/postList.routes';
import { postReportTarget } from '../services/posts/postReportTarget';
import { registerSearchRoutes } from '../services/search/search.routes';
import type { FeatureModule } from './featureModule';

export const postsModule: FeatureModule = {
  routeGroups: [
    registerFeedRoutes,
    registerPostRoutes,
    registerPostListRoutes,
    registerCommentRoutes,
    registerSearchRoutes,
  ],
  reportTargets: [postReportTarget, commentReportTarget],
  scheduledJobs: [
    { name: 'delete_expired_feed_snapshots', cronSchedule: EVERY_HOUR, run: deleteExpiredSnapshots },
  ],
};
