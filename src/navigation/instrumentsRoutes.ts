export type InstrumentsRoutes = {
  Level: undefined;
  Compass: undefined;
  Flashlight: undefined;
};
