import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Post } from '@saanjh/contracts/posts/posts';
import { normalizeSearchText } from '@saanjh/contracts/searchText';
import type { Context } from '../../context';
import {
  listAuthorPostIds,
  listBookmarkedPostIds,
  listHashtagPostIds,
  type AuthorFilter,
} from './postList.repository';
import { getPostPage } from './postReading.service';

export async function listAuthorPosts(
  context: Context,
  viewerId: string,
  filter: AuthorFilter,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  return getPostPage(context, viewerId, await listAuthorPostIds(context.db, viewerId, filter, pageQuery));
}

export async function listBookmarkedPosts(
  context: Context,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  return getPostPage(context, viewerId, await listBookmarkedPostIds(context.db, viewerId, pageQuery));
}

export async function listHashtagPosts(
  context: Context,
  viewerId: string,
  hashtag: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const idPage = await listHashtagPostIds(context.db, viewerId, normalizeSearchText(hashtag), pageQuery);
  return getPostPage(context, viewerId, idPage);
}
