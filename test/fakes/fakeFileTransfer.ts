export function createFakeFileTransfer() {
  let selectedFile = null;

  const fileTransfer = {
    savedFiles: [],
    isSaveCanceled: false,
    /** Sets the file that the picker returns; `content` is a string or a Uint8Array. */
    selectFile(fileName, content) {
      selectedFile = {
        fileName,
        bytes: typeof content === 'string' ? new TextEncoder().encode(content) : content,
      };
    },
    async pickFile(maxByteCount) {
      if (!selectedFile) return { status: 'canceled' };
      const { fileName, bytes } = selectedFile;
      if (bytes.length > maxByteCount) return { status: 'tooLarge', fileName, byteCount: bytes.length };
      return { status: 'picked', fileName, bytes };
    },
    async saveFile(file) {
      if (fileTransfer.isSaveCanceled) return 'canceled';
      fileTransfer.savedFiles.push(file);
      return 'saved';
    },
  };
  return fileTransfer;
}
