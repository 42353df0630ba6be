import type { DatabaseFile } from '../../src/platform/SqlConnection';

export const DATABASE_FAULTS = ['none', 'corrupt', 'newer', 'loading', 'full'] as const;
export type DatabaseFault = (typeof DATABASE_FAULTS)[number];

/**
 * `corrupt` fails until the file is archived, `newer` has a later schema version, `loading` never opens,
 * and `full` fails each command.
 */
export function createFaultyDatabaseFile(databaseFile: DatabaseFile, fault: DatabaseFault): DatabaseFile {
  let isCorrupt = fault === 'corrupt';
  return {
    async open() {
      if (fault === 'loading') await new Promise(() => undefined);
      if (isCorrupt) throw new Error('SQLITE_CORRUPT: database disk image is malformed');
      const connection = await databaseFile.open();
      if (fault === 'newer') await connection.execute('PRAGMA user_version = 99');
      return {
        close: connection.close,
        execute: (sql, parameters) =>
          fault === 'full' && sql.startsWith('DELETE FROM change_log')
            ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
            : connection.execute(sql, parameters),
      };
    },
    async archive(suffix) {
      await databaseFile.archive(suffix);
      isCorrupt = false;
    },
  };
}
