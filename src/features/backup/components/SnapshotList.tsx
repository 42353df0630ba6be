import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Spinner } from '../../../ui/Spinner';
import { useFormatter } from '../../../ui/useFormatter';
import { formatSnapshotFileName, type Snapshot } from '../snapshot';
import type { SnapshotListing } from '../useSnapshots';

const KIND_APPEARANCES = {
  daily: { label: 'Daily', icon: CalendarClock },
  import: { label: 'Before an import or restore', icon: Undo2 },
  recovery: { label: 'Last one before a recovery', icon: LifeBuoy },
};

interface SnapshotListProps {
  listing: SnapshotListing;
  emptyMessage: string;
  onSelect: (snapshot: Snapshot) => void;
}

export function SnapshotList({ listing, emptyMessage, onSelect }: SnapshotListProps): ReactNode {
  const { formatCount, formatDateTime } = useFormatter();

  if (listing === 'loading') return <Spinner label="Loading snapshots" />;
  if (listing === 'failed')
    return <Notice tone="danger" message="The snapshots could not be read. Restart the app and try again." />;
  if (listing.length === 0)
    return <Notice icon={CalendarClock} title="No snapshots yet" message={emptyMessage} />;

  return (
    <RowCard>
      {listing.map((snapshot) => {
        const { label, icon } = KIND_APPEARANCES[snapshot.kind];
        const counts = joinDetails([
          formatCount(snapshot.itemCount, 'item'),
          formatCount(snapshot.taskCount, 'task'),
          formatCount(snapshot.campsiteCount, 'site'),
        ]);
        return (
          <ListRow
            key={formatSnapshotFileName(snapshot)}
            icon={icon}
            title={formatDateTime(snapshot.timestamp)}
            detail={`${label}\n${counts}`}
            onPress={() => onSelect(snapshot)}
          />
        );
      })}
    </RowCard>
  );
}
