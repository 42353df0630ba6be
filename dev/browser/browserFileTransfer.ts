import type { FileTransfer } from '../../src/platform/FileTransfer';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The browser's file chooser and download. */
export const browserFileTransfer: FileTransfer = {
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge', fileName: file.name, byteCount: file.size };
    return { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async saveFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return 'saved';
  },
};
