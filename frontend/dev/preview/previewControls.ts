import type { ThemePreference } from '@saanjh/contracts/account/users';
import { isRightToLeftLanguage, type LanguageCode } from '@saanjh/contracts/languages';
import { navigationRef } from '../../src/navigation/navigationRef';
import { changeAppLanguage } from '../../src/services/appearance';
import { savePreferences } from '../../src/store/preferences';
import { useDeviceLog, useDeviceSettings } from '../fakes/fakeDevice';
import { countFakeFiles } from '../fakes/fakeFiles';
import { FakePushService, pressNotification } from '../fakes/fakeNotifications';
import { speakToRecognizer } from '../fakes/fakeSpeech';
import { fakeKeyValueStore } from '../fakes/fakeStorage';

/** What the panel and browser tests can do to the fake phone, as `window.preview`. */
export const previewControls = {
  settingsStore: useDeviceSettings,
  logStore: useDeviceLog,
  navigationRef,
  emitPush: FakePushService.emitMessage,
  countFakeFiles,
  pressNotification,
  speakToRecognizer,
  /** Changes theme and language with no reload, so that one screenshot scenario serves them all. */
  async setAppearance(themeId: ThemePreference, language: LanguageCode): Promise<void> {
    useDeviceSettings.setState({ isRightToLeft: isRightToLeftLanguage(language) });
    await Promise.all([savePreferences({ themeId }), changeAppLanguage(language)]);
  },
  /** Every key and value that a phone would hold in AsyncStorage. */
  async readStorage(): Promise<string> {
    const keys = [...(await fakeKeyValueStore.listKeys())];
    return JSON.stringify([keys, await fakeKeyValueStore.getItems(keys)]);
  },
};

export type PreviewControls = typeof previewControls;

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
