import type { MediaKind } from '@saanjh/contracts/media/media';
import type { ActivityKind } from '@saanjh/contracts/social/activity';
import type { ReportReason, ReportStatus, ReportTargetType } from '@saanjh/contracts/social/reports';
import type { StatusBackground, StatusKind } from '@saanjh/contracts/social/statuses';
import type { Generated } from 'kysely';

export interface SocialTables {
  follows: { followerId: string; followeeId: string; createdAt: Date };
  followCounts: { userId: string; followerCount: number; followingCount: number };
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
  activities: {
    id: string;
    recipientId: string;
    actorId: string | null;
    kind: ActivityKind;
    targetId: string;
    targetType: ReportTargetType | null;
    postId: string | null;
    isRead: Generated<boolean>;
    isWithdrawn: Generated<boolean>;
    createdAt: Date;
  };
  reports: {
    id: string;
    reporterId: string;
    authorId: string | null;
    targetType: ReportTargetType;
    targetId: string;
    reason: ReportReason;
    note: string;
    textCiphertext: Buffer;
    mediaKeys: string[];
    status: Generated<ReportStatus>;
    moderatorId: string | null;
    resolvedAt: Date | null;
    createdAt: Date;
  };
  statuses: {
    id: string;
    authorId: string;
    kind: StatusKind;
    text: string;
    attribution: string;
    background: StatusBackground;
    mediaKey: string | null;
    highlighted: boolean;
    highlightTitle: string;
    expiresAt: Date;
    createdAt: Date;
    viewCount: Generated<number>;
  };
  statusViews: { statusId: string; viewerId: string; isReported: boolean };
}
