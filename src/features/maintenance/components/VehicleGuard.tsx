import type { ComponentType, ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import type { Vehicle } from '../../vehicles/vehicle';
import { selectVehicleById } from '../../vehicles/vehiclesSelectors';

interface VehicleGuardProps {
  vehicleId: string;
  screen: ComponentType<{ vehicle: Vehicle }>;
}

/** Renders `screen` while the vehicle exists. */
export function VehicleGuard({ vehicleId, screen: VehicleScreen }: VehicleGuardProps): ReactNode {
  const vehicle = useAppSelector((state) => selectVehicleById(state, vehicleId));
  return vehicle ? <VehicleScreen vehicle={vehicle} /> : <MissingRecordScreen recordName="vehicle" />;
}
