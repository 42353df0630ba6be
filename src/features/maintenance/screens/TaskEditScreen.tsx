import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { TaskFields } from '../components/TaskFields';
import { addTasks, deleteTask, updateTask } from '../maintenanceCommands';
import { createTaskFormSchema, toTaskFormInput } from '../taskForm';
import { selectTaskFormContext } from '../taskFormSelectors';
import { selectTaskById, selectTaskRecords } from '../taskSelectors';

interface TaskEditScreenProps {
  /** Undefined for a new task. */
  taskId?: string;
  /** The preselected vehicle of a new task. */
  vehicleId?: string;
}

function TaskForm({ taskId, vehicleId }: TaskEditScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const records = useAppSelector((state) => selectTaskRecords(state, taskId ?? ''));
  const [context] = useState(() => selectTaskFormContext(store.getState(), taskId, vehicleId));
  const schema = useMemo(() => createTaskFormSchema(context, decimalSeparator), [context, decimalSeparator]);
  const form = useZodForm(schema, toTaskFormInput(context, formatter));
  const submitForm = useFormSubmit(form);
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const recordsText = formatter.formatCount(records.length, 'service record');

  async function confirmVehicleChange(nextVehicleId: string | null): Promise<boolean> {
    const vehicle = context.vehicles.find(({ id }) => id === context.values.vehicleId);
    if (!vehicle || vehicle.id === nextVehicleId || records.length === 0) return true;
    return requestConfirmation({
      title: 'Move its history too?',
      message: `The history of ${vehicle.name} will lose this task’s ${recordsText}. To keep it whole, add a new task instead.`,
      confirmLabel: 'Move',
    });
  }

  function saveTask(): Promise<void> {
    return submitForm(async (output) => {
      if (!(await confirmVehicleChange(output.values.vehicleId))) return false;
      const { isCommitted } = await dispatch(
        taskId === undefined ? addTasks([output]) : updateTask({ taskId, ...output }),
      );
      if (isCommitted) leaveScreen();
      return isCommitted;
    });
  }

  async function confirmAndDelete(deletedTaskId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${context.values.name}?`,
      message: `This removes the task${records.length > 0 ? ` and its ${recordsText}` : ''}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaves this form and the task's detail before either can show the task as missing.
    leaveScreen(() => navigation.pop(2));
    await dispatch(deleteTask(deletedTaskId));
  }

  return (
    <Screen
      title={taskId === undefined ? 'New task' : 'Edit task'}
      footer={<Button label="Save" onPress={saveTask} />}
    >
      <ScrollArea>
        <TaskFields form={form} context={context} records={records} />
        {taskId !== undefined && (
          <Button
            label="Delete task"
            variant="dangerText"
            icon={Trash}
            onPress={() => confirmAndDelete(taskId)}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}

export function TaskEditScreen({ taskId, vehicleId }: TaskEditScreenProps): ReactNode {
  const isMissing = useAppSelector((state) => taskId !== undefined && !selectTaskById(state, taskId));
  return isMissing ? (
    <MissingRecordScreen recordName="task" />
  ) : (
    <TaskForm taskId={taskId} vehicleId={vehicleId} />
  );
}
