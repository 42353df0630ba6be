import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import type { BackupRecords } from '../backupFormat';
import { selectRowCount } from '../backupSelectors';

const ENTITY_LABELS = Object.entries({
  items: 'Items',
  vehicles: 'Vehicles',
  maintenanceTasks: 'Tasks',
  serviceRecords: 'Service records',
  meterReadings: 'Meter readings',
  taskSpares: 'Linked spares',
  campsites: 'Sites',
  visits: 'Stays',
  solarProfiles: 'Solar profiles',
  loads: 'Solar loads',
  checklistItems: 'Checklist steps',
  checklistRuns: 'Completed checklists',
});

interface CountRowProps {
  label: string;
  currentCount: number;
  incomingCount: number;
}

function CountRow({ label, currentCount, incomingCount }: CountRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { hasLargeText } = useTheme();
  const isDecrease = incomingCount < currentCount;
  const columnStyle = hasLargeText ? styles.wideColumn : styles.column;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${currentCount} now, ${incomingCount} after the restore`}
      style={styles.row}
    >
      <Text style={hasLargeText ? styles.fullWidthLabel : styles.label}>{label}</Text>
      <View style={hasLargeText && styles.wideColumn}>
        <Text color="textMuted">{formatNumber(currentCount)}</Text>
      </View>
      <View style={columnStyle}>
        {isDecrease && <Icon icon={TriangleAlert} size={14} color="danger" />}
        <Text variant="rowTitle" color={isDecrease ? 'danger' : 'text'}>
          {formatNumber(incomingCount)}
        </Text>
      </View>
    </View>
  );
}

/** The number of records of each entity, now and after a restore of `records`. */
export function CountComparison({
  records,
  sourceName,
}: {
  records: BackupRecords;
  sourceName: string;
}): ReactNode {
  const columnStyle = useTheme().hasLargeText ? styles.wideColumn : styles.column;
  const currentCounts = useAppSelector(
    (state) => ENTITY_LABELS.map(([tableKey]) => selectRowCount(state, tableKey)),
    shallowEqual,
  );
  const rows = ENTITY_LABELS.map(([tableKey, label], index) => ({
    label,
    currentCount: currentCounts[index]!,
    incomingCount: records[tableKey]?.length ?? 0,
  })).filter((row) => row.currentCount + row.incomingCount > 0);

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        {['Now', sourceName].map((heading) => (
          <View key={heading} style={columnStyle}>
            <Text variant="section" color="textMuted">
              {heading}
            </Text>
          </View>
        ))}
      </View>
      <View role="list" style={styles.list}>
        {rows.map((row) => (
          <CountRow key={row.label} {...row} />
        ))}
      </View>
    </Card>
  );
}

const CELL = { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 5 } as const;

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1, paddingRight: 8 },
  fullWidthLabel: { width: '100%' },
  column: { ...CELL, width: 80 },
  wideColumn: { ...CELL, width: '50%' },
});
