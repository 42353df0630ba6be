import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { PickerField } from '../../../ui/fields/PickerField';
import { selectCampsiteById } from '../../campsites/campsitesSelectors';
import { CampsitePickerSheet } from '../../campsites/components/CampsitePickerSheet';

interface DestinationFieldProps {
  campsiteId: string | null;
  onChange: (campsiteId: string | null) => void;
}

export function DestinationField({ campsiteId, onChange }: DestinationFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const campsite = useAppSelector((state) =>
    campsiteId === null ? undefined : selectCampsiteById(state, campsiteId),
  );
  return (
    <>
      <PickerField
        label="Destination"
        hint="Optional. The battery forecast follows the sun there."
        icon={MapPin}
        valueText={campsite?.name ?? null}
        onPress={() => setIsPickerOpen(true)}
      />
      {campsite && <Button label="Remove destination" variant="text" onPress={() => onChange(null)} />}
      {isPickerOpen && (
        <CampsitePickerSheet
          selectedId={campsiteId}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
