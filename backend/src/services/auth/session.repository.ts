import { sql } from 'kysely';
import type { Database, Tables } from '../../db/schema';

export interface RefreshTokenRow {
  sessionId: string;
  userId: string;
  expiresAt: Date;
  supersededAt: Date | null;
}

export async function insertSession(db: Database, session: Tables['sessions']): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export async function findSessionUser(
  db: Database,
  sessionId: string,
): Promise<{ userId: string; hasProfile: boolean } | undefined> {
  const { rows } = await sql<{ userId: string; hasProfile: boolean }>`
    select user_id, handle is not null as has_profile
    from sessions join users on users.id = user_id where sessions.id = ${sessionId}`.execute(db);
  return rows[0];
}

export async function updateSessionExpiry(db: Database, sessionId: string, expiresAt: Date): Promise<void> {
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteSessionsOfUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsExpiredBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', time).execute();
}

export async function insertRefreshToken(
  db: Database,
  token: Omit<Tables['refreshTokens'], 'supersededAt'>,
): Promise<void> {
  await db.insertInto('refreshTokens').values(token).execute();
}

export function findRefreshToken(db: Database, tokenHash: Buffer): Promise<RefreshTokenRow | undefined> {
  return db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId', 'expiresAt', 'supersededAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** Marks every token of the session as superseded, except `tokenHash` and the tokens issued in exchange for it. */
export async function supersedeOtherTokens(
  db: Database,
  sessionId: string,
  tokenHash: Buffer,
  supersededAt: Date,
): Promise<void> {
  await db
    .updateTable('refreshTokens')
    .set({ supersededAt })
    .where('sessionId', '=', sessionId)
    .where('supersededAt', 'is', null)
    .where('tokenHash', '!=', tokenHash)
    .where('parentHash', 'is distinct from', tokenHash)
    .execute();
}

export async function deleteTokensSupersededBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('refreshTokens').where('supersededAt', '<', time).execute();
}
