import Archive from 'lucide-react-native/icons/archive';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Badge } from '../../../ui/Badge';
import { Button, ButtonRow } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import { MeterSheet } from '../../vehicles/components/MeterSheet';
import { formatMeterValue } from '../../vehicles/meter';
import { VEHICLE_TYPE_LABELS, type Vehicle } from '../../vehicles/vehicle';
import { EmptyCard } from '../components/EmptyCard';
import { HeaderValue } from '../components/HeaderValue';
import { TaskList } from '../components/TaskList';
import { VehicleActions } from '../components/VehicleActions';
import { selectVehicleTaskSummaries } from '../maintenanceSelectors';
import { selectCurrentMeter } from '../meterSelectors';
import { calculateTotalCost } from '../serviceHistory';
import { createTaskEntries } from '../taskList';
import { selectServiceHistory } from '../taskSelectors';

export function VehicleDetailScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { id: vehicleId, isArchived } = vehicle;
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const currentMeter = useAppSelector((state) => selectCurrentMeter(state, vehicleId));
  const summaries = useAppSelector((state) => selectVehicleTaskSummaries(state, vehicleId));
  const history = useAppSelector((state) => selectServiceHistory(state, vehicleId));
  const entries = useMemo(() => createTaskEntries(summaries), [summaries]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const totalCost = calculateTotalCost(history);
  const historyText = joinDetails([
    formatter.formatCount(history.length, 'record'),
    totalCost !== null && formatter.formatCurrency(totalCost),
  ]);
  const listHeader = (
    <View style={styles.listHeader}>
      <RowCard>
        <ListRow
          icon={ScrollText}
          title="Service history"
          detail={history.length === 0 ? 'No records yet' : historyText}
          onPress={() => navigation.navigate('ServiceHistory', { vehicleId })}
        />
        <ListRow
          icon={Gauge}
          title="Meter readings"
          detail="View or correct entries"
          onPress={() => navigation.navigate('MeterLog', { vehicleId })}
        />
      </RowCard>
      {!isArchived && (
        <ButtonRow>
          <Button
            label="Add task"
            variant="secondary"
            icon={Plus}
            onPress={() => navigation.navigate('TaskEdit', { vehicleId })}
          />
          <Button
            label="Templates"
            variant="secondary"
            icon={ListChecks}
            onPress={() => navigation.navigate('TaskTemplates', { vehicleId })}
          />
        </ButtonRow>
      )}
      <SectionHeader title="Tasks" detail={formatter.formatNumber(summaries.length)} />
    </View>
  );
  const headerContent = (
    <HeaderValue text={currentMeter ? formatMeterValue(currentMeter, formatter) : 'No reading yet'}>
      {isArchived && <Badge icon={Archive} label="Archived" />}
    </HeaderValue>
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Edit"
        variant="secondary"
        icon={Pencil}
        onPress={() => navigation.navigate('VehicleEdit', { vehicleId })}
      />
      {!isArchived && <Button label="Update meter" icon={Gauge} onPress={() => setIsSheetOpen(true)} />}
    </ButtonRow>
  );

  return (
    <Screen
      title={vehicle.name}
      subtitle={VEHICLE_TYPE_LABELS[vehicle.type]}
      headerContent={headerContent}
      footer={footer}
    >
      <TaskList
        entries={entries}
        hasVehicleNames={false}
        header={listHeader}
        footer={
          <VehicleActions vehicle={vehicle} taskCount={summaries.length} recordCount={history.length} />
        }
        emptyState={
          <EmptyCard
            message={
              isArchived ? 'No tasks.' : 'No tasks yet. Add one, or pick typical ones from the templates.'
            }
          />
        }
      />
      {isSheetOpen && (
        <MeterSheet vehicle={vehicle} currentMeter={currentMeter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: 12, paddingTop: 6, paddingBottom: 8 } });
