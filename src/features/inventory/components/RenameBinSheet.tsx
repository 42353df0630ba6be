import type { ReactNode } from 'react';
import { nameSchema } from '../../../lib/fieldSchemas';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { moveItemsToBin } from '../inventoryCommands';
import { selectBins } from '../inventorySelectors';
import { filtersChanged } from '../inventorySlice';
import type { Bin } from '../itemIndex';

export function RenameBinSheet({ bin, onClose }: { bin: Bin; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const otherBins = useAppSelector(selectBins).filter(({ binId }) => binId !== bin.binId);

  function confirmMerge(targetBin: Bin): Promise<boolean> {
    return requestConfirmation({
      title: `Merge into ${targetBin.binId}?`,
      message: `That bin already holds ${formatCount(targetBin.itemIds.length, 'item')}. The two bins will become one.`,
      confirmLabel: 'Merge',
    });
  }

  async function renameBin(enteredBinId: string): Promise<boolean> {
    const existingBin = otherBins.find(({ binId }) => normalizeText(binId) === normalizeText(enteredBinId));
    if (existingBin && !(await confirmMerge(existingBin))) return false;
    const binId = existingBin?.binId ?? enteredBinId;
    const { isCommitted } = await dispatch(moveItemsToBin({ itemIds: bin.itemIds, binId }));
    if (isCommitted) dispatch(filtersChanged({ binId }));
    return isCommitted;
  }

  return (
    <TextEntrySheet
      title={`Rename bin ${bin.binId}`}
      subtitle={`Applies to its ${formatCount(bin.itemIds.length, 'item')}`}
      label="Bin"
      initialText={bin.binId}
      schema={nameSchema}
      submitLabel="Rename"
      onSubmit={renameBin}
      onClose={onClose}
    />
  );
}
