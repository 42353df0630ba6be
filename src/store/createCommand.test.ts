import { buildItem } from '../../test/builders/buildItem';
import { createTestStore, startStore } from '../../test/support/createTestStore';
import { createCommand } from './createCommand';

const executeStatements = createCommand('test/statementsExecuted', async ({ transaction }, statements) => {
  for (const statement of statements) await transaction.execute(statement);
});

function getItem(store, name) {
  return store.getState().tables.items.get(`item-${name}`);
}

test('mirrors an updated row in the store', async () => {
  const { store } = await createTestStore({ items: [buildItem({ name: 'Rice' })] });

  await store.dispatch(executeStatements(['UPDATE items SET quantity = 7']));

  expect(getItem(store, 'Rice').quantity).toBe(7);
});

test('removes a deleted row from the store', async () => {
  const { store } = await createTestStore({ items: [buildItem({ name: 'Rice' })] });

  await store.dispatch(executeStatements(['DELETE FROM items']));

  expect(getItem(store, 'Rice')).toBeUndefined();
});

test('keeps the identity of rows that the command did not write', async () => {
  const { store } = await createTestStore({
    items: [buildItem({ name: 'Rice' }), buildItem({ name: 'Tea' })],
  });
  const initialRow = getItem(store, 'Tea');

  await store.dispatch(executeStatements(["UPDATE items SET quantity = 7 WHERE name = 'Rice'"]));

  expect(getItem(store, 'Tea')).toBe(initialRow);
});

test('rolls back earlier statements when a later one fails', async () => {
  const { store, dependencies } = await createTestStore({ items: [buildItem({ quantity: 2 })] });

  await store.dispatch(
    executeStatements(['UPDATE items SET quantity = 7', 'UPDATE items SET quantity = -1']),
  );

  expect(dependencies.databaseFile.query('SELECT quantity FROM items')).toEqual([{ quantity: 2 }]);
});

test('resolves with isCommitted false when a statement fails', async () => {
  const { store } = await createTestStore();

  expect(await store.dispatch(executeStatements(['DELETE FROM missing_table']))).toEqual({
    isCommitted: false,
  });
});

test('produces the state that a restart loads', async () => {
  const { store, dependencies } = await createTestStore({ items: [buildItem()] });
  await store.dispatch(
    executeStatements(['UPDATE items SET quantity = 0.1', 'UPDATE settings SET night_mode_default = 1']),
  );

  const restartedStore = await startStore(dependencies);

  expect(restartedStore.getState().tables).toEqual(store.getState().tables);
});
