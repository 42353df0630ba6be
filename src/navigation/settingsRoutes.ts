export type SettingsRoutes = {
  Settings: undefined;
  About: undefined;
};
