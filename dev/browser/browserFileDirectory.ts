import type { FileDirectory } from '../../src/platform/FileDirectory';

/** Chromium implements `move`, which the DOM types do not declare. */
type MovableFileHandle = FileSystemFileHandle & { move(newName: string): Promise<void> };

/** A directory in the origin private file system. */
export function createBrowserFileDirectory(name: string): FileDirectory {
  const directoryPromise = navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(name, { create: true }));

  async function getFileHandle(fileName: string, create = false): Promise<MovableFileHandle> {
    return (await (await directoryPromise).getFileHandle(fileName, { create })) as MovableFileHandle;
  }

  return {
    listFileNames: async () => Array.fromAsync((await directoryPromise).keys()),
    readFile: async (fileName) => (await (await getFileHandle(fileName)).getFile()).text(),
    async writeFile(fileName, text) {
      const stream = await (await getFileHandle(fileName, true)).createWritable();
      await stream.write(text);
      await stream.close();
    },
    renameFile: async (fileName, newFileName) => (await getFileHandle(fileName)).move(newFileName),
    deleteFile: async (fileName) => (await directoryPromise).removeEntry(fileName),
  };
}
