export const LEVEL_STATEMENTS: string[] = [
  `CREATE TABLE level_calibration (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    pitch_offset REAL NOT NULL CHECK (pitch_offset BETWEEN -45 AND 45),
    roll_offset REAL NOT NULL CHECK (roll_offset BETWEEN -45 AND 45)
  ) STRICT`,
  `CREATE TABLE level_settings (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    block_height_cm REAL NOT NULL CHECK (block_height_cm BETWEEN 0.5 AND 30),
    is_sound_enabled INTEGER NOT NULL CHECK (is_sound_enabled IN (0, 1))
  ) STRICT`,
  'CREATE INDEX level_settings_vehicle_id ON level_settings (vehicle_id)',
  `CREATE TABLE hitch_position (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    raw_pitch REAL NOT NULL CHECK (raw_pitch BETWEEN -45 AND 45),
    saved_at TEXT NOT NULL
  ) STRICT`,
];
