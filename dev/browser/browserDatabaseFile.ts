import { wrap } from 'comlink';
import type { DatabaseFile } from '../../src/platform/SqlConnection';
import type { SqliteWorker } from './sqlite.worker';

export interface BrowserDatabaseFile extends DatabaseFile {
  deleteFile(): Promise<void>;
}

/** SQLite compiled to WebAssembly, persisted in the origin private file system. */
export function createBrowserDatabaseFile(name: string): BrowserDatabaseFile {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
  );
  const path = `/${name}.sqlite`;
  return {
    async open() {
      await worker.open(path);
      return { execute: (sql, parameters) => worker.execute(sql, parameters), close: () => worker.close() };
    },
    archive: (suffix) => worker.renameFile(path, `${path}.${suffix}`),
    deleteFile: () => worker.deleteFile(path),
  };
}
