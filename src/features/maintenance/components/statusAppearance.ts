import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ColorToken, Tone } from '../../../ui/theme';
import type { TaskStatus } from '../taskStatus';

export const STATUS_APPEARANCE: Record<TaskStatus, { tone: Tone; barColor: ColorToken; icon: LucideIcon }> = {
  overdue: { tone: 'danger', barColor: 'danger', icon: TriangleAlert },
  dueSoon: { tone: 'warning', barColor: 'accent', icon: Clock },
  onTrack: { tone: 'success', barColor: 'success', icon: CircleCheck },
};
