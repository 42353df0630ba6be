import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { ChecklistRun } from '../checklist';

interface ChecklistProgressProps {
  checkedCount: number;
  itemCount: number;
  lastRun?: ChecklistRun;
}

export function ChecklistProgress({ checkedCount, itemCount, lastRun }: ChecklistProgressProps): ReactNode {
  const { formatDateTime } = useFormatter();
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Text variant="answer" color="onHeader">
          {checkedCount} of {itemCount}
        </Text>
        {lastRun && (
          <Text variant="detail" color="onHeaderMuted">
            Last done {formatDateTime(lastRun.completedAt)}
          </Text>
        )}
      </View>
      <ProgressBar
        fraction={checkedCount / Math.max(1, itemCount)}
        color="accent"
        trackColor="headerControl"
        height={8}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
