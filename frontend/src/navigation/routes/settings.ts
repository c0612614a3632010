export type SettingsRoutes = {
  AppLanguage: undefined;
  CommunityRules: undefined;
  Settings: undefined;
};
