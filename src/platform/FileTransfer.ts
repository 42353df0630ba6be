export type PickFileResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string; byteCount: number }
  | { status: 'canceled' };

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system file picker. Both methods reject on an I/O failure. */
export interface FileTransfer {
  /** Does not read a file that is larger than `maxByteCount`. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Writes `file.text` as UTF-8 to a destination that the user selects. */
  saveFile(file: TextFile): Promise<'saved' | 'canceled'>;
}
