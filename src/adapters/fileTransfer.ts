import type * as DocumentPicker from '@react-native-documents/picker';
import type { FileTransfer, PickFileResult, TextFile } from '../platform/FileTransfer';
import { readBytes, writeText, type FileSystem } from './fileSystem';

type Picker = typeof DocumentPicker;

const LOCAL_COPY_NAME = 'import';

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

export function createFileTransfer(picker: Picker, fileSystem: FileSystem): FileTransfer {
  /** The system purges the cache directory, so a failed deletion does not fail the transfer. */
  function deleteFromCache(path: string): Promise<void> {
    return fileSystem.unlink(path).catch(() => undefined);
  }

  async function readPickedFile(maxByteCount: number): Promise<PickFileResult> {
    // Providers label GPX, KML and CSV files inconsistently, so the parser validates the content instead.
    const [file] = await picker.pick({ mode: 'import', type: picker.types.allFiles });
    if (file.error) throw new Error(`pick failed for uri ${file.uri}: ${file.error}`);
    const fileName = file.name ?? LOCAL_COPY_NAME;
    if (file.size !== null && file.size > maxByteCount) {
      return { status: 'tooLarge', fileName, byteCount: file.size };
    }

    const [copy] = await picker.keepLocalCopy({
      files: [{ uri: file.uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      // Android reports the copy of an empty file as a failure.
      if (file.size === 0) return { status: 'picked', fileName, bytes: new Uint8Array() };
      throw new Error(`keepLocalCopy failed for uri ${file.uri}: ${copy.copyError}`);
    }

    const path = toPath(copy.localUri);
    try {
      // A cloud provider may report no size before the download.
      const { size } = await fileSystem.stat(path);
      if (size > maxByteCount) return { status: 'tooLarge', fileName, byteCount: size };
      return { status: 'picked', fileName, bytes: await readBytes(fileSystem, path) };
    } finally {
      // The library creates one directory for each copy.
      await deleteFromCache(path.slice(0, path.lastIndexOf('/')));
    }
  }

  async function writeToPickedDestination({ fileName, mimeType, text }: TextFile): Promise<'saved'> {
    // iOS ignores the fileName option and proposes the name of the source file.
    const path = `${fileSystem.CachesDirectoryPath}/${fileName.replaceAll('/', '-')}`;
    try {
      await writeText(fileSystem, path, text);
      // Without `copy`, iOS moves the source file.
      const [result] = await picker.saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName,
        mimeType,
        copy: true,
      });
      if (result.error) throw new Error(`saveDocuments failed for fileName ${fileName}: ${result.error}`);
      return 'saved';
    } finally {
      await deleteFromCache(path);
    }
  }

  function rethrowUnlessCanceled(error: unknown): 'canceled' {
    if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED)
      return 'canceled';
    throw error;
  }

  return {
    pickFile: (maxByteCount) =>
      readPickedFile(maxByteCount).catch((error) => ({ status: rethrowUnlessCanceled(error) })),
    saveFile: (file) => writeToPickedDestination(file).catch(rethrowUnlessCanceled),
  };
}
