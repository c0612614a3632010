import type { Photo } from '@saanjh/contracts/media/media';

export interface ComposerParams {
  initialText?: string;
  /** Photos that are already on the server and that no other record uses. */
  initialPhotos?: Photo[];
  /** True when an AI wrote `initialText`. */
  aiGenerated?: boolean;
  quotedPostId?: string;
}

export type PostRoutes = {
  Composer: ComposerParams | undefined;
  Hashtag: { hashtag: string };
  PostDetail: { postId: string; shouldFocusInput?: boolean };
};
