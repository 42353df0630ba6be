import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Badge } from '../../../ui/Badge';
import { Button, ButtonRow } from '../../../ui/Button';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import { useFormatter } from '../../../ui/useFormatter';
import { EmptyCard } from '../components/EmptyCard';
import { HeaderValue } from '../components/HeaderValue';
import { MarkDoneSheet } from '../components/MarkDoneSheet';
import { RecordList } from '../components/RecordList';
import { STATUS_APPEARANCE } from '../components/statusAppearance';
import { TaskOverview } from '../components/TaskOverview';
import { selectTaskSummary } from '../maintenanceSelectors';
import { selectTaskRecords } from '../taskSelectors';
import { TASK_STATUS_LABELS } from '../taskStatus';
import { describeRemaining } from '../taskText';

export function TaskDetailScreen({ taskId }: { taskId: string }): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const summary = useAppSelector((state) => selectTaskSummary(state, taskId));
  const records = useAppSelector((state) => selectTaskRecords(state, taskId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!summary) return <MissingRecordScreen recordName="task" />;

  const { task, vehicle, status } = summary;
  const { tone, icon } = STATUS_APPEARANCE[status];
  const headerContent = vehicle?.isArchived ? (
    <Badge icon={Archive} label="Archived" />
  ) : (
    <HeaderValue text={describeRemaining(summary, formatter)}>
      <Badge tone={tone} icon={icon} label={TASK_STATUS_LABELS[status]} />
    </HeaderValue>
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Edit"
        variant="secondary"
        icon={Pencil}
        onPress={() => navigation.navigate('TaskEdit', { taskId })}
      />
      {!vehicle?.isArchived && <Button label="Mark done" icon={Check} onPress={() => setIsSheetOpen(true)} />}
    </ButtonRow>
  );
  return (
    <Screen title={task.name} subtitle={vehicle?.name} headerContent={headerContent} footer={footer}>
      <RecordList
        entries={records.map((record) => ({ task, record }))}
        titleField="date"
        header={<TaskOverview summary={summary} recordCount={records.length} />}
        emptyState={
          <EmptyCard message="No records yet. Each time you mark this task done, it is listed here." />
        }
      />
      {isSheetOpen && <MarkDoneSheet taskId={taskId} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
