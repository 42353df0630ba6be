import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem } from '../../../../test/builders/buildItem';
import { fillFields, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

function queryItems(dependencies, columns) {
  return dependencies.databaseFile.query(`SELECT ${columns} FROM items ORDER BY name`);
}

describe('item list', () => {
  test('a long press opens numeric entry, which sets the quantity', async () => {
    await renderApp({ items: [buildItem()] });

    await fireEvent(screen.getByRole('button', { name: 'Increase Rice' }), 'longPress');
    await fillFields({ Quantity: '12,5' });
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Set Rice, now 12.5' })).toBeOnTheScreen();
  });

  test('announces the quantity after a step', async () => {
    const { dependencies } = await renderApp({
      items: [buildItem({ quantity: 2, unit: 'lb', lowThreshold: 1 })],
    });

    await pressButton('Decrease Rice');

    expect(dependencies.system.announceMessage).toHaveBeenCalledWith('Rice: 1\u00A0lb, low');
  });

  test('shows the Expired badge after the expiry date', async () => {
    await renderApp({ items: [buildItem({ expiry: '2027-05-13' })] });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test('Clear filters leaves the No matches state', async () => {
    await renderApp({ items: [buildItem()] });
    await fillFields({ 'Search items or bins': 'kayak' });

    await pressButton('Clear filters');

    expect(await screen.findByText('Rice')).toBeOnTheScreen();
  });

  test('renames a bin for all of its items', async () => {
    const items = [
      buildItem({ name: 'Rice', binId: 'B3' }),
      buildItem({ name: 'Tea', binId: 'b3' }),
      buildItem({ name: 'Wine', binId: 'B30' }),
    ];
    const { dependencies } = await renderApp({ items });
    await pressButton('Any bin');
    await pressControl('radio', /^B3\s*2 items/);

    await pressButton('Rename bin');
    await fillFields({ Bin: 'Pantry' });
    await pressButton('Rename');

    expect(queryItems(dependencies, 'bin_id')).toEqual([
      { bin_id: 'Pantry' },
      { bin_id: 'Pantry' },
      { bin_id: 'B30' },
    ]);
  });
});

describe('packing lists', () => {
  test('adds only the selected items', async () => {
    const { dependencies } = await renderApp();
    await pressButton('Start from a packing list');

    await pressControl('checkbox', /^Coffee/);
    await pressButton('Add 1 item');

    expect(queryItems(dependencies, 'name, quantity')).toEqual([{ name: 'Coffee', quantity: 2 }]);
  });

  test('Select all skips an item that is stored already', async () => {
    await renderApp({ items: [buildItem({ name: 'rice' })] });
    await pressButton('Packing lists');

    await pressButton('Select all');

    expect(screen.getByRole('button', { name: 'Add 9 items' })).toBeOnTheScreen();
  });
});
