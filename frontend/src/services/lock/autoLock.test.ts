import { HOUR_MS } from '@saanjh/contracts/durations';
import { beforeEach, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import type { AppShell, LifecycleState } from '../../platform/device';
import { useDeviceStatus } from '../../store/deviceStatus';
import { AUTO_LOCK_DELAY_MS, runWithoutLocking, startAutoLock } from './autoLock';
import { registerPrivateScreen, unlockApp, useLockStore } from './lockState';

const LOCK = { pinId: 'pin', resetAt: null };
const appShell: Partial<AppShell> = { setContentProtected: async () => undefined };

vi.useFakeTimers();

function setLifecycleState(lifecycleState: LifecycleState): void {
  useDeviceStatus.setState({ lifecycleState });
}

function isLocked(): boolean {
  return useLockStore.getState().unlockedPinId === null;
}

beforeEach(() => {
  installTestPlatform({ appShell: appShell as AppShell });
  useLockStore.setState(useLockStore.getInitialState());
  setLifecycleState('active');
  unlockApp(LOCK);
  return startAutoLock();
});

it('locks in the background', () => {
  setLifecycleState('background');

  expect(isLocked()).toBe(true);
});

it('stays unlocked while the app is only inactive', () => {
  setLifecycleState('inactive');

  expect(isLocked()).toBe(false);
});

it('ignores a PIN check that finishes in the background', () => {
  setLifecycleState('background');

  unlockApp(LOCK);

  expect(isLocked()).toBe(true);
});

it('locks a minute after the last private screen loses focus', () => {
  const unregisterScreen = registerPrivateScreen();

  unregisterScreen();
  vi.advanceTimersByTime(AUTO_LOCK_DELAY_MS);

  expect(isLocked()).toBe(true);
});

it('stays unlocked when another private screen takes the focus', () => {
  const unregisterScreen = registerPrivateScreen();

  unregisterScreen();
  registerPrivateScreen();
  vi.advanceTimersByTime(HOUR_MS);

  expect(isLocked()).toBe(false);
});

it('stays unlocked through a short system prompt', async () => {
  await runWithoutLocking(async () => {
    setLifecycleState('background');
    setLifecycleState('active');
  });

  expect(isLocked()).toBe(false);
});

it('locks on a late return from a system prompt that has already ended', async () => {
  await runWithoutLocking(async () => setLifecycleState('background'));

  vi.advanceTimersByTime(2 * AUTO_LOCK_DELAY_MS);
  setLifecycleState('active');

  expect(isLocked()).toBe(true);
});

it.each([HOUR_MS, -HOUR_MS])(
  'locks when the clock moves by %i ms during a system prompt',
  async (offsetMs) => {
    await runWithoutLocking(async () => {
      setLifecycleState('background');
      vi.setSystemTime(Date.now() + offsetMs);
      setLifecycleState('active');
    });

    expect(isLocked()).toBe(true);
  },
);
