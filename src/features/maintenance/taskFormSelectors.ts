import type { RootState } from '../../store/rootReducer';
import { selectDistanceUnit } from '../settings/settingsSelectors';
import { selectVehicles } from '../vehicles/vehiclesSelectors';
import { selectTaskSpares, selectTaskSummary } from './maintenanceSelectors';
import { NEW_TASK_VALUES } from './task';
import type { TaskFormContext } from './taskForm';

/** Without `taskId` the task is new, and belongs to `vehicleId` or else to the only active vehicle. */
export function selectTaskFormContext(
  state: RootState,
  taskId?: string,
  vehicleId?: string,
): TaskFormContext {
  const summary = taskId === undefined ? undefined : selectTaskSummary(state, taskId);
  const vehicles = selectVehicles(state).filter(
    ({ id, isArchived }) => !isArchived || id === summary?.task.vehicleId,
  );
  const defaultVehicleId = vehicleId ?? (vehicles.length === 1 ? vehicles[0]!.id : null);
  return {
    values: summary?.task ?? { ...NEW_TASK_VALUES, vehicleId: defaultVehicleId },
    spares: selectTaskSpares(state).filter((spare) => spare.taskId === taskId),
    lastDoneAt: summary?.lastDoneAt ?? null,
    vehicles,
    distanceUnit: selectDistanceUnit(state),
  };
}
