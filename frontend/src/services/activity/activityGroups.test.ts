import type { ActivityItem } from '@saanjh/contracts/social/activity';
import { describe, expect, it } from 'vitest';
import { groupActivity } from './activityGroups';

function createItem(handle: string, overrides: Partial<ActivityItem> = {}): ActivityItem {
  return {
    id: handle,
    kind: 'like',
    actor: { id: handle, handle, displayName: handle, avatarUrl: null },
    postId: 'post',
    previewText: '',
    previewPhoto: null,
    targetType: null,
    isRead: false,
    createdAt: '2027-01-08T10:00:00Z',
    ...overrides,
  };
}

describe('groupActivity', () => {
  it('merges the likes of one post', () => {
    const groups = groupActivity([createItem('kavya'), createItem('zoya')]);

    expect(groups).toMatchObject([{ actor: { handle: 'kavya' }, otherActorCount: 1 }]);
  });

  it.each<[string, Partial<ActivityItem>]>([
    ['a like of another post', { postId: 'otherPost' }],
    ['a repost', { kind: 'repost' }],
    ['a like that was already read', { isRead: true }],
  ])('keeps a like apart from %s', (_description, overrides) => {
    expect(groupActivity([createItem('kavya'), createItem('zoya', overrides)])).toHaveLength(2);
  });

  it('keeps each comment in its own group', () => {
    const comments = [createItem('kavya', { kind: 'comment' }), createItem('zoya', { kind: 'comment' })];

    expect(groupActivity(comments)).toHaveLength(2);
  });
});
