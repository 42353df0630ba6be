export const MAINTENANCE_STATEMENTS: string[] = [
  `CREATE TABLE maintenance_tasks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
    interval_days INTEGER NOT NULL CHECK (interval_days BETWEEN 1 AND 3650),
    meter_interval REAL CHECK (meter_interval > 0),
    meter_interval_unit TEXT NOT NULL CHECK (meter_interval_unit IN ('mi', 'km', 'h')),
    initial_done_at TEXT CHECK (initial_done_at IS date(initial_done_at)),
    initial_odometer REAL CHECK (initial_odometer >= 0),
    initial_odometer_unit TEXT NOT NULL CHECK (initial_odometer_unit IN ('mi', 'km', 'h')),
    initial_odometer_entered_at TEXT,
    notes TEXT,
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX maintenance_tasks_vehicle_id ON maintenance_tasks (vehicle_id)',
  `CREATE TABLE service_records (
    id TEXT PRIMARY KEY,
    task_id TEXT NOT NULL REFERENCES maintenance_tasks (id) ON DELETE CASCADE,
    done_at TEXT NOT NULL CHECK (done_at IS date(done_at)),
    odometer REAL CHECK (odometer >= 0),
    odometer_unit TEXT NOT NULL CHECK (odometer_unit IN ('mi', 'km', 'h')),
    cost REAL CHECK (cost >= 0),
    note TEXT,
    created_at TEXT
  ) STRICT`,
  'CREATE INDEX service_records_task_id ON service_records (task_id)',
  `CREATE TABLE task_spares (
    id TEXT PRIMARY KEY,
    task_id TEXT NOT NULL REFERENCES maintenance_tasks (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    quantity REAL NOT NULL CHECK (quantity > 0)
  ) STRICT`,
  'CREATE INDEX task_spares_task_id ON task_spares (task_id)',
  'CREATE INDEX task_spares_item_id ON task_spares (item_id)',
  `CREATE TABLE reminder_settings (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    is_enabled INTEGER NOT NULL CHECK (is_enabled IN (0, 1))
  ) STRICT`,
];
