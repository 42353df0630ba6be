export const TRIP_CHECK_STATEMENTS: string[] = [
  `CREATE TABLE trip (
    id TEXT PRIMARY KEY CHECK (id = 'singleton'),
    departure_date TEXT NOT NULL CHECK (departure_date IS date(departure_date)),
    night_count INTEGER NOT NULL CHECK (night_count >= 1),
    distance REAL CHECK (distance > 0),
    distance_unit TEXT NOT NULL CHECK (distance_unit IN ('mi', 'km')),
    campsite_id TEXT REFERENCES campsites (id) ON DELETE SET NULL,
    has_shore_power INTEGER NOT NULL CHECK (has_shore_power IN (0, 1))
  ) STRICT`,
  'CREATE INDEX trip_campsite_id ON trip (campsite_id)',
  `CREATE TABLE trip_dismissals (
    id TEXT PRIMARY KEY,
    finding_key TEXT NOT NULL CHECK (finding_key <> '')
  ) STRICT`,
];
