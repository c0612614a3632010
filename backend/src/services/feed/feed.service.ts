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
import type { FeedSnapshot } from './snapshot.repository';

const SNAPSHOT_LIFETIME_MS = DAY_MS;
const RANKING_FUNCTIONS = { home: rankHomePosts, for_you: rankForYouPosts };

const cursorSchema = z.tuple([idSchema, z.int().min(0)]);

interface FeedPosition {
  snapshot: FeedSnapshot;
  offset: number;
}

function createStartPosition(context: Context, userId: string, feedName: FeedName): FeedPosition {
  const rankedAt = context.clock.getCurrentTime();
  return {
    snapshot: { id: randomUUID(), userId, feedName, postIds: [], isComplete: false, rankedAt },
    offset: 0,
  };
}

async function getCursorPosition(
  context: Context,
  userId: string,
  feedName: FeedName,
  cursor: string,
): Promise<FeedPosition> {
  const [id, offset] = decodeCursor(cursor, cursorSchema);
  const snapshot = await snapshotRepository.findSnapshot(context.db, { id, userId, feedName });
  if (!snapshot) throw new HttpError(410, 'feed_expired', 'cursor has expired; request the first page again');
  return { snapshot, offset };
}

async function extendSnapshot(context: Context, snapshot: FeedSnapshot): Promise<FeedSnapshot> {
  const { posts, isComplete } = await RANKING_FUNCTIONS[snapshot.feedName](context.db, {
    viewerId: snapshot.userId,
    rankedAt: snapshot.rankedAt,
    excludedPostIds: snapshot.postIds,
  });
  const postIds = [...snapshot.postIds, ...posts.map((post) => post.id)];
  const extendedSnapshot = { ...snapshot, postIds, isComplete };
  await snapshotRepository.upsertSnapshot(context.db, extendedSnapshot);
  return extendedSnapshot;
}

/** A request with no `cursor` ranks the feed again; a request with one continues the order of that ranking. */
export async function getFeedPage(
  context: Context,
  userId: string,
  feedName: FeedName,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const position = cursor
    ? await getCursorPosition(context, userId, feedName, cursor)
    : createStartPosition(context, userId, feedName);
  const endOffset = position.offset + limit;
  const needsMorePosts = !position.snapshot.isComplete && position.snapshot.postIds.length <= endOffset;
  const { id, postIds } = needsMorePosts
    ? await extendSnapshot(context, position.snapshot)
    : position.snapshot;
  return {
    items: await getVisiblePosts(context, userId, postIds.slice(position.offset, endOffset)),
    nextCursor: endOffset < postIds.length ? encodeCursor([id, endOffset]) : null,
  };
}

export function deleteExpiredSnapshots(context: Context): Promise<void> {
  const expiryTime = new Date(context.clock.getCurrentTime().getTime() - SNAPSHOT_LIFETIME_MS);
  return snapshotRepository.deleteSnapshotsRankedBefore(context.db, expiryTime);
}
