import { HOUR_MS, SECOND_MS } from '@saanjh/contracts/durations';
import { beforeEach, expect, it, vi } from 'vitest';
import { UNDELAYED_ATTEMPT_COUNT, TEST_PIN, WRONG_PIN } from '../../../../backend/dev/testing/testLock';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { getPlatform } from '../../platform/platformServices';
import { useSessionStore } from '../../store/session';
import { openEncryptedStore } from '../storage/encryptedStore';
import {
  checkPinOnDevice,
  isBiometricsEnabled,
  loadDeviceLock,
  MAX_DEVICE_ATTEMPT_COUNT,
  saveAcceptedPin,
  saveBiometricsChoice,
  unloadDeviceLock,
} from './deviceLock';

const LOCK = { pinId: 'first-pin', resetAt: null };
const CHANGED_LOCK = { pinId: 'second-pin', resetAt: null };
const FIRST_DELAY_MS = 30 * SECOND_MS;

vi.useFakeTimers({ toFake: ['Date', 'performance'] });

beforeEach(async () => {
  installTestPlatform();
  useSessionStore.setState({ session: { userId: 'user', store: await openEncryptedStore('user') } });
  unloadDeviceLock();
  await saveAcceptedPin(LOCK, TEST_PIN);
});

async function failAttempts(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    vi.advanceTimersByTime(HOUR_MS);
    expect(await checkPinOnDevice(LOCK, WRONG_PIN)).toBe('rejected');
  }
}

async function restartApp(): Promise<void> {
  unloadDeviceLock();
  await loadDeviceLock();
}

it('accepts the PIN after a restart', async () => {
  await restartApp();

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('accepted');
});

it('accepts the PIN once a retry delay has passed', async () => {
  await failAttempts(UNDELAYED_ATTEMPT_COUNT);

  vi.advanceTimersByTime(FIRST_DELAY_MS);

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('accepted');
});

it('keeps a retry delay when the clock is set forward', async () => {
  await failAttempts(UNDELAYED_ATTEMPT_COUNT);

  vi.setSystemTime(Date.now() + HOUR_MS);

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('unavailable');
});

it('keeps a retry delay across a restart', async () => {
  await failAttempts(UNDELAYED_ATTEMPT_COUNT);

  await restartApp();

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('unavailable');
});

it('checks no PIN after the last allowed attempt', async () => {
  await failAttempts(MAX_DEVICE_ATTEMPT_COUNT);

  vi.advanceTimersByTime(2 * HOUR_MS);

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('unavailable');
});

it('gives no result when the attempt cannot be stored', async () => {
  vi.spyOn(getPlatform().keyValueStore, 'setItems').mockRejectedValue(new Error('disk is full'));

  expect(await checkPinOnDevice(LOCK, TEST_PIN)).toBe('unavailable');
});

it('does not accept a PIN that was replaced on another phone', async () => {
  expect(await checkPinOnDevice(CHANGED_LOCK, TEST_PIN)).toBe('unavailable');
});

it('turns biometrics off when the PIN changes', async () => {
  await saveBiometricsChoice(LOCK, true);

  await saveAcceptedPin(CHANGED_LOCK, TEST_PIN);

  expect(isBiometricsEnabled(CHANGED_LOCK)).toBe(false);
});
