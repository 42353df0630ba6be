import { buildBackup } from '../../../test/builders/buildBackup';
import { buildItem } from '../../../test/builders/buildItem';
import { exportDocument, importDocument } from '../../../test/support/backups';
import { createTestStore } from '../../../test/support/createTestStore';
import { currentDateChanged } from '../../store/sessionSlice';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { dismissExportReminder } from './backupCommands';
import { selectExportedAt, selectHasUnexportedChanges, selectIsExportReminderDue } from './backupSelectors';
import { exportBackup, loadSnapshot, restoreBackup, savePreImportSnapshot } from './backupThunks';
import { listSnapshots } from './snapshotFiles';

const INCREASE_RICE = stepItemQuantity({ itemId: 'item-Rice', delta: 1 });

/** An app that was installed and changed on 2027-05-14. */
async function createChangedApp() {
  const app = await createTestStore({ items: [buildItem({ name: 'Rice' })] });
  await app.store.dispatch(INCREASE_RICE);
  return app;
}

function isReminderDueOn(store, date) {
  store.dispatch(currentDateChanged(date));
  return selectIsExportReminderDue(store.getState());
}

test.each([
  ['2027-06-12', false],
  ['2027-06-13', true],
])('with a change and no export, the reminder on %s is due: %s', async (date, expected) => {
  const { store } = await createChangedApp();

  expect(isReminderDueOn(store, date)).toBe(expected);
});

test('shows no reminder without a change since the export', async () => {
  const { store } = await createChangedApp();

  await store.dispatch(exportBackup());

  expect(isReminderDueOn(store, '2028-01-01')).toBe(false);
});

test.each([
  ['an export', exportBackup()],
  ['a dismissal', dismissExportReminder()],
])('postpones the reminder by 30 days after %s', async (_name, action) => {
  const { store, dependencies } = await createChangedApp();
  dependencies.clock.setNow('2027-07-01T12:00:00');

  await store.dispatch(action);
  await store.dispatch(INCREASE_RICE);

  expect([isReminderDueOn(store, '2027-07-30'), isReminderDueOn(store, '2027-07-31')]).toEqual([false, true]);
});

test.each([
  ['canceled', async () => 'canceled'],
  ['failed', () => Promise.reject(new Error('ENOSPC'))],
])('does not record an export that is %s', async (expectedOutcome, saveFile) => {
  const { store, dependencies } = await createChangedApp();
  dependencies.fileTransfer.saveFile = saveFile;

  expect(await store.dispatch(exportBackup())).toBe(expectedOutcome);
  expect(selectExportedAt(store.getState())).toBeNull();
});

describe('data above 50 MB, counted in UTF-8 bytes', () => {
  const DATASET = { items: [buildItem({ notes: '€'.repeat(17_000_000) })] };

  test('is exported whole', async () => {
    const { items } = await exportDocument(await createTestStore(DATASET));

    expect(items[0].notes).toHaveLength(17_000_000);
  });

  test('is not recorded as exported', async () => {
    const { store } = await createTestStore(DATASET);

    await store.dispatch(exportBackup());

    expect(selectExportedAt(store.getState())).toBeNull();
  });
});

describe('after a restore', () => {
  function getExportStatus({ store }) {
    const state = store.getState();
    return { exportedAt: selectExportedAt(state), hasChanges: selectHasUnexportedChanges(state) };
  }

  test('the restored file is the last export', async () => {
    const app = await createChangedApp();

    await importDocument(app, buildBackup({ exportedAt: '2026-11-01T12:00:00Z' }));

    expect(getExportStatus(app)).toEqual({ exportedAt: '2026-11-01T12:00:00Z', hasChanges: false });
  });

  test('an export that is later than the restored file remains the last one', async () => {
    const app = await createChangedApp();
    const { exportedAt } = await exportDocument(app);

    await importDocument(app, buildBackup({ exportedAt: '2026-11-01T12:00:00Z' }));

    expect(getExportStatus(app)).toEqual({ exportedAt, hasChanges: true });
  });

  test('a snapshot does not count as an export', async () => {
    const app = await createChangedApp();
    await app.store.dispatch(savePreImportSnapshot());
    const [snapshot] = await listSnapshots(app.dependencies.snapshotDirectory);

    await app.store.dispatch(restoreBackup(await app.store.dispatch(loadSnapshot(snapshot)), snapshot));

    expect(getExportStatus(app)).toEqual({ exportedAt: null, hasChanges: true });
  });

  test('the reminder for a later change is due 30 days after the restore', async () => {
    const app = await createChangedApp();
    app.store.dispatch(currentDateChanged('2027-07-01'));

    await importDocument(app, buildBackup({ exportedAt: '2026-11-01T12:00:00Z' }));
    await app.store.dispatch(stepItemQuantity({ itemId: 'i1', delta: 1 }));

    expect(['2027-07-30', '2027-07-31'].map((date) => isReminderDueOn(app.store, date))).toEqual([
      false,
      true,
    ]);
  });
});
