import type { LucideIcon } from 'lucide-react-native';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Cog from 'lucide-react-native/icons/cog';
import Hammer from 'lucide-react-native/icons/hammer';
import Shapes from 'lucide-react-native/icons/shapes';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ItemCategory } from '../item';

export const CATEGORY_ICONS: Record<ItemCategory, LucideIcon> = {
  Food: Utensils,
  Tools: Hammer,
  Spares: Cog,
  Medical: BriefcaseMedical,
  Other: Shapes,
};
