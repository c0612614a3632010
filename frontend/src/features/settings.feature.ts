import { withLockGate } from '../components/lock/LockGate';
import { PinRemovalScreen } from '../screens/lock/PinRemovalScreen';
import { PinSetupScreen } from '../screens/lock/PinSetupScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { AppLanguageScreen } from '../screens/settings/AppLanguageScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ThemeScreen } from '../screens/settings/ThemeScreen';
import { VibeLanguageScreen } from '../screens/settings/VibeLanguageScreen';
import { startLockSession } from '../services/lock/lockSession';
import { watchAccountDeletion } from '../services/settings/accountDeletion';
import { combineSubscriptions } from '../services/subscriptions';
import { MODAL_SCREEN_OPTIONS, type AppFeature } from './appFeature';

export const settingsFeature: AppFeature = {
  screens: {
    AccountDeletion: { component: withLockGate(AccountDeletionScreen) },
    Licenses: { component: LicensesScreen },
    NotificationSettings: { component: NotificationSettingsScreen },
    PinRemoval: { component: PinRemovalScreen, options: MODAL_SCREEN_OPTIONS },
    PinSetup: { component: PinSetupScreen, options: MODAL_SCREEN_OPTIONS },
    Settings: { component: SettingsScreen },
    Theme: { component: ThemeScreen },
    VibeLanguage: { component: VibeLanguageScreen },
  },
  publicScreens: {
    AppLanguage: { component: AppLanguageScreen },
    CommunityRules: { component: CommunityRulesScreen },
  },
  startSession: () => combineSubscriptions([startLockSession(), watchAccountDeletion()]),
};
