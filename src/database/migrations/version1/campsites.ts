export const CAMPSITES_STATEMENTS: string[] = [
  `CREATE TABLE campsites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    accuracy_m REAL CHECK (accuracy_m >= 0),
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    water INTEGER NOT NULL CHECK (water IN (0, 1)),
    electricity INTEGER NOT NULL CHECK (electricity IN (0, 1)),
    dump_station INTEGER NOT NULL CHECK (dump_station IN (0, 1)),
    cell_signal INTEGER NOT NULL CHECK (cell_signal IN (0, 1)),
    visit_limit_nights INTEGER CHECK (visit_limit_nights >= 1),
    notes TEXT,
    created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    campsite_id TEXT NOT NULL REFERENCES campsites (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    nights INTEGER CHECK (nights >= 0),
    is_open INTEGER NOT NULL CHECK (is_open IN (0, 1)),
    confirmed_date TEXT CHECK (confirmed_date IS date(confirmed_date)),
    campsite_number TEXT,
    cost REAL CHECK (cost >= 0),
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    notes TEXT
  ) STRICT`,
  'CREATE INDEX visits_campsite_id ON visits (campsite_id)',
];
