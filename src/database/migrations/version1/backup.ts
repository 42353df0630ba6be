export const BACKUP_STATEMENTS: string[] = [
  `CREATE TABLE backup_status (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    revision INTEGER NOT NULL,
    exported_revision INTEGER NOT NULL,
    exported_at TEXT,
    snapshot_revision INTEGER NOT NULL,
    snapshot_date TEXT CHECK (snapshot_date IS date(snapshot_date)),
    reminder_date TEXT NOT NULL CHECK (reminder_date IS date(reminder_date))
  ) STRICT`,
];
