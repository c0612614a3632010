export interface SocialTables {
  follows: { followerId: string; followeeId: string; createdAt: Date };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
