import type { AppFeature } from './appFeature';

export const chatFeature: AppFeature = {
  screens: {},
};
