import { createTestStore } from '../../../test/support/createTestStore';
import {
  addChecklist,
  addChecklistItems,
  deleteChecklist,
  deleteChecklistItem,
  moveChecklistItem,
  renameChecklistItem,
} from './checklistEditCommands';
import { finishChecklist, resetChecklist, setItemChecked, undoCompletion } from './checklistRunCommands';
import { selectChecklistItems, selectChecklistRuns } from './checklistSelectors';

async function createStoreWithChecks(...itemIds) {
  const { store } = await createTestStore();
  for (const itemId of itemIds) await store.dispatch(setItemChecked({ itemId, checked: true }));
  const getItems = () => selectChecklistItems(store.getState(), 'departure');
  return {
    dispatch: store.dispatch,
    listLabels: () => getItems().map((item) => item.label),
    listCheckedIds: () => getItems().flatMap((item) => (item.checked ? [item.id] : [])),
    countRuns: (checklistId = 'departure') => selectChecklistRuns(store.getState(), checklistId).length,
  };
}

test('a fresh install has the three default items', async () => {
  const { listLabels } = await createStoreWithChecks();

  expect(listLabels()).toEqual(['Gas off', 'Jacks up', 'Hitch secure']);
});

test('the final check clears the stored checks', async () => {
  const { listCheckedIds } = await createStoreWithChecks('gas-off', 'jacks-up', 'hitch-secure');

  expect(listCheckedIds()).toEqual([]);
});

test('undoing a completion removes the run and restores the earlier checks', async () => {
  const { dispatch, listCheckedIds, countRuns } = await createStoreWithChecks('gas-off', 'jacks-up');
  const { result: completion } = await dispatch(setItemChecked({ itemId: 'hitch-secure', checked: true }));

  await dispatch(undoCompletion(completion));

  expect([countRuns(), listCheckedIds()]).toEqual([0, ['gas-off', 'jacks-up']]);
});

test('deleting the last unchecked item records no run', async () => {
  const { dispatch, countRuns } = await createStoreWithChecks('gas-off', 'jacks-up');

  await dispatch(deleteChecklistItem('hitch-secure'));

  expect(countRuns()).toBe(0);
});

test('finishChecklist records no run while an item is unchecked', async () => {
  const { dispatch, countRuns } = await createStoreWithChecks('gas-off');

  await dispatch(finishChecklist('departure'));

  expect(countRuns()).toBe(0);
});

test('resetChecklist clears the checks', async () => {
  const { dispatch, listCheckedIds } = await createStoreWithChecks('gas-off');

  await dispatch(resetChecklist('departure'));

  expect(listCheckedIds()).toEqual([]);
});

test('renaming an item clears its check', async () => {
  const { dispatch, listCheckedIds } = await createStoreWithChecks('gas-off', 'jacks-up');

  await dispatch(renameChecklistItem({ itemId: 'gas-off', label: 'Propane off' }));

  expect(listCheckedIds()).toEqual(['jacks-up']);
});

test('moves an item to targetIndex', async () => {
  const { dispatch, listLabels } = await createStoreWithChecks();

  await dispatch(moveChecklistItem({ itemId: 'gas-off', targetIndex: 2 }));

  expect(listLabels()).toEqual(['Jacks up', 'Hitch secure', 'Gas off']);
});

test('does not delete the only item', async () => {
  const { dispatch, listLabels } = await createStoreWithChecks();

  for (const itemId of ['gas-off', 'jacks-up', 'hitch-secure']) await dispatch(deleteChecklistItem(itemId));

  expect(listLabels()).toEqual(['Hitch secure']);
});

test('appends only labels that the list lacks', async () => {
  const { dispatch, listLabels } = await createStoreWithChecks();

  await dispatch(addChecklistItems({ checklistId: 'departure', labels: ['GAS OFF', 'Awning in'] }));

  expect(listLabels()).toEqual(['Gas off', 'Jacks up', 'Hitch secure', 'Awning in']);
});

test('does not delete the Departure list', async () => {
  const { dispatch } = await createStoreWithChecks();

  expect(await dispatch(deleteChecklist('departure'))).toEqual({ isCommitted: false });
});

test('completing one list keeps the checks of another', async () => {
  const { dispatch, listCheckedIds, countRuns } = await createStoreWithChecks('gas-off');
  const { result: checklistId } = await dispatch(addChecklist({ name: 'Arrival', labels: ['Chocks'] }));

  await dispatch(setItemChecked({ itemId: 'id-000002', checked: true }));

  expect([countRuns(checklistId), listCheckedIds()]).toEqual([1, ['gas-off']]);
});
