import { ComposerScreen } from '../screens/composer/ComposerScreen';
import { HashtagScreen } from '../screens/discover/HashtagScreen';
import { PostDetailScreen } from '../screens/post/PostDetailScreen';
import { COMMENT_OUTBOX_KIND } from '../services/posts/comments';
import { POST_OUTBOX_KIND } from '../services/posts/postOutbox';
import { POST_TOGGLE_OUTBOX_KIND } from '../services/posts/postToggles';
import { startViewReporting } from '../services/posts/postViews';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const postsFeature: AppFeature = {
  screens: {
    Composer: { component: ComposerScreen, options: MODAL_SCREEN_OPTIONS },
    Hashtag: { component: HashtagScreen },
    PostDetail: { component: PostDetailScreen },
  },
  outboxKinds: [POST_OUTBOX_KIND, COMMENT_OUTBOX_KIND, POST_TOGGLE_OUTBOX_KIND],
  startSession: startViewReporting,
};
