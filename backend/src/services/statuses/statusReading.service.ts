import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { ActiveStatuses, Status } from '@saanjh/contracts/social/statuses';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import { getPhotosByKey } from '../media/media.service';
import { getUserSummariesById } from '../users/userSummaries';
import { assertUserVisible } from '../users/visibility';
import * as statusRepository from './status.repository';
import type { ViewedStatusRow } from './status.repository';

const MAX_LISTED_STATUS_COUNT = 500;

async function createStatusResponses(context: Context, rows: ViewedStatusRow[]): Promise<Status[]> {
  const authorIds = rows.map((row) => row.authorId);
  const mediaKeys = rows.flatMap((row) => row.mediaKey ?? []);
  const [authorsById, photosByKey] = await Promise.all([
    getUserSummariesById(context, authorIds),
    getPhotosByKey(context, mediaKeys),
  ]);
  return rows.flatMap((row) => {
    const author = authorsById.get(row.authorId);
    if (!author) return [];
    return {
      id: row.id,
      author,
      kind: row.kind,
      text: row.text,
      attribution: row.attribution,
      background: row.background,
      photo: (row.mediaKey && photosByKey.get(row.mediaKey)) || null,
      highlighted: row.highlighted,
      highlightTitle: row.highlightTitle,
      isViewed: row.isViewed,
      viewCount: row.viewCount,
      createdAt: row.createdAt.toISOString(),
      expiresAt: row.expiresAt.toISOString(),
    };
  });
}

export async function createStatusResponse(context: Context, row: ViewedStatusRow): Promise<Status> {
  const [status] = await createStatusResponses(context, [row]);
  if (!status) throw new NotFoundError('status', row.id);
  return status;
}

export async function getVisibleStatus(
  context: Context,
  viewerId: string,
  id: string,
): Promise<ViewedStatusRow> {
  const row = await statusRepository.findVisibleStatus(
    context.db,
    viewerId,
    id,
    context.clock.getCurrentTime(),
  );
  if (!row) throw new NotFoundError('status', id);
  return row;
}

export async function listActiveStatuses(context: Context, viewerId: string): Promise<ActiveStatuses> {
  const now = context.clock.getCurrentTime();
  const rows = await statusRepository.listActiveStatuses(context.db, viewerId, now, MAX_LISTED_STATUS_COUNT);
  return { items: await createStatusResponses(context, rows) };
}

export async function listHighlights(
  context: Context,
  viewerId: string,
  authorId: string,
  pageQuery: PageQuery,
): Promise<Page<Status>> {
  await assertUserVisible(context.db, viewerId, authorId);
  const { items, nextCursor } = await statusRepository.listHighlights(
    context.db,
    viewerId,
    authorId,
    pageQuery,
  );
  return { items: await createStatusResponses(context, items), nextCursor };
}

export async function markStatusViewed(context: Context, viewerId: string, statusId: string): Promise<void> {
  await getVisibleStatus(context, viewerId, statusId);
  await statusRepository.upsertView(context.db, { statusId, viewerId, isReported: false });
}
