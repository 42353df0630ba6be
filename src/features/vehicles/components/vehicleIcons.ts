import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Caravan from 'lucide-react-native/icons/caravan';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Van from 'lucide-react-native/icons/van';
import type { VehicleType } from '../vehicle';

export const VEHICLE_ICONS: Record<VehicleType, LucideIcon> = {
  motorhome: Bus,
  van: Van,
  travelTrailer: Caravan,
  fifthWheel: Caravan,
  towVehicle: Car,
  generator: PlugZap,
};
