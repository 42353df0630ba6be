import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { selectStatusContext } from '../maintenanceSelectors';
import type { TaskStatus } from '../taskStatus';
import { calculateDateProgress, type TaskSummary } from '../taskSummary';
import {
  describeBaseline,
  describeDaysRemaining,
  describeInterval,
  describeLastDone,
  describeMeterRemaining,
  formatDueReading,
} from '../taskText';
import { STATUS_APPEARANCE } from './statusAppearance';

interface DueLineProps {
  dueText: string;
  /** Omitted when the header shows the same text. */
  remainingText?: string;
  caption?: string;
  progress: number;
  status: TaskStatus;
}

function DueLine({ dueText, remainingText, caption, progress, status }: DueLineProps): ReactNode {
  const { tone, barColor } = STATUS_APPEARANCE[status];
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Text variant="quantity">{dueText}</Text>
        {remainingText !== undefined && (
          <Text variant="label" color={tone} style={styles.text}>
            {remainingText}
          </Text>
        )}
      </View>
      <ProgressBar fraction={progress} color={barColor} />
      {caption !== undefined && (
        <Text variant="detail" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

export function ScheduleCard({ summary }: { summary: TaskSummary }): ReactNode {
  const formatter = useFormatter();
  const { currentDate, distanceUnit } = useAppSelector(selectStatusContext);
  const { task, meter } = summary;
  return (
    <Card>
      <Text variant="section" color="textMuted">
        {meter ? 'Next due, whichever comes first' : 'Next due'}
      </Text>
      <DueLine
        dueText={formatter.formatFullDate(summary.dueDate)}
        remainingText={meter ? describeDaysRemaining(summary.daysRemaining, formatter) : undefined}
        progress={calculateDateProgress(summary)}
        status={summary.dateStatus}
      />
      {meter && (
        <DueLine
          dueText={formatDueReading(meter, formatter)}
          remainingText={describeMeterRemaining(meter, formatter)}
          caption={describeBaseline(meter.baseline, distanceUnit, formatter)}
          progress={meter.progress}
          status={meter.status}
        />
      )}
      <View style={styles.texts}>
        <Text variant="detail" color="textMuted" style={styles.text}>
          {describeInterval(task, distanceUnit, formatter)}
        </Text>
        <Text variant="detail" color="textMuted" style={styles.text}>
          {describeLastDone(summary.lastDoneAt, currentDate, formatter)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, paddingBottom: 4 },
  text: { flexShrink: 1 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
