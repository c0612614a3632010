import { randomUUID } from 'node:crypto';
import { idSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, encodeCursor } from '../../db/pagination';
import type { FeedName } from '../../db/tables/posts';
import { HttpError } from '../../errors';
import { getVisiblePosts } from '../posts/postReading.service';
import { rankForYouPosts } from './forYouRanking.repository';
import { rankHomePosts } from './homeRanking.repository';
import * as snapshotRepository from './snapshot.repository';
import type { FeedSnapshot, SnapshotKey } from './snapshot.repository';

const SNAPSHOT_LIFETIME_MS = DAY_MS;
const RANKING_FUNCTIONS = { home: rankHomePosts, for_you: rankForYouPosts };

const cursorSchema = z.tuple([idSchema, z.int().min(0)]);

/** Ranks a further batch, stores it, and returns all the post ids of the snapshot. */
async function extendSnapshot(
  context: Context,
  snapshot: Omit<FeedSnapshot, 'isComplete'>,
): Promise<string[]> {
  const { posts, isComplete } = await RANKING_FUNCTIONS[snapshot.feedName](context.db, {
    viewerId: snapshot.userId,
    rankedAt: snapshot.rankedAt,
    excludedPostIds: snapshot.postIds,
  });
  const postIds = [...snapshot.postIds, ...posts.map((post) => post.id)];
  await snapshotRepository.upsertSnapshot(context.db, { ...snapshot, postIds, isComplete });
  return postIds;
}

async function readSnapshotPostIds(
  context: Context,
  key: SnapshotKey,
  offset: number,
  postCount: number,
): Promise<string[]> {
  const slice = await snapshotRepository.findSnapshotSlice(context.db, key, offset, offset + postCount);
  if (!slice) throw new HttpError(410, 'feed_expired', 'cursor has expired; request the first page again');
  if (slice.isComplete || slice.postIds.length === postCount) return slice.postIds;

  const postIds = await extendSnapshot(context, await snapshotRepository.getSnapshot(context.db, key.id));
  return postIds.slice(offset, offset + postCount);
}

/** A request with no `cursor` ranks the feed again; a request with one continues the order of that ranking. */
export async function getFeedPage(
  context: Context,
  userId: string,
  feedName: FeedName,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const [id, offset] = cursor ? decodeCursor(cursor, cursorSchema) : [randomUUID(), 0];
  const key = { id, userId, feedName };
  const postIds = cursor
    ? await readSnapshotPostIds(context, key, offset, limit + 1)
    : await extendSnapshot(context, { ...key, postIds: [], rankedAt: context.clock.getCurrentTime() });
  return {
    items: await getVisiblePosts(context, userId, postIds.slice(0, limit)),
    nextCursor: postIds.length > limit ? encodeCursor([id, offset + limit]) : null,
  };
}

export function deleteExpiredSnapshots(context: Context): Promise<void> {
  const expiryTime = new Date(context.clock.getCurrentTime().getTime() - SNAPSHOT_LIFETIME_MS);
  return snapshotRepository.deleteSnapshotsRankedBefore(context.db, expiryTime);
}
