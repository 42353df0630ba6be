export type VehiclesRoutes = {
  Vehicles: undefined;
  VehicleEdit: { vehicleId: string } | undefined;
};
