export type VibeRoutes = {
  Memory: undefined;
};
