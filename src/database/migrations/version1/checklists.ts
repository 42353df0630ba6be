/** Inserts the Departure list if it is missing, and its default items if it has none. */
export const DEPARTURE_CHECKLIST_STATEMENTS: string[] = [
  `INSERT OR IGNORE INTO checklists (id, name, sort_order) VALUES ('departure', 'Departure', 0)`,
  `INSERT OR IGNORE INTO checklist_items (id, checklist_id, label, sort_order, checked)
   SELECT column1, 'departure', column2, column3, 0
   FROM (VALUES ('gas-off', 'Gas off', 0), ('jacks-up', 'Jacks up', 1), ('hitch-secure', 'Hitch secure', 2))
   WHERE NOT EXISTS (SELECT 1 FROM checklist_items WHERE checklist_id = 'departure')`,
];

export const CHECKLISTS_STATEMENTS: string[] = [
  `CREATE TABLE checklists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    sort_order INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE checklist_items (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklists (id) ON DELETE CASCADE,
    label TEXT NOT NULL CHECK (label <> ''),
    sort_order INTEGER NOT NULL,
    checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
    checked_at TEXT
  ) STRICT`,
  'CREATE INDEX checklist_items_checklist_id ON checklist_items (checklist_id)',
  `CREATE TABLE checklist_runs (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklists (id) ON DELETE CASCADE,
    completed_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX checklist_runs_checklist_id ON checklist_runs (checklist_id)',
  ...DEPARTURE_CHECKLIST_STATEMENTS,
];
