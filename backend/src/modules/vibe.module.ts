import type { FeatureModule } from './featureModule';

export const vibeModule: FeatureModule = {
  createRouters: () => [],
};
