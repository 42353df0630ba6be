export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Executes one statement and resolves with its result rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the database, creating the file if it is missing. Foreign keys start disabled. */
  open(): Promise<SqlConnection>;
  /** Renames the closed database and its journal with `suffix`, so that the next `open` creates a new file. */
  archive(suffix: string): Promise<void>;
}
