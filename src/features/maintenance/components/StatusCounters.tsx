import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { TASK_STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '../taskStatus';
import { STATUS_APPEARANCE } from './statusAppearance';

interface StatusCountersProps {
  counts: Record<TaskStatus, number>;
  selectedStatus: TaskStatus | null;
  /** Receives null when the selected counter is pressed again. */
  onSelect: (status: TaskStatus | null) => void;
}

export function StatusCounters({ counts, selectedStatus, onSelect }: StatusCountersProps): ReactNode {
  const { colors, isNight, hasLargeText } = useTheme();
  const { formatNumber } = useFormatter();

  function renderCounter(status: TaskStatus): ReactNode {
    const { tone, icon } = STATUS_APPEARANCE[status];
    const isSelected = status === selectedStatus;
    // At night a solid tile would glare, so only its border marks the selection.
    const isSolid = isSelected && !isNight;
    const contentColor = isSolid ? 'onSolid' : tone;
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${formatNumber(counts[status])} ${TASK_STATUS_LABELS[status]}`}
        onPress={() => onSelect(isSelected ? null : status)}
        style={[
          styles.counter,
          hasLargeText ? styles.wideCounter : styles.tile,
          {
            backgroundColor: colors[isSolid ? tone : (`${tone}Tint` as const)],
            borderColor: colors[isSelected ? contentColor : 'tintBorder'],
          },
        ]}
      >
        <Text variant="answer" color={contentColor} numberOfLines={1}>
          {formatNumber(counts[status])}
        </Text>
        <Text variant="label" color={contentColor} numberOfLines={1}>
          {TASK_STATUS_LABELS[status]}
        </Text>
        <View style={hasLargeText ? styles.trailingIcon : styles.cornerIcon}>
          <Icon icon={icon} size={20} color={contentColor} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.counters, !hasLargeText && styles.row]}>{TASK_STATUSES.map(renderCounter)}</View>
  );
}

const styles = StyleSheet.create({
  counters: { gap: 8 },
  row: { flexDirection: 'row' },
  counter: { paddingHorizontal: 11, borderWidth: 1, borderRadius: RADIUS.control + 2 },
  tile: { flex: 1, paddingTop: 6, paddingBottom: 9, paddingRight: 2 },
  wideCounter: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cornerIcon: { position: 'absolute', top: 8, right: 8 },
  trailingIcon: { marginLeft: 'auto' },
});
