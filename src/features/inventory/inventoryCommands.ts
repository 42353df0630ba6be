import { createCommand } from '../../store/createCommand';
import { addToItemQuantity } from './itemRepository';

export const stepItemQuantity = createCommand(
  'inventory/quantityStepped',
  ({ transaction, timestamp }, { itemId, delta }: { itemId: string; delta: 1 | -1 }) =>
    addToItemQuantity(transaction, itemId, delta, timestamp),
);
