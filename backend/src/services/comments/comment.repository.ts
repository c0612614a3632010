import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { matchAnyId } from '../../db/idList';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';
import type { UserSummaryRow } from '../users/userSummaries';
import { isVisibleTo } from '../users/visibility';

export type CommentRow = Selectable<Tables['comments']> & Omit<UserSummaryRow, 'id'>;

function selectComments(db: Database) {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('comments')
    .select(['handle', 'displayName', 'avatarKey']);
}

export function findComment(db: Database, commentId: string): Promise<CommentRow | undefined> {
  return selectComments(db).where('comments.id', '=', commentId).executeTakeFirst();
}

export function listVisibleComments(
  db: Database,
  viewerId: string,
  postId: string,
  pageQuery: PageQuery,
): Promise<Page<CommentRow>> {
  const dismissedIds = db.selectFrom('commentDismissals').select('commentId').where('userId', '=', viewerId);
  const query = selectComments(db)
    .where('postId', '=', postId)
    .where('state', '<>', 'deleted')
    .where((builder) => builder.or({ state: 'published', authorId: viewerId }))
    .where('comments.id', 'not in', dismissedIds)
    .where(isVisibleTo(viewerId, 'authorId'));
  return selectNewestFirst(query, { timeColumn: 'comments.createdAt', idColumn: 'comments.id' }, pageQuery);
}

export function listPublishedCommentTexts(
  db: Database,
  commentIds: string[],
): Promise<{ id: string; text: string }[]> {
  return db
    .selectFrom('comments')
    .select(['id', 'text'])
    .where('id', '=', matchAnyId(commentIds))
    .where('state', '=', 'published')
    .execute();
}

export async function hasComment(db: Database, authorId: string, postId: string): Promise<boolean> {
  const row = await db
    .selectFrom('comments')
    .select('id')
    .where((builder) => builder.and({ authorId, postId }))
    .where('state', '<>', 'deleted')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false when the id is in use. */
export async function insertComment(db: Database, comment: Insertable<Tables['comments']>): Promise<boolean> {
  const insertedRow = await db
    .insertInto('comments')
    .values(comment)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export async function insertDismissal(db: Database, dismissal: Tables['commentDismissals']): Promise<void> {
  await db
    .insertInto('commentDismissals')
    .values(dismissal)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A deleted comment does not change. */
export async function updateComment(
  db: Database,
  commentId: string,
  changes: Updateable<Tables['comments']>,
): Promise<void> {
  await db
    .updateTable('comments')
    .set(changes)
    .where('id', '=', commentId)
    .where('state', '<>', 'deleted')
    .execute();
}
