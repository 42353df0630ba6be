import type { ReactNode } from 'react';
import { z } from 'zod';
import { createNumberFieldSchema } from '../../../lib/formSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { FormNumberField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { updateItem } from '../inventoryCommands';
import { itemSchema, type Item } from '../item';

export function QuantitySheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  const { formatInput } = useFormatter();
  const form = useZodForm(
    z.object({ quantity: createNumberFieldSchema(itemSchema.shape.quantity, locale.decimalSeparator) }),
    {
      quantity: formatInput(item.quantity),
    },
  );
  const submitForm = useFormSubmit(form);

  function saveQuantity(): Promise<void> {
    return submitForm(async (changes) => {
      const { isCommitted } = await dispatch(updateItem({ itemId: item.id, changes }));
      if (isCommitted) onClose();
      return isCommitted;
    });
  }

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save" onPress={saveQuantity} />}
    >
      <FormNumberField
        form={form}
        name="quantity"
        label="Quantity"
        suffix={item.unit}
        autoFocus
        onSubmitEditing={saveQuantity}
      />
    </Sheet>
  );
}
