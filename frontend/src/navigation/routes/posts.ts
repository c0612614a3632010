export type PostRoutes = {
  Composer: { initialText?: string } | undefined;
  Hashtag: { hashtag: string };
  PostDetail: { postId: string };
};
