import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import type { LocalDate } from '../../lib/localDate';

export const ITEM_CATEGORIES = ['Food', 'Tools', 'Spares', 'Medical', 'Other'] as const;
export const MAX_QUANTITY = 1_000_000;

const quantitySchema = z.number().min(0).max(MAX_QUANTITY);

export const itemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(ITEM_CATEGORIES),
  quantity: quantitySchema,
  unit: z.string().trim().max(40).default(''),
  lowThreshold: quantitySchema,
  restockQuantity: makeOptional(z.number().positive().max(MAX_QUANTITY)),
  binId: makeOptional(nameSchema),
  expiry: makeOptional(localDateSchema),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Item = z.infer<typeof itemSchema>;

export function isLowStock(item: Pick<Item, 'quantity' | 'lowThreshold'>): boolean {
  return item.quantity <= item.lowThreshold;
}

export function isExpired(item: Pick<Item, 'expiry'>, currentDate: LocalDate): boolean {
  return item.expiry !== null && item.expiry < currentDate;
}
