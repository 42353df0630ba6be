export type MaintenanceRoutes = {
  Maintenance: undefined;
  TaskDetail: { taskId: string };
  /** Without `taskId` the task is new, and `vehicleId` preselects its vehicle. */
  TaskEdit: { taskId?: string; vehicleId?: string } | undefined;
  TaskTemplates: { vehicleId?: string } | undefined;
  Reminders: undefined;
  VehicleDetail: { vehicleId: string };
  ServiceHistory: { vehicleId: string };
  MeterLog: { vehicleId: string };
};
