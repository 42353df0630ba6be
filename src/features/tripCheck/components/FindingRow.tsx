import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Cog from 'lucide-react-native/icons/cog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { useToast } from '../../../ui/overlays/ToastProvider';
import type { Tone } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { getFindingKeys, type Finding } from '../finding';
import type { Trip } from '../trip';
import { dismissFindings, undoDismissals } from '../tripCheckCommands';
import { describeFinding } from '../tripText';

const APPEARANCES: Record<Finding['type'] | 'overdueTask', { icon: LucideIcon; tone: Tone }> = {
  overdueTask: { icon: TriangleAlert, tone: 'danger' },
  task: { icon: Clock, tone: 'warning' },
  restock: { icon: ShoppingBasket, tone: 'warning' },
  spare: { icon: Cog, tone: 'warning' },
  expiry: { icon: CalendarClock, tone: 'warning' },
  power: { icon: BatteryLow, tone: 'danger' },
};

export function FindingRow({ finding, trip }: { finding: Finding; trip: Trip }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { title, detail } = describeFinding(finding, trip, useFormatter());
  const isOverdue = finding.type === 'task' && finding.reason === 'overdue';

  function openResolvingScreen(): void {
    switch (finding.type) {
      case 'task':
        return navigation.navigate('TaskDetail', { taskId: finding.summary.task.id });
      case 'restock':
        return navigation.navigate('Restock');
      case 'spare':
      case 'expiry':
        return navigation.navigate('ItemEdit', { itemId: finding.item.id });
      case 'power':
        return navigation.navigate('Solar');
    }
  }

  async function dismissFinding(): Promise<void> {
    const outcome = await dispatch(dismissFindings(getFindingKeys(finding)));
    if (outcome.isCommitted)
      showToast({
        message: `Dismissed: ${title}`,
        onUndo: () => dispatch(undoDismissals(outcome.result)),
      });
  }

  return (
    <ListRow
      title={title}
      detail={detail}
      {...APPEARANCES[isOverdue ? 'overdueTask' : finding.type]}
      onPress={openResolvingScreen}
      action={
        <IconButton variant="plain" icon={EyeOff} label={`Dismiss ${title}`} onPress={dismissFinding} />
      }
    />
  );
}
