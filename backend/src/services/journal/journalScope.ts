import type { Context } from '../../context';
import { runInUserScope, type UserScope } from '../../db/userScope';
import { ForbiddenError, NotFoundError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import * as journalRepository from './journal.repository';

export interface JournalWriteScope extends UserScope {
  /** Its `changeNumber` is the number of this write. */
  journal: journalRepository.JournalRow;
}

/** Runs `write` while no other write to this journal runs, then tells the member's phones to fetch changes. */
export async function writeJournal<Result>(
  context: Context,
  userId: string,
  write: (scope: JournalWriteScope) => Promise<Result>,
): Promise<Result> {
  const result = await runInUserScope(context, userId, async (scope) =>
    write({ ...scope, journal: await journalRepository.lockJournal(scope.db, userId) }),
  );
  sendToUsers(context.eventBus, [userId], { type: 'journal.changed' });
  return result;
}

/** Throws 404 when `id` is not in `table`, and 403 when it belongs to another member. */
export async function assertOwner(
  { db, userId }: UserScope,
  table: journalRepository.OwnerTable,
  id: string,
): Promise<void> {
  const ownerId = await journalRepository.findOwnerId(db, table, id);
  if (ownerId === undefined) throw new NotFoundError('journal record', id);
  if (ownerId !== userId) throw new ForbiddenError(`journal record ${id} belongs to another user`);
}

/** Returns false when the write with `id` has been applied before. Throws 403 when another member used `id`. */
export async function claimWriteId(scope: UserScope, id: string): Promise<boolean> {
  if (await journalRepository.insertWriteId(scope.db, scope.userId, id)) return true;
  await assertOwner(scope, 'journalWriteIds', id);
  return false;
}
