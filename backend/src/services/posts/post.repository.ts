import type { Insertable, Selectable } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';
import { createSearchVector } from '../../db/textSearch';
import { isPostReadable } from './postVisibility';

const POST_COLUMNS = [
  'posts.id',
  'posts.authorId',
  'posts.kind',
  'posts.state',
  'posts.quotedPostId',
  'posts.text',
] as const;

export type PostRow = Pick<
  Selectable<Tables['posts']>,
  'id' | 'authorId' | 'kind' | 'state' | 'quotedPostId' | 'text'
>;

export function findPost(db: Database, postId: string): Promise<PostRow | undefined> {
  return db.selectFrom('posts').select(POST_COLUMNS).where('id', '=', postId).executeTakeFirst();
}

export function listReadablePosts(db: Database, viewerId: string, postIds: string[]): Promise<PostRow[]> {
  return db
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where('id', '=', matchAnyId(postIds))
    .where(isPostReadable(viewerId))
    .execute();
}

/** The repost and the quotes of `quotedPostId` that `authorId` has not deleted. */
export function listRepostsAndQuotes(
  db: Database,
  authorId: string,
  quotedPostId: string,
): Promise<PostRow[]> {
  return db
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where((builder) => builder.and({ authorId, quotedPostId }))
    .where('state', '<>', 'deleted')
    .execute();
}

export async function findRepost(
  db: Database,
  authorId: string,
  quotedPostId: string,
): Promise<PostRow | undefined> {
  return (await listRepostsAndQuotes(db, authorId, quotedPostId)).find((post) => post.kind === 'repost');
}

export async function listPostMediaKeys(db: Database, postId: string): Promise<string[]> {
  const photos = await db
    .selectFrom('postPhotos')
    .select('mediaKey')
    .where('postId', '=', postId)
    .orderBy('photoIndex')
    .execute();
  return photos.map((photo) => photo.mediaKey);
}

/** Returns false when the id is in use, or when the author has already reposted the same original. */
export async function insertPost(db: Database, post: Insertable<Tables['posts']>): Promise<boolean> {
  const insertedRow = await db
    .insertInto('posts')
    .values({ ...post, searchVector: createSearchVector(post.text ?? '') })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function insertPostPhotos(db: Database, postId: string, mediaKeys: string[]): Promise<void> {
  if (mediaKeys.length === 0) return;
  await db
    .insertInto('postPhotos')
    .values(mediaKeys.map((mediaKey, photoIndex) => ({ postId, photoIndex, mediaKey })))
    .execute();
}

export async function insertPostHashtags(
  db: Database,
  post: Omit<Tables['postHashtags'], 'hashtag'>,
  hashtags: string[],
): Promise<void> {
  if (hashtags.length === 0) return;
  // Sorted, so that two posts with the same hashtags lock their counters in one order.
  const rows = hashtags.toSorted().map((hashtag) => ({ ...post, hashtag }));
  await db.insertInto('postHashtags').values(rows).execute();
}

export async function deletePostRow(db: Database, postId: string): Promise<void> {
  await db.deleteFrom('posts').where('id', '=', postId).execute();
}

export async function markPostHidden(db: Database, postId: string): Promise<void> {
  await db
    .updateTable('posts')
    .set({ state: 'hidden_by_mod' })
    .where('id', '=', postId)
    .where('state', '=', 'published')
    .execute();
  await db.deleteFrom('postHashtags').where('postId', '=', postId).execute();
}

/** Erases the content of a post and its comments. Returns the media keys of its photos. */
export async function markPostDeleted(db: Database, postId: string): Promise<string[]> {
  await db
    .updateTable('posts')
    .set({ state: 'deleted', text: '', searchVector: '' })
    .where('id', '=', postId)
    .execute();
  for (const table of ['postHashtags', 'polls', 'comments'] as const) {
    await db.deleteFrom(table).where('postId', '=', postId).execute();
  }
  const photos = await db
    .deleteFrom('postPhotos')
    .where('postId', '=', postId)
    .returning('mediaKey')
    .execute();
  return photos.map((photo) => photo.mediaKey);
}
