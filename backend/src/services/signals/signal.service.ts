import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import type { SignalType } from '../../db/tables/posts';
import { deleteSignals, insertSignals } from './signal.repository';

/** A member has at most one signal of each type on a post. */
export interface Signal {
  userId: string;
  postId: string;
  type: SignalType;
}

export function recordSignal(
  transaction: Database,
  { userId, postId, type }: Signal,
  createdAt: Date,
): Promise<void> {
  return insertSignals(transaction, { userId, type, postIds: [postId] }, createdAt);
}

export function removeSignal(transaction: Database, { userId, postId, type }: Signal): Promise<void> {
  return deleteSignals(transaction, { userId, type, postIds: [postId] });
}

export function recordViewSignals(context: Context, userId: string, postIds: string[]): Promise<void> {
  return insertSignals(context.db, { userId, type: 'view', postIds }, context.clock.getCurrentTime());
}
