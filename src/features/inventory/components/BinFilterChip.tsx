import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Chip } from '../../../ui/Chip';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { useFormatter } from '../../../ui/useFormatter';
import { selectBins } from '../inventorySelectors';
import { filtersChanged, selectItemFilters } from '../inventorySlice';
import type { Bin } from '../itemIndex';
import { RenameBinSheet } from './RenameBinSheet';

function BinSheet({
  selectedBinId,
  onClose,
}: {
  selectedBinId: string | null;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatter();
  const binOptions = useAppSelector(selectBins).map(({ binId, itemIds }) => ({
    value: binId,
    label: binId,
    detail: formatCount(itemIds.length, 'item'),
  }));
  return (
    <OptionSheet<string | null>
      title="Filter by bin"
      options={[{ value: null, label: 'Any bin' }, ...binOptions]}
      selectedValue={selectedBinId}
      onSelect={(binId) => dispatch(filtersChanged({ binId }))}
      onClose={onClose}
    />
  );
}

/** The bin filter and, while a bin is selected, the chip that renames it. */
export function BinFilterChip(): ReactNode {
  const selectedBinId = useAppSelector((state) => selectItemFilters(state).binId);
  const selectedBin = useAppSelector((state) =>
    selectedBinId === null
      ? undefined
      : selectBins(state).find(({ binId }) => normalizeText(binId) === normalizeText(selectedBinId)),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [renamedBin, setRenamedBin] = useState<Bin>();

  return (
    <>
      <Chip
        icon={Archive}
        label={selectedBinId === null ? 'Any bin' : `Bin ${selectedBinId}`}
        isSelected={selectedBinId !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {selectedBin && <Chip icon={Pencil} label="Rename bin" onPress={() => setRenamedBin(selectedBin)} />}
      {isSheetOpen && <BinSheet selectedBinId={selectedBinId} onClose={() => setIsSheetOpen(false)} />}
      {renamedBin && <RenameBinSheet bin={renamedBin} onClose={() => setRenamedBin(undefined)} />}
    </>
  );
}
