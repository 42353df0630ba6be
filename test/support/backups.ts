import { exportBackup, pickBackup, restoreBackup } from '../../src/features/backup/backupThunks';

/** Exports a backup and returns its JSON value. `app` is the result of `createTestStore`. */
export async function exportDocument({ store, dependencies }) {
  await store.dispatch(exportBackup());
  return JSON.parse(dependencies.fileTransfer.savedFiles.pop().text);
}

/** Picks and restores a file, and returns the outcome or the message that rejects the file. */
export async function importFile({ store, dependencies }, content) {
  dependencies.fileTransfer.selectFile('backup.json', content);
  const result = await store.dispatch(pickBackup());
  return result.errorMessage ?? store.dispatch(restoreBackup(result));
}

export function importDocument(app, document) {
  return importFile(app, JSON.stringify(document));
}
