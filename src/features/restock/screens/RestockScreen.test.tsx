import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { buildTask } from '../../../../test/builders/buildTask';
import { buildTrip } from '../../../../test/builders/buildTrip';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const LOW_COFFEE = buildItem({
  name: 'Coffee',
  quantity: 1,
  unit: 'bags',
  lowThreshold: 1,
  restockQuantity: 3,
});
const EXPIRED_MILK = buildItem({ name: 'Milk', quantity: 3, expiry: '2027-05-01' });

async function openRestockList(dataset) {
  const { dependencies } = await renderApp(dataset);
  await pressButton(/^Restock/);
  return {
    dependencies,
    queryStock: () => dependencies.databaseFile.query('SELECT quantity, expiry FROM items'),
  };
}

test('checking a row adds the suggested quantity', async () => {
  const { queryStock } = await openRestockList({ items: [LOW_COFFEE] });

  await pressControl('checkbox', /^Coffee/);

  expect(queryStock()).toEqual([{ quantity: 3, expiry: null }]);
});

test('a checked row keeps its position', async () => {
  await openRestockList({ items: [LOW_COFFEE, EXPIRED_MILK] });

  await pressControl('checkbox', /^Coffee/);

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Coffee.*Bought 2 bags/);
});

test('records an edited quantity', async () => {
  const { queryStock } = await openRestockList({ items: [LOW_COFFEE] });

  await pressButton('Buy 2 bags of Coffee');
  await fillFields({ 'Quantity to buy': '5' });
  await pressButton('Save');
  await pressControl('checkbox', /^Coffee/);

  expect(queryStock()).toEqual([{ quantity: 6, expiry: null }]);
});

test('drops a row with an edited quantity when the item is bought in another tab', async () => {
  await openRestockList({ items: [LOW_COFFEE], trip: [buildTrip()] });
  await pressButton('Buy 2 bags of Coffee');
  await fillFields({ 'Quantity to buy': '5' });
  await pressButton('Save');
  await openTab('Tools');
  await pressButton(/^Trip check/);
  await pressButton(/^1 item to restock/);
  await pressControl('checkbox', /^Coffee/);

  await openTab('Inventory');

  expect(await screen.findByText('Fully stocked')).toBeOnTheScreen();
});

async function replaceExpiredMilk() {
  const context = await openRestockList({ items: [{ ...EXPIRED_MILK, restockQuantity: 4 }] });
  await pressControl('checkbox', /^Milk/);
  await pressControl('radio', 'May 30, 2027');
  return context;
}

test('replaces expired stock and asks for the new expiry date', async () => {
  const { queryStock } = await replaceExpiredMilk();

  expect(queryStock()).toEqual([{ quantity: 4, expiry: '2027-05-30' }]);
});

test('unchecking restores the quantity and the expiry date', async () => {
  const { queryStock } = await replaceExpiredMilk();

  await pressControl('checkbox', /^Milk/);

  expect(queryStock()).toEqual([{ quantity: 3, expiry: '2027-05-01' }]);
});

test('shares the unchecked rows as text', async () => {
  const { dependencies } = await openRestockList({ items: [LOW_COFFEE, EXPIRED_MILK] });

  await pressButton('Share list');

  expect(dependencies.system.shareText).toHaveBeenCalledWith(
    'Restock list\n- Coffee: 2\u00A0bags\n- Milk: 3',
  );
});

test('sums the spares of due tasks and ignores tasks that are on track', async () => {
  const tasks = [
    buildTask({ id: 'overdue', name: 'A', intervalDays: 1, initialDoneAt: '2027-05-01' }),
    buildTask({ id: 'dueSoon', name: 'B', intervalDays: 15, initialDoneAt: '2027-05-01' }),
    buildTask({ id: 'onTrack', name: 'C', intervalDays: 300, initialDoneAt: '2027-05-01' }),
  ];

  await openRestockList({
    items: [buildItem({ name: 'Filter', quantity: 1 })],
    maintenanceTasks: tasks,
    taskSpares: tasks.map(({ id }) => ({ id, taskId: id, itemId: 'item-Filter', quantity: 2 })),
  });

  expect(screen.getByRole('button', { name: 'Buy 3 of Filter' })).toBeOnTheScreen();
});
