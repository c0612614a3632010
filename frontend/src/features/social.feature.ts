import { SocialOverlays } from '../components/overlays/SocialOverlays';
import { watchActivity } from '../services/activity/activityQueries';
import { combineSubscriptions } from '../services/subscriptions';
import { closePhotoViewer } from '../store/photoViewer';
import { closeReportSheet } from '../store/reportSheet';
import type { AppFeature } from './appFeature';

export const socialFeature: AppFeature = {
  screens: {},
  startSession: () => combineSubscriptions([watchActivity(), closePhotoViewer, closeReportSheet]),
  Overlay: SocialOverlays,
};
