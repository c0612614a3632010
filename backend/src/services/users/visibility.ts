import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchAnyId } from '../../db/idList';
import type { Database } from '../../db/schema';
import { ForbiddenError, NotFoundError } from '../../errors';

/**
 * The block rule, as an SQL condition: neither `viewerId` nor the user in `userIdColumn` has blocked the other.
 * Every query that returns another member's content or identity filters by it.
 */
export function isVisibleTo(
  viewerId: string,
  userIdColumn: string | RawBuilder<unknown>,
): RawBuilder<SqlBool> {
  const userId = typeof userIdColumn === 'string' ? sql.ref(userIdColumn) : userIdColumn;
  return sql<SqlBool>`${userId} not in (select other_user_id from blocked_pairs where blocked_pairs.user_id = ${viewerId})`;
}

/** Throws 404 when one of `userIds` is not a member, and 403 when a block exists with one, in either direction. */
export async function assertUsersVisible(db: Database, viewerId: string, userIds: string[]): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id', isVisibleTo(viewerId, 'users.id').as('isVisible')])
    .where('id', '=', matchAnyId(userIds))
    .where('handle', 'is not', null)
    .execute();
  for (const userId of userIds) {
    const user = users.find(({ id }) => id === userId);
    if (!user) throw new NotFoundError('user', userId);
    if (!user.isVisible)
      throw new ForbiddenError(`user ${userId} is not available to the caller`, 'user_blocked');
  }
}

export function assertUserVisible(db: Database, viewerId: string, userId: string): Promise<void> {
  return assertUsersVisible(db, viewerId, [userId]);
}
