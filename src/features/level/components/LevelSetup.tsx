import Caravan from 'lucide-react-native/icons/caravan';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { CM_PER_LENGTH_UNIT } from '../../../lib/length';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { isTrailer, type Vehicle } from '../../vehicles/vehicle';
import { hasDimensions } from '../levelingSteps';
import { selectHitchPosition, selectLevelVehicles } from '../levelSelectors';
import { useStepOptions } from '../useStepOptions';

interface LevelSetupProps {
  vehicle: Vehicle;
  onOpenSheet: (sheetName: 'hitch' | 'blockHeight' | 'vehicle') => void;
}

/** The rows below the guide: hitch height, block height and the vehicle being leveled. */
export function LevelSetup({ vehicle, onOpenSheet }: LevelSetupProps): ReactNode {
  const navigation = useAppNavigation();
  const { blockHeightCm, lengthUnit, formatter } = useStepOptions();
  const hitchPosition = useAppSelector(selectHitchPosition);
  const hasOtherVehicles = useAppSelector(selectLevelVehicles).length > 1;
  const blockHeight = formatter.formatWithUnit(blockHeightCm / CM_PER_LENGTH_UNIT[lengthUnit], lengthUnit, 2);

  return (
    <RowCard>
      {isTrailer(vehicle.type) && (
        <ListRow
          icon={Link}
          title="Hitch height"
          detail={
            hitchPosition
              ? `Saved ${formatter.formatDateTime(hitchPosition.savedAt)}`
              : 'Save it when you unhitch'
          }
          onPress={() => onOpenSheet('hitch')}
        />
      )}
      {hasDimensions(vehicle) && (
        <ListRow
          icon={Layers}
          title="Block height"
          detail={`${blockHeight} for each layer`}
          onPress={() => onOpenSheet('blockHeight')}
        />
      )}
      <ListRow
        icon={Caravan}
        title={vehicle.name}
        detail={hasOtherVehicles ? 'Choose the rig to level' : 'Edit its dimensions'}
        onPress={() =>
          hasOtherVehicles
            ? onOpenSheet('vehicle')
            : navigation.navigate('VehicleEdit', { vehicleId: vehicle.id })
        }
      />
    </RowCard>
  );
}
