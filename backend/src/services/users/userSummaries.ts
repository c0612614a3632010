import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Context } from '../../context';
import { matchAnyId } from '../../db/idList';
import { createAvatarUrl } from '../media/media.service';

/** The columns that `createUserSummary` reads, for a query that joins `users`. */
export const USER_SUMMARY_COLUMNS = [
  'users.id',
  'users.handle',
  'users.displayName',
  'users.avatarKey',
] as const;

export interface UserSummaryRow {
  id: string;
  handle: string | null;
  displayName: string;
  avatarKey: string | null;
}

export function createUserSummary(
  context: Context,
  { id, handle, displayName, avatarKey }: UserSummaryRow,
): UserSummary {
  const avatarUrl = avatarKey === null ? null : createAvatarUrl(context, id, avatarKey);
  return { id, handle: handle ?? '', displayName, avatarUrl };
}

/** Reads all of `userIds` in one query. Accounts that do not exist or have no handle are absent from the result. */
export async function getUserSummariesById(
  context: Context,
  userIds: string[],
): Promise<Map<string, UserSummary>> {
  if (userIds.length === 0) return new Map();
  const rows = await context.db
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .where('id', '=', matchAnyId(userIds))
    .where('handle', 'is not', null)
    .execute();
  return new Map(rows.map((row) => [row.id, createUserSummary(context, row)]));
}
