/** A directory of UTF-8 files that is private to the app and excluded from cloud backup. */
export interface FileDirectory {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  writeFile(fileName: string, text: string): Promise<void>;
  /** `newFileName` must not exist. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
