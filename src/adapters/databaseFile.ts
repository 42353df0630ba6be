import type { open } from '@op-engineering/op-sqlite';
import type { DatabaseFile, SqlRow } from '../platform/SqlConnection';
import { prepareDataDirectory, type FileSystem } from './fileSystem';

const DIRECTORY_NAME = 'database';
const FILE_NAME = 'organizer.sqlite';

export function createDatabaseFile(openDatabase: typeof open, fileSystem: FileSystem): DatabaseFile {
  return {
    async open() {
      const location = await prepareDataDirectory(fileSystem, DIRECTORY_NAME);
      const database = openDatabase({ name: FILE_NAME, location });
      return {
        // The schema has no BLOB column, so every value is a SqlValue.
        execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows as SqlRow[],
        close: () => database.closeAsync(),
      };
    },

    async archive(suffix) {
      const path = `${await prepareDataDirectory(fileSystem, DIRECTORY_NAME)}/${FILE_NAME}`;
      // SQLite finds a journal by the name of its database plus "-journal".
      for (const journalSuffix of ['', '-journal']) {
        if (await fileSystem.exists(path + journalSuffix))
          await fileSystem.moveFile(path + journalSuffix, path + suffix + journalSuffix);
      }
    },
  };
}
