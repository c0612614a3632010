import { storyReportTarget } from '../services/studio/storyReportTarget';
import { createStudioRouter } from '../services/studio/studio.routes';
import type { FeatureModule } from './featureModule';

export const studioModule: FeatureModule = {
  createRouters: (context) => [createStudioRouter(context)],
  reportTargets: [storyReportTarget],
};
