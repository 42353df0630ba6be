import Caravan from 'lucide-react-native/icons/caravan';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../../lib/localDate';
import type { RouteProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/position';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { useIsCompact } from '../../../ui/useIsCompact';
import { DEPARTURE_CHECKLIST_ID } from '../../checklists/checklist';
import { selectChecklistRuns } from '../../checklists/checklistSelectors';
import { CompassThumbnail } from '../../compass/components/CompassThumbnail';
import { DaylightSummary } from '../../compass/components/DaylightSummary';
import { useIsTorchOn } from '../../flashlight/useIsTorchOn';
import { LevelThumbnail } from '../../level/components/LevelThumbnail';
import { selectActiveVehicles } from '../../vehicles/vehiclesSelectors';
import { IconThumbnail, ToolTile } from '../components/ToolTile';
import { TripCheckRow } from '../components/TripCheckRow';

const MAX_VEHICLE_NAME_COUNT = 3;

export function ToolsScreen({ navigation }: RouteProps<'Tools'>): ReactNode {
  const { formatDate, formatCount } = useFormatter();
  const size = useIsCompact() ? 72 : 100;
  const lastRun = useAppSelector((state) => selectChecklistRuns(state, DEPARTURE_CHECKLIST_ID)[0]);
  const hasPosition = useAppSelector((state) => selectLastFix(state) !== undefined);
  const vehicles = useAppSelector(selectActiveVehicles);
  const isTorchOn = useIsTorchOn();
  const vehicleSummary =
    vehicles.length > MAX_VEHICLE_NAME_COUNT
      ? formatCount(vehicles.length, 'vehicle')
      : vehicles.map(({ name }) => name).join(', ');

  return (
    <Screen title="Tools" subtitle={<DaylightSummary />}>
      <ScrollArea>
        <View style={styles.grid}>
          <ToolTile
            title="Level"
            detail={
              vehicles.some((vehicle) => vehicle.trackWidthCm !== null)
                ? 'Blocks for each side'
                : 'Pitch and roll'
            }
            thumbnail={<LevelThumbnail size={size} />}
            onPress={() => navigation.navigate('Level')}
          />
          <ToolTile
            title="Departure checklist"
            detail={
              lastRun ? `Last done ${formatDate(toLocalDate(lastRun.completedAt))}` : 'Before you leave'
            }
            thumbnail={<IconThumbnail icon={ListChecks} size={size} />}
            onPress={() => navigation.navigate('Checklist')}
          />
          <ToolTile
            title="Compass"
            detail={hasPosition ? 'True north' : 'Magnetic north'}
            thumbnail={<CompassThumbnail size={size} />}
            onPress={() => navigation.navigate('Compass')}
          />
          <ToolTile
            title="Flashlight"
            detail={isTorchOn ? 'On' : 'Off'}
            thumbnail={<IconThumbnail icon={Flashlight} size={size} />}
            onPress={() => navigation.navigate('Flashlight')}
          />
        </View>
        <RowCard>
          <TripCheckRow />
          <ListRow
            icon={Caravan}
            title="My rig"
            detail={vehicleSummary || 'Add your vehicles and their meters'}
            onPress={() => navigation.navigate('Vehicles')}
          />
        </RowCard>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
