import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { TokenPair } from '@saanjh/contracts/account/auth';
import { DAY_MS, SECOND_MS } from '@saanjh/contracts/durations';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { UnauthorizedError } from '../../errors';
import { closeSessionSockets } from '../../realtime/userEvents';
import * as sessionRepository from './session.repository';

const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;
const REUSE_GRACE_PERIOD_MS = 30 * SECOND_MS;
const REFRESH_TOKEN_LENGTH_BYTES = 32;

export interface ActiveSession {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
}

function hashToken(refreshToken: string): Buffer {
  return createHash('sha256').update(refreshToken).digest();
}

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_LIFETIME_MS);
}

async function createTokenPair(
  context: Context,
  db: Database,
  sessionId: string,
  parentHash: Buffer | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(REFRESH_TOKEN_LENGTH_BYTES).toString('base64url');
  await sessionRepository.insertRefreshToken(db, {
    tokenHash: hashToken(refreshToken),
    sessionId,
    parentHash,
  });
  return { accessToken: await context.accessTokens.createToken(sessionId), refreshToken };
}

export function createSession(context: Context, userId: string): Promise<TokenPair> {
  return context.db.transaction().execute(async (transaction) => {
    const sessionId = randomUUID();
    await sessionRepository.insertSession(transaction, {
      id: sessionId,
      userId,
      expiresAt: getSessionExpiry(),
    });
    return createTokenPair(context, transaction, sessionId, null);
  });
}

/** Reads the session row as well as the token, so that signing out takes effect at once on every process. */
export async function authenticateAccessToken(context: Context, accessToken: string): Promise<ActiveSession> {
  const sessionId = await context.accessTokens.readSessionId(accessToken);
  const user = await sessionRepository.findSessionUser(context.db, sessionId);
  if (!user) throw new UnauthorizedError('session has ended');
  return { ...user, sessionId };
}

async function endSession(
  context: Context,
  { userId, sessionId }: sessionRepository.RefreshTokenRow,
): Promise<void> {
  await sessionRepository.deleteSession(context.db, sessionId);
  closeSessionSockets(context.eventBus, { userId, sessionId });
}

/**
 * A refresh token stays valid until a newer one is used, so a client that never received the response can retry.
 * Presenting it later than that, past the grace period, means that two parties hold it, and ends the session.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<TokenPair> {
  const tokenHash = hashToken(refreshToken);
  const token = await sessionRepository.findRefreshToken(context.db, tokenHash);
  const now = new Date();
  if (!token || token.expiresAt < now) throw new UnauthorizedError('refreshToken is unknown or expired');
  if (token.supersededAt && now.getTime() - token.supersededAt.getTime() > REUSE_GRACE_PERIOD_MS) {
    await endSession(context, token);
    throw new UnauthorizedError('refreshToken was reused, so its session has ended');
  }

  return context.db.transaction().execute(async (transaction) => {
    await sessionRepository.updateSessionExpiry(transaction, token.sessionId, getSessionExpiry());
    // A delayed duplicate of an older request must not supersede the token that the client now holds.
    if (!token.supersededAt)
      await sessionRepository.supersedeOtherTokens(transaction, token.sessionId, tokenHash, now);
    return createTokenPair(context, transaction, token.sessionId, tokenHash);
  });
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const token = await sessionRepository.findRefreshToken(context.db, hashToken(refreshToken));
  if (token) await endSession(context, token);
}

export async function endAllSessions(context: Context, userId: string): Promise<void> {
  await sessionRepository.deleteSessionsOfUser(context.db, userId);
  closeSessionSockets(context.eventBus, { userId });
}

export async function deleteExpiredSessions({ db }: Context): Promise<void> {
  await sessionRepository.deleteSessionsExpiredBefore(db, new Date());
  await sessionRepository.deleteTokensSupersededBefore(db, new Date(Date.now() - SESSION_IDLE_LIFETIME_MS));
}
