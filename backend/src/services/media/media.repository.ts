import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database, Tables } from '../../db/schema';

export type MediaRow = Selectable<Tables['media']>;

export async function listMedia(db: Database, keys: string[]): Promise<MediaRow[]> {
  if (keys.length === 0) return [];
  return db.selectFrom('media').selectAll().where('key', '=', matchAnyId(keys)).execute();
}

export function findMedia(db: Database, key: string): Promise<MediaRow | undefined> {
  return db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();
}

/** Returns the existing row, unchanged, when the key of `media` already has one. */
export function upsertMedia(db: Database, media: Insertable<Tables['media']>): Promise<MediaRow> {
  return db
    .insertInto('media')
    .values(media)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key: media.key }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateMedia(
  db: Database,
  keys: string[],
  changes: Updateable<Tables['media']>,
): Promise<void> {
  if (keys.length === 0) return;
  await db.updateTable('media').set(changes).where('key', '=', matchAnyId(keys)).execute();
}

export async function countUnattachedMedia(db: Database, ownerId: string): Promise<number> {
  const { mediaCount } = await db
    .selectFrom('media')
    .select(sql<number>`count(*)::integer`.as('mediaCount'))
    .where('ownerId', '=', ownerId)
    .where('recordId', 'is', null)
    .executeTakeFirstOrThrow();
  return mediaCount;
}

/** Returns false unless the media is processed, belongs to `ownerId`, and is attached to no other record. */
export async function setMediaRecord(
  db: Database,
  {
    key,
    ownerId,
    recordId,
    altText,
    isPrivate,
  }: Pick<MediaRow, 'key' | 'ownerId' | 'recordId' | 'altText' | 'isPrivate'>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ recordId, altText, isPrivate, purgeAt: null })
    .where('key', '=', key)
    .where('ownerId', '=', ownerId)
    .where('isProcessed', '=', true)
    .where((builder) =>
      builder('recordId', 'is', null).or(builder.and({ recordId, isPrivate, purgeAt: null })),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function lockDueMedia(transaction: Database, now: Date, limit: number): Promise<MediaRow[]> {
  return transaction
    .selectFrom('media')
    .selectAll()
    .where('purgeAt', '<=', now)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
}

export async function deleteMediaRows(db: Database, keys: string[]): Promise<void> {
  await db.deleteFrom('media').where('key', '=', matchAnyId(keys)).execute();
}

export async function hasUnprocessedMedia(db: Database, ownerId: string): Promise<boolean> {
  const media = await db
    .selectFrom('media')
    .select('key')
    .where('ownerId', '=', ownerId)
    .where('isProcessed', '=', false)
    .limit(1)
    .executeTakeFirst();
  return media !== undefined;
}
