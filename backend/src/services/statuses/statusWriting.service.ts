import { DAY_MS, HOUR_MS } from '@saanjh/contracts/durations';
import { MAX_ACTIVE_STATUS_COUNT, type NewStatus, type Status } from '@saanjh/contracts/social/statuses';
import { isStatusExpired } from '@saanjh/contracts/social/statusRings';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { ConflictError, IdConflictError, NotFoundError } from '../../errors';
import { attachMedia, prepareMedia } from '../media/media.service';
import { releaseMedia } from '../media/mediaPurge.service';
import * as statusRepository from './status.repository';
import type { StatusRow, ViewedStatusRow } from './status.repository';
import { createStatusResponse } from './statusReading.service';

const PURGE_DELAY_MS = DAY_MS;

async function storeStatus(
  context: Context,
  authorId: string,
  { photo, durationHours, ...content }: NewStatus,
): Promise<ViewedStatusRow> {
  const createdAt = context.clock.getCurrentTime();
  if (
    (await statusRepository.countActiveStatuses(context.db, authorId, createdAt)) >= MAX_ACTIVE_STATUS_COUNT
  )
    throw new ConflictError(
      'too_many_statuses',
      `limit of ${MAX_ACTIVE_STATUS_COUNT} unexpired statuses reached`,
    );
  if (photo) await prepareMedia(context, authorId, 'photo', [photo.key]);

  const expiresAt = new Date(createdAt.getTime() + durationHours * HOUR_MS);
  const status = { ...content, authorId, mediaKey: photo?.key ?? null, createdAt, expiresAt };
  return context.db.transaction().execute(async (transaction) => {
    await statusRepository.insertStatus(transaction, status);
    const row = await statusRepository.findOwnStatus(transaction, authorId, status.id);
    if (!row) throw new IdConflictError(status.id);
    if (photo)
      await attachMedia(transaction, { userId: authorId, recordId: status.id, attachments: [photo] });
    return row;
  });
}

export async function createStatus(
  context: Context,
  authorId: string,
  newStatus: NewStatus,
): Promise<Status> {
  const existingRow = await statusRepository.findOwnStatus(context.db, authorId, newStatus.id);
  return createStatusResponse(context, existingRow ?? (await storeStatus(context, authorId, newStatus)));
}

async function getOwnStatus(context: Context, authorId: string, id: string): Promise<ViewedStatusRow> {
  const row = await statusRepository.findOwnStatus(context.db, authorId, id);
  if (!row) throw new NotFoundError('status', id);
  return row;
}

/** Saves an unexpired status as a Highlight, or renames a Highlight. */
export async function saveHighlight(
  context: Context,
  authorId: string,
  id: string,
  title: string,
): Promise<Status> {
  const row = await getOwnStatus(context, authorId, id);
  if (!row.highlighted && isStatusExpired(row, context.clock.getCurrentTime()))
    throw new ConflictError('status_expired', `status ${id} expired at ${row.expiresAt.toISOString()}`);

  const highlight = { highlighted: true, highlightTitle: title };
  await statusRepository.updateHighlight(context.db, id, highlight);
  return createStatusResponse(context, { ...row, ...highlight });
}

export async function removeHighlight(context: Context, authorId: string, id: string): Promise<void> {
  await getOwnStatus(context, authorId, id);
  await statusRepository.updateHighlight(context.db, id, { highlighted: false, highlightTitle: '' });
}

function deleteWithMedia(
  context: Context,
  deleteRows: (transaction: Database) => Promise<Pick<StatusRow, 'mediaKey'>[]>,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const mediaKeys = (await deleteRows(transaction)).flatMap((row) => row.mediaKey ?? []);
    await releaseMedia(transaction, mediaKeys, context.clock.getCurrentTime());
  });
}

export function deleteStatus(context: Context, id: string): Promise<void> {
  return deleteWithMedia(context, (transaction) => statusRepository.deleteStatus(transaction, id));
}

/** Does nothing unless `authorId` has a status with `id`, so a retry succeeds. */
export async function deleteOwnStatus(context: Context, authorId: string, id: string): Promise<void> {
  if (await statusRepository.findOwnStatus(context.db, authorId, id)) await deleteStatus(context, id);
}

export function purgeExpiredStatuses(context: Context): Promise<void> {
  const cutoff = new Date(context.clock.getCurrentTime().getTime() - PURGE_DELAY_MS);
  return deleteWithMedia(context, (transaction) =>
    statusRepository.deleteStatusesExpiredBy(transaction, cutoff),
  );
}
