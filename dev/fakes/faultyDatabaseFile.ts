import type { DatabaseFile } from '../../src/platform/SqlConnection';

export const DATABASE_FAULTS = ['none', 'corrupt', 'newer', 'loading', 'partial', 'full'] as const;
export type DatabaseFault = (typeof DATABASE_FAULTS)[number];

/**
 * `corrupt` fails until the file is archived, `newer` has a later schema version, `loading` never opens,
 * `partial` never loads the tables after the Inventory's, and `full` fails each command.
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
        async execute(sql, parameters) {
          if (fault === 'partial' && sql.includes('FROM campsites')) await new Promise(() => undefined);
          if (fault === 'full' && sql.startsWith('DELETE FROM change_log'))
            throw new Error('SQLITE_FULL: database or disk is full');
          return connection.execute(sql, parameters);
        },
      };
    },
    async archive(suffix) {
      await databaseFile.archive(suffix);
      isCorrupt = false;
    },
  };
}
