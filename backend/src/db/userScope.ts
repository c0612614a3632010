import type { Context } from '../context';
import type { UserCipher } from '../encryption/userCipher';
import { runAsUser } from './rowSecurity';
import type { Database } from './schema';

/** A transaction that sees one member's private rows, with that member's cipher. */
export interface UserScope {
  db: Database;
  userId: string;
  cipher: UserCipher;
}

export async function runInUserScope<Result>(
  context: Context,
  userId: string,
  action: (scope: UserScope) => Promise<Result>,
): Promise<Result> {
  const cipher = await context.keyStore.getCipher(userId);
  return runAsUser(context.db, userId, (db) => action({ db, userId, cipher }));
}
