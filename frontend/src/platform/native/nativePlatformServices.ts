import type { PlatformServices } from '../platformServices';
import { nativeAppShell } from './nativeAppShell';
import { createNativeAudioPlayer, createNativeAudioRecorder } from './nativeAudio';
import { createNativeAuthBrowser } from './nativeAuthBrowser';
import { nativeBiometrics } from './nativeBiometrics';
import { nativeCipher } from './nativeCipher';
import { startCrashReporter } from './nativeCrashReporter';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeNetwork, nativeDevice, nativeLifecycle, nativeScreenReader } from './nativeDevice';
import { nativeFiles } from './nativeFiles';
import { nativeHaptics } from './nativeHaptics';
import { createNativeLocalNotifications } from './nativeLocalNotifications';
import { nativePermissions } from './nativePermissions';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativeSharing } from './nativeSharing';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { createNativeSpeechSynthesizer } from './nativeSpeechSynthesizer';
import { nativeKeyValueStore, nativeSecretStore } from './nativeStorage';
import { NativeWebPage } from './NativeWebPage';
import { createSocketPushService } from './socketPushService';

/** Call once, before the first render: crash handlers and notification listeners start here. */
export function createNativePlatformServices(apiUrl: string): PlatformServices {
  const crashReporter = startCrashReporter();
  return {
    apiUrl,
    appShell: nativeAppShell,
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(),
    authBrowser: createNativeAuthBrowser(apiUrl),
    biometrics: nativeBiometrics,
    cipher: nativeCipher,
    clock: { getCurrentTime: () => new Date() },
    crashReporter,
    device: nativeDevice,
    files: nativeFiles,
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    lifecycle: nativeLifecycle,
    localNotifications: createNativeLocalNotifications(),
    network: createNativeNetwork(),
    permissions: nativePermissions,
    photoPicker: nativePhotoPicker,
    pushService: createSocketPushService(),
    screenReader: nativeScreenReader,
    secretStore: nativeSecretStore,
    sharing: createNativeSharing(),
    speechRecognizer: createNativeSpeechRecognizer(),
    speechSynthesizer: createNativeSpeechSynthesizer(),
    DateTimePicker: NativeDateTimePicker,
    WebPage: NativeWebPage,
  };
}
