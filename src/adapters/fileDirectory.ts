import { utf8toString } from '@exodus/bytes/utf8.js';
import type { FileDirectory } from '../platform/FileDirectory';
import { prepareDataDirectory, readBytes, writeText, type FileSystem } from './fileSystem';

export function createFileDirectory(fileSystem: FileSystem, directoryName: string): FileDirectory {
  const getDirectoryPath = (): Promise<string> => prepareDataDirectory(fileSystem, directoryName);
  const getPath = async (fileName: string): Promise<string> => `${await getDirectoryPath()}/${fileName}`;

  return {
    listFileNames: async () => fileSystem.readdir(await getDirectoryPath()),
    readFile: async (fileName) => utf8toString(await readBytes(fileSystem, await getPath(fileName))),
    writeFile: async (fileName, text) => writeText(fileSystem, await getPath(fileName), text),
    renameFile: async (fileName, newFileName) =>
      fileSystem.moveFile(await getPath(fileName), await getPath(newFileName)),
    deleteFile: async (fileName) => fileSystem.unlink(await getPath(fileName)),
  };
}
