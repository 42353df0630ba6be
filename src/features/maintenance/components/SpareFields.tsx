import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { joinDetails } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { FormNumberField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { IconButton } from '../../../ui/IconButton';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { selectItemIndex, selectItemMap } from '../../inventory/inventorySelectors';
import type { TaskFormInput, TaskFormOutput } from '../taskForm';

interface SparePickerProps {
  excludedItemIds: readonly string[];
  onSelect: (itemId: string) => void;
  onClose: () => void;
}

function SparePicker({ excludedItemIds, onSelect, onClose }: SparePickerProps): ReactNode {
  const itemIndex = useAppSelector(selectItemIndex);
  const options = useMemo(() => {
    const entries = itemIndex.filter(({ id }) => !excludedItemIds.includes(id));
    return [
      ...entries.filter(({ category }) => category === 'Spares'),
      ...entries.filter(({ category }) => category !== 'Spares'),
    ].map(({ id, name, category, binId }) => ({
      value: id,
      label: name,
      detail: joinDetails([category, binId && `bin ${binId}`]),
    }));
  }, [itemIndex, excludedItemIds]);
  return <OptionSheet title="Add spare" options={options} onSelect={onSelect} onClose={onClose} />;
}

export function SpareFields({ form }: { form: Form<TaskFormInput, TaskFormOutput> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'spares' });
  const itemsById = useAppSelector(selectItemMap);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listedItemIds = useMemo(() => fields.map(({ itemId }) => itemId), [fields]);

  return (
    <Section title="Spares it uses">
      {fields.map(({ id, itemId }, index) => {
        const item = itemsById.get(itemId);
        if (!item) return null;
        return (
          <FormNumberField
            key={id}
            form={form}
            name={`spares.${index}.quantity`}
            label={item.name}
            suffix={item.unit}
            accessory={
              <IconButton
                variant="plain"
                icon={X}
                label={`Remove ${item.name}`}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {itemsById.size > fields.length && (
        <Button label="Add spare" variant="secondary" icon={Plus} onPress={() => setIsPickerOpen(true)} />
      )}
      <Text variant="detail" color="textMuted">
        {itemsById.size === 0
          ? 'Add a filter, a sealant or another part to Inventory first, then list it here.'
          : 'Marking the task done takes them from your inventory.'}
      </Text>
      {isPickerOpen && (
        <SparePicker
          excludedItemIds={listedItemIds}
          onSelect={(itemId) => append({ itemId, quantity: '1' }, { shouldFocus: false })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
