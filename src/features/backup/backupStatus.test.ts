import { buildItem } from '../../../test/builders/buildItem';
import { createTestStore } from '../../../test/support/createTestStore';
import { currentDateChanged } from '../../store/sessionSlice';
import { stepItemQuantity } from '../inventory/inventoryCommands';
import { dismissExportReminder } from './backupCommands';
import { selectExportedAt, selectIsExportReminderDue } from './backupSelectors';
import { exportBackup } from './backupThunks';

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

test('refuses to export more than 50 MB, counted in UTF-8 bytes', async () => {
  const { store } = await createTestStore({ items: [buildItem({ notes: '€'.repeat(17_000_000) })] });

  expect(await store.dispatch(exportBackup())).toBe('tooLarge');
});
