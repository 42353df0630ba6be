import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import type { Campsite } from '../campsite';
import { startVisit } from '../campsitesCommands';
import { selectActiveVisitStatus } from '../campsitesSelectors';
import { formatNightNumber } from '../openVisit';

interface NearbyCampsiteOptionsProps {
  campsite: Campsite;
  onOpenCampsite: () => void;
  onCreateCampsite: () => void;
}

export function NearbyCampsiteOptions({
  campsite,
  onOpenCampsite,
  onCreateCampsite,
}: NearbyCampsiteOptionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const activeStatus = useAppSelector((state) => selectActiveVisitStatus(state, campsite.id));

  async function startVisitAndOpen(): Promise<void> {
    // An active visit continues, because a second one would restart the count toward the stay limit.
    if (activeStatus || (await dispatch(startVisit(campsite.id))).isCommitted) onOpenCampsite();
  }

  return (
    <RowCard>
      <ListRow
        icon={Tent}
        title={activeStatus ? 'Still here' : 'Stayed here again'}
        detail={activeStatus ? formatNightNumber(activeStatus) : 'Starts a stay and counts your nights'}
        onPress={startVisitAndOpen}
      />
      <ListRow
        icon={MapPinPlus}
        title="New site"
        detail="Saves this spot separately"
        onPress={onCreateCampsite}
      />
    </RowCard>
  );
}
