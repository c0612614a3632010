import type { AppFeature } from './appFeature';

export const postsFeature: AppFeature = {
  screens: {},
};
