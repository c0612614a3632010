import type { Post } from '@saanjh/contracts/posts/posts';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { beforeEach, describe, expect, it } from 'vitest';
import { getPagedItems, type PagedData } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { POST_KEYS, setPostRemoved, updatePost } from './postCache';
import { applyReaction, selectListedPosts } from './postUpdates';

const VIEWER_ID = 'viewer';

function createPost(id: string, fields: Partial<Post> = {}): Post {
  return {
    id,
    kind: 'text',
    author: { id: 'author', handle: 'kavya', displayName: 'Kavya', avatarUrl: null },
    text: id,
    photos: [],
    poll: null,
    hashtags: [],
    aiGenerated: false,
    state: 'published',
    createdAt: '2027-01-08T00:00:00Z',
    likeCount: 0,
    commentCount: 0,
    repostCount: 0,
    isLiked: false,
    isReposted: false,
    isBookmarked: false,
    quotedPost: null,
    ...fields,
  };
}

const post = createPost('post');
const otherPost = createPost('other');
const repost = createPost('repost', { kind: 'repost', quotedPost: post });

function getHomePosts(): Post[] {
  return getPagedItems(queryClient.getQueryData<PagedData<Post>>(POST_KEYS.home));
}

function getListedIds(): string[] {
  return selectListedPosts(getHomePosts(), VIEWER_ID).map(({ id }) => id);
}

function likePost(): void {
  updatePost(post.id, (cachedPost) => applyReaction(cachedPost, 'like', true));
}

beforeEach(() => {
  queryClient.clear();
  queryClient.setQueryData(POST_KEYS.home, {
    pages: [{ items: [post, otherPost, repost], nextCursor: 'next' }],
    pageParams: [null],
  });
});

describe('a like', () => {
  it('shows in a repost of the post', () => {
    likePost();

    expect(getHomePosts()[2]?.quotedPost).toMatchObject({ isLiked: true, likeCount: 1 });
  });

  it('counts once when it is applied twice', () => {
    likePost();
    likePost();

    expect(getHomePosts()[0]?.likeCount).toBe(1);
  });

  it('keeps the identity of every other post, so that their rows do not render', () => {
    likePost();

    expect(getHomePosts()[1]).toBe(otherPost);
  });

  it('leaves an invalidated list invalidated', async () => {
    await queryClient.invalidateQueries({ queryKey: POST_KEYS.home });

    likePost();

    expect(queryClient.getQueryState(POST_KEYS.home)?.isInvalidated).toBe(true);
  });

  it('survives the arrival of a page that was requested before it', async () => {
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: POST_KEYS.home,
      queryFn: async () => ({ items: [], nextCursor: null }),
      initialPageParam: '',
      getNextPageParam: () => 'next',
    });
    const nextPage = observer.fetchNextPage();

    likePost();
    await nextPage;

    expect(getHomePosts()[0]?.isLiked).toBe(true);
  });
});

describe('a list', () => {
  it('shows a post once when it also holds a repost of it', () => {
    expect(getListedIds()).toEqual([post.id, otherPost.id]);
  });

  it('leaves out a removed post and its reposts', () => {
    setPostRemoved(post.id, true);

    expect(getListedIds()).toEqual([otherPost.id]);
  });

  it('restores a removed post at its index', () => {
    setPostRemoved(post.id, true);
    setPostRemoved(post.id, false);

    expect(getListedIds()).toEqual([post.id, otherPost.id]);
  });
});
