import type { Permissions } from '../../src/platform/permissions';
import type { PlatformServices } from '../../src/platform/platformServices';
import { version } from '../../package.json';
import { fakeAudioPlayer, fakeAudioRecorder } from './fakeAudio';
import { fakeAuthBrowser } from './fakeAuthBrowser';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { appendToLog, useDeviceLog, useDeviceSettings, watchSetting } from './fakeDevice';
import { fakeFiles } from './fakeFiles';
import { fakeLocalNotifications, FakePushService } from './fakeNotifications';
import { fakePhotoPicker } from './fakePhotoPicker';
import { fakeSpeechRecognizer, fakeSpeechSynthesizer } from './fakeSpeech';
import { fakeKeyValueStore, fakeSecretStore } from './fakeStorage';
import { FakeWebPage } from './FakeWebPage';
import { webCipher } from './webCipher';

const getSettings = useDeviceSettings.getState;

const fakePermissions: Permissions = {
  getStatus: async (kind) => getSettings().permissions[kind] ?? 'undetermined',
  async requestPermission(kind) {
    const status = getSettings().permissions[kind] === 'denied' ? 'denied' : 'granted';
    useDeviceSettings.setState({ permissions: { ...getSettings().permissions, [kind]: status } });
    return status;
  },
  openSettings: async () => appendToLog('openedUrls', 'app-settings:'),
};

export function createFakePlatformServices(apiUrl: string): PlatformServices {
  const checkBiometrics = async (): Promise<boolean> => getSettings().biometrics === 'accepts';
  return {
    apiUrl,
    appShell: {
      hideSplashScreen: async () => document.getElementById('splash')?.remove(),
      setAppIcon: async (appIcon) => void useDeviceSettings.setState({ appIcon }),
      async restartWithDirection(isRightToLeft) {
        useDeviceSettings.setState({ isRightToLeft });
        location.reload();
      },
      setScreenKeptAwake: () => Promise.resolve(),
      setContentProtected: async (isContentProtected) => useDeviceLog.setState({ isContentProtected }),
    },
    audioPlayer: fakeAudioPlayer,
    audioRecorder: fakeAudioRecorder,
    authBrowser: fakeAuthBrowser,
    biometrics: {
      isAvailable: async () => getSettings().biometrics !== 'unavailable',
      enrollUser: checkBiometrics,
      authenticateUser: checkBiometrics,
      removeEnrollment: async () => undefined,
    },
    cipher: webCipher,
    clock: { getCurrentTime: () => new Date(Date.now() + getSettings().clockOffsetMs) },
    crashReporter: {
      sendReport(report) {
        appendToLog('crashReports', report);
        console.error('Crash report', JSON.stringify(report));
      },
    },
    device: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getPreferredLanguages: () => navigator.languages.map((tag) => tag.slice(0, 2)),
      getAppVersion: () => version,
    },
    files: fakeFiles,
    haptics: { playHaptic: () => undefined },
    keyValueStore: fakeKeyValueStore,
    lifecycle: { subscribe: (listener) => watchSetting('lifecycleState', listener) },
    localNotifications: fakeLocalNotifications,
    network: { subscribe: (listener) => watchSetting('isOnline', listener) },
    permissions: fakePermissions,
    photoPicker: fakePhotoPicker,
    pushService: new FakePushService(),
    screenReader: { subscribe: () => () => undefined },
    secretStore: fakeSecretStore,
    sharing: {
      copyText: (text) => appendToLog('copiedTexts', text),
      shareText: async (text) => appendToLog('sharedTexts', text),
      async shareTextFile(file) {
        appendToLog('sharedFiles', file);
        return true;
      },
      openExternalUrl: async (url) => appendToLog('openedUrls', url),
    },
    speechRecognizer: fakeSpeechRecognizer,
    speechSynthesizer: fakeSpeechSynthesizer,
    DateTimePicker: FakeDateTimePicker,
    WebPage: FakeWebPage,
  };
}
