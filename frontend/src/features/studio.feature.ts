import { NewStoryScreen } from '../screens/studio/NewStoryScreen';
import { SavedStoryScreen } from '../screens/studio/SavedStoryScreen';
import { StoryLibraryScreen } from '../screens/studio/StoryLibraryScreen';
import { StoryStudioScreen } from '../screens/studio/StoryStudioScreen';
import type { AppFeature } from './appFeature';

export const studioFeature: AppFeature = {
  screens: {
    NewStory: { component: NewStoryScreen },
    SavedStory: { component: SavedStoryScreen },
    StoryLibrary: { component: StoryLibraryScreen },
    StoryStudio: { component: StoryStudioScreen },
  },
};
