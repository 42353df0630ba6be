export const VEHICLES_STATEMENTS: string[] = [
  `CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    type TEXT NOT NULL
      CHECK (type IN ('motorhome', 'van', 'travelTrailer', 'fifthWheel', 'towVehicle', 'generator')),
    meter_type TEXT NOT NULL CHECK (meter_type IN ('distance', 'hours')),
    track_width_cm REAL CHECK (track_width_cm > 0),
    wheelbase_cm REAL CHECK (wheelbase_cm > 0),
    is_archived INTEGER NOT NULL CHECK (is_archived IN (0, 1))
  ) STRICT`,
  `CREATE TABLE meter_readings (
    id TEXT PRIMARY KEY,
    vehicle_id TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('absolute', 'increment')),
    value REAL NOT NULL CHECK (value >= 0),
    unit TEXT NOT NULL CHECK (unit IN ('mi', 'km', 'h')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX meter_readings_vehicle_id ON meter_readings (vehicle_id)',
];
