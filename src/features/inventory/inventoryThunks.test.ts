import { createTestStore } from '../../../test/support/createTestStore';
import { filtersChanged, selectItemFilters } from './inventorySlice';
import { addAndListItems } from './inventoryThunks';
import { NEW_ITEM_VALUES } from './itemForm';

test.each([
  ['clears a filter that excludes the new item', 'Tools', null],
  ['keeps a filter that matches the new item', 'Food', 'Food'],
])('addAndListItems %s', async (_description, category, expectedCategory) => {
  const { store } = await createTestStore({});
  store.dispatch(filtersChanged({ category }));

  await store.dispatch(addAndListItems([{ ...NEW_ITEM_VALUES, name: 'Rice', category: 'Food' }]));

  expect(selectItemFilters(store.getState()).category).toBe(expectedCategory);
});
