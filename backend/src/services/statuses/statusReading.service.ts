import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Status } from '@saanjh/contracts/social/statuses';
import type { Context } from '../../context';
import { NotFoundError } from '../../errors';
import { getPhotosByKey } from '../media/media.service';
import { getUserSummariesById } from '../users/userSummaries';
import { assertUserVisible } from '../users/visibility';
import * as statusRepository from './status.repository';
import type { ViewedStatusRow } from './status.repository';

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

/** A page has every unexpired status of `limit` followed accounts. The first page also has the viewer's own. */
export async function listActiveStatuses(
  context: Context,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<Page<Status>> {
  const now = context.clock.getCurrentTime();
  const { items, nextCursor } = await statusRepository.listRingAuthors(context.db, viewerId, now, pageQuery);
  const authorIds = items.map(({ authorId }) => authorId);
  if (pageQuery.cursor === undefined) authorIds.push(viewerId);
  const rows = await statusRepository.listActiveStatuses(context.db, viewerId, authorIds, now);
  return { items: await createStatusResponses(context, rows), nextCursor };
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
