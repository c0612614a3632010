import type { ThemeId } from '@saanjh/contracts/account/users';
import type { LanguageCode } from '@saanjh/contracts/languages';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { CrashReport } from '../../src/platform/crashReporter';
import type { LifecycleState } from '../../src/platform/device';
import type { LocalNotification } from '../../src/platform/notifications';
import type { PermissionKind, PermissionStatus } from '../../src/platform/permissions';
import type { TextFile } from '../../src/platform/sharing';

/** The state of the fake phone, which the panel and browser tests change. It survives a reload. */
export interface DeviceSettings {
  apiUrl: string | null;
  isOnline: boolean;
  lifecycleState: LifecycleState;
  clockOffsetMs: number;
  fontScale: number;
  isRightToLeft: boolean;
  appIcon: ThemeId;
  /** A missing kind is undetermined, and is granted when the app requests it. */
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
  biometrics: 'unavailable' | 'accepts' | 'rejects';
  languagesWithoutSpeech: LanguageCode[];
  /** How many photos the picker returns. Null opens the browser's file chooser. */
  pickedPhotoCount: number | null;
}

/** What the app has asked the fake phone to do since the page loaded. */
export interface DeviceLog {
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { showAt: string })[];
  copiedTexts: string[];
  sharedTexts: string[];
  sharedFiles: TextFile[];
  openedUrls: string[];
  spokenTexts: { text: string; language: LanguageCode }[];
  /** The language of the recogniser while it is listening. */
  listeningLanguage: LanguageCode | null;
  crashReports: CrashReport[];
  isContentProtected: boolean;
}

const INITIAL_SETTINGS: DeviceSettings = {
  apiUrl: null,
  isOnline: true,
  lifecycleState: 'active',
  clockOffsetMs: 0,
  fontScale: 1,
  isRightToLeft: false,
  appIcon: 'dawn',
  permissions: {},
  biometrics: 'accepts',
  languagesWithoutSpeech: ['sa'],
  pickedPhotoCount: null,
};

export const useDeviceSettings = create(persist(() => INITIAL_SETTINGS, { name: 'fakeDevice' }));

export const useDeviceLog = create<DeviceLog>(() => ({
  shownNotifications: [],
  scheduledNotifications: [],
  copiedTexts: [],
  sharedTexts: [],
  sharedFiles: [],
  openedUrls: [],
  spokenTexts: [],
  listeningLanguage: null,
  crashReports: [],
  isContentProtected: false,
}));

type DeviceLogLists = Omit<DeviceLog, 'listeningLanguage' | 'isContentProtected'>;

export function appendToLog<Name extends keyof DeviceLogLists>(
  listName: Name,
  entry: DeviceLogLists[Name][number],
): void {
  useDeviceLog.setState((log) => ({ [listName]: [...log[listName], entry] }));
}

/** Calls `listener` with the setting now, and after each change. */
export function watchSetting<Name extends keyof DeviceSettings>(
  name: Name,
  listener: (value: DeviceSettings[Name]) => void,
): () => void {
  listener(useDeviceSettings.getState()[name]);
  return useDeviceSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) listener(settings[name]);
  });
}
