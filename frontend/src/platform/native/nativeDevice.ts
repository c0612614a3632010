import NetInfo from '@react-native-community/netinfo';
import { AccessibilityInfo, AppState } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { Device, Lifecycle, Network, ScreenReader } from '../device';

export const nativeDevice: Device = {
  getTimeZone: () => getTimeZone(),
  getPreferredLanguages: () => [...new Set(getLocales().map((locale) => locale.languageCode))],
  getAppVersion: () => `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
};

export function createNativeNetwork(): Network {
  // The default reachability test polls a Google host, which says nothing about the backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown; requests should be attempted then.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

export const nativeLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};

export const nativeScreenReader: ScreenReader = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
