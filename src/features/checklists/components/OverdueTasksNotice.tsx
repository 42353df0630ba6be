import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatNameList } from '../../../lib/formatNameList';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useFormatter } from '../../../ui/useFormatter';
import { selectTaskSummaries } from '../../maintenance/maintenanceSelectors';

const MAX_NAME_COUNT = 3;

/** One row, so that the checklist itself stays in view however many tasks are overdue. */
export function OverdueTasksNotice(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const tasks = useAppSelector(selectTaskSummaries).flatMap(({ task, status }) =>
    status === 'overdue' ? [task] : [],
  );
  const [firstTask] = tasks;
  if (!firstTask) return null;

  const names = tasks.map((task) => task.name);
  const rowProps =
    tasks.length === 1
      ? {
          title: firstTask.name,
          detail: 'Service is overdue',
          onPress: () => navigation.navigate('TaskDetail', { taskId: firstTask.id }),
        }
      : {
          title: `${formatter.formatNumber(tasks.length)} tasks overdue`,
          detail: formatNameList(names, MAX_NAME_COUNT, formatter),
          onPress: () => navigation.navigate('Maintenance'),
        };
  return (
    <RowCard>
      <ListRow icon={TriangleAlert} tone="danger" maxDetailLineCount={3} {...rowProps} />
    </RowCard>
  );
}
