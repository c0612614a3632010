import { describe, expect, it, jest } from '@jest/globals';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

describe('nativeHaptics', () => {
  it('plays a light impact', () => {
    nativeHaptics.playHaptic('impact');

    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  it.each(['success', 'error'] as const)("plays the system's %s pattern", (kind) => {
    nativeHaptics.playHaptic(kind);

    expect(notificationAsync).toHaveBeenCalledWith(kind);
  });
});
