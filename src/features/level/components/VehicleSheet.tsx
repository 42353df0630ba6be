import type { ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { VEHICLE_TYPE_LABELS } from '../../vehicles/vehicle';
import { updateLevelSettings } from '../levelCommands';
import { hasDimensions } from '../levelingSteps';
import { selectLevelVehicle, selectLevelVehicles } from '../levelSelectors';

export function VehicleSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const vehicles = useAppSelector(selectLevelVehicles);
  const selectedVehicle = useAppSelector(selectLevelVehicle);
  return (
    <OptionSheet
      title="Rig to level"
      options={vehicles.map((vehicle) => ({
        value: vehicle.id,
        label: vehicle.name,
        detail: joinDetails([
          VEHICLE_TYPE_LABELS[vehicle.type],
          !hasDimensions(vehicle) && 'No dimensions yet',
        ]),
      }))}
      selectedValue={selectedVehicle?.id}
      onSelect={(vehicleId) => dispatch(updateLevelSettings({ vehicleId }))}
      onClose={onClose}
    />
  );
}
