import type { AppFeature } from './appFeature';

export const vibeFeature: AppFeature = {
  screens: {},
};
