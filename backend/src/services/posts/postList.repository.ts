import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database } from '../../db/schema';
import { isPostOrRepostVisible, isPostVisible } from './postVisibility';

export interface AuthorFilter {
  authorId: string;
  /** True selects only reposts; false selects every other kind. */
  isRepost: boolean;
}

type PostIdPage = Page<{ id: string }>;

export function listAuthorPostIds(
  db: Database,
  viewerId: string,
  { authorId, isRepost }: AuthorFilter,
  pageQuery: PageQuery,
): Promise<PostIdPage> {
  const query = db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', authorId)
    .where('kind', isRepost ? '=' : '<>', sql.lit('repost'))
    .where(isPostOrRepostVisible(viewerId));
  return selectNewestFirst(query, { timeColumn: 'createdAt', idColumn: 'id' }, pageQuery);
}

export function listBookmarkedPostIds(
  db: Database,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<PostIdPage> {
  const query = db
    .selectFrom('postReactions')
    .innerJoin('posts', 'posts.id', 'postId')
    .select('posts.id')
    .where('userId', '=', viewerId)
    .where('type', '=', 'bookmark')
    .where(isPostVisible(viewerId));
  return selectNewestFirst(query, { timeColumn: 'postReactions.createdAt', idColumn: 'postId' }, pageQuery);
}

export function listHashtagPostIds(
  db: Database,
  viewerId: string,
  hashtag: string,
  pageQuery: PageQuery,
): Promise<PostIdPage> {
  const query = db
    .selectFrom('postHashtags')
    .innerJoin('posts', 'posts.id', 'postId')
    .select('posts.id')
    .where('hashtag', '=', hashtag)
    .where(isPostVisible(viewerId));
  return selectNewestFirst(query, { timeColumn: 'postHashtags.createdAt', idColumn: 'postId' }, pageQuery);
}
