import type { Page, PageQuery } from '@saanjh/contracts/common';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import { isVisibleTo } from '../users/visibility';

/** The badge shows any count from this one as "99+". */
export const MAX_UNREAD_COUNT = 100;

export type ActivityRow = Selectable<Tables['activities']>;

/** Restores the existing row when the activity was recorded before. Returns true when a row was inserted. */
export async function upsertActivity(
  db: Database,
  activity: Insertable<Tables['activities']>,
): Promise<boolean> {
  const { id } = await db
    .insertInto('activities')
    .values(activity)
    .onConflict((conflict) =>
      conflict.columns(['targetId', 'kind', 'actorId', 'recipientId']).doUpdateSet({ isWithdrawn: false }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id === activity.id;
}

export async function markWithdrawn(
  db: Database,
  { kind, actorId, targetId }: Pick<ActivityRow, 'kind' | 'actorId' | 'targetId'>,
): Promise<void> {
  await db
    .updateTable('activities')
    .set({ isWithdrawn: true })
    .where((builder) => builder.and({ kind, actorId, targetId }))
    .execute();
}

export async function deleteByPostId(db: Database, postId: string): Promise<void> {
  await db.deleteFrom('activities').where('postId', '=', postId).execute();
}

function selectVisibleActivities(
  db: Database,
  recipientId: string,
): SelectQueryBuilder<Tables, 'activities', object> {
  return db
    .selectFrom('activities')
    .where('recipientId', '=', recipientId)
    .where('isWithdrawn', '=', false)
    .where((builder) => builder('actorId', 'is', null).or(isVisibleTo(recipientId, 'activities.actorId')));
}

export function listActivities(
  db: Database,
  recipientId: string,
  pageQuery: PageQuery,
): Promise<Page<ActivityRow>> {
  const query = selectVisibleActivities(db, recipientId).selectAll();
  return selectNewestFirst(query, { timeColumn: 'createdAt', idColumn: 'id' }, pageQuery);
}

export async function countUnread(db: Database, recipientId: string): Promise<number> {
  const unreadActivities = selectVisibleActivities(db, recipientId)
    .select('id')
    .where('isRead', '=', sql.lit(false))
    .limit(sql.lit(MAX_UNREAD_COUNT));
  const { unreadCount } = await db
    .selectFrom(unreadActivities.as('unreadActivities'))
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function markRead(db: Database, recipientId: string, until: Date): Promise<void> {
  await db
    .updateTable('activities')
    .set({ isRead: true })
    .where('recipientId', '=', recipientId)
    .where('isRead', '=', sql.lit(false))
    .where('createdAt', '<=', until)
    .execute();
}
