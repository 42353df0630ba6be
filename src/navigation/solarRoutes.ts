export type SolarRoutes = {
  Solar: undefined;
};
