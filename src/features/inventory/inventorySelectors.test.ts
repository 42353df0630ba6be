import { buildItem } from '../../../test/builders/buildItem';
import { createTestStore } from '../../../test/support/createTestStore';
import { stepItemQuantity } from './inventoryCommands';
import { selectBins, selectItemListEntries, selectUnits } from './inventorySelectors';
import { filtersChanged, quantityAdjustmentStarted, selectItemFilters } from './inventorySlice';

const ITEMS = [
  buildItem({ name: 'Jalapeños', binId: 'B3', unit: 'jars', expiry: '2027-05-28' }),
  buildItem({ name: 'rice', binId: 'b3', quantity: 1, lowThreshold: 1, expiry: '2027-05-29' }),
  buildItem({ name: 'Tea', binId: 'B30', notes: 'From the Café', expiry: '2027-01-01' }),
  buildItem({ name: '15 A fuses', category: 'Spares' }),
  buildItem({ name: '5 A fuses', category: 'Spares' }),
];

function selectEntries(store) {
  return selectItemListEntries(store.getState(), selectItemFilters(store.getState()));
}

function listItemNames(store) {
  return selectEntries(store)
    .filter((entry) => entry.type === 'item')
    .map((entry) => entry.id.replace('item-', ''));
}

test.each([
  ['no filter', {}, ['Jalapeños', 'rice', 'Tea', '5 A fuses', '15 A fuses']],
  ['a name without its accent', { query: 'JALAPENO' }, ['Jalapeños']],
  ['a word of the notes', { query: 'cafe' }, ['Tea']],
  ['a bin as the query', { query: 'b30' }, ['Tea']],
  ['words in another order', { query: 'fuses 15' }, ['15 A fuses']],
  ['a category', { category: 'Spares' }, ['5 A fuses', '15 A fuses']],
  ['bin B3', { binId: 'B3' }, ['Jalapeños', 'rice']],
  ['low stock', { isLowStockOnly: true }, ['rice']],
  ['expiry within 14 days', { isExpiringSoonOnly: true }, ['Jalapeños', 'Tea']],
])('lists the items that match %s', async (_description, filters, expected) => {
  const { store } = await createTestStore({ items: ITEMS });

  store.dispatch(filtersChanged(filters));

  expect(listItemNames(store)).toEqual(expected);
});

async function stepRiceAboveThreshold() {
  const { store } = await createTestStore({ items: ITEMS });
  store.dispatch(filtersChanged({ isLowStockOnly: true }));
  store.dispatch(quantityAdjustmentStarted('item-rice'));
  await store.dispatch(stepItemQuantity({ itemId: 'item-rice', delta: 1 }));
  return store;
}

test('retains a stepped item that is no longer low', async () => {
  expect(listItemNames(await stepRiceAboveThreshold())).toEqual(['rice']);
});

test('drops a retained item when the filters change', async () => {
  const store = await stepRiceAboveThreshold();

  store.dispatch(filtersChanged({ category: 'Food' }));

  expect(listItemNames(store)).toEqual([]);
});

test('keeps the identity of the list entries across a quantity step', async () => {
  const { store } = await createTestStore({ items: ITEMS });
  const initialEntries = selectEntries(store);

  await store.dispatch(stepItemQuantity({ itemId: 'item-Tea', delta: 1 }));

  expect(selectEntries(store)).toBe(initialEntries);
});

test('treats bins that differ in case as one bin', async () => {
  const { store } = await createTestStore({ items: ITEMS });

  expect(selectBins(store.getState()).map((bin) => [bin.binId, bin.itemIds.length])).toEqual([
    ['B3', 2],
    ['B30', 1],
  ]);
});

test('suggests used units before common ones', async () => {
  const { store } = await createTestStore({ items: ITEMS });

  expect(selectUnits(store.getState()).slice(0, 2)).toEqual(['jars', 'pcs']);
});
