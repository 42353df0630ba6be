import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Caravan from 'lucide-react-native/icons/caravan';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { Chip, ChipRow } from '../../../ui/Chip';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { selectActiveVehicles } from '../../vehicles/vehiclesSelectors';
import { useNotificationPermission } from '../useNotificationPermission';

interface DashboardChipsProps {
  /** Undefined for all vehicles. */
  vehicleId?: string;
  onSelectVehicle: (vehicleId?: string) => void;
}

export const DashboardChips = memo(function DashboardChips({
  vehicleId,
  onSelectVehicle,
}: DashboardChipsProps): ReactNode {
  const navigation = useAppNavigation();
  const vehicles = useAppSelector(selectActiveVehicles);
  const hasPermission = useNotificationPermission();
  return (
    <View style={FULL_WIDTH_STYLE}>
      {vehicles.length > 0 && (
        <ChipRow>
          {[{ id: undefined, name: 'All' }, ...vehicles].map(({ id, name }) => (
            <Chip
              key={id ?? ''}
              role="radio"
              label={name}
              isSelected={id === vehicleId}
              onPress={() => onSelectVehicle(id)}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow>
        <Chip label="My rig" icon={Caravan} onPress={() => navigation.navigate('Vehicles')} />
        <Chip
          label="Templates"
          icon={ListChecks}
          onPress={() => navigation.navigate('TaskTemplates', { vehicleId })}
        />
        <Chip
          label={hasPermission === false ? 'Reminders blocked' : 'Reminders'}
          icon={hasPermission ? Bell : BellOff}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ChipRow>
    </View>
  );
});
