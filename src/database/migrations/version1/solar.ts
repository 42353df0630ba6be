const INPUT_COLUMNS = `
    battery_ah REAL NOT NULL CHECK (battery_ah > 0),
    voltage INTEGER NOT NULL CHECK (voltage IN (12, 24, 48)),
    dod_pct REAL NOT NULL CHECK (dod_pct BETWEEN 1 AND 100),
    panel_w REAL NOT NULL CHECK (panel_w > 0),
    sun_hours REAL NOT NULL CHECK (sun_hours BETWEEN 0 AND 24),
    efficiency_pct REAL NOT NULL CHECK (efficiency_pct BETWEEN 1 AND 100),
    start_charge_pct REAL NOT NULL CHECK (start_charge_pct BETWEEN 1 AND 100),
    estimate_latitude REAL CHECK (estimate_latitude BETWEEN -90 AND 90),
    estimate_date TEXT CHECK (estimate_date IS date(estimate_date)),
    sky_condition TEXT NOT NULL CHECK (sky_condition IN ('clear', 'mixed', 'overcast')),
    is_sun_hours_estimated INTEGER NOT NULL CHECK (is_sun_hours_estimated IN (0, 1))`;

const LOAD_COLUMNS = `
    name TEXT NOT NULL CHECK (name <> ''),
    watts REAL NOT NULL CHECK (watts > 0),
    hours_per_day REAL NOT NULL CHECK (hours_per_day BETWEEN 0 AND 24),
    schedule TEXT NOT NULL CHECK (schedule IN ('allDay', 'day', 'night')),
    is_enabled INTEGER NOT NULL CHECK (is_enabled IN (0, 1))`;

export const SOLAR_STATEMENTS: string[] = [
  `CREATE TABLE solar_profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),${INPUT_COLUMNS}
  ) STRICT`,
  `CREATE TABLE loads (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES solar_profiles (id) ON DELETE CASCADE,${LOAD_COLUMNS}
  ) STRICT`,
  'CREATE INDEX loads_profile_id ON loads (profile_id)',
  `CREATE TABLE solar_draft (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    profile_id TEXT REFERENCES solar_profiles (id) ON DELETE SET NULL,${INPUT_COLUMNS}
  ) STRICT`,
  'CREATE INDEX solar_draft_profile_id ON solar_draft (profile_id)',
  `CREATE TABLE draft_loads (
    id TEXT PRIMARY KEY,${LOAD_COLUMNS}
  ) STRICT`,
];
