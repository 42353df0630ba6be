import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createFaultyDatabaseFile } from '../../dev/fakes/faultyDatabaseFile';
import { buildItem } from '../../test/builders/buildItem';
import { startStore } from '../../test/support/createTestStore';
import { openTab, pressButton } from '../../test/support/interactions';
import { prepareDependencies } from '../../test/support/prepareDependencies';
import { renderApp } from '../../test/support/renderApp';
import { savePreImportSnapshot } from '../features/backup/backupThunks';
import { App } from './App';

const DATASET = { items: [buildItem({ name: 'Rice' })] };
const ITEM_QUERY = 'SELECT name FROM items';
const STORED_ITEMS = [{ name: 'Rice' }];

/** Starts the app with one snapshot and the preview's database `fault`. */
async function renderWithFault(fault, configure = undefined) {
  const dependencies = await prepareDependencies(DATASET);
  await (await startStore(dependencies)).dispatch(savePreImportSnapshot());
  configure?.(dependencies);
  const databaseFile = createFaultyDatabaseFile(dependencies.databaseFile, fault);
  await render(<App dependencies={{ ...dependencies, databaseFile }} />);
  return dependencies;
}

/** `pressButton` would wait for the handler, which waits for the answer to the dialog. */
async function openDialog(buttonName) {
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
}

function getArchivedItems({ archivedDatabases }) {
  return [...archivedDatabases.values()].flatMap((database) => database.all(ITEM_QUERY));
}

afterEach(() => jest.restoreAllMocks());

test('shows the loading state until the database opens', async () => {
  await renderWithFault('loading');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('leaves a database that does not open in place', async () => {
  const { databaseFile } = await renderWithFault('corrupt');

  expect(await screen.findByText('Your data did not open')).toBeOnTheScreen();
  expect(databaseFile.query(ITEM_QUERY)).toEqual(STORED_ITEMS);
});

test('opens the data with “Try again” after a transient failure', async () => {
  await renderWithFault('none', ({ databaseFile }) => {
    jest.spyOn(databaseFile, 'open').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  });

  await pressButton('Try again');

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});

test('keeps the data when a migration fails', async () => {
  // The tables of version 1 exist already, so its migration fails.
  const { databaseFile } = await renderWithFault('none', (dependencies) =>
    dependencies.databaseFile.query('PRAGMA user_version = 0'),
  );

  expect(await screen.findByText('Your data did not open')).toBeOnTheScreen();
  expect(databaseFile.query(ITEM_QUERY)).toEqual(STORED_ITEMS);
});

test('opens the data with “Try again” after one of the remaining tables failed to load', async () => {
  const { databaseFile } = await renderWithFault('none', (dependencies) => {
    dependencies.databaseFile.beforeExecute = (sql) => {
      if (sql.includes('FROM campsites')) throw new Error('SQLITE_IOERR');
    };
  });
  await screen.findByText('Your data did not open');
  databaseFile.beforeExecute = () => {};

  await pressButton('Try again');
  await openTab('Camp Log');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

describe('while the remaining tables load', () => {
  /** Resolves with a function that lets the query of the campsites finish. */
  async function renderWithPendingQuery() {
    let resumeQuery;
    const resumePromise = new Promise((resolve) => (resumeQuery = resolve));
    await renderApp(DATASET, ({ databaseFile }) => {
      databaseFile.beforeExecute = (sql) => sql.includes('FROM campsites') && resumePromise;
    });
    return resumeQuery;
  }

  test('the Inventory shows its rows', async () => {
    await renderWithPendingQuery();

    expect(await screen.findByText('Rice')).toBeOnTheScreen();
  });

  test('another screen shows a loading state with a Back button', async () => {
    await renderWithPendingQuery();

    await pressButton('Add item');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('a tab that is opened renders after the load', async () => {
    const resumeQuery = await renderWithPendingQuery();

    await openTab('Camp Log');
    await act(async () => resumeQuery());

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });
});

test('asks for an update and offers no replacement of a newer database', async () => {
  const { databaseFile } = await renderWithFault('none', (dependencies) =>
    dependencies.databaseFile.query('PRAGMA user_version = 99'),
  );

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(databaseFile.query(ITEM_QUERY)).toEqual(STORED_ITEMS);
});

test('archives the database and restores a snapshot', async () => {
  const { databaseFile } = await renderWithFault('corrupt');

  await openDialog(/1 item/);
  await pressButton('Restore');

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
  expect(getArchivedItems(databaseFile)).toEqual(STORED_ITEMS);
});

test('archives the database and starts empty', async () => {
  const { databaseFile } = await renderWithFault('corrupt');

  await openDialog('Start with an empty app');
  await pressButton('Start empty');

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(getArchivedItems(databaseFile)).toEqual(STORED_ITEMS);
});

test('does not archive the database for a damaged snapshot', async () => {
  const { databaseFile } = await renderWithFault('corrupt', ({ snapshotDirectory: { files } }) => {
    for (const [fileName, text] of files) files.set(fileName, text.slice(0, 50));
  });

  await openDialog(/1 item/);

  expect(await screen.findByText(/damaged or cut short/)).toBeOnTheScreen();
  expect(databaseFile.archivedDatabases.size).toBe(0);
});

describe('a screen that throws while rendering', () => {
  /** The item row formats its expiry date, which throws while `formatSpy` is installed. */
  async function renderFailingInventory() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const formatSpy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Injected render failure');
    });
    const { dependencies } = await renderApp({ items: [buildItem({ name: 'Rice', expiry: '2027-05-20' })] });
    await screen.findByText('Something went wrong');
    formatSpy.mockRestore();
    return dependencies;
  }

  test('shows the stored data after “Try again”', async () => {
    await renderFailingInventory();

    await pressButton('Try again');

    expect(await screen.findByText('Rice')).toBeOnTheScreen();
  });

  test('leaves the other screens usable', async () => {
    await renderFailingInventory();

    await openTab('Tools');

    expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });
});
