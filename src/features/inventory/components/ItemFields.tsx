import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { normalizeText } from '../../../lib/text';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { Chip, ChipRow } from '../../../ui/Chip';
import { Disclosure } from '../../../ui/Disclosure';
import { FieldRow } from '../../../ui/fields/Field';
import { FormChoiceField, FormDateField, FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import type { Form } from '../../../ui/forms/useZodForm';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { selectBins, selectItemIndex, selectUnits } from '../inventorySelectors';
import { ITEM_CATEGORIES, type ItemValues } from '../item';
import type { ItemFormInput } from '../itemForm';

type ItemForm = Form<ItemFormInput, ItemValues>;
type SuggestedField = 'unit' | 'binId';

const CATEGORY_OPTIONS = ITEM_CATEGORIES.map((category) => ({ value: category, label: category }));
const MAX_SUGGESTION_COUNT = 8;

function DuplicateNameNotice({ form, itemId }: { form: ItemForm; itemId?: string }): ReactNode {
  const normalizedName = normalizeText(useWatch({ control: form.control, name: 'name' }));
  const store = useStore<RootState>();
  // Read only when the name changes: a subscription would find the item that this form has just added.
  const duplicate = useMemo(
    () =>
      selectItemIndex(store.getState()).find(
        (entry) => entry.normalizedName === normalizedName && entry.id !== itemId,
      ),
    [store, normalizedName, itemId],
  );
  if (!duplicate) return null;
  const binSuffix = duplicate.binId === null ? '' : `, in bin ${duplicate.binId}`;
  return <Notice message={`You already have “${duplicate.name}”${binSuffix}. Saving keeps both.`} />;
}

function Suggestions({ form, name }: { form: ItemForm; name: SuggestedField }): ReactNode {
  const text = useWatch({ control: form.control, name });
  const units = useAppSelector(selectUnits);
  const bins = useAppSelector(selectBins);
  const suggestions = (name === 'unit' ? units : bins.map((bin) => bin.binId))
    .filter((value) => normalizeText(value).startsWith(normalizeText(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <View style={FULL_WIDTH_STYLE}>
      <ChipRow>
        {suggestions.map((value) => (
          <Chip
            key={value}
            label={value}
            aria-label={`Use ${value}`}
            isSelected={value === text}
            onPress={() => form.setValue(name, value, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function ItemFields({ form, itemId }: { form: ItemForm; itemId?: string }): ReactNode {
  // Suggestions stay after a blur: hiding them then would move the control that is being tapped.
  const [suggestedFields, setSuggestedFields] = useState<Partial<Record<SuggestedField, boolean>>>({});
  const showSuggestions = (name: SuggestedField): void =>
    setSuggestedFields((fields) => ({ ...fields, [name]: true }));

  return (
    <>
      <FormTextField form={form} name="name" label="Name" nextName="quantity" />
      <DuplicateNameNotice form={form} itemId={itemId} />
      <FormChoiceField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FieldRow>
        <FormNumberField form={form} name="quantity" label="Quantity" nextName="unit" />
        <FormTextField
          form={form}
          name="unit"
          label="Unit"
          nextName="lowThreshold"
          autoCapitalize="none"
          onFocus={() => showSuggestions('unit')}
        />
      </FieldRow>
      {suggestedFields.unit && <Suggestions form={form} name="unit" />}
      <FieldRow>
        <FormNumberField form={form} name="lowThreshold" label="Low-stock threshold" nextName="binId" />
        <FormTextField
          form={form}
          name="binId"
          label="Bin"
          nextName="notes"
          autoCorrect={false}
          onFocus={() => showSuggestions('binId')}
        />
      </FieldRow>
      {suggestedFields.binId && <Suggestions form={form} name="binId" />}
      <FormDateField form={form} name="expiry" label="Expiry date" isOptional />
      <FormTextField form={form} name="notes" label="Notes" multiline />
      <Disclosure isInitiallyExpanded={form.getValues('restockQuantity') !== ''}>
        <FormNumberField
          form={form}
          name="restockQuantity"
          label="Restock to"
          hint="The restock list suggests enough to reach this quantity."
        />
      </Disclosure>
    </>
  );
}
