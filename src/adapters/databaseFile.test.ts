import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createDatabaseFile } from './databaseFile';

describe.each([
  ['android', '/app/files/data'],
  ['ios', '/app/Library/data'],
])('on %s', (os, dataPath) => {
  const databasePath = `${dataPath}/database/organizer.sqlite`;

  test('opens the database in the data directory', async () => {
    const openDatabase = jest.fn();

    await createDatabaseFile(openDatabase, createFakeFileSystem(os)).open();

    expect(openDatabase).toHaveBeenCalledWith({ name: 'organizer.sqlite', location: `${dataPath}/database` });
  });

  test('excludes the data directory from backup on open', async () => {
    const fileSystem = createFakeFileSystem(os);

    await createDatabaseFile(jest.fn(), fileSystem).open();

    expect(fileSystem.mkdir).toHaveBeenCalledWith(dataPath, { NSURLIsExcludedFromBackupKey: true });
  });

  test('archives the database and its journal as a pair', async () => {
    const fileSystem = createFakeFileSystem(os);
    fileSystem.files.set(databasePath, 'pages').set(`${databasePath}-journal`, 'journal');

    await createDatabaseFile(jest.fn(), fileSystem).archive('.damaged');

    expect([...fileSystem.files]).toEqual([
      [`${databasePath}.damaged`, 'pages'],
      [`${databasePath}.damaged-journal`, 'journal'],
    ]);
  });

  test('archives a database that has no journal', async () => {
    const fileSystem = createFakeFileSystem(os);
    fileSystem.files.set(databasePath, 'pages');

    await createDatabaseFile(jest.fn(), fileSystem).archive('.damaged');

    expect([...fileSystem.files.keys()]).toEqual([`${databasePath}.damaged`]);
  });
});
