export type MaintenanceRoutes = {
  Maintenance: undefined;
  TaskDetail: { taskId: string };
  Reminders: undefined;
};
