export type SettingsRoutes = {
  AccountDeletion: undefined;
  AppLanguage: undefined;
  CommunityRules: undefined;
  Licenses: undefined;
  NotificationSettings: undefined;
  PinRemoval: undefined;
  PinSetup: undefined;
  Settings: undefined;
  Theme: undefined;
  VibeLanguage: undefined;
};
