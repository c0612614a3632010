import type { Unsubscribe } from '../../platform/device';
import { getPlatform } from '../../platform/platformServices';
import { subscribeToForeground } from '../../store/deviceStatus';
import {
  getAppLanguage,
  getPreferences,
  getThemePreference,
  savePreferences,
  subscribeToPreferences,
} from '../../store/preferences';
import { queryClient } from '../api/queryClient';
import { applyAppLanguage } from '../appearance';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { combineSubscriptions } from '../subscriptions';
import { ACCOUNT_QUERY, updateAccount } from './account';

/** On a phone where nothing was chosen yet, takes the theme and language that the account uses elsewhere. */
async function adoptAccountPreferences(): Promise<void> {
  const account = queryClient.getQueryData(ACCOUNT_QUERY.queryKey);
  await savePreferences({ themeId: account?.themeId, language: account?.appLanguage, ...getPreferences() });
  await applyAppLanguage();
}

function uploadPreferences(): void {
  const account = queryClient.getQueryData(ACCOUNT_QUERY.queryKey);
  const timeZone = getPlatform().device.getTimeZone();
  const appLanguage = getAppLanguage();
  const themeId = getThemePreference();
  if (account?.timeZone === timeZone && account.appLanguage === appLanguage && account.themeId === themeId)
    return;
  updateAccount({ timeZone, appLanguage, themeId }).catch(reportUnexpectedError);
}

/** Keeps the account's time zone, language and theme equal to this phone's. */
export function startPreferenceSync(): Unsubscribe {
  adoptAccountPreferences().catch(reportUnexpectedError);
  return combineSubscriptions([
    subscribeToPreferences(uploadPreferences),
    subscribeToForeground(uploadPreferences),
    subscribeToServerEvent('ready', uploadPreferences),
  ]);
}
