import { buildBackup } from '../../../test/builders/buildBackup';
import { buildItem } from '../../../test/builders/buildItem';
import { importDocument } from '../../../test/support/backups';
import { createTestStore, startStore } from '../../../test/support/createTestStore';
import { addDays, toLocalDate, toLocalDateTime } from '../../lib/localDate';
import { requestPosition } from '../../store/position';
import { currentDateChanged } from '../../store/sessionSlice';
import { deleteItem, stepItemQuantity } from '../inventory/inventoryCommands';
import { loadSnapshot, restoreBackup, saveDailySnapshotIfDue, savePreImportSnapshot } from './backupThunks';
import { listSnapshots, retainRecoverySnapshot } from './snapshotFiles';

const INCREASE_RICE = stepItemQuantity({ itemId: 'item-Rice', delta: 1 });

function createApp() {
  return createTestStore({ items: [buildItem({ name: 'Rice', quantity: 2 })] });
}

function getSnapshots(app) {
  return listSnapshots(app.dependencies.snapshotDirectory);
}

async function getSequenceNumbers(app) {
  return (await getSnapshots(app)).map((snapshot) => snapshot.sequenceNumber);
}

async function saveImportSnapshots(app, count) {
  for (let index = 0; index < count; index++) await app.store.dispatch(savePreImportSnapshot());
}

/** For each of `dayCount` days, changes the data and saves the daily snapshot. */
async function saveDailySnapshots({ store, dependencies: { clock } }, dayCount) {
  for (let index = 0; index < dayCount; index++) {
    const nextDate = addDays(toLocalDate(clock.getNow()), 1);
    clock.setNow(toLocalDateTime(nextDate, 12));
    store.dispatch(currentDateChanged(nextDate));
    await store.dispatch(INCREASE_RICE);
    await store.dispatch(saveDailySnapshotIfDue());
  }
}

test('lists the kind, the time and the counts of the data before an import', async () => {
  const app = await createApp();

  await importDocument(app, buildBackup());

  expect(await getSnapshots(app)).toEqual([
    {
      sequenceNumber: 1,
      kind: 'import',
      timestamp: new Date('2027-05-14T12:00:00').getTime(),
      itemCount: 1,
      taskCount: 0,
      campsiteCount: 0,
    },
  ]);
});

test('includes a command that is still queued', async () => {
  const app = await createApp();

  app.store.dispatch(INCREASE_RICE);
  await saveImportSnapshots(app, 1);

  const [snapshot] = await getSnapshots(app);
  expect((await app.store.dispatch(loadSnapshot(snapshot))).records.items[0].quantity).toBe(3);
});

test('lists no snapshot after an interrupted write', async () => {
  const app = await createApp();
  const { snapshotDirectory } = app.dependencies;
  jest.spyOn(snapshotDirectory, 'writeFile').mockImplementation(async (fileName, text) => {
    snapshotDirectory.files.set(fileName, text.slice(0, 20));
    throw new Error('ENOSPC');
  });

  await saveImportSnapshots(app, 1);

  expect(await getSnapshots(app)).toEqual([]);
});

test('saves no daily snapshot when only the position has changed', async () => {
  const app = await createApp();
  await app.store.dispatch(requestPosition());

  await app.store.dispatch(saveDailySnapshotIfDue());

  expect(await getSnapshots(app)).toEqual([]);
});

test('saves a daily snapshot of a change made before a restart', async () => {
  const app = await createApp();
  await app.store.dispatch(INCREASE_RICE);

  await (await startStore(app.dependencies)).dispatch(saveDailySnapshotIfDue());

  expect(await getSnapshots(app)).toMatchObject([{ kind: 'daily' }]);
});

test('saves one daily snapshot per date', async () => {
  const app = await createApp();
  await saveDailySnapshots(app, 1);

  await app.store.dispatch(INCREASE_RICE);
  await app.store.dispatch(saveDailySnapshotIfDue());

  expect(await getSequenceNumbers(app)).toEqual([1]);
});

test('keeps the last 7 daily and the last 3 pre-import snapshots', async () => {
  const app = await createApp();

  await saveImportSnapshots(app, 4);
  await saveDailySnapshots(app, 8);

  expect(await getSequenceNumbers(app)).toEqual([12, 11, 10, 9, 8, 7, 6, 4, 3, 2]);
});

test('keeps the newest snapshot after the clock moved backward', async () => {
  const app = await createApp();
  await saveImportSnapshots(app, 3);
  app.dependencies.clock.setNow('2020-01-01T12:00:00');

  await saveImportSnapshots(app, 1);

  expect(await getSequenceNumbers(app)).toEqual([4, 3, 2]);
});

test('keeps the oldest snapshot when it is the one being restored', async () => {
  const app = await createApp();
  await saveImportSnapshots(app, 3);
  const oldestSnapshot = (await getSnapshots(app)).at(-1);

  await app.store.dispatch(
    restoreBackup(await app.store.dispatch(loadSnapshot(oldestSnapshot)), oldestSnapshot),
  );

  expect(await getSequenceNumbers(app)).toEqual([4, 3, 2, 1]);
});

test('does not evict a snapshot with data for empty ones', async () => {
  const app = await createApp();
  await saveImportSnapshots(app, 1);
  await app.store.dispatch(deleteItem('item-Rice'));

  await saveImportSnapshots(app, 4);

  expect(await getSequenceNumbers(app)).toEqual([5, 4, 3, 1]);
});

test('does not evict the last snapshot before a recovery for daily ones', async () => {
  const app = await createApp();
  await saveDailySnapshots(app, 1);
  await retainRecoverySnapshot(app.dependencies.snapshotDirectory);

  await saveDailySnapshots(app, 8);

  expect((await getSnapshots(app)).at(-1)).toMatchObject({ sequenceNumber: 1, kind: 'recovery' });
});
