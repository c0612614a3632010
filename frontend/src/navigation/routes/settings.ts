export type SettingsRoutes = {
  AppLanguage: undefined;
  CommunityRules: undefined;
  PinRemoval: undefined;
  PinSetup: undefined;
  Settings: undefined;
};
