import type { ThemePreference } from '@saanjh/contracts/account/users';
import { isRightToLeftLanguage, type LanguageCode } from '@saanjh/contracts/languages';
import { I18nManager } from 'react-native';
import { activateLanguage } from '../i18n/i18n';
import { getPlatform } from '../platform/platformServices';
import { getAppLanguage, getPreferences, savePreferences } from '../store/preferences';

/** True when switching to `language` changes the layout direction, which reloads the app. */
export function isRestartRequired(language: LanguageCode): boolean {
  return isRightToLeftLanguage(language) !== I18nManager.isRTL;
}

export async function applyAppLanguage(): Promise<void> {
  const language = getAppLanguage();
  await activateLanguage(language);
  const isRightToLeft = isRightToLeftLanguage(language);
  if (isRestartRequired(language) && getPreferences().isRightToLeftRequested !== isRightToLeft) {
    await savePreferences({ isRightToLeftRequested: isRightToLeft });
    await getPlatform().appShell.restartWithDirection(isRightToLeft);
  }
}

export async function changeAppLanguage(language: LanguageCode): Promise<void> {
  await savePreferences({ language });
  await applyAppLanguage();
}

/** Only a member's own choice changes the icon, because iOS announces each change with an alert. */
export async function changeTheme(themeId: ThemePreference): Promise<void> {
  await savePreferences({ themeId });
  await getPlatform().appShell.setAppIcon(themeId === 'system' ? 'dawn' : themeId);
}
