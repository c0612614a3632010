export type SocialRoutes = {
  Activity: undefined;
  BlockedUsers: undefined;
  EditProfile: undefined;
  Profile: { userId: string };
};
