import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { matchAnyId } from '../../db/idList';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { isVisibleTo } from '../users/visibility';

export type StatusRow = Omit<Tables['statuses'], 'viewCount'>;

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
  // The limit forces one lookup for each status. A plain join may compare every status with all the viewer's views.
  const view = sql<Tables['statusViews']>`(
    select * from status_views where status_id = statuses.id and viewer_id = ${viewerId} limit 1
  )`;
  return db
    .selectFrom('statuses')
    .leftJoinLateral(view.as('view'), (join) => join.onTrue())
    .select(['id', 'authorId', 'kind', 'text', 'attribution', 'background', 'mediaKey'])
    .select(['highlighted', 'highlightTitle', 'expiresAt', 'createdAt'])
    .select([
      sql<boolean>`viewer_id is not null`.as('isViewed'),
      sql<number | null>`case when author_id = ${viewerId} then view_count end`.as('viewCount'),
    ])
    .where(isVisibleTo(viewerId, 'statuses.authorId'))
    .where('isReported', 'is not', true);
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

/** The followed accounts that have an unexpired status, the one with the newest status first. */
export function listRingAuthors(
  db: Database,
  viewerId: string,
  now: Date,
  pageQuery: PageQuery,
): Promise<Page<{ authorId: string }>> {
  const rings = db
    .selectFrom('statuses')
    .select(({ fn }) => ['authorId', fn.max('createdAt').as('updatedAt')])
    .where(isInRingsOf(viewerId, now))
    .where('authorId', '<>', viewerId)
    .groupBy('authorId');
  const query = db.selectFrom(rings.as('rings')).select('authorId');
  return selectNewestFirst(query, { timeColumn: 'updatedAt', idColumn: 'authorId' }, pageQuery);
}

export function listActiveStatuses(
  db: Database,
  viewerId: string,
  authorIds: string[],
  now: Date,
): Promise<ViewedStatusRow[]> {
  return selectStatuses(db, viewerId)
    .where('authorId', '=', matchAnyId(authorIds))
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function listHighlights(
  db: Database,
  viewerId: string,
  authorId: string,
  pageQuery: PageQuery,
): Promise<Page<ViewedStatusRow>> {
  const query = selectStatuses(db, viewerId)
    .where('authorId', '=', authorId)
    .where('highlighted', '=', sql.lit(true));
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
    .where('highlighted', '=', sql.lit(false))
    .where('expiresAt', '<=', cutoff)
    .returning('mediaKey')
    .execute();
}
