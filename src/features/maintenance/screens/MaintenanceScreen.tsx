import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { FloatingButton } from '../../../ui/FloatingButton';
import { SignpostIllustration } from '../../../ui/illustrations/SignpostIllustration';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useTheme } from '../../../ui/theme';
import { useIsCompact } from '../../../ui/useIsCompact';
import { selectActiveVehicles } from '../../vehicles/vehiclesSelectors';
import { DashboardChips } from '../components/DashboardChips';
import { StatusCounters } from '../components/StatusCounters';
import { TaskList } from '../components/TaskList';
import { ToolboxIllustration } from '../components/ToolboxIllustration';
import { selectTaskSummaries } from '../maintenanceSelectors';
import { countByStatus, createStatusSections } from '../taskList';
import { TASK_STATUS_LABELS, type TaskStatus } from '../taskStatus';

function EmptyDashboard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Maintenance" subtitle="Keep the rig ready to roll">
      <ScrollArea>
        <EmptyState
          illustration={<ToolboxIllustration />}
          title="No tasks yet"
          message="Add your first task, like an oil change or a seal check. You will see when it comes due."
        >
          <Button label="Add task" icon={Plus} onPress={() => navigation.navigate('TaskEdit')} />
          <ButtonRow>
            <Button
              label="Templates"
              variant="secondary"
              onPress={() => navigation.navigate('TaskTemplates')}
            />
            <Button label="My rig" variant="secondary" onPress={() => navigation.navigate('Vehicles')} />
          </ButtonRow>
          <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}

function Dashboard(): ReactNode {
  const navigation = useAppNavigation();
  const { hasLargeText } = useTheme();
  const isCompact = useIsCompact();
  const summaries = useAppSelector(selectTaskSummaries);
  const vehicles = useAppSelector(selectActiveVehicles);
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const [selectedVehicleId, setSelectedVehicleId] = useState<string>();
  // The selected vehicle can be archived or deleted on another screen.
  const vehicle = vehicles.find(({ id }) => id === selectedVehicleId);
  const vehicleId = vehicle?.id;

  const vehicleSummaries = useMemo(
    () => summaries.filter(({ task }) => vehicleId === undefined || task.vehicleId === vehicleId),
    [summaries, vehicleId],
  );
  const entries = useMemo(
    () =>
      createStatusSections(
        vehicleSummaries.filter((summary) => status === null || summary.status === status),
      ),
    [vehicleSummaries, status],
  );

  function clearFilters(): void {
    setStatus(null);
    setSelectedVehicleId(undefined);
  }

  function addTask(): void {
    navigation.navigate('TaskEdit', { vehicleId });
  }

  const nextTask = vehicleSummaries[0]?.task;
  const counters = (
    <StatusCounters counts={countByStatus(vehicleSummaries)} selectedStatus={status} onSelect={setStatus} />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {hasLargeText && counters}
      <DashboardChips vehicleId={vehicleId} onSelectVehicle={setSelectedVehicleId} />
    </View>
  );
  const statusText = status === null ? '' : ` that are ${TASK_STATUS_LABELS[status]}`;
  const emptyState = (
    <EmptyState
      illustration={!isCompact && <SignpostIllustration />}
      title="No matches"
      message={`${vehicle ? `${vehicle.name} has` : 'You have'} no tasks${statusText}.`}
    >
      <Button label="Clear filters" variant="secondary" onPress={clearFilters} />
      <Button label="Add task" variant="text" icon={Plus} onPress={addTask} />
    </EmptyState>
  );
  return (
    <Screen
      title="Maintenance"
      subtitle={nextTask ? `Next up: ${nextTask.name}` : 'No tasks for this vehicle'}
      headerContent={!hasLargeText && counters}
    >
      <TaskList
        entries={entries}
        header={listHeader}
        emptyState={emptyState}
        scrollResetKey={`${status}:${vehicleId}`}
      />
      {entries.length > 0 && <FloatingButton label="Add task" icon={Plus} onPress={addTask} />}
    </Screen>
  );
}

export function MaintenanceScreen(): ReactNode {
  const hasTasks = useAppSelector((state) => selectTaskSummaries(state).length > 0);
  return hasTasks ? <Dashboard /> : <EmptyDashboard />;
}

const styles = StyleSheet.create({ listHeader: { gap: 8 } });
