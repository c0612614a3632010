import { randomUUID } from 'node:crypto';
import {
  getPinRetryDelayMs,
  PIN_RESET_DELAY_MS,
  type AppLock,
  type PinCheck,
  type PinUpdate,
} from '@saanjh/contracts/account/lock';
import type { Context } from '../../context';
import { ForbiddenError, NotFoundError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import * as lockRepository from './lock.repository';
import { createEncryptedPinHash, isMatchingPin } from './pinHash';

const NO_FAILURES_OR_RESET = { failedAttemptCount: 0, retryAt: null, resetAt: null };

function createLockResponse({ pinId, resetAt }: lockRepository.LockRow): AppLock {
  return { pinId, resetAt: resetAt?.toISOString() ?? null };
}

function publishLockChange(context: Context, userIds: string[]): void {
  sendToUsers(context.eventBus, userIds, { type: 'lock.changed' });
}

function getRemainingDelayMs({ retryAt }: lockRepository.LockRow, now: Date): number {
  return retryAt ? Math.max(retryAt.getTime() - now.getTime(), 0) : 0;
}

function addFailedAttempt(lock: lockRepository.LockRow, now: Date): lockRepository.LockRow {
  const failedAttemptCount = lock.failedAttemptCount + 1;
  const delayMs = getPinRetryDelayMs(failedAttemptCount);
  // A retryAt of `now` would refuse a concurrent attempt that read the clock slightly earlier.
  const retryAt = delayMs > 0 ? new Date(now.getTime() + delayMs) : null;
  return { ...lock, failedAttemptCount, retryAt };
}

export async function getLock(context: Context, userId: string): Promise<AppLock | null> {
  const lock = await lockRepository.findLock(context.db, userId);
  return lock ? createLockResponse(lock) : null;
}

/** Counts an attempt as failed before its PIN is hashed, so that concurrent attempts cannot exceed the limit. */
function recordAttempt(
  context: Context,
  userId: string,
  now: Date,
): Promise<{ lock: lockRepository.LockRow; isAllowed: boolean } | null> {
  return context.db.transaction().execute(async (transaction) => {
    const storedLock = await lockRepository.findLockForUpdate(transaction, userId);
    if (!storedLock) return null;
    if (getRemainingDelayMs(storedLock, now) > 0) return { lock: storedLock, isAllowed: false };

    const lock = addFailedAttempt(storedLock, now);
    await lockRepository.upsertLock(transaction, lock);
    return { lock, isAllowed: true };
  });
}

/** An accepted PIN clears the failure count and cancels a pending reset. */
export async function checkPin(context: Context, userId: string, pin: string): Promise<PinCheck> {
  const now = context.clock.getCurrentTime();
  const attempt = await recordAttempt(context, userId, now);
  if (!attempt) return { isAccepted: true, retryDelayMs: 0, lock: null };

  const { lock, isAllowed } = attempt;
  const cipher = await context.keyStore.getCipher(userId);
  const isAccepted = isAllowed && (await isMatchingPin(cipher, lock.encryptedPinHash, pin));
  if (!isAccepted)
    return { isAccepted, retryDelayMs: getRemainingDelayMs(lock, now), lock: createLockResponse(lock) };

  await lockRepository.updateLock(context.db, lock, NO_FAILURES_OR_RESET);
  return { isAccepted, retryDelayMs: 0, lock: { pinId: lock.pinId, resetAt: null } };
}

/** Throws 403 when the account has a lock that does not accept `currentPin`. */
export async function assertCurrentPin(
  context: Context,
  userId: string,
  currentPin: string | undefined,
): Promise<void> {
  const isAccepted =
    currentPin === undefined
      ? (await getLock(context, userId)) === null
      : (await checkPin(context, userId, currentPin)).isAccepted;
  if (!isAccepted)
    throw new ForbiddenError(
      'currentPin is missing, wrong, or was sent during a retry delay',
      'pin_rejected',
    );
}

export async function setPin(context: Context, userId: string, update: PinUpdate): Promise<AppLock> {
  await assertCurrentPin(context, userId, update.currentPin);
  const encryptedPinHash = await createEncryptedPinHash(await context.keyStore.getCipher(userId), update.pin);
  const lock = { userId, pinId: randomUUID(), encryptedPinHash, ...NO_FAILURES_OR_RESET };
  await lockRepository.upsertLock(context.db, lock);
  publishLockChange(context, [userId]);
  return createLockResponse(lock);
}

export async function removeLock(
  context: Context,
  userId: string,
  currentPin: string | undefined,
): Promise<void> {
  await assertCurrentPin(context, userId, currentPin);
  await lockRepository.deleteLock(context.db, userId);
  publishLockChange(context, [userId]);
}

export async function requestPinReset(context: Context, userId: string): Promise<AppLock> {
  const resetAt = new Date(context.clock.getCurrentTime().getTime() + PIN_RESET_DELAY_MS);
  const lock = await lockRepository.scheduleReset(context.db, userId, resetAt);
  if (!lock) throw new NotFoundError('lock of user', userId);
  publishLockChange(context, [userId]);
  return createLockResponse(lock);
}

export async function completeDuePinResets(context: Context): Promise<void> {
  publishLockChange(
    context,
    await lockRepository.deleteLocksWithDueReset(context.db, context.clock.getCurrentTime()),
  );
}
