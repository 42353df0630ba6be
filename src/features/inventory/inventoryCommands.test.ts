import { buildItem } from '../../../test/builders/buildItem';
import { createTestStore } from '../../../test/support/createTestStore';
import { stepItemQuantity } from './inventoryCommands';

test.each([
  [2, 1, 3],
  [0.5, -1, 0],
  [0, -1, 0],
  [1.1, -1, 0.1],
  [1_000_000, 1, 1_000_000],
])('stepping quantity %d by %d gives %d', async (quantity, delta, expected) => {
  const { store } = await createTestStore({ items: [buildItem({ quantity })] });

  const outcome = await store.dispatch(stepItemQuantity({ itemId: 'item-Rice', delta }));

  expect(outcome.result).toBe(expected);
});
