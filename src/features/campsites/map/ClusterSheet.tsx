import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { CardRow, RowCard } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import type { Campsite } from '../campsite';
import { useLocalityText } from '../towns/useLocalityText';

/** Above this count the rows are virtualized. */
const MAX_PLAIN_ROW_COUNT = 8;

interface ClusterSheetProps {
  campsites: readonly Campsite[];
  onOpenCampsite: (campsiteId: string) => void;
  onClose: () => void;
}

function MemberRow({ campsite, onPress }: { campsite: Campsite; onPress: () => void }): ReactNode {
  return <ListRow icon={MapPin} title={campsite.name} detail={useLocalityText(campsite)} onPress={onPress} />;
}

/** Lists campsites that are too close together for separate markers. */
export function ClusterSheet({ campsites, onOpenCampsite, onClose }: ClusterSheetProps): ReactNode {
  const { formatCount } = useFormatter();

  function renderRow(campsite: Campsite): ReactNode {
    function openCampsite(): void {
      onClose();
      onOpenCampsite(campsite.id);
    }
    return <MemberRow key={campsite.id} campsite={campsite} onPress={openCampsite} />;
  }

  const hasList = campsites.length > MAX_PLAIN_ROW_COUNT;
  return (
    <Sheet title={`${formatCount(campsites.length, 'site')} here`} onClose={onClose} hasList={hasList}>
      {hasList ? (
        <List
          data={campsites}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === campsites.length - 1}>
              {renderRow(item)}
            </CardRow>
          )}
        />
      ) : (
        <RowCard>{campsites.map(renderRow)}</RowCard>
      )}
    </Sheet>
  );
}
