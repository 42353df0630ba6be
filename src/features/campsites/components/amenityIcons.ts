import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Signal from 'lucide-react-native/icons/signal';
import Toilet from 'lucide-react-native/icons/toilet';
import Zap from 'lucide-react-native/icons/zap';
import type { Amenity } from '../campsite';

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  water: Droplet,
  electricity: Zap,
  dumpStation: Toilet,
  cellSignal: Signal,
};
