import type { FollowListKind } from '@saanjh/contracts/social/profiles';

export type SocialRoutes = {
  Activity: undefined;
  BlockedUsers: undefined;
  EditProfile: undefined;
  FollowList: { userId: string; displayName: string; kind: FollowListKind };
  HighlightViewer: { authorId: string; statusId: string };
  Profile: { userId: string };
  StatusCreator: undefined;
  StatusViewer: { authorId: string };
};
