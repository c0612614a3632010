import { jest } from '@jest/globals';

// Mocks that the libraries publish. The jest-expo preset provides those of the Expo SDK.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Libraries that publish no mock.
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(() => null),
  setAlternateAppIcon: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual<typeof import('expo')>('expo');
  const methods = { start: jest.fn(), abort: jest.fn(), supportsRecording: jest.fn(() => true) };
  return { ExpoSpeechRecognitionModule: Object.assign(new EventEmitter(), methods) };
});
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => undefined) }));
jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getSupportedBiometryType: jest.fn(async () => null),
    getGenericPassword: jest.fn(
      async ({ service }: { service: string }) =>
        passwords.has(service) && { password: passwords.get(service) },
    ),
    setGenericPassword: jest.fn(
      async (_username: string, password: string, { service }: { service: string }) => {
        passwords.set(service, password);
        return { service };
      },
    ),
    resetGenericPassword: jest.fn(async ({ service }: { service: string }) => passwords.delete(service)),
  };
});
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn(() => ({})) },
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Expo's own mock returns undefined from every function.
jest.mock('expo-crypto', () => jest.requireActual('./fakeExpoCrypto'));
