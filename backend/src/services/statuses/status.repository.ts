import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { isVisibleTo } from '../users/visibility';

export type StatusRow = Tables['statuses'];

export interface ViewedStatusRow extends StatusRow {
  isViewed: boolean;
  viewCount: number | null;
}

/** The status has not expired, and its author is the viewer or someone the viewer follows. */
function isInRingsOf(viewerId: string, now: Date): RawBuilder<SqlBool> {
  return sql<SqlBool>`(statuses.expires_at > ${now} and statuses.author_id = any(array(
    select followee_id from follows where follower_id = ${viewerId} union all select ${viewerId}::uuid
  )))`;
}

function selectStatuses(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'statuses', ViewedStatusRow> {
  return db
    .selectFrom('statuses')
    .selectAll()
    .select([
      sql<boolean>`exists (select from status_views where status_id = statuses.id and viewer_id = ${viewerId})`.as(
        'isViewed',
      ),
      sql<number | null>`case when author_id = ${viewerId} then (
        select count(*)::integer from status_views where status_id = statuses.id and viewer_id <> author_id
      ) end`.as('viewCount'),
    ])
    .where(isVisibleTo(viewerId, 'statuses.authorId')).where(sql<SqlBool>`not exists (
      select from status_views where status_id = statuses.id and viewer_id = ${viewerId} and is_reported
    )`);
}

export function findVisibleStatus(
  db: Database,
  viewerId: string,
  id: string,
  now: Date,
): Promise<ViewedStatusRow | undefined> {
  return selectStatuses(db, viewerId)
    .where('id', '=', id)
    .where((builder) => builder('highlighted', '=', true).or(isInRingsOf(viewerId, now)))
    .executeTakeFirst();
}

export function findOwnStatus(
  db: Database,
  authorId: string,
  id: string,
): Promise<ViewedStatusRow | undefined> {
  return selectStatuses(db, authorId)
    .where((builder) => builder.and({ id, authorId }))
    .executeTakeFirst();
}

/** The viewer's own statuses come first, so that `limit` never cuts them. */
export function listActiveStatuses(
  db: Database,
  viewerId: string,
  now: Date,
  limit: number,
): Promise<ViewedStatusRow[]> {
  return selectStatuses(db, viewerId)
    .where(isInRingsOf(viewerId, now))
    .orderBy((builder) => builder('authorId', '=', viewerId), 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function listHighlights(
  db: Database,
  viewerId: string,
  authorId: string,
  pageQuery: PageQuery,
): Promise<Page<ViewedStatusRow>> {
  const query = selectStatuses(db, viewerId).where('authorId', '=', authorId).where('highlighted', '=', true);
  return selectNewestFirst(query, { timeColumn: 'createdAt', idColumn: 'id' }, pageQuery);
}

export async function countActiveStatuses(db: Database, authorId: string, now: Date): Promise<number> {
  const { statusCount } = await db
    .selectFrom('statuses')
    .select(sql<number>`count(*)::integer`.as('statusCount'))
    .where('authorId', '=', authorId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return statusCount;
}

export async function insertStatus(db: Database, status: StatusRow): Promise<void> {
  await db
    .insertInto('statuses')
    .values(status)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateHighlight(
  db: Database,
  id: string,
  highlight: Pick<StatusRow, 'highlighted' | 'highlightTitle'>,
): Promise<void> {
  await db.updateTable('statuses').set(highlight).where('id', '=', id).execute();
}

/** A later view never clears `isReported`. */
export async function upsertView(db: Database, view: Tables['statusViews']): Promise<void> {
  await db
    .insertInto('statusViews')
    .values(view)
    .onConflict((conflict) =>
      view.isReported
        ? conflict.columns(['statusId', 'viewerId']).doUpdateSet({ isReported: true })
        : conflict.doNothing(),
    )
    .execute();
}

export function deleteStatus(db: Database, id: string): Promise<Pick<StatusRow, 'mediaKey'>[]> {
  return db.deleteFrom('statuses').where('id', '=', id).returning('mediaKey').execute();
}

export function deleteStatusesExpiredBy(db: Database, cutoff: Date): Promise<Pick<StatusRow, 'mediaKey'>[]> {
  return db
    .deleteFrom('statuses')
    .where('highlighted', '=', false)
    .where('expiresAt', '<=', cutoff)
    .returning('mediaKey')
    .execute();
}
