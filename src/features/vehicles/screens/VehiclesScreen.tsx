import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../ui/FloatingButton';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import { MeterSheet } from '../components/MeterSheet';
import { TruckIllustration } from '../components/TruckIllustration';
import { VEHICLE_ICONS } from '../components/vehicleIcons';
import { formatMeterValue, type MeterValue } from '../meter';
import { VEHICLE_TYPE_LABELS, type Vehicle } from '../vehicle';
import { selectActiveVehicles, selectVehicles } from '../vehiclesSelectors';

interface VehiclesScreenProps {
  /** By vehicle id. It comes from the maintenance feature, because service records raise the meter. */
  currentMeters: ReadonlyMap<string, MeterValue | null>;
}

export function VehiclesScreen({ currentMeters }: VehiclesScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const vehicles = useAppSelector(selectVehicles);
  const activeVehicles = useAppSelector(selectActiveVehicles);
  const [meterVehicle, setMeterVehicle] = useState<Vehicle>();
  const archivedVehicles = vehicles.filter((vehicle) => vehicle.isArchived);
  const openNewVehicle = (): void => navigation.navigate('VehicleEdit');

  function renderVehicle(vehicle: Vehicle): ReactNode {
    const meter = currentMeters.get(vehicle.id);
    return (
      <ListRow
        key={vehicle.id}
        icon={VEHICLE_ICONS[vehicle.type]}
        title={vehicle.name}
        detail={joinDetails([VEHICLE_TYPE_LABELS[vehicle.type], meter && formatMeterValue(meter, formatter)])}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        action={
          !vehicle.isArchived && (
            <IconButton
              icon={Gauge}
              label={`Update meter of ${vehicle.name}`}
              onPress={() => setMeterVehicle(vehicle)}
            />
          )
        }
      />
    );
  }

  if (vehicles.length === 0) {
    return (
      <Screen title="My rig">
        <ScrollArea>
          <EmptyState
            illustration={<TruckIllustration />}
            title="No vehicles yet"
            message="Add your RV, tow vehicle or generator to service it by distance or hours, and to get leveling steps."
          >
            <Button label="Add vehicle" icon={Plus} onPress={openNewVehicle} />
            <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen title="My rig" subtitle={formatter.formatCount(activeVehicles.length, 'vehicle')}>
      <ScrollArea contentContainerStyle={styles.content}>
        {activeVehicles.length > 0 && <RowCard>{activeVehicles.map(renderVehicle)}</RowCard>}
        {archivedVehicles.length > 0 && (
          <Section title="Archived">
            <RowCard>{archivedVehicles.map(renderVehicle)}</RowCard>
          </Section>
        )}
      </ScrollArea>
      <FloatingButton label="Add vehicle" icon={Plus} onPress={openNewVehicle} />
      {meterVehicle && (
        <MeterSheet
          vehicle={meterVehicle}
          currentMeter={currentMeters.get(meterVehicle.id) ?? null}
          onClose={() => setMeterVehicle(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
