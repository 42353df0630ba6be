import { buildBackup } from '../../../test/builders/buildBackup';
import { buildItem } from '../../../test/builders/buildItem';
import { exportDocument, importDocument, importFile } from '../../../test/support/backups';
import { createTestStore, startStore } from '../../../test/support/createTestStore';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { exportBackup, pickBackup } from './backupThunks';

function queryRows(app, sql) {
  return app.dependencies.databaseFile.query(sql);
}

test('replaces the stored records', async () => {
  const app = await createTestStore({ items: [buildItem({ name: 'Rice' })] });

  await importDocument(app, buildBackup());

  expect(queryRows(app, 'SELECT name FROM items')).toEqual([{ name: 'Lentils' }]);
});

test('produces the state that a restart loads', async () => {
  const app = await createTestStore({ items: [buildItem()] });

  await importDocument(app, buildBackup());

  expect(app.store.getState().tables).toEqual((await startStore(app.dependencies)).getState().tables);
});

test('restores an export in which a name has a replacement character', async () => {
  const app = await createTestStore({ items: [buildItem({ name: 'Cr\ufffdme' })] });
  await app.store.dispatch(exportBackup());

  expect(await importFile(app, app.dependencies.fileTransfer.savedFiles[0].text)).toBe('restored');
});

test('mirrors a command that follows a restore', async () => {
  const app = await createTestStore();
  await importDocument(app, buildBackup());

  await app.store.dispatch(stepItemQuantity({ itemId: 'i1', delta: 1 }));

  expect(app.store.getState().tables.items.get('i1').quantity).toBe(4);
});

test('gives the same data for two imports as for one', async () => {
  const app = await createTestStore();
  await importDocument(app, buildBackup());
  const firstDocument = await exportDocument(app);

  await importDocument(app, buildBackup());

  expect(await exportDocument(app)).toEqual(firstDocument);
});

test('adds checklist items without a list to Departure, unchecked', async () => {
  const app = await createTestStore();

  await importDocument(app, buildBackup());

  expect(queryRows(app, 'SELECT checklist_id, label, checked FROM checklist_items')).toEqual([
    { checklist_id: 'departure', label: 'Awning in', checked: 0 },
  ]);
});

test('inserts the default Departure items when the backup has none', async () => {
  const app = await createTestStore();

  await importDocument(app, buildBackup({ checklistItems: [] }));

  expect(app.store.getState().tables.checklistItems.size).toBe(3);
});

test('keeps the stored settings when the backup has none', async () => {
  const app = await createTestStore();

  await importDocument(app, buildBackup({ settings: undefined }));

  expect(queryRows(app, 'SELECT distance_unit FROM settings')).toEqual([{ distance_unit: 'mi' }]);
});

test('keeps the level calibration of this phone', async () => {
  const app = await createTestStore({
    levelCalibration: [{ id: 'singleton', pitchOffset: 0.2, rollOffset: 0.3 }],
  });

  await importDocument(app, buildBackup());

  expect((await exportDocument(app)).levelCalibration).toEqual({ pitchOffset: 0.2, rollOffset: 0.3 });
});

test.each(['listFileNames', 'writeFile', 'renameFile'])(
  'does not start when %s of the snapshot fails',
  async (methodName) => {
    const app = await createTestStore({ items: [buildItem({ name: 'Rice' })] });
    jest.spyOn(app.dependencies.snapshotDirectory, methodName).mockRejectedValue(new Error('ENOSPC'));

    expect(await importDocument(app, buildBackup())).toBe('snapshotFailed');
    expect(queryRows(app, 'SELECT name FROM items')).toEqual([{ name: 'Rice' }]);
  },
);

test('reports a file that the picker cannot read', async () => {
  const { store, dependencies } = await createTestStore();
  jest.spyOn(dependencies.fileTransfer, 'pickFile').mockRejectedValue(new Error('EACCES'));

  expect((await store.dispatch(pickBackup())).errorMessage).toMatch('This file could not be read.');
});
