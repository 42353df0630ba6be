import type { ReactNode } from 'react';
import { z } from 'zod';
import { nameSchema } from '../../../lib/fieldSchemas';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { moveItemsToBin } from '../inventoryCommands';
import { selectBins } from '../inventorySelectors';
import { filtersChanged } from '../inventorySlice';
import type { Bin } from '../itemIndex';

const renameBinSchema = z.object({ binId: nameSchema });

export function RenameBinSheet({ bin, onClose }: { bin: Bin; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { formatCount } = useFormatter();
  const otherBins = useAppSelector(selectBins).filter(({ binId }) => binId !== bin.binId);
  const form = useZodForm(renameBinSchema, { binId: bin.binId });
  const submitForm = useFormSubmit(form);

  function confirmMerge(targetBin: Bin): Promise<boolean> {
    return requestConfirmation({
      title: `Merge into ${targetBin.binId}?`,
      message: `That bin already holds ${formatCount(targetBin.itemIds.length, 'item')}. The two bins will become one.`,
      confirmLabel: 'Merge',
    });
  }

  function renameBin(): Promise<void> {
    return submitForm(async (values) => {
      const existingBin = otherBins.find(({ binId }) => normalizeText(binId) === normalizeText(values.binId));
      if (existingBin && !(await confirmMerge(existingBin))) return false;
      const { binId } = existingBin ?? values;
      const { isCommitted } = await dispatch(moveItemsToBin({ itemIds: bin.itemIds, binId }));
      if (!isCommitted) return false;
      dispatch(filtersChanged({ binId }));
      onClose();
      return true;
    });
  }

  return (
    <Sheet
      title={`Rename bin ${bin.binId}`}
      subtitle={`Applies to its ${formatCount(bin.itemIds.length, 'item')}`}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Rename" onPress={renameBin} />}
    >
      <FormTextField
        form={form}
        name="binId"
        label="Bin"
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        onSubmitEditing={renameBin}
      />
    </Sheet>
  );
}
