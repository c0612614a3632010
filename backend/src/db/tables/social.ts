import type { MediaKind } from '@saanjh/contracts/media/media';
import type { Generated } from 'kysely';

export interface SocialTables {
  follows: { followerId: string; followeeId: string; createdAt: Date };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  media: {
    key: string;
    ownerId: string;
    kind: MediaKind;
    isProcessed: Generated<boolean>;
    recordId: string | null;
    isPrivate: Generated<boolean>;
    aiGenerated: Generated<boolean>;
    width: Generated<number>;
    height: Generated<number>;
    thumbhash: Generated<string>;
    altText: Generated<string>;
    durationMs: Generated<number>;
    purgeAt: Date | null;
    createdAt: Date;
  };
}
