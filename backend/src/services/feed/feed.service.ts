import { randomUUID } from 'node:crypto';
import { idSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { Post } from '@saanjh/contracts/posts/posts';
import { z } from 'zod';
import type { Context } from '../../context';
import { createPage, decodeCursor } from '../../db/pagination';
import type { FeedName } from '../../db/tables/posts';
import { HttpError } from '../../errors';
import { getPostPage } from '../posts/postReading.service';
import { selectForYouRanking } from './forYouRanking.repository';
import { selectHomeRanking } from './homeRanking.repository';
import * as snapshotRepository from './snapshot.repository';
import type { SnapshotEntry, SnapshotKey, SnapshotProgress, SnapshotSlice } from './snapshot.repository';

const SNAPSHOT_LIFETIME_MS = DAY_MS;
/** The next batch is ranked when this many posts of the snapshot remain. */
const PREFETCH_POST_COUNT = 100;
const RANKING_FUNCTIONS = { home: selectHomeRanking, for_you: selectForYouRanking };

const cursorSchema = z.tuple([idSchema, z.int().min(0)]);

function extendSnapshot(context: Context, key: SnapshotKey, progress: SnapshotProgress): Promise<void> {
  const request = { snapshotId: key.id, viewerId: key.userId, rankedAt: progress.rankedAt };
  return snapshotRepository.appendBatch(context.db, key, progress, RANKING_FUNCTIONS[key.feedName](request));
}

/** Ranks in the background, so that scrolling does not wait. A refresh does not: many never reach a second page. */
function prefetchBatch(context: Context, key: SnapshotKey, offset: number, slice: SnapshotSlice): void {
  const prefetchOffset = slice.rankedPostCount - PREFETCH_POST_COUNT;
  const lastOffset = slice.entries.at(-1)?.offset ?? offset;
  if (offset > 0 && offset <= prefetchOffset && prefetchOffset < lastOffset)
    context.backgroundTasks.startTask('prefetch_feed_batch', () => extendSnapshot(context, key, slice));
}

/** Extends the snapshot until it has `postCount` visible posts from `offset`, or is complete. */
async function readSnapshotEntries(
  context: Context,
  key: SnapshotKey,
  offset: number,
  postCount: number,
): Promise<SnapshotEntry[]> {
  const slice = await snapshotRepository.findSnapshotSlice(context.db, key, offset, postCount);
  if (!slice) throw new HttpError(410, 'feed_expired', 'cursor has expired; request the first page again');
  const { entries, isComplete, rankedPostCount } = slice;
  if (isComplete) return entries;
  if (entries.length === postCount) {
    prefetchBatch(context, key, offset, slice);
    return entries;
  }

  await extendSnapshot(context, key, slice);
  return [
    ...entries,
    ...(await readSnapshotEntries(context, key, rankedPostCount, postCount - entries.length)),
  ];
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
  if (!cursor)
    await extendSnapshot(context, key, { rankedAt: context.clock.getCurrentTime(), rankedPostCount: 0 });

  const entries = await readSnapshotEntries(context, key, offset, limit + 1);
  const idPage = createPage(entries, limit, (entry) => [id, entry.offset + 1]);
  return getPostPage(context, userId, idPage);
}

export function deleteExpiredSnapshots(context: Context): Promise<void> {
  const expiryTime = new Date(context.clock.getCurrentTime().getTime() - SNAPSHOT_LIFETIME_MS);
  return snapshotRepository.deleteSnapshotsRankedBefore(context.db, expiryTime);
}
