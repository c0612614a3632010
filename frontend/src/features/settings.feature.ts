import type { AppFeature } from './appFeature';

export const settingsFeature: AppFeature = {
  screens: {},
};
