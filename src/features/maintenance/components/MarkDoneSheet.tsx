import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Notice } from '../../../ui/Notice';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { getMeterUnit, roundMeterValue } from '../../vehicles/meter';
import { completeTask, undoCompletion } from '../maintenanceCommands';
import { selectRequiredSpares, selectStatusContext, selectTaskSummary } from '../maintenanceSelectors';
import { selectCurrentMeter } from '../meterSelectors';
import type { RecordValues } from '../serviceRecord';
import { selectTaskRecords } from '../taskSelectors';
import { previewCompletion, type TaskSummary } from '../taskSummary';
import { describeDeduction, formatDueReading } from '../taskText';
import { RecordSheet } from './RecordSheet';

function CompletionForm({ summary, onClose }: { summary: TaskSummary; onClose: () => void }): ReactNode {
  const { task, vehicle } = summary;
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const formatter = useFormatter();
  const showToast = useToast();
  const context = useAppSelector(selectStatusContext);
  const records = useAppSelector((state) => selectTaskRecords(state, task.id));
  const currentMeter = useAppSelector((state) => selectCurrentMeter(state, task.vehicleId));
  const spares = useAppSelector((state) => selectRequiredSpares(state, task.id));
  const [initialValues] = useState<RecordValues>({
    doneAt: context.currentDate,
    odometer: currentMeter && roundMeterValue(currentMeter),
    odometerUnit: getMeterUnit(vehicle?.meterType ?? 'distance', context.distanceUnit),
    cost: null,
    note: null,
  });

  function describeNextDue(values: RecordValues): string {
    const { dueDate, meter } = previewCompletion({ task, vehicle, records, currentMeter }, values, context);
    const meterText = meter ? ` or at ${formatDueReading(meter, formatter)}` : '';
    return `Next due ${formatter.formatDate(dueDate)}${meterText}`;
  }

  async function saveCompletion(values: RecordValues): Promise<boolean> {
    // Otherwise the Undo of the previous completion would show where the sheet was, until the commit.
    showToast(null);
    const outcome = await dispatch(completeTask({ taskId: task.id, values }));
    if (!outcome.isCommitted) return false;
    haptics.trigger('success');
    showToast({ message: `${task.name} done`, onUndo: () => dispatch(undoCompletion(outcome.result)) });
    return true;
  }

  return (
    <RecordSheet
      task={task}
      initialValues={initialValues}
      getSubtitle={describeNextDue}
      submitButton={{ label: 'Mark done', icon: Check }}
      onSubmit={saveCompletion}
      onClose={onClose}
    >
      {spares.length > 0 && (
        <Notice
          tone={spares.some(({ item, quantity }) => item.quantity < quantity) ? 'warning' : 'primary'}
          icon={Package}
          message={spares
            .map(({ item, quantity }) => describeDeduction(item, quantity, formatter))
            .join('\n')}
        />
      )}
    </RecordSheet>
  );
}

export function MarkDoneSheet({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const summary = useAppSelector((state) => selectTaskSummary(state, taskId));
  return summary ? <CompletionForm summary={summary} onClose={onClose} /> : null;
}
