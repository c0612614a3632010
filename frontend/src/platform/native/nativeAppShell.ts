import type { ThemeId } from '@saanjh/contracts/account/users';
import { reloadAppAsync } from 'expo';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { I18nManager, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppShell } from '../device';
import { getLauncherIconModule } from './androidModules';
import { DEFAULT_ICON_THEME_ID, getAndroidAliasName, getIosIconName } from './appIconNames';

const MAX_BLUR_INTENSITY = 1;

// Android does not link expo-alternate-app-icons. Metro's inline requires load it only when this function runs.
async function setIosIcon(themeId: ThemeId): Promise<void> {
  const alternateIconName = themeId === DEFAULT_ICON_THEME_ID ? null : getIosIconName(themeId);
  // iOS announces an icon change with an alert, so skip a call that changes nothing.
  if (getAppIconName() !== alternateIconName) await setAlternateAppIcon(alternateIconName);
}

export const nativeAppShell: AppShell = {
  hideSplashScreen: () => BootSplash.hide({ fade: true }),

  async setAppIcon(themeId) {
    if (Platform.OS === 'android') getLauncherIconModule().selectAlias(getAndroidAliasName(themeId));
    else await setIosIcon(themeId);
  },

  async restartWithDirection(isRightToLeft) {
    // allowRTL(false) keeps a left-to-right app language unmirrored on a phone that is set to Urdu.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('Layout direction changed');
  },

  setScreenKeptAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),

  setContentProtected(isProtected) {
    // Android's FLAG_SECURE blanks the app switcher, and blocks screenshots too.
    if (Platform.OS === 'android') {
      return isProtected
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
