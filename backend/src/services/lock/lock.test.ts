import { PIN_RESET_DELAY_MS, type AppLock, type PinCheck } from '@saanjh/contracts/account/lock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@saanjh/contracts/durations';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createLockedUser,
  UNDELAYED_ATTEMPT_COUNT,
  TEST_PIN,
  WRONG_PIN,
} from '../../../dev/testing/testLock';
import type { TestUser } from '../../../dev/testing/testUser';
import { findLock } from './lock.repository';

const NEW_PIN = '550132';

const backend = await startTestBackend();

async function submitPin(user: TestUser, pin: string): Promise<PinCheck> {
  return (await user.post('/lock/checks', { pin }).expect(200)).body;
}

async function submitWrongPins(user: TestUser, attemptCount: number): Promise<void> {
  await Promise.all(Array.from({ length: attemptCount }, () => submitPin(user, WRONG_PIN)));
}

async function fetchLock(user: TestUser): Promise<AppLock | null> {
  return (await user.get('/me').expect(200)).body.lock;
}

describe('PIN', () => {
  it('is absent from a new account', async () => {
    expect(await fetchLock(await backend.createUser())).toBeNull();
  });

  it.each([
    [TEST_PIN, true],
    [WRONG_PIN, false],
  ])('answers %s with isAccepted %s', async (pin, isAccepted) => {
    expect(await submitPin(await createLockedUser(backend), pin)).toMatchObject({ isAccepted });
  });

  it.each(['12345', '1234567', '12345a', '१२३४५६'])('cannot be %s', async (pin) => {
    const user = await backend.createUser();

    await user.put('/lock', { pin }).expect(400);
  });

  it('is replaced by a request with the current PIN', async () => {
    const user = await createLockedUser(backend);

    await user.put('/lock', { pin: NEW_PIN, currentPin: TEST_PIN }).expect(200);

    expect((await submitPin(user, TEST_PIN)).isAccepted).toBe(false);
    expect((await submitPin(user, NEW_PIN)).isAccepted).toBe(true);
  });

  it('is removed by a request with the current PIN', async () => {
    const user = await createLockedUser(backend);

    await user.delete('/lock', { currentPin: TEST_PIN }).expect(204);

    expect(await fetchLock(user)).toBeNull();
  });

  it.each([undefined, WRONG_PIN])(
    'is neither replaced nor removed when currentPin is %s',
    async (currentPin) => {
      const user = await createLockedUser(backend);

      await user.put('/lock', { pin: NEW_PIN, currentPin }).expect(403);
      await user.delete('/lock', { currentPin }).expect(403);
    },
  );
});

describe('retry delay', () => {
  it('grows with each wrong PIN, up to an hour', async () => {
    const user = await createLockedUser(backend);
    const delaysInSeconds: number[] = [];

    while (delaysInSeconds.length < 10) {
      const { retryDelayMs } = await submitPin(user, WRONG_PIN);
      delaysInSeconds.push(retryDelayMs / SECOND_MS);
      await backend.advanceTime(retryDelayMs);
    }

    expect(delaysInSeconds).toEqual([0, 0, 0, 0, 30, 60, 300, 900, 3600, 3600]);
  });

  it('refuses the right PIN too, also in a new session', async () => {
    const user = await createLockedUser(backend);
    await submitWrongPins(user, UNDELAYED_ATTEMPT_COUNT);

    const newSession = await backend.createUser({ handle: user.handle });

    expect((await submitPin(newSession, TEST_PIN)).isAccepted).toBe(false);
  });

  it('limits concurrent attempts like consecutive ones', async () => {
    const user = await createLockedUser(backend);

    await submitWrongPins(user, 30);

    expect((await findLock(backend.context.db, user.id))?.failedAttemptCount).toBe(UNDELAYED_ATTEMPT_COUNT);
  });

  it('does not apply after one wrong PIN to an attempt with an earlier clock reading', async () => {
    const user = await createLockedUser(backend);
    await submitPin(user, WRONG_PIN);

    backend.clock.setCurrentTime(new Date(Date.now() - MINUTE_MS));

    expect((await submitPin(user, TEST_PIN)).isAccepted).toBe(true);
  });

  it('counts a wrong PIN on any route', async () => {
    const user = await createLockedUser(backend);

    await user.put('/lock', { pin: NEW_PIN, currentPin: WRONG_PIN });
    await user.delete('/lock', { currentPin: WRONG_PIN });
    await user.delete('/me', { currentPin: WRONG_PIN });

    expect((await findLock(backend.context.db, user.id))?.failedAttemptCount).toBe(3);
  });

  it('starts from zero after the right PIN', async () => {
    const user = await createLockedUser(backend);
    await submitWrongPins(user, UNDELAYED_ATTEMPT_COUNT - 1);

    await submitPin(user, TEST_PIN);

    expect((await submitPin(user, WRONG_PIN)).retryDelayMs).toBe(0);
  });
});

describe('reset', () => {
  async function createUserWithPendingReset(): Promise<TestUser> {
    const user = await createLockedUser(backend);
    await user.put('/lock/reset').expect(200);
    return user;
  }

  it('keeps the lock until 24 hours have passed', async () => {
    const user = await createUserWithPendingReset();

    await backend.advanceTime(PIN_RESET_DELAY_MS - MINUTE_MS);

    expect(await fetchLock(user)).not.toBeNull();
  });

  it('removes the lock after 24 hours', async () => {
    const user = await createUserWithPendingReset();

    await backend.advanceTime(PIN_RESET_DELAY_MS);

    expect(await fetchLock(user)).toBeNull();
  });

  it('is cancelled by the right PIN', async () => {
    const user = await createUserWithPendingReset();

    await submitPin(user, TEST_PIN);
    await backend.advanceTime(PIN_RESET_DELAY_MS);

    expect(await fetchLock(user)).toMatchObject({ resetAt: null });
  });

  it('is not cancelled by a wrong PIN', async () => {
    const user = await createUserWithPendingReset();

    await submitPin(user, WRONG_PIN);

    expect(await fetchLock(user)).toMatchObject({ resetAt: expect.any(String) });
  });

  it('keeps its time when it is requested again', async () => {
    const user = await createUserWithPendingReset();
    const expectedLock = await fetchLock(user);
    await backend.advanceTime(HOUR_MS);

    expect((await user.put('/lock/reset')).body).toEqual(expectedLock);
  });

  it('is announced to the other phones of the account', async () => {
    const user = await createLockedUser(backend);
    const otherPhone = await (await backend.createUser({ handle: user.handle })).openSocket();

    await user.put('/lock/reset').expect(200);

    expect(await otherPhone.waitForEvent('lock.changed')).toEqual({ type: 'lock.changed' });
  });
});
