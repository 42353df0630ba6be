import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

export type FileSystem = typeof ReactNativeFs;

// Both functions encode with the engine's own routines; the library's text encodings loop in JavaScript.

export async function readBytes(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  return fromBase64(await fileSystem.readFile(path, 'base64'));
}

export function writeText(fileSystem: FileSystem, path: string, text: string): Promise<void> {
  return fileSystem.writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
}

/** Creates a subdirectory of the data directory, which no cloud backup includes, and returns its path. */
export async function prepareDataDirectory(fileSystem: FileSystem, directoryName: string): Promise<string> {
  // Android has no Library directory; its manifest excludes the whole app from backup.
  const dataPath = `${fileSystem.LibraryDirectoryPath ?? fileSystem.DocumentDirectoryPath}/data`;
  // File operations can reset the iOS flag, so it is set on every use. It covers the subdirectories.
  await fileSystem.mkdir(dataPath, { NSURLIsExcludedFromBackupKey: true });
  await fileSystem.mkdir(`${dataPath}/${directoryName}`);
  return `${dataPath}/${directoryName}`;
}
