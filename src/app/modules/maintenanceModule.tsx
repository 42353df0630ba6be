import { ReminderScheduler } from '../../features/maintenance/components/ReminderScheduler';
import { VehicleGuard } from '../../features/maintenance/components/VehicleGuard';
import { MaintenanceScreen } from '../../features/maintenance/screens/MaintenanceScreen';
import { MeterLogScreen } from '../../features/maintenance/screens/MeterLogScreen';
import { RemindersScreen } from '../../features/maintenance/screens/RemindersScreen';
import { ServiceHistoryScreen } from '../../features/maintenance/screens/ServiceHistoryScreen';
import { TaskDetailScreen } from '../../features/maintenance/screens/TaskDetailScreen';
import { TaskEditScreen } from '../../features/maintenance/screens/TaskEditScreen';
import { TaskTemplatesScreen } from '../../features/maintenance/screens/TaskTemplatesScreen';
import { VehicleDetailScreen } from '../../features/maintenance/screens/VehicleDetailScreen';
import type { MaintenanceRoutes } from '../../navigation/maintenanceRoutes';
import type { FeatureModule } from './featureModule';

export const maintenanceModule: FeatureModule<MaintenanceRoutes> = {
  screens: {
    Maintenance: MaintenanceScreen,
    TaskDetail: ({ route }) => <TaskDetailScreen taskId={route.params.taskId} />,
    TaskEdit: ({ route }) => <TaskEditScreen key={route.params?.taskId} {...route.params} />,
    TaskTemplates: ({ route }) => <TaskTemplatesScreen initialVehicleId={route.params?.vehicleId} />,
    Reminders: RemindersScreen,
    VehicleDetail: ({ route }) => <VehicleGuard {...route.params} screen={VehicleDetailScreen} />,
    ServiceHistory: ({ route }) => <VehicleGuard {...route.params} screen={ServiceHistoryScreen} />,
    MeterLog: ({ route }) => <VehicleGuard {...route.params} screen={MeterLogScreen} />,
  },
  BackgroundTask: ReminderScheduler,
};
