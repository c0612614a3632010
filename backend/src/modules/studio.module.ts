import { storyReportTarget } from '../services/studio/storyReportTarget';
import { registerStudioRoutes } from '../services/studio/studio.routes';
import type { FeatureModule } from './featureModule';

export const studioModule: FeatureModule = {
  routeGroups: [registerStudioRoutes],
  reportTargets: [storyReportTarget],
};
