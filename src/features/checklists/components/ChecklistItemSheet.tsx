import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { nameSchema } from '../../../lib/fieldSchemas';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import type { ChecklistItem } from '../checklist';
import { addChecklistItems, deleteChecklistItem, renameChecklistItem } from '../checklistEditCommands';
import { selectChecklistItems } from '../checklistSelectors';

interface ChecklistItemSheetProps {
  checklistId: string;
  /** Undefined adds an item. */
  item?: ChecklistItem;
  onClose: () => void;
}

export function ChecklistItemSheet({ checklistId, item, onClose }: ChecklistItemSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const otherItems = useAppSelector((state) => selectChecklistItems(state, checklistId)).filter(
    ({ id }) => id !== item?.id,
  );
  const labelSchema = nameSchema.refine(
    (label) => otherItems.every((other) => normalizeText(other.label) !== normalizeText(label)),
    'This step is already on the list',
  );

  async function saveLabel(label: string): Promise<boolean> {
    if (!item) return (await dispatch(addChecklistItems({ checklistId, labels: [label] }))).isCommitted;
    return (
      label === item.label || (await dispatch(renameChecklistItem({ itemId: item.id, label }))).isCommitted
    );
  }

  async function confirmAndDelete({ id, label }: ChecklistItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${label}”?`,
      message: 'It will be removed from this list.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteChecklistItem(id))).isCommitted) onClose();
  }

  const isOnlyItem = item !== undefined && otherItems.length === 0;
  return (
    <TextEntrySheet
      title={item ? 'Edit step' : 'New step'}
      label="Step"
      hint={isOnlyItem ? 'A list keeps at least one step, so this one cannot be deleted.' : undefined}
      initialText={item?.label ?? ''}
      schema={labelSchema}
      onSubmit={saveLabel}
      onClose={onClose}
    >
      {item && !isOnlyItem && (
        <Button
          label="Delete step"
          variant="dangerText"
          icon={Trash}
          onPress={() => confirmAndDelete(item)}
        />
      )}
    </TextEntrySheet>
  );
}
