import type { ActivityItem } from '@saanjh/contracts/social/activity';

/** The newest item of a group. */
export interface ActivityGroup extends ActivityItem {
  /** How many older items were merged into this one. */
  otherActorCount?: number;
}

function getGroupKey({ id, kind, postId, isRead }: ActivityItem): string {
  return kind === 'like' || kind === 'repost' ? `${kind}:${postId}:${isRead}` : id;
}

/** Merges the likes, and the reposts, of each post. Read and unread items stay apart, and unread groups come first. */
export function groupActivity(newestFirstItems: ActivityItem[]): ActivityGroup[] {
  const groupsByKey = new Map<string, ActivityGroup>();
  for (const item of newestFirstItems) {
    const group = groupsByKey.get(getGroupKey(item));
    if (group) group.otherActorCount = (group.otherActorCount ?? 0) + 1;
    else groupsByKey.set(getGroupKey(item), { ...item });
  }
  const groups = [...groupsByKey.values()];
  return [...groups.filter((group) => !group.isRead), ...groups.filter((group) => group.isRead)];
}
