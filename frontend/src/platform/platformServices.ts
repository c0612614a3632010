import type { ComponentType } from 'react';
import type { AppShell, Clock, Device, Lifecycle, Network, ScreenReader } from './device';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { AuthBrowser, Biometrics } from './authentication';
import type { DateTimePickerProps, WebPageProps } from './components';
import type { CrashReporter } from './crashReporter';
import type { Files, PhotoPicker } from './files';
import type { Haptics } from './haptics';
import type { LocalNotifications, PushService } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';
import type { Cipher, KeyValueStore, SecretStore } from './storage';

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface PlatformServices {
  apiUrl: string;
  appShell: AppShell;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  authBrowser: AuthBrowser;
  biometrics: Biometrics;
  cipher: Cipher;
  clock: Clock;
  crashReporter: CrashReporter;
  device: Device;
  files: Files;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  localNotifications: LocalNotifications;
  network: Network;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  pushService: PushService;
  screenReader: ScreenReader;
  secretStore: SecretStore;
  sharing: Sharing;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
}

let installedServices: PlatformServices | undefined;

export function installPlatform(services: PlatformServices): void {
  installedServices = services;
}

export function getPlatform(): PlatformServices {
  if (!installedServices) throw new Error('getPlatform was called before installPlatform');
  return installedServices;
}
