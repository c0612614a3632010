import type { Story, StoryPrompt } from '@saanjh/contracts/studio/stories';

export type StudioRoutes = {
  NewStory: { prompt: StoryPrompt };
  SavedStory: { story: Story };
  StoryLibrary: undefined;
  StoryStudio: undefined;
};
