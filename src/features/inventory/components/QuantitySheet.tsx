import type { ReactNode } from 'react';
import { createNumberFieldSchema } from '../../../lib/formSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { useFormatter } from '../../../ui/useFormatter';
import { updateItem } from '../inventoryCommands';
import { itemSchema, type Item } from '../item';

export function QuantitySheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  const { formatInput } = useFormatter();
  return (
    <TextEntrySheet
      title={item.name}
      label="Quantity"
      inputMode="decimal"
      suffix={item.unit}
      initialText={formatInput(item.quantity)}
      schema={createNumberFieldSchema(itemSchema.shape.quantity, locale.decimalSeparator)}
      onSubmit={async (quantity) =>
        (await dispatch(updateItem({ itemId: item.id, changes: { quantity } }))).isCommitted
      }
      onClose={onClose}
    />
  );
}
