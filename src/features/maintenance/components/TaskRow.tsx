import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Badge } from '../../../ui/Badge';
import { CardRow } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateDateProgress, getLimitingMeter, type TaskSummary } from '../taskSummary';
import { describeDue, describeLastDone, describeRemaining } from '../taskText';
import { STATUS_APPEARANCE } from './statusAppearance';

interface TaskRowProps {
  summary: TaskSummary;
  hasVehicleName: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (taskId: string) => void;
  onMarkDone: (taskId: string) => void;
}

export const TaskRow = memo(function TaskRow({
  summary,
  hasVehicleName,
  isFirst,
  isLast,
  onOpen,
  onMarkDone,
}: TaskRowProps): ReactNode {
  const formatter = useFormatter();
  const { hasLargeText } = useTheme();
  const currentDate = useAppSelector(selectCurrentDate);
  const { task, vehicle, status, lastDoneAt } = summary;
  const { tone, barColor } = STATUS_APPEARANCE[status];
  const isActive = !vehicle?.isArchived;
  const hasLastDoneText = !isActive || lastDoneAt === null || lastDoneAt === currentDate;
  const detail = joinDetails([
    hasVehicleName && vehicle?.name,
    hasLastDoneText && describeLastDone(lastDoneAt, currentDate, formatter),
    isActive && describeDue(summary, formatter),
  ]);

  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      <Touchable onPress={() => onOpen(task.id)} style={styles.summary}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle" numberOfLines={hasLargeText ? 3 : 2} style={styles.title}>
            {task.name}
          </Text>
          {isActive && <Badge tone={tone} label={describeRemaining(summary, formatter)} />}
        </View>
        <Text variant="detail" color="textMuted">
          {detail.charAt(0).toUpperCase() + detail.slice(1)}
        </Text>
        {isActive && (
          <ProgressBar
            fraction={getLimitingMeter(summary)?.progress ?? calculateDateProgress(summary)}
            color={barColor}
          />
        )}
      </Touchable>
      {isActive && (
        <IconButton icon={Check} label={`Mark ${task.name} done`} onPress={() => onMarkDone(task.id)} />
      )}
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 14, paddingRight: 10 },
  summary: { flex: 1, gap: 4, paddingVertical: 12 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  title: { maxWidth: '100%' },
});
