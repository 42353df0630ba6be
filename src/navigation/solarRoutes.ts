/** `isFirstSetup` adds a button that leads to the next step. */
type SetupStepParams = { isFirstSetup: true } | undefined;

export type SolarRoutes = {
  Solar: undefined;
  SolarBattery: SetupStepParams;
  SolarPanels: SetupStepParams;
  SolarLoads: SetupStepParams;
  SolarLoadEdit: { loadId: string } | undefined;
  SolarProfiles: undefined;
};
