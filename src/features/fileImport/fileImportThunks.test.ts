import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildItem } from '../../../test/builders/buildItem';
import { createTestStore, startStore } from '../../../test/support/createTestStore';
import { parseItems, parseCampsites } from '../../../test/support/parseImportContent';
import { selectHasUnexportedChanges } from '../backup/backupSelectors';
import { exportBackup } from '../backup/backupThunks';
import { selectCampsites } from '../campsites/campsitesSelectors';
import { importItems, importCampsites } from './fileImportCommands';
import { runImport } from './fileImportThunks';

const LONG_CSV = `Name,Lat,Lon\n${Array.from({ length: 1200 }, (_, index) => `Site ${index},38.5,-109.5`).join('\n')}`;

async function importCampsitesCsv(store, csv, onProgress = () => {}) {
  const { records } = await parseCampsites(csv);
  return store.dispatch(runImport(importCampsites, { records, onProgress }));
}

test('adds campsites beside the stored ones, without visits', async () => {
  const { store, dependencies } = await createTestStore({ campsites: [buildCampsite({ name: 'Stored' })] });

  await importCampsitesCsv(store, 'Name,Lat,Lon\nMesa,38.5,-109.5');

  expect(selectCampsites(store.getState()).map((campsite) => campsite.name)).toEqual(['Stored', 'Mesa']);
  expect(dependencies.databaseFile.query('SELECT * FROM visits')).toEqual([]);
});

test('produces the state that a restart loads', async () => {
  const { store, dependencies } = await createTestStore();
  const { records } = await parseItems('Name,Quantity\nRice,2');

  await importCampsitesCsv(store, 'Name,Lat,Lon,Water\nMesa,38.5,-109.5,yes');
  await store.dispatch(runImport(importItems, { records, onProgress() {} }));

  expect(store.getState().tables).toEqual((await startStore(dependencies)).getState().tables);
});

test('counts as a change since the last export', async () => {
  const { store } = await createTestStore();
  await store.dispatch(exportBackup());

  await importCampsitesCsv(store, 'Name,Lat,Lon\nMesa,38.5,-109.5');

  expect(selectHasUnexportedChanges(store.getState())).toBe(true);
});

test('adds the records once when two imports are queued together', async () => {
  const { store } = await createTestStore();
  const request = { ...(await parseCampsites('Name,Lat,Lon\nMesa,38.5,-109.5')), onProgress() {} };

  await Promise.all([store.dispatch(importCampsites(request)), store.dispatch(importCampsites(request))]);

  expect(selectCampsites(store.getState())).toHaveLength(1);
});

test('adds nothing on a second import', async () => {
  const { store } = await createTestStore();
  await importCampsitesCsv(store, LONG_CSV);

  expect(await importCampsitesCsv(store, LONG_CSV)).toEqual({ status: 'imported', recordCount: 0 });
});

test.each([
  ['MESA,38.500004,-109.5', 0],
  ['Mesa,38.50001,-109.5', 1],
  ['Butte,38.5,-109.5', 1],
])('with Mesa stored at 38.5, -109.5, the row %j adds %d', async (row, recordCount) => {
  const { store } = await createTestStore({
    campsites: [buildCampsite({ name: 'Mesa', lat: 38.5, lon: -109.5 })],
  });

  expect(await importCampsitesCsv(store, `Name,Lat,Lon\n${row}`)).toMatchObject({ recordCount });
});

test.each([
  ['rice,b3', 0],
  ['Rice,B30', 1],
  ['Rice,', 1],
])('with Rice stored in B3, the row %j adds %d', async (row, recordCount) => {
  const { store } = await createTestStore({ items: [buildItem({ name: 'Rice', binId: 'B3' })] });
  const { records } = await parseItems(`Name,Bin\n${row}`);

  expect(await store.dispatch(runImport(importItems, { records, onProgress() {} }))).toMatchObject({
    recordCount,
  });
});

test('reports progress after each batch', async () => {
  const { store } = await createTestStore();
  const onProgress = jest.fn();

  await importCampsitesCsv(store, LONG_CSV, onProgress);

  expect(onProgress.mock.calls).toEqual([[500 / 1200], [1000 / 1200], [1]]);
});

test('stores nothing when the last batch fails', async () => {
  const { store, dependencies } = await createTestStore();
  let insertCount = 0;
  dependencies.databaseFile.beforeExecute = (sql) => {
    if (sql.startsWith('INSERT INTO campsites') && ++insertCount === 3) throw new Error('SQLITE_FULL');
  };

  expect(await importCampsitesCsv(store, LONG_CSV)).toEqual({ status: 'commitFailed' });
  expect(dependencies.databaseFile.query('SELECT * FROM campsites')).toEqual([]);
});

test('does not start when the snapshot fails', async () => {
  const { store, dependencies } = await createTestStore();
  dependencies.snapshotDirectory.writeFile = () => Promise.reject(new Error('ENOSPC'));

  expect(await importCampsitesCsv(store, LONG_CSV)).toEqual({ status: 'snapshotFailed' });
  expect(selectCampsites(store.getState())).toEqual([]);
});
