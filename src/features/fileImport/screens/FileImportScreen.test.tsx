import { screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildItem } from '../../../../test/builders/buildItem';
import { pressButton, pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

async function openFileImport(kind, dataset = {}) {
  const { dependencies } = await renderApp(dataset);
  await pressButton('Settings');
  await pressButton(new RegExp(`^Import or export ${kind}`));
  return dependencies;
}

async function chooseItemsFile(content, dataset = {}) {
  const dependencies = await openFileImport('items', dataset);
  dependencies.fileTransfer.selectFile('gear.csv', content);
  await pressButton('Choose a file');
  return dependencies;
}

async function importOneItem({ databaseFile }) {
  await pressButton('Import 1 item');
  await screen.findByText('1 item added');
  return databaseFile.query('SELECT * FROM items');
}

test('shows new, duplicate and skipped rows before it writes', async () => {
  const { databaseFile } = await chooseItemsFile('Name,Qty,Bin\nRice,2,B3\nSalt,1,B3\nTea,lots,B1', {
    items: [buildItem({ name: 'Rice', binId: 'B3' })],
  });

  await pressControl('radio', 'Skipped 1');

  expect(screen.getByText('Row 4 · Quantity “lots” is not a number')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'New 1' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Duplicates 1' })).toBeOnTheScreen();
  expect(databaseFile.query('SELECT name FROM items')).toEqual([{ name: 'Rice' }]);
});

test('imports with the column match that the user sets', async () => {
  const dependencies = await chooseItemsFile('Artikel;Menge\nReis;2');

  await pressButton(/^Artikel/);
  await pressControl('radio', 'Name');
  await pressButton(/^Menge/);
  await pressControl('radio', 'Quantity');
  await pressButton('Use these columns');

  expect(await importOneItem(dependencies)).toMatchObject([{ name: 'Reis', quantity: 2 }]);
});

test('returns from the columns to the records on Back', async () => {
  await chooseItemsFile('Name,Qty\nRice,2');

  await pressButton(/^Columns/);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeOnTheScreen();
});

test('imports in the encoding that the user selects', async () => {
  const dependencies = await chooseItemsFile(Buffer.from('Name\nJalapeños', 'latin1'));

  await pressButton(/^Windows-1252/);

  expect(await importOneItem(dependencies)).toMatchObject([{ name: 'Jalapeños' }]);
});

test('imports with the date order that the user selects', async () => {
  const dependencies = await chooseItemsFile('Name,Expiry\nRice,3/4/2028');

  await pressButton(/^Day first/);

  expect(await importOneItem(dependencies)).toMatchObject([{ expiry: '2028-04-03' }]);
});

test('names the limit for a file over 20 MB', async () => {
  await chooseItemsFile(new Uint8Array(20_000_001));

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
});

test('tells the user when the snapshot fails', async () => {
  const { snapshotDirectory } = await chooseItemsFile('Name\nRice');
  snapshotDirectory.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Import 1 item');

  expect(await screen.findByText(/The safety snapshot/)).toBeOnTheScreen();
});

test('exports the stored campsites as GPX', async () => {
  const { fileTransfer } = await openFileImport('sites', { campsites: [buildCampsite({ name: 'Mesa' })] });

  await pressButton(/^Export as GPX/);

  expect(await screen.findByText('Exported 1 site')).toBeOnTheScreen();
  expect(fileTransfer.savedFiles).toMatchObject([
    { fileName: 'campsites-2027-05-14.gpx', text: expect.stringContaining('<name>Mesa</name>') },
  ]);
});

test('tells the user when an export cannot be saved', async () => {
  const { fileTransfer } = await openFileImport('items', { items: [buildItem()] });
  fileTransfer.saveFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton(/^Export as CSV/);

  expect(await screen.findByText(/The file was not saved/)).toBeOnTheScreen();
});
