import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListRow } from '../../../ui/ListRow';
import type { TripSection } from '../finding';
import type { SectionStatus } from '../tripReport';

const SECTION_CONTENT = {
  service: {
    passed: { title: 'No service due', detail: 'Nothing comes due before you return' },
    noDataDetail: 'You have no maintenance tasks yet',
    routeName: 'Maintenance',
  },
  supplies: {
    passed: { title: 'Stocked up', detail: 'Nothing is low or expires before you return' },
    noDataDetail: 'Your inventory is empty',
    routeName: 'Inventory',
  },
  power: {
    passed: { title: 'Battery lasts the trip', detail: 'By the hourly forecast' },
    noDataDetail: 'Add your battery and loads in Solar',
    routeName: 'Solar',
  },
} as const;

/** The row of a section that lists no finding. */
export function SectionStatusRow({
  section,
  status,
}: {
  section: TripSection;
  status: SectionStatus;
}): ReactNode {
  const navigation = useAppNavigation();
  const { passed, noDataDetail, routeName } = SECTION_CONTENT[section];
  switch (status) {
    case 'passed':
      return <ListRow icon={CircleCheck} tone="success" {...passed} />;
    case 'dismissed':
      return <ListRow icon={EyeOff} title="Dismissed for this trip" />;
    case 'shorePower':
      return (
        <ListRow icon={PlugZap} tone="success" title="On shore power" detail="The battery was not checked" />
      );
    case 'noData':
      return (
        <ListRow
          icon={CircleDashed}
          title="Not checked"
          detail={noDataDetail}
          onPress={() => navigation.navigate(routeName)}
        />
      );
  }
}
