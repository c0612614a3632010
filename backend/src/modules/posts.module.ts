import type { FeatureModule } from './featureModule';

export const postsModule: FeatureModule = {
  createRouters: () => [],
};
