import type { ReactNode } from 'react';
import { selectCurrentMeters, selectIsMeterInUse } from '../../features/maintenance/meterSelectors';
import { VehicleEditScreen } from '../../features/vehicles/screens/VehicleEditScreen';
import { VehiclesScreen } from '../../features/vehicles/screens/VehiclesScreen';
import type { RouteProps } from '../../navigation/routes';
import type { VehiclesRoutes } from '../../navigation/vehiclesRoutes';
import { useAppSelector } from '../../store/hooks';
import type { FeatureModule } from './featureModule';

function VehiclesRoute(): ReactNode {
  return <VehiclesScreen currentMeters={useAppSelector(selectCurrentMeters)} />;
}

function VehicleEditRoute({ route }: RouteProps<'VehicleEdit'>): ReactNode {
  const vehicleId = route.params?.vehicleId;
  const isMeterInUse = useAppSelector(
    (state) => vehicleId !== undefined && selectIsMeterInUse(state, vehicleId),
  );
  return <VehicleEditScreen key={vehicleId} vehicleId={vehicleId} isMeterTypeLocked={isMeterInUse} />;
}

export const vehiclesModule: FeatureModule<VehiclesRoutes> = {
  screens: { Vehicles: VehiclesRoute, VehicleEdit: VehicleEditRoute },
};
