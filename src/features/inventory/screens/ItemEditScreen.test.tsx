import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { METRIC_LOCALE } from '../../../../dev/fakes/locales';
import { buildItem } from '../../../../test/builders/buildItem';
import { buildTrip } from '../../../../test/builders/buildTrip';
import { fillFields, openTab, pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

function queryItems(dependencies, columns) {
  return dependencies.databaseFile.query(`SELECT ${columns} FROM items ORDER BY name`);
}

test.each([
  [{ Name: ' ' }, 'This is required'],
  [{ Name: 'Tea', Quantity: '' }, 'Enter a number, like 1 or 1.5'],
  [{ Name: 'Tea', Quantity: '2 lb' }, 'Enter a number, like 1 or 1.5'],
  [{ Name: 'Tea', Quantity: '-1' }, 'Enter 0 or more'],
])('rejects %j with "%s"', async (textByLabel, expectedMessage) => {
  await renderApp();
  await pressButton('Add item');

  await fillFields(textByLabel);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('parses an ambiguous separator by the locale', async () => {
  const { dependencies } = await renderApp({}, (fakes) => (fakes.locale = METRIC_LOCALE));
  await pressButton('Add item');

  await fillFields({ Name: 'Flour', Quantity: '1,250' });
  await pressButton('Save');

  expect(queryItems(dependencies, 'quantity')).toEqual([{ quantity: 1.25 }]);
});

test('stores the date that is selected in the calendar', async () => {
  const { dependencies } = await renderApp({ items: [buildItem()] });
  await pressButton(/^Rice/);

  await pressButton('Expiry date, None');
  await pressButton('Next year');
  await pressControl('radio', 'May 3, 2028');
  await pressButton('Save');

  expect(queryItems(dependencies, 'expiry')).toEqual([{ expiry: '2028-05-03' }]);
});

test('Save and add another keeps the category and bin', async () => {
  const { dependencies } = await renderApp();
  await pressButton('Add item');
  await pressControl('radio', 'Spares');
  await fillFields({ Name: 'Fuses', Bin: 'C1', Unit: 'pcs' });

  await pressButton('Save and add another');
  await fillFields({ Name: 'Tape' });
  await pressButton('Save');

  expect(queryItems(dependencies, 'name, category, bin_id, unit')).toEqual([
    { name: 'Fuses', category: 'Spares', bin_id: 'C1', unit: 'pcs' },
    { name: 'Tape', category: 'Spares', bin_id: 'C1', unit: '' },
  ]);
});

test('Save and add another focuses Name', async () => {
  await renderApp();
  await pressButton('Add item');
  await fillFields({ Name: 'Fuses' });
  TextInput.prototype.focus.mockClear();

  await pressButton('Save and add another');

  await waitFor(() =>
    expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Name'),
  );
});

test('a second press of Save and add another does not add a second item', async () => {
  const { dependencies } = await renderApp();
  await pressButton('Add item');
  await fillFields({ Name: 'Fuses' });

  await pressButton('Save and add another');
  await pressButton('Save and add another');

  expect(queryItems(dependencies, 'name')).toEqual([{ name: 'Fuses' }]);
});

test('Save on the blank form after Save and add another returns to the list', async () => {
  await renderApp();
  await pressButton('Add item');
  await fillFields({ Name: 'Fuses' });
  await pressButton('Save and add another');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Increase Fuses' })).toBeOnTheScreen();
});

test('shows the missing state for an item that is deleted in another tab', async () => {
  await renderApp({ items: [buildItem({ expiry: '2027-05-21' })], trip: [buildTrip()] });
  await pressButton(/^Rice/);
  await openTab('Tools');
  await pressButton(/^Trip check/);
  await pressButton(/^Rice/);
  await pressButton('Delete item');
  await pressButton('Delete');

  await openTab('Inventory');

  expect(await screen.findByText('This item is gone')).toBeOnTheScreen();
});

test('shows a notice for a duplicate name', async () => {
  await renderApp({ items: [buildItem({ name: 'Rice', binId: 'B3' })] });
  await pressButton('Add item');

  await fillFields({ Name: 'rice' });

  expect(screen.getByText(/You already have “Rice”, in bin B3/)).toBeOnTheScreen();
});

test('a bin suggestion fills the field', async () => {
  await renderApp({ items: [buildItem({ binId: 'Front bay' })] });
  await pressButton('Add item');

  await fireEvent(screen.getByLabelText('Bin'), 'focus');
  await pressButton('Use Front bay');

  expect(screen.getByLabelText('Bin')).toHaveDisplayValue('Front bay');
});

test('keeps the input when the save fails', async () => {
  const { dependencies } = await renderApp();
  await pressButton('Add item');
  await fillFields({ Name: 'Tea' });
  dependencies.databaseFile.beforeExecute = (sql) => {
    if (sql === 'COMMIT') throw new Error('SQLITE_FULL');
  };

  await pressButton('Save');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering %s to the delete confirmation leaves %d items', async (answer, expectedCount) => {
  const { dependencies } = await renderApp({ items: [buildItem()] });
  await pressButton(/^Rice/);

  await pressButton('Delete item');
  await pressButton(answer);

  expect(queryItems(dependencies, 'name')).toHaveLength(expectedCount);
});
