import { SocialOverlays } from '../components/overlays/SocialOverlays';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { BlockedUsersScreen } from '../screens/profile/BlockedUsersScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { FollowListScreen } from '../screens/profile/FollowListScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { HighlightViewerScreen } from '../screens/statuses/HighlightViewerScreen';
import { StatusCreatorScreen } from '../screens/statuses/StatusCreatorScreen';
import { StatusViewerScreen } from '../screens/statuses/StatusViewerScreen';
import { watchActivity } from '../services/activity/activityQueries';
import { combineSubscriptions } from '../services/subscriptions';
import { closePhotoViewer } from '../store/photoViewer';
import { closeReportSheet } from '../store/reportSheet';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const socialFeature: AppFeature = {
  screens: {
    Activity: { component: ActivityScreen },
    BlockedUsers: { component: BlockedUsersScreen },
    EditProfile: { component: EditProfileScreen },
    FollowList: { component: FollowListScreen },
    HighlightViewer: { component: HighlightViewerScreen, options: MODAL_SCREEN_OPTIONS },
    Profile: { component: ProfileScreen },
    StatusCreator: { component: StatusCreatorScreen, options: MODAL_SCREEN_OPTIONS },
    StatusViewer: { component: StatusViewerScreen, options: MODAL_SCREEN_OPTIONS },
  },
  startSession: () => combineSubscriptions([watchActivity(), closePhotoViewer, closeReportSheet]),
  Overlay: SocialOverlays,
};
