import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { addDays, type LocalDate } from '../../lib/localDate';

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
export type ItemCategory = Item['category'];
/** The fields that the user edits. */
export type ItemValues = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

const EXPIRING_SOON_DAYS = 14;

export function isLowStock(item: Pick<Item, 'quantity' | 'lowThreshold'>): boolean {
  return item.quantity <= item.lowThreshold;
}

export function isExpired(item: Pick<Item, 'expiry'>, currentDate: LocalDate): boolean {
  return item.expiry !== null && item.expiry < currentDate;
}

/** The last expiry date that counts as "Expiring soon". */
export function calculateExpiringSoonLimit(currentDate: LocalDate): LocalDate {
  return addDays(currentDate, EXPIRING_SOON_DAYS);
}
