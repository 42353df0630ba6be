export const SETTINGS_STATEMENTS: string[] = [
  `CREATE TABLE settings (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    due_soon_days INTEGER NOT NULL CHECK (due_soon_days BETWEEN 0 AND 365),
    distance_unit TEXT NOT NULL CHECK (distance_unit IN ('mi', 'km')),
    night_mode_default INTEGER NOT NULL CHECK (night_mode_default IN (0, 1))
  ) STRICT`,
];
