export type StudioRoutes = {
  StoryStudio: undefined;
};
