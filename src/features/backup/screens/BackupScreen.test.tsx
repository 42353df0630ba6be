import { act, screen, waitFor } from '@testing-library/react-native';
import { buildBackup } from '../../../../test/builders/buildBackup';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { buildItem } from '../../../../test/builders/buildItem';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const DATASET = { items: [buildItem({ name: 'Rice' }), buildItem({ name: 'Tea' })] };

/** Opens the Backup screen and picks a file that holds `document`. */
async function pickDocument(document) {
  const { dependencies } = await renderApp(DATASET);
  dependencies.fileTransfer.selectFile('backup.json', JSON.stringify(document));
  await pressButton('Settings');
  await pressButton(/^Snapshots/);
  await pressButton(/^Import backup/);
  return dependencies;
}

function getItemNames({ databaseFile }) {
  return databaseFile.query('SELECT name FROM items ORDER BY name').map(({ name }) => name);
}

async function moveToBackground({ appLifecycle }) {
  await act(() => appLifecycle.setIsInForeground(false));
}

async function showExportReminder() {
  const { dependencies } = await renderApp(DATASET);
  await pressButton('Increase Rice');
  await moveToBackground(dependencies);
  dependencies.clock.setNow('2027-06-13T12:00:00');
  await act(() => dependencies.appLifecycle.setIsInForeground(true));
  await screen.findByText(/^No backup in 30 days/);
}

test('shows the date of a saved export in Settings', async () => {
  await renderApp(DATASET);
  await pressButton('Settings');

  await pressButton(/^Export backup/);

  expect(await screen.findByText('Last export: May 14, 2027')).toBeOnTheScreen();
});

test('shows a dialog when the exported file is above the import limit', async () => {
  await renderApp({ campsites: [buildCampsite({ notes: 'a'.repeat(50_000_000) })] });
  await pressButton('Settings');

  await pressButton(/^Export backup/);

  expect(await screen.findByRole('heading', { name: 'Saved, but too large to import' })).toBeOnTheScreen();
});

test('shows the current and incoming counts before an import', async () => {
  await pickDocument(buildBackup());

  expect(await screen.findByLabelText('Items: 2 now, 1 after the restore')).toBeOnTheScreen();
});

test('changes nothing when the import is canceled', async () => {
  const dependencies = await pickDocument(buildBackup());

  await pressButton('Cancel');

  expect(getItemNames(dependencies)).toEqual(['Rice', 'Tea']);
});

test('names the cause when the file is invalid', async () => {
  await pickDocument(buildBackup({ items: undefined }));

  expect(
    await screen.findByText('This backup is incomplete: “items” is missing. Nothing was changed.'),
  ).toBeOnTheScreen();
});

test('says that the restore did not start when its snapshot fails', async () => {
  const { snapshotDirectory } = await pickDocument(buildBackup());
  jest.spyOn(snapshotDirectory, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Replace');

  expect(await screen.findByText(/so the restore did not start/)).toBeOnTheScreen();
});

test('says that nothing was changed when the restore fails', async () => {
  const { databaseFile } = await pickDocument(buildBackup());
  databaseFile.beforeExecute = (sql) => {
    if (sql.startsWith('INSERT INTO visits')) throw new Error('SQLITE_FULL');
  };

  await pressButton('Replace');

  expect(await screen.findByText(/^Could not save, so nothing was changed/)).toBeOnTheScreen();
});

test('reverts an import with its snapshot', async () => {
  const dependencies = await pickDocument(buildBackup());
  await pressButton('Replace');
  await screen.findByText('Backup restored');

  await pressButton(/Before an import.*2 items/s);
  await pressButton('Replace');

  expect(await screen.findByText('Snapshot restored')).toBeOnTheScreen();
  expect(getItemNames(dependencies)).toEqual(['Rice', 'Tea']);
});

test('saves the daily snapshot when the app leaves the foreground', async () => {
  const { dependencies } = await renderApp(DATASET);
  await pressButton('Increase Rice');

  await moveToBackground(dependencies);

  await waitFor(() =>
    expect([...dependencies.snapshotDirectory.files.keys()]).toEqual([expect.stringContaining('1-daily-')]),
  );
});

test.each(['Not now', 'Export backup'])('hides the export reminder after “%s”', async (buttonName) => {
  await showExportReminder();

  await pressButton(buttonName);

  await waitFor(() => expect(screen.queryByText(/^No backup in 30 days/)).not.toBeOnTheScreen());
});
