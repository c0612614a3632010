import { describe, expect, it, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AccessibilityInfo, AppState } from 'react-native';
import { getLocales, type Locale } from 'react-native-localize';
import { createNativeNetwork, nativeDevice, nativeLifecycle, nativeScreenReader } from './nativeDevice';

describe('nativeDevice', () => {
  it('lists each preferred language once, in order', () => {
    jest
      .mocked(getLocales)
      .mockReturnValueOnce(['ta', 'en', 'en'].map((languageCode) => ({ languageCode }) as Locale));

    expect(nativeDevice.getPreferredLanguages()).toEqual(['ta', 'en']);
  });
});

describe('the network', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createNativeNetwork().subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it("disables the library's requests to a third-party host", () => {
    createNativeNetwork();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});

describe('nativeLifecycle', () => {
  it('reports only active, inactive and background', () => {
    const listener = jest.fn();
    nativeLifecycle.subscribe(listener);

    for (const state of ['unknown', 'inactive', 'background', 'extension', 'active'] as const) {
      jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    }

    expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
  });
});

describe('nativeScreenReader', () => {
  it('reports a screen reader that was on before the app started', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    const isEnabled = await new Promise((resolve) => nativeScreenReader.subscribe(resolve));

    expect(isEnabled).toBe(true);
  });
});
