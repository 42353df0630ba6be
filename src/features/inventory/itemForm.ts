import { z } from 'zod';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import { itemSchema, type ItemCategory, type ItemValues } from './item';

export interface ItemFormInput {
  name: string;
  category: ItemCategory;
  quantity: string;
  unit: string;
  lowThreshold: string;
  restockQuantity: string;
  binId: string;
  expiry: string | null;
  notes: string;
}

export const NEW_ITEM_VALUES: ItemValues = {
  name: '',
  category: 'Food',
  quantity: 1,
  unit: '',
  lowThreshold: 0,
  restockQuantity: null,
  binId: null,
  expiry: null,
  notes: null,
};

export function createItemFormSchema(decimalSeparator: string): z.ZodType<ItemValues, ItemFormInput> {
  const { shape } = itemSchema;
  return z
    .object({
      name: shape.name,
      category: shape.category,
      quantity: createNumberFieldSchema(shape.quantity, decimalSeparator),
      unit: shape.unit.unwrap(),
      lowThreshold: createNumberFieldSchema(shape.lowThreshold, decimalSeparator),
      restockQuantity: createNumberFieldSchema(shape.restockQuantity, decimalSeparator),
      binId: createOptionalTextFieldSchema(shape.binId),
      expiry: shape.expiry.unwrap(),
      notes: createOptionalTextFieldSchema(shape.notes),
    })
    .refine(
      ({ restockQuantity, lowThreshold }) => restockQuantity === null || restockQuantity > lowThreshold,
      {
        path: ['restockQuantity'],
        message: 'Enter more than the low-stock threshold',
      },
    );
}

export function toItemFormInput(item: ItemValues, { formatInput }: Formatter): ItemFormInput {
  return {
    name: item.name,
    category: item.category,
    quantity: formatInput(item.quantity),
    unit: item.unit,
    lowThreshold: formatInput(item.lowThreshold),
    restockQuantity: formatInput(item.restockQuantity),
    binId: item.binId ?? '',
    expiry: item.expiry,
    notes: item.notes ?? '',
  };
}
