import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFileTransfer } from './fileTransfer';

const CANCELLATION = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
const BACKUP = { fileName: 'RV backup #1.json', mimeType: 'application/json', text: '{"name":"Café ⛺"}' };

describe.each([
  ['android', 'file:///app/cache'],
  ['ios', 'file:///app/Library/Caches'],
])('on %s', (os, cacheUri) => {
  function createTransfer({ content = [0xff, 0xfe, 0x41, 0x00], ...pickedFile } = {}) {
    const fileSystem = createFakeFileSystem(os);
    const savedTexts = [];
    const picker = {
      types: { allFiles: os === 'ios' ? 'public.item' : '*/*' },
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: (error) => 'code' in error,
      pick: jest.fn(async () => [
        { uri: 'picked://1', name: 'sites.gpx', size: content.length, error: null, ...pickedFile },
      ]),
      keepLocalCopy: jest.fn(async ({ files: [{ fileName }] }) => {
        fileSystem.files.set(`${fileSystem.CachesDirectoryPath}/copy 1/${fileName}`, Buffer.from(content));
        return [{ status: 'success', localUri: `${cacheUri}/copy%201/${fileName}` }];
      }),
      saveDocuments: jest.fn(async ({ sourceUris: [sourceUri] }) => {
        savedTexts.push(fileSystem.files.get(decodeURIComponent(sourceUri.slice(7))).toString());
        return [{ error: null }];
      }),
    };
    return { fileSystem, picker, savedTexts, transfer: createFileTransfer(picker, fileSystem) };
  }

  describe('pickFile', () => {
    test('returns the name and the undecoded bytes', async () => {
      const { transfer } = createTransfer();

      const { status, fileName, bytes } = await transfer.pickFile(4);

      expect([status, fileName, [...bytes]]).toEqual(['picked', 'sites.gpx', [0xff, 0xfe, 0x41, 0x00]]);
    });

    test('allows every file type', async () => {
      const { transfer, picker } = createTransfer();

      await transfer.pickFile(4);

      expect(picker.pick).toHaveBeenCalledWith({ mode: 'import', type: picker.types.allFiles });
    });

    test('deletes the local copy', async () => {
      const { transfer, fileSystem } = createTransfer();

      await transfer.pickFile(4);

      expect(fileSystem.files.size).toBe(0);
    });

    test('returns canceled on OPERATION_CANCELED', async () => {
      const { transfer, picker } = createTransfer();
      picker.pick.mockRejectedValue(CANCELLATION);

      expect(await transfer.pickFile(4)).toEqual({ status: 'canceled' });
    });

    test('does not copy a file that is reported as too large', async () => {
      const { transfer, picker } = createTransfer();

      expect(await transfer.pickFile(3)).toEqual({ status: 'tooLarge', fileName: 'sites.gpx', byteCount: 4 });
      expect(picker.keepLocalCopy).not.toHaveBeenCalled();
    });

    test('does not read a too large file whose size was unknown', async () => {
      const { transfer, fileSystem } = createTransfer({ size: null });

      expect(await transfer.pickFile(3)).toEqual({ status: 'tooLarge', fileName: 'sites.gpx', byteCount: 4 });
      expect(fileSystem.readFile).not.toHaveBeenCalled();
    });

    test('rejects when the result has an error', async () => {
      const { transfer } = createTransfer({ error: 'Permission denial' });

      await expect(transfer.pickFile(4)).rejects.toThrow('Permission denial');
    });

    test('rejects when the copy has the error status', async () => {
      const { transfer, picker } = createTransfer();
      picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

      await expect(transfer.pickFile(4)).rejects.toThrow('No space left');
    });

    test('returns no bytes for an empty file whose copy fails', async () => {
      const { transfer, picker } = createTransfer({ content: [] });
      picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

      expect((await transfer.pickFile(4)).bytes).toHaveLength(0);
    });
  });

  describe('saveFile', () => {
    test('saves the text as UTF-8', async () => {
      const { transfer, savedTexts } = createTransfer();

      expect(await transfer.saveFile(BACKUP)).toBe('saved');
      expect(savedTexts).toEqual(['{"name":"Café ⛺"}']);
    });

    test('requests a copy of a percent-encoded source that has the file name', async () => {
      const { transfer, picker } = createTransfer();

      await transfer.saveFile(BACKUP);

      expect(picker.saveDocuments).toHaveBeenCalledWith({
        sourceUris: [`${cacheUri}/RV%20backup%20%231.json`],
        fileName: 'RV backup #1.json',
        mimeType: 'application/json',
        copy: true,
      });
    });

    test('returns canceled on OPERATION_CANCELED', async () => {
      const { transfer, picker } = createTransfer();
      picker.saveDocuments.mockRejectedValue(CANCELLATION);

      expect(await transfer.saveFile(BACKUP)).toBe('canceled');
    });

    test('deletes the source file after a cancellation', async () => {
      const { transfer, picker, fileSystem } = createTransfer();
      picker.saveDocuments.mockRejectedValue(CANCELLATION);

      await transfer.saveFile(BACKUP);

      expect(fileSystem.files.size).toBe(0);
    });

    test('rejects when the result has an error', async () => {
      const { transfer, picker } = createTransfer();
      picker.saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

      await expect(transfer.saveFile(BACKUP)).rejects.toThrow('No output stream');
    });
  });
});
