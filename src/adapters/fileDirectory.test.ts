import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFileDirectory } from './fileDirectory';

describe.each(['android', 'ios'])('on %s', (os) => {
  test('reads back non-ASCII text', async () => {
    const directory = createFileDirectory(createFakeFileSystem(os), 'snapshots');

    await directory.writeFile('a.json', 'Cañon 🏕');

    expect(await directory.readFile('a.json')).toBe('Cañon 🏕');
  });

  test('lists a renamed file under its new name', async () => {
    const directory = createFileDirectory(createFakeFileSystem(os), 'snapshots');
    await directory.writeFile('a.tmp', '{}');

    await directory.renameFile('a.tmp', 'a.json');

    expect(await directory.listFileNames()).toEqual(['a.json']);
  });

  test('deletes only the named file', async () => {
    const directory = createFileDirectory(createFakeFileSystem(os), 'snapshots');
    await directory.writeFile('a.json', '{}');
    await directory.writeFile('b.json', '{}');

    await directory.deleteFile('a.json');

    expect(await directory.listFileNames()).toEqual(['b.json']);
  });
});
