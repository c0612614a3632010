import type { SeedHandle } from '../people';

export interface SeedPost {
  author: SeedHandle;
  ageHours: number;
  text: string;
  /** The alt text of each photo, from which it is drawn. */
  photos?: string[];
  isPortrait?: boolean;
  hasAiPhotos?: boolean;
  /** The voters of each option. */
  poll?: { durationDays: number; votersByOption: Record<string, SeedHandle[]> };
  likeCount: number;
  comments?: [author: SeedHandle, text: string][];
  reposters?: SeedHandle[];
  /** Later posts that quote this one. */
  quotes?: SeedPost[];
  meeraReactions?: ('like' | 'bookmark')[];
}
