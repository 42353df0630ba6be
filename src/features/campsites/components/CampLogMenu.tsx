import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RowCard } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/overlays/Sheet';

export function CampLogMenu(): ReactNode {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openNewCampsite(): void {
    setIsOpen(false);
    navigation.navigate('NewCampsite');
  }

  function openFileImport(): void {
    setIsOpen(false);
    navigation.navigate('FileImport', { kind: 'campsites' });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon={Ellipsis}
        label="Add, import or export sites"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your sites" onClose={() => setIsOpen(false)}>
          <RowCard>
            <ListRow
              icon={MapPinPlus}
              title="Enter coordinates"
              detail="Or paste a map link"
              onPress={openNewCampsite}
            />
            <ListRow
              icon={ArrowDownUp}
              title="Import or export"
              detail="GPX, KML, KMZ or CSV"
              onPress={openFileImport}
            />
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
